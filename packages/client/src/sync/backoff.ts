const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 10 * 60_000;

/** After this many attempts an item shows as failed. It is still retried. */
export const FAILED_ATTEMPT_COUNT = 5;

/** Returns the delay that follows `failureCount` consecutive failures. */
export function computeBackoffMs(failureCount: number): number {
  return Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
}
