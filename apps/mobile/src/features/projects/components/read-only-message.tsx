import type { ProjectWithRole } from "@rodbook/client/projects";
import { Message } from "@rodbook/ui";
import type { ReactNode } from "react";

import { UNASSIGNED_MESSAGE } from "../../../state/describe-error";

export function ReadOnlyMessage({ project }: { project: ProjectWithRole }): ReactNode {
  return (
    project.role === "unassigned" && (
      <Message tone="warning" icon="lock-outline" text={UNASSIGNED_MESSAGE} />
    )
  );
}
