import type { ProjectWithRole } from "@rodbook/client/projects";
import type { ReactNode } from "react";

export function UtilityCrossingsSection(props: {
  project: ProjectWithRole;
  utilityId: string;
}): ReactNode {
  return null;
}
