import { formatCalendarDate, getLocateTicketStatus, type LocateTicket } from "@rodbook/domain";
import { Icon, ListRow, type IconName, type ThemeColor } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

interface Validity {
  label: string;
  icon: IconName;
  color: ThemeColor;
}

function getValidity(ticket: LocateTicket, today: string): Validity {
  if (today < ticket.startDate)
    return { label: "Not valid yet", icon: "clock-outline", color: "primary" };
  if (today > ticket.expiryDate)
    return { label: "Expired", icon: "cancel", color: "muted-foreground" };
  return getLocateTicketStatus([ticket], today)?.kind === "expiring"
    ? { label: "Expires soon", icon: "calendar-alert", color: "warning" }
    : { label: "Valid", icon: "check-circle-outline", color: "success" };
}

interface TicketRowProps {
  ticket: LocateTicket;
  today: string;
  isEditable: boolean;
}

export function TicketRow({ ticket, today, isEditable }: TicketRowProps): ReactNode {
  const { label, icon, color } = getValidity(ticket, today);
  const periodText = `${formatCalendarDate(ticket.startDate)} to ${formatCalendarDate(ticket.expiryDate)}`;
  return (
    <ListRow
      leading={<Icon name={icon} color={color} />}
      title={ticket.ticketNumber}
      titleSuffix={label}
      description={ticket.notes === "" ? periodText : `${periodText}\n${ticket.notes}`}
      onPress={isEditable ? () => router.navigate(`/tickets/${ticket.id}`) : undefined}
    />
  );
}
