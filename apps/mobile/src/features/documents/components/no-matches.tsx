import { EmptyState } from "@rodbook/ui";
import type { ReactNode } from "react";

export function NoMatches(): ReactNode {
  return (
    <EmptyState
      icon="magnify"
      title="No matching files"
      description="Try another part of the name."
    />
  );
}
