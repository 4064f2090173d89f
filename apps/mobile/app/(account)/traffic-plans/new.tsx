import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TrafficPlanScreen } from "../../../src/features/traffic-plans/traffic-plan-screen";

export default function NewTrafficPlanRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <TrafficPlanScreen projectId={projectId} />;
}
