import { ProjectRepository, type ProjectWithRole } from "@rodbook/client/projects";
import { formatDistance, formatNumber, NO_VALUE } from "@rodbook/domain";
import { StatCard } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useRepository } from "../../../state/account-context";
import { useFocusedQuery } from "../../../state/use-focused-query";
import { useToday } from "../../../state/use-today";

export function ProjectTotals({ project }: { project: ProjectWithRole }): ReactNode {
  const projectRepository = useRepository(ProjectRepository);
  const today = useToday();
  const { drilledFt, todayDrilledFt, potholedCount, potholeSiteCount } = useFocusedQuery({
    queryKey: ["projectTotals", project.id, today],
    topics: ["boreLog", "rod", "utility", "crossing"],
    readData: () => projectRepository.getProjectTotals(project, today),
  });
  const potholedText =
    potholeSiteCount > 0
      ? `${formatNumber(potholedCount)} of ${formatNumber(potholeSiteCount)}`
      : NO_VALUE;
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
