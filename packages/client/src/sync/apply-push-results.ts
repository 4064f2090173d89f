import type { PushResult, SyncRecord } from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import { applyServerRecords } from "./apply-server-records";
import type { OutboxItem } from "./outbox";

export interface ItemResult {
  item: OutboxItem;
  result: PushResult;
}

/** Removes the accepted items, marks the rejected ones, and stores what the server now holds. */
export function applyPushResults(store: AccountStore, itemResults: readonly ItemResult[]): void {
  const { outbox, ownEdits } = store;
  const acceptedResults = itemResults.filter(({ result }) => result.status !== "rejected");
  outbox.removeItems(acceptedResults.map(({ item }) => item.id));
  const rewrittenRecordIds = outbox.findPendingRecordIds(
    acceptedResults.map(({ item }) => item.recordId),
  );

  const serverRecords: SyncRecord[] = [];
  for (const { item, result } of itemResults) {
    if (result.status === "rejected") {
      outbox.rejectItem(item.id, result.error);
    } else {
      if (item.baseUpdatedAt) ownEdits.recordResult(item, result);
      else if (result.status === "superseded") ownEdits.recordSupersededResend(item, result);
      if (item.entity === "project") outbox.requeueForbiddenItems(item.recordId);
    }
    // A pull may never repeat this batch, so a record edited meanwhile gets its server version here.
    if (result.record || rewrittenRecordIds.has(item.recordId)) {
      serverRecords.push({
        entity: item.entity,
        payload: result.record ?? JSON.parse(item.payloadJson),
      });
    }
  }
  applyServerRecords(store, serverRecords);
  ownEdits.removeResolvedConflicts(serverRecords);
}
