import type { BoreWithProject } from "../../bores/use-bore-logs";
import type { ReactNode } from "react";

export function BoreReportButton(props: BoreWithProject): ReactNode {
  return null;
}
