import type { ProjectWithRole } from "@rodbook/client/projects";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { SectionRow } from "../../projects/components/section-row";
import { useBoreOverview } from "../use-bore-logs";
import { useStartBore } from "../use-start-bore";

export function BoresSectionRow({ project }: { project: ProjectWithRole }): ReactNode {
  const { boreCount, newestName } = useBoreOverview(project.id);
  const startBore = useStartBore(project.id);
  return (
    <SectionRow
      project={project}
      icon="chart-timeline-variant"
      title="Bores"
      count={boreCount}
      description={newestName && `Latest: ${newestName}`}
      addLabel="Add bore"
      onOpen={() => router.navigate(`/projects/${project.id}/bores`)}
      onAdd={startBore}
    />
  );
}
