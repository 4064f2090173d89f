import {
  isEntity,
  MAX_PHOTOS_PER_RECORD,
  type Entity,
  type RecordPayload,
  type SyncRecord,
} from "@rodbook/domain";

import { listAncestorIds } from "../records/ancestors";
import { Repository } from "../records/repository";
import { listFieldChanges } from "./restorable-fields";

/** The values that a restore replaced in one record. */
export interface UndoPatch {
  entity: Entity;
  id: string;
  values: Record<string, unknown>;
}

function copyWithDeletedFlag({ entity, payload }: SyncRecord, deleted: boolean): SyncRecord {
  return { entity, payload: { ...payload, deleted } };
}

/** Restores by ordinary local writes, which sync and become new versions. */
export class RestoreRepository extends Repository {
  /** Returns the deleted records that hide `record`, outermost first. */
  listDeletedAncestors(record: SyncRecord): SyncRecord[] {
    const { isAutomatic, rodId } = record.payload;
    const rodIds = isAutomatic && typeof rodId === "string" ? [rodId] : [];
    return [...listAncestorIds(record), ...rodIds]
      .flatMap((id) => this.store.recordTable.findRecord(id) ?? [])
      .filter(({ payload }) => payload.deleted);
  }

  /** Returns whether `recordId` is a deleted photo whose parent has `MAX_PHOTOS_PER_RECORD` live ones. */
  isBlockedByPhotoLimit(recordId: string): boolean {
    const { records } = this.store;
    const photo = records.getRecord("photo", recordId);
    if (!photo?.deleted) return false;
    return records.countByParent("photo", photo.parentId) >= MAX_PHOTOS_PER_RECORD;
  }

  /** Makes a deleted record visible again, with its current values. */
  restoreRecord(recordId: string): UndoPatch[] {
    return this.restoreVersion(copyWithDeletedFlag(this.getStoredRecord(recordId), false));
  }

  /**
   * Gives the record the values of `version`, and clears the fields that `version` lacks. If that
   * undeletes the record, whatever would still hide it is changed too.
   */
  restoreVersion(version: SyncRecord): UndoPatch[] {
    const isUndelete =
      !version.payload.deleted && this.getStoredRecord(version.payload.id).payload.deleted;
    const prerequisites = isUndelete
      ? [
          ...this.listDeletedAncestors(version).map((record) => copyWithDeletedFlag(record, false)),
          ...this.listOtherLocations(version).map((record) => copyWithDeletedFlag(record, true)),
        ]
      : [];
    return this.store.database.runInTransaction(() =>
      [...prerequisites, version].flatMap(({ payload }) => this.writeVersion(payload) ?? []),
    );
  }

  /** Reverts only the fields that the restore changed, so a teammate's later edit of others stays. */
  undoRestore(patches: readonly UndoPatch[]): void {
    const { database, records } = this.store;
    database.runInTransaction(() => {
      for (const { entity, id, values } of patches) records.updateRecord(entity, id, values);
    });
  }

  /** Returns null if the record already has the values of `payload`. */
  private writeVersion(payload: RecordPayload): UndoPatch | null {
    const { id } = payload;
    const { entity, payload: storedPayload } = this.getStoredRecord(id);
    if (!isEntity(entity)) throw new Error(`Cannot restore record ${id}: unknown entity ${entity}`);

    const changes = listFieldChanges(entity, storedPayload, payload);
    if (changes.length === 0) return null;
    const newValues = Object.fromEntries(changes.map(({ field, newValue }) => [field, newValue]));
    const oldValues = Object.fromEntries(changes.map(({ field, oldValue }) => [field, oldValue]));
    this.store.records.updateRecord(entity, id, newValues);
    return { entity, id, values: oldValues };
  }

  /** A utility, tie-in or vault shows one waypoint, so a restored one must replace the live ones. */
  private listOtherLocations({ entity, payload }: SyncRecord): SyncRecord[] {
    if (entity !== "waypoint" || payload.parentType === "bore") return [];
    return this.store.records
      .listByParent(entity, String(payload.parentId))
      .map((waypoint) => ({ entity, payload: waypoint }));
  }

  private getStoredRecord(recordId: string): SyncRecord {
    const record = this.store.recordTable.findRecord(recordId);
    if (!record) throw new Error(`Cannot restore record ${recordId}: no such record`);
    return record;
  }
}
