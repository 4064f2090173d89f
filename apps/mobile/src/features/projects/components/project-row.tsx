import type { ProjectSummary } from "@rodbook/client/projects";
import { formatNumber, formatRelativeTimestamp } from "@rodbook/domain";
import { Badge, ListRow } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useToday } from "../../../state/use-today";

export function ProjectRow({ project }: { project: ProjectSummary }): ReactNode {
  const today = useToday();
  const jobLine = [project.jobNumber && `Job ${project.jobNumber}`, project.client]
    .filter(Boolean)
    .join(" · ");
  const statusLine =
    project.role === "unassigned"
      ? "Read-only: no longer assigned"
      : `Updated ${formatRelativeTimestamp(project.lastActivityAt, today)}`;
  return (
    <ListRow
      title={project.name}
      description={[jobLine, statusLine].filter(Boolean).join("\n")}
      accessory={
        project.pendingCount > 0 && (
          <Badge label={`${formatNumber(project.pendingCount)} to send`} />
        )
      }
      onPress={() => router.navigate(`/projects/${project.id}`)}
    />
  );
}
