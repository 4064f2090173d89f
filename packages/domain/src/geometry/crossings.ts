import type { BoreLog, Crossing, Utility } from "../records";
import type { ProfilePoint, RodReading } from "./profile";
import { isLessThan } from "./tolerance";

export interface MeasuredClearance {
  /** The position of the bore relative to the utility. */
  kind: "over" | "under";
  /** Edge to edge; always positive. */
  clearanceIn: number;
  /** True when a diameter is missing or 0, so that the real clearance may be smaller. */
  isUpperBound: boolean;
}

export type Clearance =
  | MeasuredClearance
  | { kind: "overlap" }
  | { kind: "unknown"; missingDepth: "bore" | "utility" }
  | { kind: "suspectDepth"; rodNumber: number }
  | { kind: "notReached"; distanceToGoFt: number };

export interface AnalyzedCrossing {
  crossing: Crossing;
  utility: Utility;
  stationFt: number;
  /** The index of the rod that spans `stationFt`, or the rod count if none has reached it. */
  rodIndex: number;
  /** To the utility's top: the crossing's own depth, else the utility's. */
  depthIn: number | null;
  clearance: Clearance;
  minClearanceIn: number | null;
  /** True for an overlap or a clearance below `minClearanceIn`. False does not mean clear. */
  isViolation: boolean;
}

/** A crossing ahead of the drill head. */
export type UpcomingCrossing = AnalyzedCrossing & { distanceToGoFt: number };

export interface CrossingAnalysisInput {
  boreLog: Pick<BoreLog, "id" | "startStationFt" | "holeDiameterIn">;
  rods: readonly RodReading[];
  /** The result of `computeBoreProfile` for `rods`. */
  points: readonly ProfilePoint[];
  /** The result of `findDepthOutliers` for `rods`. */
  outliers: ReadonlyMap<number, number>;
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

type CrossingPosition = Pick<AnalyzedCrossing, "stationFt" | "rodIndex" | "depthIn" | "utility">;

function computeClearance(
  input: CrossingAnalysisInput,
  { stationFt, rodIndex, depthIn, utility }: CrossingPosition,
): Clearance {
  const { boreLog, points } = input;
  if (rodIndex === points.length) {
    const headStationFt = points.at(-1)?.stationFt ?? boreLog.startStationFt ?? 0;
    return { kind: "notReached", distanceToGoFt: stationFt - headStationFt };
  }

  if (depthIn === null) return { kind: "unknown", missingDepth: "utility" };
  const boreDepthIn = interpolateBoreDepthIn(input, rodIndex, stationFt);
  if (boreDepthIn === null) return { kind: "unknown", missingDepth: "bore" };

  const isHoleDiameterMissing = !boreLog.holeDiameterIn;
  const holeRadiusIn = (boreLog.holeDiameterIn ?? 0) / 2;

  const underIn = boreDepthIn - holeRadiusIn - (depthIn + (utility.diameterIn ?? 0));
  if (isLessThan(0, underIn)) {
    const isUpperBound = isHoleDiameterMissing || !utility.diameterIn;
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
  if (!("clearanceIn" in clearance)) return false;
  return minClearanceIn !== null && isLessThan(clearance.clearanceIn, minClearanceIn);
}

/** Returns the index of a likely typo among the depths that `interpolateBoreDepthIn` reads. */
function findSuspectRodIndex(
  { points, outliers }: CrossingAnalysisInput,
  { stationFt, rodIndex }: CrossingPosition,
): number | undefined {
  const isBetweenReadings = isLessThan(stationFt, points[rodIndex].stationFt);
  const rodIndexes = isBetweenReadings ? [rodIndex - 1, rodIndex] : [rodIndex];
  return rodIndexes.find((index) => outliers.has(index));
}

/** A likely typo can show a violation, but never a clearance that passes. */
function assessClearance(
  input: CrossingAnalysisInput,
  position: CrossingPosition,
): Pick<AnalyzedCrossing, "clearance" | "isViolation"> {
  const clearance = computeClearance(input, position);
  const isViolation = isClearanceViolation(clearance, input.minClearanceIn);
  if (isViolation || !("clearanceIn" in clearance)) return { clearance, isViolation };

  const suspectIndex = findSuspectRodIndex(input, position);
  if (suspectIndex === undefined) return { clearance, isViolation };
  return { clearance: { kind: "suspectDepth", rodNumber: suspectIndex + 1 }, isViolation };
}

/**
 * Returns the crossings of `boreLog` in station order, with their clearances. Crossings of other
 * bores, and those whose utility is not in `utilities`, are omitted.
 */
export function analyzeCrossings(input: CrossingAnalysisInput): AnalyzedCrossing[] {
  const { boreLog, points, minClearanceIn } = input;
  const utilitiesById = new Map(input.utilities.map((utility) => [utility.id, utility]));

  return input.crossings
    .flatMap((crossing) => {
      const utility = utilitiesById.get(crossing.utilityId);
      if (crossing.boreLogId !== boreLog.id || utility === undefined) return [];

      const stationFt = (boreLog.startStationFt ?? 0) + crossing.distanceFt;
      const depthIn = crossing.depthIn ?? utility.depthIn;
      const position = { utility, stationFt, rodIndex: findRodIndex(points, stationFt), depthIn };
      return [{ crossing, minClearanceIn, ...position, ...assessClearance(input, position) }];
    })
    .sort((left, right) => left.stationFt - right.stationFt);
}
