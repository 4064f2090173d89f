import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SiteRecordListScreen } from "../../../../../src/features/site-records/site-record-list-screen";
import { UTILITY_KIND } from "../../../../../src/features/utilities/utility-kind";

export default function UtilityListRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <SiteRecordListScreen kind={UTILITY_KIND} projectId={projectId} />;
}
