import { FailedChangeRepository, type FailedChange } from "@rodbook/client";
import { Button, ConfirmSheet, EmptyState, ListScreen } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { ScreenHeader } from "../../components/screen-header";
import { useAccount, useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";
import { useLocalWrite } from "../../state/use-local-write";
import { FailedChangeCard } from "./components/failed-change-card";

/** Later changes appear as these are resolved. */
const MAX_LISTED_CHANGE_COUNT = 500;

export function FailedChangesScreen(): ReactNode {
  const { sync } = useAccount();
  const failedChangeRepository = useRepository(FailedChangeRepository);
  const runWrite = useLocalWrite();
  const [changeToDiscard, setChangeToDiscard] = useState<FailedChange | null>(null);
  const changes = useLocalQuery({
    queryKey: ["failedChanges"],
    topics: ["outbox"],
    readData: () => failedChangeRepository.listFailedChanges(MAX_LISTED_CHANGE_COUNT),
  });

  function retryChanges(retriedChanges: readonly FailedChange[]): void {
    runWrite(() => failedChangeRepository.retryChanges(retriedChanges.map((change) => change.id)));
    void sync.syncNow();
  }

  return (
    <>
      <ScreenHeader title="Failed Changes">
        {changes.length > 1 && (
          <Button variant="plain" label="Retry all" isDense onPress={() => retryChanges(changes)} />
        )}
      </ScreenHeader>
      <ListScreen
        items={changes}
        renderItem={(change) => (
          <FailedChangeCard
            change={change}
            onRetry={() => retryChanges([change])}
            onDiscard={() => setChangeToDiscard(change)}
          />
        )}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            title="Nothing to review"
            description="No changes have failed to send."
          />
        }
      />
      {changeToDiscard && (
        <ConfirmSheet
          title="Discard this change?"
          message="This phone goes back to what the office has. Anything that the office never received is removed."
          confirmLabel="Discard change"
          isDestructive
          onConfirm={() => runWrite(() => failedChangeRepository.discardChange(changeToDiscard.id))}
          onClose={() => setChangeToDiscard(null)}
        />
      )}
    </>
  );
}
