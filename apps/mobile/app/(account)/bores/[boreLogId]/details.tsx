import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BoreDetailsScreen } from "../../../../src/features/bores/bore-details-screen";

export default function BoreDetailsRoute(): ReactNode {
  const { boreLogId } = useLocalSearchParams<{ boreLogId: string }>();
  return <BoreDetailsScreen boreLogId={boreLogId} />;
}
