import { Button, EmptyState, IconButton, ListScreen } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { useToday } from "../../state/use-today";
import { useProject } from "../projects/use-projects";
import { TicketRow } from "./components/ticket-row";
import { useTickets } from "./use-tickets";

export function TicketListScreen({ projectId }: { projectId: string }): ReactNode {
  const project = useProject(projectId);
  const tickets = useTickets(projectId);
  const today = useToday();
  if (!project) return <MissingRecordScreen noun="project" />;

  const isWritable = project.role !== "unassigned";
  const openNewTicket = (): void => router.navigate(`/tickets/new?projectId=${projectId}`);
  return (
    <>
      <ScreenHeader title="811 Tickets">
        {isWritable && <IconButton icon="plus" label="Add 811 ticket" onPress={openNewTicket} />}
      </ScreenHeader>
      <ListScreen
        items={tickets}
        renderItem={(ticket) => <TicketRow ticket={ticket} today={today} isEditable={isWritable} />}
        emptyState={
          <EmptyState
            icon="ticket-confirmation-outline"
            title="No 811 tickets yet"
            description="Add the job's locate tickets, and the project shows a warning before the last one expires."
          >
            {isWritable && <Button label="Add 811 ticket" icon="plus" onPress={openNewTicket} />}
          </EmptyState>
        }
      />
    </>
  );
}
