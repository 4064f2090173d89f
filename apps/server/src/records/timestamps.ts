import type { RecordPayload } from "@rodbook/domain";

/** Returns `nowMs` as a timestamp, or 1 ms after the stored `updatedAt` if that is later. */
export function computeNextUpdatedAt(
  nowMs: number,
  storedPayload: RecordPayload | undefined,
): string {
  const earliestMs = storedPayload ? Date.parse(storedPayload.updatedAt) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
