import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RestorationScreen } from "../../../src/features/restorations/restoration-screen";

export default function NewRestorationRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <RestorationScreen projectId={projectId} />;
}
