import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RESTORATION_KIND } from "../../../../../src/features/restorations/restoration-kind";
import { SiteRecordListScreen } from "../../../../../src/features/site-records/site-record-list-screen";

export default function RestorationListRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <SiteRecordListScreen kind={RESTORATION_KIND} projectId={projectId} />;
}
