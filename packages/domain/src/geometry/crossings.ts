import type { BoreLog, Crossing, Utility } from "../records";
import type { ProfilePoint, RodReading } from "./profile";
import { isLessThan } from "./tolerance";

export interface MeasuredClearance {
  /** The position of the bore relative to the utility. */
  kind: "over" | "under";
  /** Edge to edge; always positive. */
  clearanceIn: number;
  /** True when a diameter is missing, so that the real clearance may be smaller. */
  isUpperBound: boolean;
}

export type Clearance =
  | MeasuredClearance
  | { kind: "overlap" }
  | { kind: "unknown"; missingDepth: "bore" | "utility" }
  | { kind: "notReached"; distanceToGoFt: number };

export interface AnalyzedCrossing {
  crossing: Crossing;
  utility: Utility;
  stationFt: number;
  /** To the utility's top: the crossing's own depth, else the utility's. */
  depthIn: number | null;
  clearance: Clearance;
  minClearanceIn: number | null;
  /** True for an overlap or a clearance below `minClearanceIn`. False does not mean clear. */
  isViolation: boolean;
}

/** The nearest crossing ahead of the drill head. */
export type NextCrossing = AnalyzedCrossing & { distanceToGoFt: number };

export interface CrossingAnalysisInput {
  boreLog: Pick<BoreLog, "id" | "startStationFt" | "holeDiameterIn">;
  rods: readonly RodReading[];
  /** The result of `computeBoreProfile` for `rods`. */
  points: readonly ProfilePoint[];
  crossings: readonly Crossing[];
  utilities: readonly Utility[];
  minClearanceIn: number | null;
}

/** Returns the index of the first point at or past `stationFt`, or `points.length` if none is. */
function findRodIndex(points: readonly ProfilePoint[], stationFt: number): number {
  let lowIndex = 0;
  let highIndex = points.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isLessThan(points[middleIndex].stationFt, stationFt)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Interpolates the depth at `stationFt` along rod `rodIndex`; null if a needed depth is blank. */
function interpolateBoreDepthIn(
  { boreLog, rods, points }: CrossingAnalysisInput,
  rodIndex: number,
  stationFt: number,
): number | null {
  const endStationFt = points[rodIndex].stationFt;
  const endDepthIn = rods[rodIndex].depthIn;
  if (!isLessThan(stationFt, endStationFt)) return endDepthIn;

  const isFirstRod = rodIndex === 0;
  const startStationFt = isFirstRod
    ? (boreLog.startStationFt ?? 0)
    : points[rodIndex - 1].stationFt;
  const startDepthIn = isFirstRod ? 0 : rods[rodIndex - 1].depthIn;
  if (startDepthIn === null || endDepthIn === null) return null;

  const fraction = (stationFt - startStationFt) / (endStationFt - startStationFt);
  return startDepthIn + fraction * (endDepthIn - startDepthIn);
}

function computeClearance(
  input: CrossingAnalysisInput,
  { stationFt, depthIn, utility }: Pick<AnalyzedCrossing, "stationFt" | "depthIn" | "utility">,
): Clearance {
  const { boreLog, points } = input;
  const rodIndex = findRodIndex(points, stationFt);
  if (rodIndex === points.length) {
    const headStationFt = points.at(-1)?.stationFt ?? boreLog.startStationFt ?? 0;
    return { kind: "notReached", distanceToGoFt: stationFt - headStationFt };
  }

  if (depthIn === null) return { kind: "unknown", missingDepth: "utility" };
  const boreDepthIn = interpolateBoreDepthIn(input, rodIndex, stationFt);
  if (boreDepthIn === null) return { kind: "unknown", missingDepth: "bore" };

  const isHoleDiameterMissing = boreLog.holeDiameterIn === null;
  const holeRadiusIn = (boreLog.holeDiameterIn ?? 0) / 2;

  const underIn = boreDepthIn - holeRadiusIn - (depthIn + (utility.diameterIn ?? 0));
  if (isLessThan(0, underIn)) {
    const isUpperBound = isHoleDiameterMissing || utility.diameterIn === null;
    return { kind: "under", clearanceIn: underIn, isUpperBound };
  }

  // `depthIn` is measured to the utility's top, so its diameter does not affect this case.
  const overIn = depthIn - (boreDepthIn + holeRadiusIn);
  if (isLessThan(0, overIn)) {
    return { kind: "over", clearanceIn: overIn, isUpperBound: isHoleDiameterMissing };
  }
  return { kind: "overlap" };
}

function isClearanceViolation(clearance: Clearance, minClearanceIn: number | null): boolean {
  if (clearance.kind === "overlap") return true;
  if (clearance.kind === "unknown" || clearance.kind === "notReached") return false;
  return minClearanceIn !== null && isLessThan(clearance.clearanceIn, minClearanceIn);
}

/**
 * Returns the crossings of `boreLog` in station order, with their clearances. Crossings of other
 * bores, and those whose utility is not in `utilities`, are omitted.
 */
export function analyzeCrossings(input: CrossingAnalysisInput): AnalyzedCrossing[] {
  const { boreLog, minClearanceIn } = input;
  const utilitiesById = new Map(input.utilities.map((utility) => [utility.id, utility]));

  return input.crossings
    .flatMap((crossing) => {
      const utility = utilitiesById.get(crossing.utilityId);
      if (crossing.boreLogId !== boreLog.id || utility === undefined) return [];

      const stationFt = (boreLog.startStationFt ?? 0) + crossing.distanceFt;
      const depthIn = crossing.depthIn ?? utility.depthIn;
      const clearance = computeClearance(input, { stationFt, depthIn, utility });
      const isViolation = isClearanceViolation(clearance, minClearanceIn);
      return [{ crossing, utility, stationFt, depthIn, clearance, minClearanceIn, isViolation }];
    })
    .sort((left, right) => left.stationFt - right.stationFt);
}
