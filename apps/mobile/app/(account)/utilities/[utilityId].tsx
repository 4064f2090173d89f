import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { UtilityScreen } from "../../../src/features/utilities/utility-screen";

export default function EditUtilityRoute(): ReactNode {
  const { utilityId } = useLocalSearchParams<{ utilityId: string }>();
  return <UtilityScreen recordId={utilityId} />;
}
