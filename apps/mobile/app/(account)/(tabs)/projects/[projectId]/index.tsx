import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProjectHomeScreen } from "../../../../../src/features/projects/project-home-screen";

export default function ProjectHomeRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectHomeScreen projectId={projectId} />;
}
