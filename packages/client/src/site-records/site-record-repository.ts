import type { EntityFields, EntityRecord, PhotoParentType } from "@rodbook/domain";

import { PhotoRepository, type PhotoDraft } from "../photos";
import { Repository } from "../records/repository";
import { WaypointRepository, type LocationChange } from "../waypoints";
import { getWorkTimestamps } from "./work-timestamps";

/** The `parentType` by which photos and waypoints refer to each site entity. */
export const SITE_PARENT_TYPES = {
  utility: "utility",
  tieIn: "tieIn",
  vaultInspection: "vault",
  trafficPlan: "trafficPlan",
  restoration: "restoration",
} as const satisfies Record<string, PhotoParentType>;

export type SiteEntity = keyof typeof SITE_PARENT_TYPES;

export type SiteRecord<E extends SiteEntity = SiteEntity> = EntityRecord<E> &
  EntityRecord<SiteEntity>;

interface Attachments {
  /** For a utility, tie-in or vault only. */
  location?: LocationChange;
  photos?: PhotoDraft;
}

export type SiteRecordInput<E extends SiteEntity> = Attachments &
  Omit<EntityFields<E>, "projectId" | "createdAt" | "potholedAt" | "completedAt">;

function getSortKey(record: SiteRecord): string {
  const date = "date" in record ? record.date : (record.createdAt ?? record.updatedAt);
  return `${date} ${record.id}`;
}

/** Utilities, tie-ins, vault inspections, traffic plans and restorations. */
export class SiteRecordRepository extends Repository {
  /** Returns the project's live records, newest first. */
  listRecords<E extends SiteEntity>(entity: E, projectId: string): SiteRecord<E>[] {
    const records = this.store.records.listByProject(entity, projectId) as SiteRecord<E>[];
    return records.sort((left, right) => (getSortKey(left) > getSortKey(right) ? -1 : 1));
  }

  /** Returns the record, even if it is deleted, or null. */
  getRecord<E extends SiteEntity>(entity: E, recordId: string): SiteRecord<E> | null {
    return this.store.records.getRecord(entity, recordId) as SiteRecord<E> | null;
  }

  /** Writes the record, its location and its photos in one transaction, and returns its id. */
  createRecord<E extends SiteEntity>(
    entity: E,
    projectId: string,
    { location, photos, ...fields }: SiteRecordInput<E>,
  ): string {
    const { database, records, clock, generateId } = this.store;
    const recordId = generateId();
    // A traffic plan has its own date instead.
    const createdAt = entity === "trafficPlan" ? undefined : clock.getTimestamp();
    const timestamps = getWorkTimestamps(null, fields, clock.getTimestamp());
    const recordFields: object = { ...fields, ...timestamps, projectId, createdAt };
    database.runInTransaction(() => {
      const record = records.createRecord(entity, recordId, recordFields as EntityFields<E>);
      this.saveAttachments(entity, record, { location, photos });
    });
    return recordId;
  }

  /** Also restores the record if a teammate deleted it during the edit. */
  updateRecord<E extends SiteEntity>(
    entity: E,
    recordId: string,
    { location, photos, ...changes }: Partial<SiteRecordInput<E>>,
  ): void {
    const { database, records, clock } = this.store;
    database.runInTransaction(() => {
      this.restoreRecord(entity, recordId);
      const storedRecord = records.getRecord(entity, recordId);
      const timestamps = getWorkTimestamps(storedRecord, changes, clock.getTimestamp());
      const record = records.updateRecord<SiteEntity>(entity, recordId, {
        ...changes,
        ...timestamps,
      });
      this.saveAttachments(entity, record, { location, photos });
    });
  }

  /** The record's photos, location and crossings are hidden with it, and return with it. */
  deleteRecord(entity: SiteEntity, recordId: string): void {
    this.store.records.deleteRecords(entity, [recordId]);
  }

  restoreRecord(entity: SiteEntity, recordId: string): void {
    this.store.records.restoreRecords(entity, [recordId]);
  }

  private saveAttachments(
    entity: SiteEntity,
    { id: parentId, projectId }: { id: string; projectId: string },
    { location, photos }: Attachments,
  ): void {
    const parentType = SITE_PARENT_TYPES[entity];
    if (parentType !== "trafficPlan" && parentType !== "restoration") {
      new WaypointRepository(this.store).saveLocation(parentType, parentId, location);
    }
    if (photos) {
      new PhotoRepository(this.store).savePhotoDraft({ projectId, parentType, parentId }, photos);
    }
  }
}
