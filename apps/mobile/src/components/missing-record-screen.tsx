import { Button, EmptyState, ScrollScreen } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { DeletedRecordState } from "../features/history/components/deleted-record-state";
import { useRouteDeletion } from "../features/history/use-deleted-records";
import { ScreenHeader } from "./screen-header";

/**
 * Shown in place of a screen whose record is deleted or absent, with Restore for a deleted one.
 * `noun` names the kind of an absent one.
 */
export function MissingRecordScreen({ noun }: { noun: string }): ReactNode {
  const deletedRecord = useRouteDeletion();
  return (
    <ScrollScreen>
      <ScreenHeader title="" />
      {deletedRecord ? (
        <DeletedRecordState record={deletedRecord} />
      ) : (
        <EmptyState
          icon="file-hidden"
          title={`This ${noun} is not here`}
          description="It was deleted, or it has not reached this phone yet."
        >
          <Button label="Go back" onPress={router.back} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
