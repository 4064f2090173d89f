import type { RecordPayload } from "@rodbook/domain";

import { Repository } from "../records/repository";

export interface FailedChange {
  /** The id of the outbox item. */
  id: string;
  entity: string;
  payload: RecordPayload;
  /** The server's error code, or null if the item got no verdict and is still being retried. */
  rejectionCode: string | null;
  rejectedField: string | null;
}

type FailedChangeRow = Omit<FailedChange, "payload"> & { payloadJson: string };

/** The outbox items that show as failed, and what the user can do about them. */
export class FailedChangeRepository extends Repository {
  /** Returns up to `limit` failed changes, rejected ones first. */
  listFailedChanges(limit: number): FailedChange[] {
    return this.store.database
      .selectRows<FailedChangeRow>(
        `SELECT id, entity, payload AS payloadJson,
           rejection_code AS rejectionCode, rejected_field AS rejectedField
         FROM outbox WHERE state = 'failed' ORDER BY rejection_code IS NULL, position LIMIT ?`,
        [limit],
      )
      .map(({ payloadJson, ...change }) => ({ ...change, payload: JSON.parse(payloadJson) }));
  }

  retryChanges(itemIds: readonly string[]): void {
    this.store.outbox.requeueItems(itemIds);
  }

  /**
   * Drops a rejected item and restores the server's version of its record, if there is one. An
   * item without a verdict cannot be discarded, because the server may have applied it.
   */
  discardChange(itemId: string): void {
    const { database, outbox, recordTable } = this.store;
    const item = database.selectRow<{
      entity: string;
      recordId: string;
      serverPayloadJson: string | null;
    }>(
      `SELECT entity, record_id AS recordId, server_payload AS serverPayloadJson FROM outbox
       WHERE id = ? AND rejection_code IS NOT NULL`,
      [itemId],
    );
    if (!item) return;

    database.runInTransaction(() => {
      outbox.removeItems([itemId]);
      if (item.serverPayloadJson) {
        recordTable.putRecord({ entity: item.entity, payload: JSON.parse(item.serverPayloadJson) });
      } else {
        recordTable.removeRecord(item.entity, item.recordId);
      }
    });
  }
}
