import { EmptyState, ListScreen } from "@rodbook/ui";
import type { ReactNode } from "react";

import { ScreenHeader } from "../../components/screen-header";
import { ConflictCard } from "./components/conflict-card";
import { useConflicts } from "./use-conflicts";

/** Lists this device's edits that lost to another's, in one project or in all. */
export function ReplacedChangesScreen({ projectId }: { projectId?: string }): ReactNode {
  const conflicts = useConflicts(projectId);
  return (
    <>
      <ScreenHeader title="Replaced Changes" />
      <ListScreen
        items={conflicts}
        renderItem={(conflict) => <ConflictCard conflict={conflict} />}
        emptyState={
          <EmptyState
            icon="check-all"
            title="Nothing to review"
            description="If a change on another phone replaces one of yours, both show here."
          />
        }
      />
    </>
  );
}
