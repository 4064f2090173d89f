import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { GpsCaptureScreen } from "../../../../src/features/waypoints/gps-capture-screen";

export default function GpsCaptureRoute(): ReactNode {
  const { boreLogId } = useLocalSearchParams<{ boreLogId: string }>();
  return <GpsCaptureScreen boreLogId={boreLogId} />;
}
