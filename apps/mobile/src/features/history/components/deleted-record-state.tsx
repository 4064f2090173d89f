import { formatRelativeTimestamp, type SyncRecord } from "@rodbook/domain";
import { Button, EmptyState } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useAccount } from "../../../state/account-context";
import { useToday } from "../../../state/use-today";
import { getEntityName } from "../../records/entity-names";
import { isOwnerRequired } from "../describe-deletion";
import { useOwnerAdvice } from "../use-record-history";
import { useRestore } from "../use-restore";

function OwnerRequiredState({ projectId }: { projectId: string }): ReactNode {
  const ownerAdvice = useOwnerAdvice(projectId);
  return (
    <EmptyState
      icon="delete-alert-outline"
      title="This project was deleted"
      description={`Everything saved in it is kept. ${ownerAdvice}`}
    >
      <Button label="Go back" onPress={router.back} />
    </EmptyState>
  );
}

/** Fills a screen that the deletion of `record` left without content. */
export function DeletedRecordState({ record }: { record: SyncRecord }): ReactNode {
  const { store } = useAccount();
  const { restoreRecord } = useRestore();
  const today = useToday();
  const { id, updatedAt } = record.payload;
  if (isOwnerRequired(store, record)) return <OwnerRequiredState projectId={id} />;

  const { noun } = getEntityName(record.entity);
  return (
    <EmptyState
      icon="delete-restore"
      title={`This ${noun} was deleted`}
      description={`Deleted ${formatRelativeTimestamp(updatedAt, today)}. Restoring brings back everything saved in it.`}
    >
      <Button label={`Restore ${noun}`} icon="restore" onPress={() => restoreRecord(id)} />
      <Button label="Go back" variant="card" onPress={router.back} />
    </EmptyState>
  );
}
