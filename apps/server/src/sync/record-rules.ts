import { isDeepStrictEqual } from "node:util";

import {
  buildRemoteKey,
  ENTITIES,
  IMMUTABLE_FIELDS,
  MAX_RECORD_BYTES,
  RECORD_SCHEMAS,
  type RecordPayload,
  type SyncRecord,
} from "@rodbook/domain";

import { serializeRecord, type SerializedRecord } from "../records/record-write";
import { getRecordScope } from "../records/scope";
import { createFieldError, type ItemError } from "./item-errors";

/** See also `SET_ONCE_FIELDS` and `listImmutableFields`. */
const IMMUTABLE_FIELDS_BY_ENTITY = new Map<string, string[]>(
  ENTITIES.map((entity) => [
    entity,
    IMMUTABLE_FIELDS.filter((field) => field in RECORD_SCHEMAS[entity].shape),
  ]),
);

/** By entity, the field that can go from null to a value, and that a later null leaves set. */
const SET_ONCE_FIELDS = new Map([
  ["fileItem", "projectId"],
  ["project", "clonedFromId"],
]);

export function findSizeError({ payloadJson }: SerializedRecord): ItemError | null {
  const sizeBytes = Buffer.byteLength(payloadJson);
  if (sizeBytes <= MAX_RECORD_BYTES) return null;
  return createFieldError(
    "payload",
    `Expected at most ${MAX_RECORD_BYTES} bytes of JSON, received ${sizeBytes}`,
  );
}

function findRemoteKeyError(record: SyncRecord): ItemError | null {
  const { entity, payload } = record;
  if (entity !== "photo" && entity !== "fileItem") return null;
  // A file that joined a project before its first push has both ids, and its user's prefix.
  const { projectId, ownerId } = getRecordScope(record);
  const validKeys = [projectId, ownerId]
    .filter((scopeId) => scopeId !== null)
    .map((scopeId) => buildRemoteKey(scopeId, payload.id));
  if (validKeys.includes(payload.remoteKey as string)) return null;
  return createFieldError("remoteKey", `Expected ${validKeys.join(" or ")}`);
}

function listImmutableFields({ entity, payload }: SyncRecord): string[] {
  if (entity === "signOff") {
    return Object.keys(payload).filter((field) => field !== "updatedAt" && field !== "deleted");
  }
  // A time entry can move between projects.
  if (entity === "timeEntry") return ["userId"];
  return IMMUTABLE_FIELDS_BY_ENTITY.get(entity) ?? [];
}

function findImmutableFieldError(
  record: SyncRecord,
  storedPayload: RecordPayload,
): ItemError | null {
  const changedField = listImmutableFields(record).find((field) => {
    const value = record.payload[field];
    const storedValue = storedPayload[field] ?? null;
    if (value === undefined) return false;
    const isSetOnce = field === SET_ONCE_FIELDS.get(record.entity);
    if (isSetOnce && (value === null || storedValue === null)) return false;
    return !isDeepStrictEqual(value, storedValue);
  });
  if (changedField === undefined) return null;
  return createFieldError(changedField, "Expected the stored value; the field is immutable");
}

/** Checks the fields that are fixed at creation. `record` must match its entity's schema. */
export function findFixedFieldError(
  record: SyncRecord,
  stored: SyncRecord | undefined,
): ItemError | null {
  if (record.entity === "project" && record.payload.clonedFromId && !stored?.payload.clonedFromId) {
    return createFieldError("clonedFromId", "Expected null; only the server sets the field");
  }
  if (!stored) return findRemoteKeyError(record);
  if (stored.entity !== record.entity) {
    return createFieldError("entity", `Expected the stored entity, ${stored.entity}`);
  }
  return findImmutableFieldError(record, stored.payload);
}

/** Adds the stored values that `record` omits or cannot clear. With none, returns `record` itself. */
export function mergeStoredFields(
  record: SerializedRecord,
  storedPayload: RecordPayload,
): SerializedRecord {
  const { entity, payload } = record;
  const keptEntries = Object.entries(storedPayload).filter(
    ([field]) =>
      !Object.hasOwn(payload, field) ||
      (field === SET_ONCE_FIELDS.get(entity) && payload[field] === null),
  );
  if (keptEntries.length === 0) return record;
  return serializeRecord({ entity, payload: { ...payload, ...Object.fromEntries(keptEntries) } });
}
