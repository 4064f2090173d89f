import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProjectFilesScreen } from "../../../../../src/features/documents/project-files-screen";

export default function ProjectFilesRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectFilesScreen key={projectId} projectId={projectId} />;
}
