import type { RecordPayload } from "@rodbook/domain";

import { Repository } from "../records/repository";
import { isConflictResolved } from "./restorable-fields";

/** An edit made on this device that lost to one made without knowledge of it. */
export interface Conflict {
  id: string;
  entity: string;
  ownPayload: RecordPayload;
  currentPayload: RecordPayload;
}

/** Its queries depend on the topic `conflicts` and on the records' entities. */
export class ConflictRepository extends Repository {
  /** Returns the conflicts that are neither dismissed nor resolved by a later edit, newest first. */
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
      }))
      .filter(
        ({ entity, ownPayload, currentPayload }) =>
          !isConflictResolved(entity, ownPayload, currentPayload),
      );
  }

  /** The edit stays in the server's history. */
  dismissConflict({ ownPayload }: Conflict): void {
    this.store.ownEdits.removeEdit(ownPayload);
  }

  reopenConflict({ entity, ownPayload }: Conflict): void {
    const { database } = this.store;
    database.runStatement(
      `INSERT OR REPLACE INTO own_edits (record_id, updated_at, entity, is_overwritten, payload)
       VALUES (?, ?, ?, 1, ?)`,
      [ownPayload.id, ownPayload.updatedAt, entity, JSON.stringify(ownPayload)],
    );
    database.notifyChange("conflicts");
  }
}
