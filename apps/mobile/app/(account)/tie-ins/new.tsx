import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TieInScreen } from "../../../src/features/tie-ins/tie-in-screen";

export default function NewTieInRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <TieInScreen projectId={projectId} />;
}
