import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RecentlyDeletedScreen } from "../../../../../src/features/history/recently-deleted-screen";

export default function RecentlyDeletedRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <RecentlyDeletedScreen projectId={projectId} />;
}
