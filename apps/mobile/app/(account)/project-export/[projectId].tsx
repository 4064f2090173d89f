import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProjectExportScreen } from "../../../src/features/reports/project-export-screen";

export default function ProjectExportRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectExportScreen projectId={projectId} />;
}
