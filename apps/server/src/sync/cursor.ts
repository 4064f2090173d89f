import { ApiError } from "../api-error";

export function formatCursor(sequence: number): string {
  return String(sequence);
}

/**
 * Returns the sequence after which a pull starts. A cursor beyond `lastSequence` was issued before
 * the database was restored from a backup, so that pull starts from the beginning.
 */
export function parseCursor(cursor: string | undefined, lastSequence: number): number {
  if (!cursor) return 0;
  if (!/^\d{1,15}$/.test(cursor)) {
    throw new ApiError(400, "invalid_request", "since: Expected the cursor of an earlier pull");
  }
  const sequence = Number(cursor);
  return sequence > lastSequence ? 0 : sequence;
}
