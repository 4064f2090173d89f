import type { ReactNode } from "react";

export function PendingLinkOpener(): ReactNode {
  return null;
}
