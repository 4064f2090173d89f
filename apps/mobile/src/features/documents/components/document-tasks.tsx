import type { ReactNode } from "react";

export function DocumentTasks(): ReactNode {
  return null;
}
