import type { ProjectWithRole } from "@rodbook/client/projects";
import type { ReactNode } from "react";

export function TicketWarning(props: { project: ProjectWithRole }): ReactNode {
  return null;
}
