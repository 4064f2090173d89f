import { getParentId, getProjectId, type RecordPayload, type SyncRecord } from "@rodbook/domain";

import type { LocalDatabase } from "../storage/local-database";
import type { SqlValue } from "../storage/sql-connection";

function listColumnValues(record: SyncRecord): SqlValue[] {
  const { entity, payload } = record;
  return [
    payload.id,
    entity,
    getProjectId(record),
    getParentId(record),
    typeof payload.sortKey === "string" ? payload.sortKey : null,
    payload.updatedAt,
    Number(payload.deleted),
    JSON.stringify(payload),
  ];
}

/** Raw access to the `records` table. It neither validates nor queues what it writes. */
export class RecordTable {
  constructor(private readonly database: LocalDatabase) {}

  getPayload(entity: string, id: string): RecordPayload | null {
    const row = this.database.selectRow<{ payload: string }>(
      "SELECT payload FROM records WHERE id = ? AND entity = ?",
      [id, entity],
    );
    return row ? JSON.parse(row.payload) : null;
  }

  /** Returns the record of any entity that has `id`, even if it is deleted, or null. */
  findRecord(id: string): SyncRecord | null {
    const row = this.database.selectRow<{ entity: string; payload: string }>(
      "SELECT entity, payload FROM records WHERE id = ?",
      [id],
    );
    return row && { entity: row.entity, payload: JSON.parse(row.payload) };
  }

  putRecord(record: SyncRecord): void {
    this.putRecords([record]);
  }

  /** Stores up to 4,000 records with one statement. */
  putRecords(records: readonly SyncRecord[]): void {
    if (records.length === 0) return;
    this.database.runStatement(
      `INSERT INTO records (id, entity, project_id, parent_id, sort_key, updated_at, deleted, payload)
       VALUES ${records.map(() => "(?, ?, ?, ?, ?, ?, ?, ?)").join()}
       ON CONFLICT (id) DO UPDATE SET
         project_id = excluded.project_id, parent_id = excluded.parent_id,
         sort_key = excluded.sort_key, updated_at = excluded.updated_at,
         deleted = excluded.deleted, payload = excluded.payload`,
      records.flatMap(listColumnValues),
    );
    for (const { entity } of records) this.database.notifyChange(entity);
  }

  /** Removes the row of a record that the server never stored. */
  removeRecord(entity: string, id: string): void {
    this.database.runStatement("DELETE FROM records WHERE id = ?", [id]);
    this.database.notifyChange(entity);
  }
}
