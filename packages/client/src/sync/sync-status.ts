import { ApiError } from "../api/api-error";
import { isStorageFullError } from "../storage/storage-errors";
import type { OutboxCounts } from "./outbox";

export type SyncProblem = "unreachable" | "serverError" | "storageFull" | "unexpected";

export interface SyncStatus extends OutboxCounts {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last run failed, or null if it succeeded. */
  problem: SyncProblem | null;
  lastSyncedAt: string | null;
}

export function classifySyncError(error: unknown): SyncProblem {
  if (error instanceof ApiError) return error.kind === "refused" ? "serverError" : "unreachable";
  return isStorageFullError(error) ? "storageFull" : "unexpected";
}
