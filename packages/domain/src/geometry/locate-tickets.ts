import { differenceInCalendarDays } from "date-fns";

import { formatCalendarDate, parseCalendarDate } from "../dates";
import type { LocateTicket } from "../records";

/** Indexed by the days until expiry; a later expiry gets no warning. */
const EXPIRY_PHRASES = ["today", "tomorrow", "in 2 days"];

type TicketPeriod = Pick<LocateTicket, "ticketNumber" | "startDate" | "expiryDate">;

export interface LocateTicketStatus {
  kind: "valid" | "expiring" | "noneValid";
  message: string;
  /** A form of `message` that fits one line. */
  summary: string;
}

function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

function describeLapse(sortedTickets: readonly TicketPeriod[], today: string): string {
  const nextTicket = sortedTickets.find((ticket) => ticket.startDate > today);
  if (nextTicket) return `The next one starts ${formatCalendarDate(nextTicket.startDate)}.`;

  const expiryDates = sortedTickets.map((ticket) => ticket.expiryDate).sort();
  return `The last one expired ${formatCalendarDate(expiryDates[expiryDates.length - 1])}.`;
}

/**
 * Returns the status of `tickets` on `today` (`YYYY-MM-DD`), or null if there are none. A ticket is
 * valid on both of its dates. A renewal extends the coverage only if it leaves no day uncovered.
 */
export function getLocateTicketStatus(
  tickets: readonly TicketPeriod[],
  today: string,
): LocateTicketStatus | null {
  if (tickets.length === 0) return null;

  const sortedTickets = [...tickets].sort((left, right) =>
    countDaysBetween(right.startDate, left.startDate),
  );
  const validTicket = sortedTickets.find(
    ({ startDate, expiryDate }) => startDate <= today && today <= expiryDate,
  );
  if (validTicket === undefined) {
    const summary = "No 811 ticket is valid today";
    const message = `${summary}. ${describeLapse(sortedTickets, today)}`;
    return { kind: "noneValid", message, summary };
  }

  let lastTicket = validTicket;
  for (const ticket of sortedTickets) {
    const isContiguous = countDaysBetween(lastTicket.expiryDate, ticket.startDate) <= 1;
    if (isContiguous && ticket.expiryDate > lastTicket.expiryDate) lastTicket = ticket;
  }

  const { ticketNumber, expiryDate } = lastTicket;
  const expiryPhrase = EXPIRY_PHRASES.at(countDaysBetween(today, expiryDate));
  if (expiryPhrase === undefined) {
    const dateText = formatCalendarDate(expiryDate);
    return {
      kind: "valid",
      message: `811 ticket valid through ${dateText}.`,
      summary: `Valid through ${dateText}`,
    };
  }
  return {
    kind: "expiring",
    message: `811 ticket ${ticketNumber} expires ${expiryPhrase}.`,
    summary: `811 ticket expires ${expiryPhrase}`,
  };
}
