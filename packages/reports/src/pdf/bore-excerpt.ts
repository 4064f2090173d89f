import { computeDrilledFt, type AnalyzedRod, type DateRange } from "@rodbook/domain";

import type { BoreReport } from "../bore-reports";
import { isDateInRange, isTimestampInRange } from "../date-range";

/** The part of a bore that a report covers. `waypoints` is limited to that part, and `analysis` is not. */
export interface BoreExcerpt extends BoreReport {
  rods: AnalyzedRod[];
  /** Null if the report covers the whole bore. */
  dateRange: DateRange | null;
}

export function selectWholeBore(bore: BoreReport): BoreExcerpt {
  return { ...bore, rods: bore.analysis.rods, dateRange: null };
}

/**
 * Returns the part of `bore` that was logged within `dateRange`, in local time, or null if none was.
 * A bore with no rods is selected by its own date.
 */
export function selectBoreExcerpt(
  bore: BoreReport,
  dateRange: DateRange | null,
): BoreExcerpt | null {
  const allRods = bore.analysis.rods;
  if (allRods.length === 0)
    return isDateInRange(bore.boreLog.date, dateRange) ? selectWholeBore(bore) : null;

  const rods = allRods.filter(({ rod }) => isTimestampInRange(rod.capturedAt, dateRange));
  if (rods.length === 0) return null;
  if (rods.length === allRods.length) return selectWholeBore(bore);

  const waypoints = bore.waypoints.filter(({ capturedAt }) =>
    isTimestampInRange(capturedAt, dateRange),
  );
  return { ...bore, rods, waypoints, dateRange };
}

export function sumDrilledFt({ boreLog, rods }: Pick<BoreExcerpt, "boreLog" | "rods">): number {
  return computeDrilledFt(
    boreLog.rodLengthFt,
    rods.map(({ rod }) => rod),
  );
}

export function isAbandoned({ boreLog }: BoreExcerpt): boolean {
  return boreLog.status === "abandoned";
}
