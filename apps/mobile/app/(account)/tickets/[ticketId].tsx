import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EditTicketScreen } from "../../../src/features/tickets/edit-ticket-screen";

export default function EditTicketRoute(): ReactNode {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  return <EditTicketScreen ticketId={ticketId} />;
}
