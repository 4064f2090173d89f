import type { RecordPayload } from "./entities";

/** Fields that describe a version and not its content. */
const VERSION_FIELDS = ["updatedAt", "overwrittenVersions"];

/** Returns the `updatedAt` of each recent version that a writer replaced without having seen it. */
export function listOverwrittenVersions(payload: RecordPayload): unknown[] {
  return Array.isArray(payload.overwrittenVersions) ? payload.overwrittenVersions : [];
}

/** Returns the fields whose content differs. Omitted, null and empty values are equal. */
export function listDifferingFields(left: RecordPayload, right: RecordPayload): string[] {
  return Object.keys({ ...left, ...right }).filter(
    (field) =>
      !VERSION_FIELDS.includes(field) &&
      JSON.stringify(left[field] ?? "") !== JSON.stringify(right[field] ?? ""),
  );
}
