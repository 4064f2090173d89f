import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RestorationScreen } from "../../../src/features/restorations/restoration-screen";

export default function EditRestorationRoute(): ReactNode {
  const { restorationId } = useLocalSearchParams<{ restorationId: string }>();
  return <RestorationScreen recordId={restorationId} />;
}
