import type { ProjectWithRole } from "@rodbook/client/projects";
import type { ReactNode } from "react";

export function FilesSectionRow(props: { project: ProjectWithRole }): ReactNode {
  return null;
}
