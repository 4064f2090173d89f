import {
  IMMUTABLE_FIELDS,
  isEntity,
  listDifferingFields,
  readRecord,
  RECORD_SCHEMAS,
  type RecordPayload,
} from "@rodbook/domain";

/** A record's identity, position and origin. */
const FIXED_FIELDS = new Set([
  "id",
  "updatedAt",
  ...IMMUTABLE_FIELDS,
  "sortKey",
  "createdAt",
  "deviceId",
]);

export interface FieldChange {
  field: string;
  oldValue: unknown;
  newValue: unknown;
}

function isRestorable(entity: string, field: string): boolean {
  return !FIXED_FIELDS.has(field) || (entity === "timeEntry" && field === "projectId");
}

/**
 * Returns the restorable fields that differ, `deleted` included, in schema order. An omitted field
 * has its default value. Fields that this app version does not know are left out.
 */
export function listFieldChanges(
  entity: string,
  oldPayload: RecordPayload,
  newPayload: RecordPayload,
): FieldChange[] {
  if (!isEntity(entity)) return [];
  const oldRecord: RecordPayload = readRecord(entity, oldPayload);
  const newRecord: RecordPayload = readRecord(entity, newPayload);
  const differingFields = listDifferingFields(oldRecord, newRecord);
  return Object.keys(RECORD_SCHEMAS[entity].shape)
    .filter((field) => differingFields.includes(field) && isRestorable(entity, field))
    .map((field) => ({ field, oldValue: oldRecord[field], newValue: newRecord[field] }));
}

/** Returns whether `currentPayload` leaves nothing to restore from the lost edit `ownPayload`. */
export function isConflictResolved(
  entity: string,
  ownPayload: RecordPayload,
  currentPayload: RecordPayload,
): boolean {
  if (ownPayload.deleted && currentPayload.deleted) return true;
  return listFieldChanges(entity, ownPayload, currentPayload).length === 0;
}
