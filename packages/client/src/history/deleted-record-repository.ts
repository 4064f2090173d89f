import type { Entity, SyncRecord } from "@rodbook/domain";

import { OWN_WORK_KEY_PREFIX } from "../records/own-work-markers";
import { Repository } from "../records/repository";
import { ID_LIST } from "../storage/sql-connection";
import { RestoreRepository } from "./restore-repository";

/** The entities that `listDeletedRecords` returns. */
export const RECOVERABLE_ENTITIES: readonly Entity[] = [
  "boreLog",
  "rod",
  "crossing",
  "locateTicket",
  "utility",
  "tieIn",
  "vaultInspection",
  "trafficPlan",
  "restoration",
  "waypoint",
  "photo",
  "fileItem",
];

/**
 * Selects the live descendants of `parent`, except those that name another device as their creator
 * and that this one never edited. Its parameter is `deviceId`.
 */
const LIVE_WORK_SQL = `
  SELECT 1 FROM records AS child
  WHERE (child.parent_id = parent.id OR child.project_id = parent.id
         OR (child.entity = 'crossing' AND child.project_id = parent.project_id
             AND child.payload ->> 'utilityId' = parent.id))
    AND child.deleted = 0 AND child.entity NOT IN ('project', 'projectMember', 'timeEntry')
    AND (child.payload ->> 'deviceId' IS NULL OR child.payload ->> 'deviceId' = ?
         OR EXISTS (SELECT 1 FROM own_edits WHERE record_id = child.id)
         OR EXISTS (SELECT 1 FROM outbox WHERE record_id = child.id))`;

/** A record that another device deleted, under which this device wrote other records. */
export interface HiddenWork extends SyncRecord {
  /** The number of live rods directly under it that this device logged. */
  ownRodCount: number;
}

export class DeletedRecordRepository extends Repository {
  /** Returns ids only, latest deletion first, so that a long list parses no payload. */
  listDeletedRecords(projectId: string): { id: string }[] {
    // Left to choose, SQLite avoids the sort by scanning the whole project in records_by_update.
    return this.store.database.selectRows(
      `SELECT id FROM records INDEXED BY records_by_entity
       WHERE entity IN ${ID_LIST} AND project_id = ? AND deleted = 1
       ORDER BY updated_at DESC, sort_key DESC`,
      [JSON.stringify(RECOVERABLE_ENTITIES), projectId],
    );
  }

  /** Returns the user's own deleted projects, latest deletion first. */
  listDeletedProjects(): { id: string }[] {
    return this.store.database.selectRows(
      `SELECT id FROM records WHERE entity = 'project' AND deleted = 1 AND payload ->> 'ownerId' = ?
       ORDER BY updated_at DESC`,
      [this.store.userId],
    );
  }

  /** Returns the outermost deleted record among `recordId` and its ancestors, or null. */
  findOutermostDeleted(recordId: string): SyncRecord | null {
    const record = this.store.recordTable.findRecord(recordId);
    if (!record) return null;
    const ancestors = new RestoreRepository(this.store).listDeletedAncestors(record);
    return [...ancestors, record].find(({ payload }) => payload.deleted) ?? null;
  }

  /**
   * Returns the undismissed deletions that hide this device's work, latest first. Of nested ones it
   * returns the outermost. It depends on the topic `preferences` and on the records' entities.
   */
  listHiddenWork(): HiddenWork[] {
    const { database, deviceId } = this.store;
    const restoreRepository = new RestoreRepository(this.store);
    return database
      .selectRows<{ entity: string; payloadJson: string; ownRodCount: number }>(
        `SELECT entity, payload AS payloadJson,
           (SELECT count(*) FROM records AS rod
            WHERE rod.parent_id = parent.id AND rod.entity = 'rod' AND rod.deleted = 0
              AND rod.payload ->> 'deviceId' = ?) AS ownRodCount
         FROM preferences
         CROSS JOIN records AS parent ON parent.id = substr(key, ${OWN_WORK_KEY_PREFIX.length + 1})
         WHERE key GLOB '${OWN_WORK_KEY_PREFIX}*' AND deleted = 1
           AND NOT EXISTS (SELECT 1 FROM outbox WHERE record_id = parent.id)
           AND NOT EXISTS (SELECT 1 FROM own_edits
                           WHERE record_id = parent.id AND updated_at = parent.updated_at)
           AND EXISTS (${LIVE_WORK_SQL})
         ORDER BY updated_at DESC`,
        [deviceId, deviceId],
      )
      .map(({ payloadJson, ...row }) => ({ ...row, payload: JSON.parse(payloadJson) }))
      .filter((record) => restoreRepository.listDeletedAncestors(record).length === 0);
  }

  /** The record stays restorable. */
  dismissHiddenWork(recordId: string): void {
    this.store.preferences.deleteValue(OWN_WORK_KEY_PREFIX + recordId);
  }
}
