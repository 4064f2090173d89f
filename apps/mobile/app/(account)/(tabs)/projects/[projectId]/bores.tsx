import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BoreListScreen } from "../../../../../src/features/bores/bore-list-screen";

export default function BoreListRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <BoreListScreen projectId={projectId} />;
}
