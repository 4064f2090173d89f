interface WorkFlags {
  potholed?: boolean;
  /** A restoration's status. */
  status?: string;
}

interface WorkTimestamps {
  potholedAt?: string | null;
  completedAt?: string | null;
}

/**
 * Returns the fields that date the flags which `changes` toggles: `timestamp` for a flag that it
 * sets, and null for one that it clears. `storedRecord` is null for a new record.
 */
export function getWorkTimestamps(
  storedRecord: object | null,
  changes: object,
  timestamp: string,
): WorkTimestamps {
  const oldFlags: WorkFlags = { ...storedRecord };
  const newFlags: WorkFlags = { ...changes };
  const timestamps: WorkTimestamps = {};

  const wasPotholed = oldFlags.potholed ?? false;
  const isPotholed = newFlags.potholed ?? wasPotholed;
  if (isPotholed !== wasPotholed) timestamps.potholedAt = isPotholed ? timestamp : null;

  const wasComplete = oldFlags.status === "complete";
  const isComplete = (newFlags.status ?? oldFlags.status) === "complete";
  if (isComplete !== wasComplete) timestamps.completedAt = isComplete ? timestamp : null;

  return timestamps;
}
