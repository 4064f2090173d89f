import { MAX_MEDIA_CHECK_COUNT, mediaIdListSchema } from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import type { AuthorizedApi } from "../api/authorized-api";
import { ID_LIST } from "../storage/sql-connection";

/**
 * Returns the uploads that a restore from backup could lose unnoticed: those newer than the stored
 * cursor and, after a reset, all of them.
 */
export function listUnconfirmedUploads({ database }: AccountStore): string[] {
  return database
    .selectRows<{ id: string }>(
      `SELECT record_id AS id FROM media WHERE upload_state = 'uploaded' AND is_confirmed = 0
         AND record_id NOT IN (SELECT record_id FROM outbox)
         AND record_id NOT IN (SELECT id FROM unconfirmed_records)`,
    )
    .map((row) => row.id);
}

/** The server reports no missing bytes in a project that the user cannot see, so they are checked again. */
export function clearUploadConfirmations({ database }: AccountStore, projectId: string): void {
  database.runStatement(
    "UPDATE media SET is_confirmed = 0 WHERE record_id IN (SELECT id FROM records WHERE project_id = ?)",
    [projectId],
  );
}

/** Queues again those of `uploadIds` whose bytes the server lacks. The stored cursor must postdate them. */
export async function confirmUploads(
  store: AccountStore,
  api: AuthorizedApi,
  uploadIds: readonly string[],
): Promise<void> {
  const { database } = store;
  // A reset since `uploadIds` was listed leaves some of them waiting for their records.
  const listedIds = new Set(uploadIds);
  const recordIds = listUnconfirmedUploads(store).filter((id) => listedIds.has(id));
  for (let startIndex = 0; startIndex < recordIds.length; startIndex += MAX_MEDIA_CHECK_COUNT) {
    const body = { recordIds: recordIds.slice(startIndex, startIndex + MAX_MEDIA_CHECK_COUNT) };
    const missing = await api.sendRequest(
      { method: "POST", path: "/sync/missing-media", body },
      mediaIdListSchema,
    );
    database.runInTransaction(() => {
      database.runStatement(`UPDATE media SET is_confirmed = 1 WHERE record_id IN ${ID_LIST}`, [
        JSON.stringify(body.recordIds),
      ]);
      database.runStatement(
        `UPDATE media SET is_confirmed = 0, upload_state = 'pending' WHERE record_id IN ${ID_LIST}`,
        [JSON.stringify(missing.recordIds)],
      );
      database.notifyChange("media");
    });
  }
}
