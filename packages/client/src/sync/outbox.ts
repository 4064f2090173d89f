import {
  getProjectId,
  type PushResult,
  type RecordPayload,
  type SyncRecord,
} from "@rodbook/domain";

import { Emitter } from "../emitter";
import type { LocalDatabase } from "../storage/local-database";
import { ID_LIST, type SqlValue } from "../storage/sql-connection";
import { FAILED_ATTEMPT_COUNT } from "./backoff";

export interface OutboxItem {
  position: number;
  id: string;
  entity: string;
  recordId: string;
  op: "upsert" | "delete";
  payloadJson: string;
  /** The `updatedAt` of the version that the user edited, or null for a new record. */
  baseUpdatedAt: string | null;
}

export interface OutboxCounts {
  /** Every item that the server has not confirmed, failed ones included. */
  pendingCount: number;
  failedCount: number;
}

/**
 * The queue of unconfirmed writes, with at most one item for each record. Results are applied by
 * item id, so a result for a payload that has since been replaced changes nothing.
 */
export class Outbox {
  readonly enqueues = new Emitter();
  private itemCount = 0;

  /** `itemIdPrefix` is random for each start. A counter after it compresses better than UUIDs. */
  constructor(
    private readonly database: LocalDatabase,
    private readonly itemIdPrefix: string,
  ) {}

  /**
   * Queues `record`, or replaces its waiting item at the same position. With no item waiting,
   * `previousPayload` is the server's version, and is kept for a discard to restore.
   */
  enqueueRecord(record: SyncRecord, previousPayload: RecordPayload | null): void {
    this.itemCount += 1;
    this.runUpdate(
      `INSERT INTO outbox (id, entity, record_id, project_id, op, payload, server_payload, base_updated_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (record_id) DO UPDATE SET
         id = excluded.id, project_id = excluded.project_id, op = excluded.op,
         base_updated_at = coalesce(base_updated_at, excluded.base_updated_at),
         payload = excluded.payload, state = 'queued', attempts = 0,
         last_error = NULL, rejection_code = NULL, rejected_field = NULL`,
      [
        `${this.itemIdPrefix}.${this.itemCount}`,
        record.entity,
        record.payload.id,
        getProjectId(record),
        record.payload.deleted ? "delete" : "upsert",
        JSON.stringify(record.payload),
        previousPayload && JSON.stringify(previousPayload),
        previousPayload?.updatedAt ?? null,
      ],
    );
    this.enqueues.emit();
  }

  /** Returns up to `limit` items in queue order. Rejected items wait for the user and are skipped. */
  listSendableItems(limit: number, afterPosition: number = 0): OutboxItem[] {
    return this.database.selectRows(
      `SELECT position, id, entity, record_id AS recordId, op, payload AS payloadJson,
         base_updated_at AS baseUpdatedAt
       FROM outbox WHERE position > ? AND rejection_code IS NULL ORDER BY position LIMIT ?`,
      [afterPosition, limit],
    );
  }

  hasSendableItems(): boolean {
    return this.listSendableItems(1).length > 0;
  }

  countItems(): OutboxCounts {
    const [counts] = this.database.selectRows<OutboxCounts>(
      `SELECT (SELECT count(*) FROM outbox) AS pendingCount,
              (SELECT count(*) FROM outbox WHERE state = 'failed') AS failedCount`,
    );
    return counts;
  }

  /** Returns those of `recordIds` that have a waiting item. */
  findPendingRecordIds(recordIds: readonly string[]): Set<string> {
    const rows = this.database.selectRows<{ recordId: string }>(
      `SELECT record_id AS recordId FROM outbox WHERE record_id IN ${ID_LIST}`,
      [JSON.stringify(recordIds)],
    );
    return new Set(rows.map((row) => row.recordId));
  }

  /** Keeps the server's version of a record on its waiting item, for a discard to restore. */
  setServerPayload(payload: RecordPayload): void {
    this.runUpdate("UPDATE outbox SET server_payload = ? WHERE record_id = ?", [
      JSON.stringify(payload),
      payload.id,
    ]);
  }

  /** A failed item keeps its state during a retry, so that it does not flicker out of the list. */
  markSending(itemIds: readonly string[]): void {
    this.runUpdate(
      `UPDATE outbox SET state = 'sending' WHERE state = 'queued' AND id IN ${ID_LIST}`,
      [JSON.stringify(itemIds)],
    );
  }

  removeItems(itemIds: readonly string[]): void {
    this.runUpdate(`DELETE FROM outbox WHERE id IN ${ID_LIST}`, [JSON.stringify(itemIds)]);
  }

  recordFailedAttempt(itemIds: readonly string[], message: string): void {
    this.runUpdate(
      `UPDATE outbox SET attempts = attempts + 1, last_error = ?,
         state = iif(attempts + 1 >= ?, 'failed', 'queued')
       WHERE id IN ${ID_LIST}`,
      [message, FAILED_ATTEMPT_COUNT, JSON.stringify(itemIds)],
    );
  }

  rejectItem(itemId: string, error: PushResult["error"]): void {
    this.runUpdate(
      `UPDATE outbox SET state = 'failed', attempts = attempts + 1,
         rejection_code = ?, last_error = ?, rejected_field = ?
       WHERE id = ?`,
      [error?.code ?? "invalid_record", error?.message ?? null, error?.field ?? null, itemId],
    );
  }

  requeueItems(itemIds: readonly string[]): void {
    this.requeueWhere(`id IN ${ID_LIST}`, [JSON.stringify(itemIds)]);
  }

  requeueForbiddenItems(projectId: string): void {
    this.requeueWhere("project_id = ? AND rejection_code = 'forbidden'", [projectId]);
  }

  requeueForbiddenRecords(recordIds: readonly string[]): void {
    const rows = this.database.selectRows<{ id: string }>(
      `SELECT id FROM outbox WHERE record_id IN ${ID_LIST} AND rejection_code = 'forbidden'`,
      [JSON.stringify(recordIds)],
    );
    if (rows.length > 0) this.requeueItems(rows.map((row) => row.id));
  }

  requeueSendingItems(): void {
    this.runUpdate("UPDATE outbox SET state = 'queued' WHERE state = 'sending'", []);
  }

  private requeueWhere(condition: string, parameters: SqlValue[]): void {
    this.runUpdate(
      `UPDATE outbox SET state = 'queued', attempts = 0,
         last_error = NULL, rejection_code = NULL, rejected_field = NULL
       WHERE ${condition}`,
      parameters,
    );
  }

  private runUpdate(sql: string, parameters: SqlValue[]): void {
    this.database.runStatement(sql, parameters);
    this.database.notifyChange("outbox");
  }
}
