import { MEDIA_ENTITIES } from "@rodbook/domain";

import type { LocalDatabase } from "../storage/local-database";
import { ID_LIST, type SqlValue } from "../storage/sql-connection";
import { FAILED_ATTEMPT_COUNT } from "../sync/backoff";
import type { OutboxCounts } from "../sync/outbox";

/** A `failed` upload is still retried. A downloaded file is `uploaded`. */
export type UploadState = "pending" | "uploaded" | "failed";

/** The fields of a media record that a transfer needs. */
export interface MediaItem {
  id: string;
  projectId: string | null;
  remoteKey: string;
  sizeBytes: number;
}

const ITEM_COLUMNS = `id, project_id AS projectId,
  payload ->> 'remoteKey' AS remoteKey, payload ->> 'sizeBytes' AS sizeBytes`;

/** One row for each record whose bytes are on this device. Its change topic is `media`. */
export class MediaTable {
  constructor(private readonly database: LocalDatabase) {}

  /** Returns the states of those of `recordIds` whose bytes are on this device. */
  getUploadStates(recordIds: readonly string[]): Map<string, UploadState> {
    const rows = this.database.selectRows<{ id: string; uploadState: UploadState }>(
      `SELECT record_id AS id, upload_state AS uploadState FROM media WHERE record_id IN ${ID_LIST}`,
      [JSON.stringify(recordIds)],
    );
    return new Map(rows.map(({ id, uploadState }) => [id, uploadState]));
  }

  listUploadedIds(): string[] {
    return this.database
      .selectRows<{ id: string }>(
        "SELECT record_id AS id FROM media WHERE upload_state = 'uploaded'",
      )
      .map((row) => row.id);
  }

  /** Returns the files to upload, those with the fewest failed attempts first. */
  listUploads(): MediaItem[] {
    return this.database.selectRows(
      `SELECT ${ITEM_COLUMNS} FROM waiting_uploads ORDER BY attempts, updated_at`,
    );
  }

  /** Returns the media records that lack their bytes and that no delete hides, newest first. */
  listDownloads(userId: string): MediaItem[] {
    // A user's own file outlives its project, and any file outlives its folder.
    return this.database.selectRows(
      `SELECT ${ITEM_COLUMNS} FROM records AS record
       WHERE entity IN ${ID_LIST} AND deleted = 0
         AND id NOT IN (SELECT record_id FROM media)
         AND NOT EXISTS (SELECT 1 FROM records WHERE id = record.project_id AND deleted = 1
           AND record.payload ->> 'userId' IS NOT ?)
         AND NOT EXISTS (SELECT 1 FROM records WHERE id = record.parent_id AND deleted = 1
           AND entity <> 'folder')
       ORDER BY updated_at DESC`,
      [JSON.stringify(MEDIA_ENTITIES), userId],
    );
  }

  countUploads(): OutboxCounts {
    const [counts] = this.database.selectRows<OutboxCounts>(
      `SELECT count(*) AS pendingCount, count(*) FILTER (WHERE upload_state = 'failed') AS failedCount
       FROM waiting_uploads`,
    );
    return counts;
  }

  addPendingUpload(recordId: string): void {
    this.updateUploads("INSERT INTO media (record_id, upload_state) VALUES (?, 'pending')", [
      recordId,
    ]);
  }

  addDownloadedFile(recordId: string): void {
    this.database.runStatement(
      "INSERT OR REPLACE INTO media (record_id, upload_state, is_confirmed) VALUES (?, 'uploaded', 1)",
      [recordId],
    );
    this.database.notifyChange("media");
  }

  markUploaded(recordId: string): void {
    this.updateUploads(
      `UPDATE media SET upload_state = 'uploaded', attempts = 0, rejection_code = NULL
       WHERE record_id = ?`,
      [recordId],
    );
  }

  /** `rejectionCode` is null for a transient failure. */
  recordFailedUpload(recordId: string, rejectionCode: string | null): void {
    this.updateUploads(
      `UPDATE media SET attempts = attempts + 1, rejection_code = ?,
         upload_state = iif(attempts + 1 >= ?, 'failed', 'pending')
       WHERE record_id = ? AND upload_state <> 'uploaded'`,
      [rejectionCode, FAILED_ATTEMPT_COUNT, recordId],
    );
  }

  requeueFailedUploads(recordIds: readonly string[]): void {
    this.updateUploads(
      `UPDATE media SET upload_state = 'pending', attempts = 0, rejection_code = NULL
       WHERE upload_state = 'failed' AND record_id IN ${ID_LIST}`,
      [JSON.stringify(recordIds)],
    );
  }

  removeRejectedUpload(recordId: string): void {
    this.updateUploads("DELETE FROM media WHERE record_id = ? AND rejection_code IS NOT NULL", [
      recordId,
    ]);
  }

  removeRows(recordIds: readonly string[]): void {
    this.updateUploads(`DELETE FROM media WHERE record_id IN ${ID_LIST}`, [
      JSON.stringify(recordIds),
    ]);
  }

  /** Also notifies `outbox`, the topic of every count of unsent changes. */
  private updateUploads(sql: string, parameters: SqlValue[]): void {
    this.database.runInTransaction(() => {
      this.database.runStatement(sql, parameters);
      this.database.notifyChange("media");
      this.database.notifyChange("outbox");
    });
  }
}
