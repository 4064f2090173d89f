import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TrafficPlanScreen } from "../../../src/features/traffic-plans/traffic-plan-screen";

export default function EditTrafficPlanRoute(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return <TrafficPlanScreen recordId={planId} />;
}
