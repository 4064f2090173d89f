import {
  listParentFields,
  PARENT_ENTITIES,
  type PhotoParentType,
  type SyncRecord,
} from "@rodbook/domain";

import { getRecordScope } from "../records/scope";
import { createFieldError, type ItemError } from "./item-errors";
import type { PushState, ReferenceTarget } from "./push-state";

interface Reference {
  field: string;
  target: ReferenceTarget;
}

const TARGET_ENTITIES: Record<string, string> = {
  boreLogId: "boreLog",
  utilityId: "utility",
  rodId: "rod",
  folderId: "folder",
};

/** Returns the fields of `entity` that name a record other than its project. */
export function listReferenceFields(entity: string): readonly string[] {
  const parentFields = listParentFields(entity);
  return entity === "waypoint" ? [...parentFields, "rodId"] : parentFields;
}

function getTargetEntity({ entity, payload }: SyncRecord, field: string): string {
  if (field !== "parentId") return TARGET_ENTITIES[field];
  return entity === "folder" ? "folder" : PARENT_ENTITIES[payload.parentType as PhotoParentType];
}

/** Folders and files refer to records of their user; other entities, to records of their project. */
function getScopeId(record: SyncRecord): string {
  const { ownerId, projectId } = getRecordScope(record);
  return (ownerId ?? projectId) as string;
}

function toTarget(record: SyncRecord): ReferenceTarget {
  return { id: record.payload.id, entity: record.entity, scopeId: getScopeId(record) };
}

function isSameTarget(first: ReferenceTarget, second: ReferenceTarget): boolean {
  return first.entity === second.entity && first.scopeId === second.scopeId;
}

/** Returns the references of `record` that its stored version does not already hold. */
function listNewReferences(state: PushState, record: SyncRecord): Reference[] {
  const { entity, payload } = record;
  const storedPayload = state.recordsById.get(payload.id)?.payload;
  return listReferenceFields(entity)
    .filter((field) => payload[field] && payload[field] !== storedPayload?.[field])
    .map((field) => ({
      field,
      target: {
        id: payload[field] as string,
        entity: getTargetEntity(record, field),
        scopeId: getScopeId(record),
      },
    }));
}

function findKnownTarget(state: PushState, id: string): ReferenceTarget | undefined {
  const record = state.recordsById.get(id);
  return record ? toTarget(record) : state.reservationsById.get(id);
}

/** Checks `record` against the records that it names, and against earlier children that name it. */
export function findReferenceError(state: PushState, record: SyncRecord): ItemError | null {
  const { id } = record.payload;
  const reservation = state.reservationsById.get(id);
  if (reservation && !state.recordsById.has(id) && !isSameTarget(reservation, toTarget(record))) {
    return createFieldError(
      "id",
      "Expected the project and entity under which a stored record refers to this id",
    );
  }
  // A record cannot name itself, or one id as two different entities.
  const usedIds = [id];
  for (const { field, target } of listNewReferences(state, record)) {
    const knownTarget = findKnownTarget(state, target.id);
    if (usedIds.includes(target.id) || (knownTarget && !isSameTarget(knownTarget, target))) {
      const scopeName = target.entity === "folder" ? "user" : "project";
      return createFieldError(
        field,
        `Expected the id of a ${target.entity} of the same ${scopeName}`,
      );
    }
    usedIds.push(target.id);
  }
  return null;
}

/** Returns the unknown targets of `record`, except folders: a missing folder reads as Inbox. */
export function listMissingTargets(state: PushState, record: SyncRecord): ReferenceTarget[] {
  return listNewReferences(state, record)
    .map(({ target }) => target)
    .filter((target) => target.entity !== "folder" && !findKnownTarget(state, target.id));
}
