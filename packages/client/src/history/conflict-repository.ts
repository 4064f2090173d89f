import type { RecordPayload } from "@rodbook/domain";

import { Repository } from "../records/repository";

/** An edit made on this device that lost to one made without knowledge of it. */
export interface Conflict {
  id: string;
  entity: string;
  ownPayload: RecordPayload;
  currentPayload: RecordPayload;
}

/** Its queries depend on the topic `conflicts` and on the records' entities. */
export class ConflictRepository extends Repository {
  /** Returns the conflicts that the user has not dismissed, newest first. */
  listConflicts(): Conflict[] {
    return this.store.database
      .selectRows<{ id: string; entity: string; ownJson: string; currentJson: string }>(
        `SELECT record_id || edit.updated_at AS id, edit.entity,
           edit.payload AS ownJson, records.payload AS currentJson
         FROM own_edits AS edit CROSS JOIN records ON records.id = record_id
         WHERE is_overwritten ORDER BY edit.updated_at DESC`,
      )
      .map(({ ownJson, currentJson, ...conflict }) => ({
        ...conflict,
        ownPayload: JSON.parse(ownJson),
        currentPayload: JSON.parse(currentJson),
      }));
  }

  /** The edit stays in the server's history. */
  dismissConflict({ ownPayload }: Conflict): void {
    const { database } = this.store;
    database.runStatement("DELETE FROM own_edits WHERE record_id = ? AND updated_at = ?", [
      ownPayload.id,
      ownPayload.updatedAt,
    ]);
    database.notifyChange("conflicts");
  }
}
