import type { RecordPayload } from "@rodbook/domain";

import { Repository } from "../records/repository";

export interface FailedChange {
  /** The id of the outbox item, or of the record for an upload. */
  id: string;
  entity: string;
  payload: RecordPayload;
  /** Why the change was refused, or null if it got no verdict and is still being retried. */
  rejectionCode: string | null;
  rejectedField: string | null;
}

type FailedChangeRow = Omit<FailedChange, "payload"> & { payloadJson: string };

/** The outbox items and uploads that show as failed, and what the user can do about them. */
export class FailedChangeRepository extends Repository {
  /** Returns up to `limit` failed changes, rejected ones first. */
  listFailedChanges(limit: number): FailedChange[] {
    return this.store.database
      .selectRows<FailedChangeRow>(
        `SELECT id, entity, payload AS payloadJson,
           rejection_code AS rejectionCode, rejected_field AS rejectedField
         FROM (
           SELECT id, entity, payload, rejection_code, rejected_field, position
           FROM outbox WHERE state = 'failed'
           UNION ALL
           SELECT id, entity, payload, rejection_code, NULL, NULL
           FROM waiting_uploads WHERE upload_state = 'failed'
         )
         ORDER BY rejection_code IS NULL, position NULLS LAST, id LIMIT ?`,
        [limit],
      )
      .map(({ payloadJson, ...change }) => ({ ...change, payload: JSON.parse(payloadJson) }));
  }

  retryChanges(changeIds: readonly string[]): void {
    this.store.outbox.requeueItems(changeIds);
    this.store.mediaTable.requeueFailedUploads(changeIds);
  }

  /**
   * Drops a rejected change and restores the server's version of its record, if there is one. A
   * change without a verdict cannot be discarded, because the server may have applied it.
   */
  discardChange(changeId: string): void {
    this.store.mediaTable.removeRejectedUpload(changeId);
    this.discardOutboxItem(changeId);
  }

  private discardOutboxItem(itemId: string): void {
    const { database, outbox, recordTable, media, mediaTable } = this.store;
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
        mediaTable.removeRows([item.recordId]);
        database.runStatement("DELETE FROM unconfirmed_records WHERE id = ?", [item.recordId]);
      }
    });
    void media.deleteUnreferencedFiles([item.recordId]);
  }
}
