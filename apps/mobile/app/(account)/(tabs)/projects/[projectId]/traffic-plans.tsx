import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SiteRecordListScreen } from "../../../../../src/features/site-records/site-record-list-screen";
import { TRAFFIC_PLAN_KIND } from "../../../../../src/features/traffic-plans/traffic-plan-kind";

export default function TrafficPlanListRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <SiteRecordListScreen kind={TRAFFIC_PLAN_KIND} projectId={projectId} />;
}
