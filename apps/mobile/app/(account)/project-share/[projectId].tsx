import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProjectShareScreen } from "../../../src/features/shares/project-share-screen";

export default function ProjectShareRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectShareScreen projectId={projectId} />;
}
