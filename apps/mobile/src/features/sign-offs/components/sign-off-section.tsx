import type { BoreWithProject } from "../../bores/use-bore-logs";
import type { ReactNode } from "react";

export function SignOffSection(props: BoreWithProject): ReactNode {
  return null;
}
