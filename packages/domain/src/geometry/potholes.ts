import type { BoreLog, Crossing, Utility } from "../records";

/** A location that needs a pothole: a crossing, or a utility that has none. */
export interface PotholeSite {
  utilityId: string;
  /** Null until it is potholed. */
  potholedAt: string | null;
}

/** Returns the crossings on those of the live `boreLogs` that are not abandoned. */
export function selectCountedCrossings(
  boreLogs: readonly BoreLog[],
  crossings: readonly Crossing[],
): Crossing[] {
  const boreLogIds = new Set(
    boreLogs.filter(({ status }) => status !== "abandoned").map(({ id }) => id),
  );
  return crossings.filter(({ boreLogId }) => boreLogIds.has(boreLogId));
}

/** Returns null if `record` is not potholed. Another API client can omit `potholedAt`. */
function getPotholeTime(record: Utility | Crossing): string | null {
  if (!record.potholed) return null;
  const createdAt = "createdAt" in record ? record.createdAt : null;
  return record.potholedAt ?? createdAt ?? record.updatedAt;
}

function listUtilitySites(utility: Utility, crossings: readonly Crossing[]): PotholeSite[] {
  const timestamps = crossings.flatMap((crossing) => getPotholeTime(crossing) ?? []).sort();
  // The utility's own marker is the same pothole as its first potholed crossing.
  const ownTimestamp = getPotholeTime(utility);
  if (ownTimestamp && (timestamps.length === 0 || ownTimestamp < timestamps[0])) {
    timestamps[0] = ownTimestamp;
  }
  return Array.from({ length: Math.max(crossings.length, 1) }, (_, index) => ({
    utilityId: utility.id,
    potholedAt: timestamps[index] ?? null,
  }));
}

/** `crossings` is the result of `selectCountedCrossings`. */
export function listPotholeSites(
  utilities: readonly Utility[],
  crossings: readonly Crossing[],
): PotholeSite[] {
  const crossingsByUtilityId = new Map<string, Crossing[]>(utilities.map(({ id }) => [id, []]));
  for (const crossing of crossings) crossingsByUtilityId.get(crossing.utilityId)?.push(crossing);
  return utilities.flatMap((utility) =>
    listUtilitySites(utility, crossingsByUtilityId.get(utility.id) ?? []),
  );
}
