import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BoreReportScreen } from "../../../../src/features/reports/bore-report-screen";

export default function BoreReportRoute(): ReactNode {
  const { boreLogId } = useLocalSearchParams<{ boreLogId: string }>();
  return <BoreReportScreen boreLogId={boreLogId} />;
}
