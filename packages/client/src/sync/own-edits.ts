import {
  isKnownBaseVersion,
  isVersionOverwritten,
  listDifferingFields,
  listOverwrittenVersions,
  type PushResult,
  type RecordPayload,
  type SyncRecord,
} from "@rodbook/domain";

import { isConflictResolved } from "../history/restorable-fields";
import type { LocalDatabase } from "../storage/local-database";
import { ID_LIST } from "../storage/sql-connection";
import type { OutboxItem } from "./outbox";

/**
 * This device's latest confirmed edit of each record, and its edits that lost to another device's.
 * Its change topic is `conflicts`.
 */
export class OwnEdits {
  constructor(private readonly database: LocalDatabase) {}

  /** Stores the edit of `item`, which the server applied or superseded. */
  recordResult(item: OutboxItem, { status, record }: PushResult): void {
    const sentPayload: RecordPayload = JSON.parse(item.payloadJson);
    // The server keeps the stored fields that an applied payload omits.
    const expectedPayload = status === "applied" ? { ...record, ...sentPayload } : sentPayload;
    // `record` is also absent if the user was unassigned before the reply got through.
    const isContentCurrent = record
      ? listDifferingFields(expectedPayload, record).length === 0
      : status === "applied";
    // The server replaces an `updatedAt` that is too far ahead.
    const payload = isContentCurrent ? (record ?? sentPayload) : sentPayload;
    // If the reply with the replaced `updatedAt` was lost, `detectOverwrite` cannot find the edit.
    const isTimestampUnknown = record !== undefined && payload.updatedAt > record.updatedAt;
    const isOverwritten = !isContentCurrent && (status === "superseded" || isTimestampUnknown);

    this.database.runStatement("DELETE FROM own_edits WHERE record_id = ? AND NOT is_overwritten", [
      item.recordId,
    ]);
    this.database.runStatement("INSERT OR REPLACE INTO own_edits VALUES (?, ?, ?, ?, ?)", [
      item.recordId,
      payload.updatedAt,
      item.entity,
      Number(isOverwritten),
      JSON.stringify(payload),
    ]);
    this.database.notifyChange("conflicts");
  }

  /**
   * Stores the result of a version that was sent again after a server restore, if it is this device's
   * edit. The restore lost the winner's ancestry, so it is a conflict unless it is a known base.
   */
  recordSupersededResend(item: OutboxItem, result: PushResult): void {
    const { id, updatedAt }: RecordPayload = JSON.parse(item.payloadJson);
    if (result.record && isKnownBaseVersion(updatedAt, result.record)) return;
    const ownEdit = this.database.selectRow(
      "SELECT 1 FROM own_edits WHERE record_id = ? AND updated_at = ?",
      [id, updatedAt],
    );
    if (ownEdit) this.recordResult(item, result);
  }

  /** Removes each conflict of `records` that a different version, the stored one, resolves. */
  removeResolvedConflicts(records: readonly SyncRecord[]): void {
    const rows = this.database.selectRows<{ entity: string; ownJson: string; currentJson: string }>(
      `SELECT edit.entity, edit.payload AS ownJson, records.payload AS currentJson
       FROM own_edits AS edit CROSS JOIN records ON records.id = record_id
       WHERE record_id IN ${ID_LIST} AND is_overwritten AND edit.updated_at <> records.updated_at`,
      [JSON.stringify(records.map(({ payload }) => payload.id))],
    );
    for (const { entity, ownJson, currentJson } of rows) {
      const ownPayload: RecordPayload = JSON.parse(ownJson);
      if (isConflictResolved(entity, ownPayload, JSON.parse(currentJson))) {
        this.removeEdit(ownPayload);
      }
    }
  }

  removeEdit({ id, updatedAt }: RecordPayload): void {
    this.database.runStatement("DELETE FROM own_edits WHERE record_id = ? AND updated_at = ?", [
      id,
      updatedAt,
    ]);
    this.database.notifyChange("conflicts");
  }

  /** Marks this device's edit as overwritten if `serverPayload` says that a writer never saw it. */
  detectOverwrite(serverPayload: RecordPayload): void {
    if (listOverwrittenVersions(serverPayload).length === 0) return;
    const row = this.database.selectRow<{ payload: string }>(
      "SELECT payload FROM own_edits WHERE record_id = ? AND NOT is_overwritten",
      [serverPayload.id],
    );
    if (!row) return;

    const ownPayload: RecordPayload = JSON.parse(row.payload);
    const isOverwritten =
      isVersionOverwritten(ownPayload.updatedAt, serverPayload) &&
      listDifferingFields(ownPayload, serverPayload).length > 0;
    if (!isOverwritten) return;
    this.database.runStatement("UPDATE own_edits SET is_overwritten = 1 WHERE record_id = ?", [
      serverPayload.id,
    ]);
    this.database.notifyChange("conflicts");
  }
}
