// After the server is restored from a backup, this device may hold the only copy of some records.
// Each one is unconfirmed until a pull from the start delivers it; the rest are sent again.
import type { SyncRecord } from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import { ID_LIST } from "../storage/sql-connection";
import { processInChunks } from "./chunks";

interface RecordRow {
  entity: string;
  payload: string;
}

export function startRecovery({ database }: AccountStore): void {
  database.runInTransaction(() => {
    database.runStatement(
      "INSERT OR IGNORE INTO unconfirmed_records SELECT id, project_id FROM records",
    );
    database.runStatement("UPDATE media SET is_confirmed = 0");
  });
}

/** Removes `recordIds` from the unconfirmed set and returns the local records of those that were in it. */
function takeUnconfirmedRecords(
  { database }: AccountStore,
  recordIds: readonly string[],
): SyncRecord[] {
  const parameters = [JSON.stringify(recordIds)];
  const rows = database.selectRows<RecordRow>(
    `SELECT entity, payload FROM unconfirmed_records CROSS JOIN records USING (id)
     WHERE id IN ${ID_LIST} ORDER BY entity <> 'project'`,
    parameters,
  );
  database.runStatement(`DELETE FROM unconfirmed_records WHERE id IN ${ID_LIST}`, parameters);
  return rows.map(({ entity, payload }) => ({ entity, payload: JSON.parse(payload) }));
}

function isWritable({ userId }: AccountStore, { entity, payload }: SyncRecord): boolean {
  return entity === "project" ? payload.ownerId === userId : entity !== "projectMember";
}

/**
 * Queues each unconfirmed record whose version differs from the pulled one. The server then applies
 * it if it is newer, and otherwise keeps it in the history. Call this before storing `pulledRecords`.
 */
export function requeueDifferingRecords(
  store: AccountStore,
  pulledRecords: readonly SyncRecord[],
): void {
  if (!store.database.selectRow("SELECT 1 FROM unconfirmed_records LIMIT 1")) return;

  const pulledVersionsById = new Map(
    pulledRecords.map(({ payload }) => [payload.id, payload.updatedAt]),
  );
  const recordIds = [...pulledVersionsById.keys()];
  const pendingRecordIds = store.outbox.findPendingRecordIds(recordIds);
  for (const record of takeUnconfirmedRecords(store, recordIds)) {
    const { id, updatedAt } = record.payload;
    if (
      updatedAt !== pulledVersionsById.get(id) &&
      !pendingRecordIds.has(id) &&
      isWritable(store, record)
    ) {
      store.outbox.enqueueRecord(record, null);
    }
  }
}

function requeueLostRecord(store: AccountStore, record: SyncRecord): void {
  const { entity, payload } = record;
  if (!isWritable(store, record)) return;
  // Only the server may set `clonedFromId`, so a lost clone returns as an ordinary project.
  const sentRecord =
    entity === "project" ? { entity, payload: { ...payload, clonedFromId: null } } : record;
  store.recordTable.putRecord(sentRecord);
  store.outbox.enqueueRecord(sentRecord, null);
}

/**
 * Queues the records that a complete pull did not deliver. Those of a project that the user is not
 * assigned to stay unconfirmed until the user is assigned again, and a teammate's file until the
 * teammate, who alone may create it, has sent it.
 */
export async function requeueLostRecords(store: AccountStore): Promise<void> {
  const { database, records, recordTable } = store;
  const scopes = database.selectRows<{ projectId: string | null }>(
    "SELECT DISTINCT project_id AS projectId FROM unconfirmed_records",
  );
  if (scopes.length === 0) return;

  for (const membership of records.listRecords(
    "projectMember",
    "id IN (SELECT id FROM unconfirmed_records)",
  )) {
    recordTable.putRecord({ entity: "projectMember", payload: { ...membership, deleted: true } });
  }
  for (const { projectId } of scopes) {
    // A time entry stays its user's own, whichever project it names.
    const isUnassigned = projectId !== null && records.isUnassigned(projectId);
    const lostRows = database.selectRows<{ id: string }>(
      `SELECT id FROM unconfirmed_records AS unconfirmed CROSS JOIN records USING (id)
       WHERE unconfirmed.project_id IS ? AND (entity = 'timeEntry' OR NOT ?)
         AND (entity <> 'fileItem' OR payload ->> 'userId' = ?)
       ORDER BY entity <> 'project'`,
      [projectId, Number(isUnassigned), store.userId],
    );
    await processInChunks(
      database,
      lostRows.map((row) => row.id),
      (recordIds) => {
        for (const record of takeUnconfirmedRecords(store, recordIds))
          requeueLostRecord(store, record);
      },
    );
  }
}
