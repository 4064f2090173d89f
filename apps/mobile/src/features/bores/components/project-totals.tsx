import type { ProjectWithRole } from "@rodbook/client/projects";
import { formatDistance, formatNumber, NO_VALUE } from "@rodbook/domain";
import { StatCard } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useProjectTotals } from "../../projects/use-project-totals";

export function ProjectTotals({ project }: { project: ProjectWithRole }): ReactNode {
  const { drilledFt, todayDrilledFt, potholedCount, utilityCount } = useProjectTotals(project);
  const potholedText =
    utilityCount > 0 ? `${formatNumber(potholedCount)} of ${formatNumber(utilityCount)}` : NO_VALUE;
  return (
    <StatCard
      stats={[
        { label: "Drilled", value: formatDistance(drilledFt, project.depthUnit) },
        { label: "Today", value: formatDistance(todayDrilledFt, project.depthUnit) },
        { label: "Potholed", value: potholedText },
      ]}
    />
  );
}
