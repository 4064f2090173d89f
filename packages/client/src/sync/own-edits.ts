import {
  isVersionOverwritten,
  listDifferingFields,
  listOverwrittenVersions,
  type PushResult,
  type RecordPayload,
} from "@rodbook/domain";

import type { LocalDatabase } from "../storage/local-database";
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
