import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TicketListScreen } from "../../../../../src/features/tickets/ticket-list-screen";

export default function TicketListRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <TicketListScreen projectId={projectId} />;
}
