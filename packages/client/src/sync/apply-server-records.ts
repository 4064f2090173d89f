import type { SyncRecord } from "@rodbook/domain";

import type { AccountStore } from "../account-store";

/** Stores the server's version of each record, unless an unsent local write is waiting for it. */
export function applyServerRecords(store: AccountStore, records: readonly SyncRecord[]): void {
  const { database, outbox, ownEdits, recordTable } = store;
  database.runInTransaction(() => {
    const pendingRecordIds = outbox.findPendingRecordIds(records.map(({ payload }) => payload.id));
    recordTable.putRecords(records.filter(({ payload }) => !pendingRecordIds.has(payload.id)));
    for (const { payload } of records) {
      if (pendingRecordIds.has(payload.id)) outbox.setServerPayload(payload);
      else ownEdits.detectOverwrite(payload);
    }
  });
}
