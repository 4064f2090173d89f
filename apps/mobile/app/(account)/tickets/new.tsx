import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NewTicketScreen } from "../../../src/features/tickets/new-ticket-screen";

export default function NewTicketRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <NewTicketScreen projectId={projectId} />;
}
