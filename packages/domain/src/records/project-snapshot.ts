import { ENTITIES, isEntity, type Entity, type EntityRecord, type SyncRecord } from "./entities";
import type { Project } from "./project";
import { readRecord } from "./read-record";
import { listParentFields } from "./references";

/** Entities that belong to one user, even when they name a project. */
const USER_SCOPED_ENTITIES: readonly string[] = ["projectMember", "folder", "timeEntry"];

function listRequiredIds({ entity, payload }: SyncRecord): unknown[] {
  // A project's members see its files but not their folders.
  if (entity === "fileItem") return [];
  const parentIds = listParentFields(entity).map((field) => payload[field]);
  const isAutomaticWaypoint = entity === "waypoint" && payload.isAutomatic && payload.rodId;
  return isAutomaticWaypoint ? [...parentIds, payload.rodId] : parentIds;
}

/** Returns the records that a project shows: live, with live parents, and not private to a user. */
export function selectVisibleRecords<T extends SyncRecord>(projectRecords: readonly T[]): T[] {
  const liveRecords = projectRecords.filter(
    ({ entity, payload }) => !payload.deleted && !USER_SCOPED_ENTITIES.includes(entity),
  );
  const liveIds = new Set<unknown>(liveRecords.map(({ payload }) => payload.id));
  return liveRecords.filter((record) => listRequiredIds(record).every((id) => liveIds.has(id)));
}

/** A project with its visible records, grouped by entity and unordered. */
export interface ProjectSnapshot {
  project: Project;
  records: { [E in Entity]: EntityRecord<E>[] };
}

export function buildProjectSnapshot(
  project: Project,
  projectRecords: readonly SyncRecord[],
): ProjectSnapshot {
  const records = Object.fromEntries(ENTITIES.map((entity): [Entity, unknown[]] => [entity, []]));
  for (const { entity, payload } of selectVisibleRecords(projectRecords)) {
    if (isEntity(entity)) records[entity].push(readRecord(entity, payload));
  }
  return { project, records: records as ProjectSnapshot["records"] };
}
