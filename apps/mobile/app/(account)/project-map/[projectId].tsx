import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProjectMapScreen } from "../../../src/features/maps/project-map-screen";

export default function ProjectMapRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectMapScreen projectId={projectId} />;
}
