import type { ProjectWithRole } from "@rodbook/client/projects";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { SectionRow } from "../../projects/components/section-row";
import { useTickets, useTicketStatus } from "../use-tickets";

export function TicketsSectionRow({ project }: { project: ProjectWithRole }): ReactNode {
  const tickets = useTickets(project.id);
  const status = useTicketStatus(project.id);
  return (
    <SectionRow
      project={project}
      icon="ticket-confirmation-outline"
      title="811 Tickets"
      count={tickets.length}
      // `TicketWarning` shows any other status.
      description={status?.kind === "valid" ? status.summary : null}
      addLabel="Add 811 ticket"
      onOpen={() => router.navigate(`/projects/${project.id}/tickets`)}
      onAdd={() => router.navigate(`/tickets/new?projectId=${project.id}`)}
    />
  );
}
