import type { ProjectWithRole } from "@rodbook/client/projects";
import type { ReactNode } from "react";

export function TicketsSectionRow(props: { project: ProjectWithRole }): ReactNode {
  return null;
}
