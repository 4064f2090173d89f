import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EditCrossingScreen } from "../../../src/features/crossings/edit-crossing-screen";

export default function EditCrossingRoute(): ReactNode {
  const { crossingId } = useLocalSearchParams<{ crossingId: string }>();
  return <EditCrossingScreen crossingId={crossingId} />;
}
