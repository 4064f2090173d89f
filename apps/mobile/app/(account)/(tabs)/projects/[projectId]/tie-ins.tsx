import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SiteRecordListScreen } from "../../../../../src/features/site-records/site-record-list-screen";
import { TIE_IN_KIND } from "../../../../../src/features/tie-ins/tie-in-kind";

export default function TieInListRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <SiteRecordListScreen kind={TIE_IN_KIND} projectId={projectId} />;
}
