import type { RecordPayload } from "./entities";

/** Fields that describe a version and not its content. */
const VERSION_FIELDS = ["updatedAt", "overwrittenVersions"];

/**
 * Returns a `start/end` interval for each recent write that replaced versions which its writer had
 * not seen: those with an `updatedAt` after `start`, up to and including `end`.
 */
export function listOverwrittenVersions(payload: RecordPayload): unknown[] {
  return Array.isArray(payload.overwrittenVersions) ? payload.overwrittenVersions : [];
}

export function isVersionOverwritten(updatedAt: string, currentPayload: RecordPayload): boolean {
  return listOverwrittenVersions(currentPayload).some((interval) => {
    const [start, end] = String(interval).split("/");
    return start < updatedAt && updatedAt <= end;
  });
}

/** Returns whether `currentPayload` names the version `updatedAt` as the base of a later write. */
export function isKnownBaseVersion(updatedAt: string, currentPayload: RecordPayload): boolean {
  return listOverwrittenVersions(currentPayload).some((interval) =>
    String(interval).startsWith(`${updatedAt}/`),
  );
}

/** Returns `nowMs` as a timestamp, or 1 ms after `previousTimestamp` if that is later. */
export function computeTimestampAfter(
  nowMs: number,
  previousTimestamp: string | undefined,
): string {
  const earliestMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

/** Returns the fields whose content differs. Omitted, null and empty values are equal. */
export function listDifferingFields(left: RecordPayload, right: RecordPayload): string[] {
  return Object.keys({ ...left, ...right }).filter(
    (field) =>
      !VERSION_FIELDS.includes(field) &&
      JSON.stringify(left[field] ?? "") !== JSON.stringify(right[field] ?? ""),
  );
}
