import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ReplacedChangesScreen } from "../../src/features/history/replaced-changes-screen";

export default function ReplacedChangesRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return <ReplacedChangesScreen projectId={projectId} />;
}
