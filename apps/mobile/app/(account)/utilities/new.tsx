import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { UtilityScreen } from "../../../src/features/utilities/utility-screen";

export default function NewUtilityRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <UtilityScreen projectId={projectId} />;
}
