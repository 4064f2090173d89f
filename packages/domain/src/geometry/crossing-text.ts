import { getLabel, UTILITY_TYPE_LABELS } from "../labels";
import type { DepthUnit } from "../records";
import {
  formatCount,
  formatDistance,
  formatLength,
  getDistanceUnit,
  INCHES_PER_FOOT,
  METERS_PER_FOOT,
  METERS_PER_INCH,
} from "../units";
import type { AnalyzedCrossing, MeasuredClearance, UpcomingCrossing } from "./crossings";
import { formatStation } from "./stations";
import { TOLERANCE } from "./tolerance";

const CLEARANCE_STEPS_IN: Record<DepthUnit, number> = {
  in: 1,
  ft_in: 1,
  ft: 0.1 * INCHES_PER_FOOT,
  m: 0.01 / METERS_PER_INCH,
};
const DISTANCE_STEPS_FT = { ft: 1, m: 0.1 / METERS_PER_FOOT };

/** Every distance to a utility is rounded down, so that the text never overstates it. */
function roundDownToStep(value: number, step: number): number {
  return Math.floor((value + TOLERANCE) / step) * step;
}

function formatDistanceAhead(distanceFt: number, unit: DepthUnit): string {
  const stepFt = DISTANCE_STEPS_FT[getDistanceUnit(unit)];
  const roundedFt = roundDownToStep(distanceFt, stepFt);
  if (roundedFt === 0) return `less than ${formatDistance(stepFt, unit)}`;
  return formatDistance(roundedFt, unit);
}

function describeMeasuredClearance(
  { kind, clearanceIn, isUpperBound }: MeasuredClearance,
  { minClearanceIn, isViolation }: AnalyzedCrossing,
  unit: DepthUnit,
): string {
  const lengthText = formatLength(roundDownToStep(clearanceIn, CLEARANCE_STEPS_IN[unit]), unit);
  const limitText = formatLength(minClearanceIn, unit);

  if (isViolation) {
    if (lengthText === limitText) return `Bore passes ${kind}, closer than the ${limitText} limit`;
    const prefix = isUpperBound ? "At most " : "";
    return `${prefix}${lengthText} ${kind}, less than the ${limitText} limit`;
  }
  if (!isUpperBound) return `Bore passes ${lengthText} ${kind}`;
  if (minClearanceIn === null) return `Bore passes at most ${lengthText} ${kind}`;
  return `At most ${lengthText} ${kind}, diameter needed to check the ${limitText} limit`;
}

function describeOutcome(analyzedCrossing: AnalyzedCrossing, unit: DepthUnit): string {
  const { clearance } = analyzedCrossing;
  switch (clearance.kind) {
    case "notReached":
      return `Not reached, ${formatDistanceAhead(clearance.distanceToGoFt, unit)} to go`;
    case "unknown":
      return `Clearance unknown, no ${clearance.missingDepth} depth here`;
    case "suspectDepth":
      return `Clearance unknown, check the depth of rod ${clearance.rodNumber}`;
    case "overlap":
      return "No clearance, the bore overlaps this utility";
    default:
      return describeMeasuredClearance(clearance, analyzedCrossing, unit);
  }
}

/** Returns a crossing's title: `Gas at 0+45`. */
export function describeCrossing(
  { utility, stationFt }: AnalyzedCrossing,
  unit: DepthUnit,
): string {
  return `${getLabel(UTILITY_TYPE_LABELS, utility.type)} at ${formatStation(stationFt, unit)}`;
}

/** Returns the line under a crossing's title: `Bore passes 2′ 9″ under · potholed`. */
export function describeClearance(analyzedCrossing: AnalyzedCrossing, unit: DepthUnit): string {
  const outcomeText = describeOutcome(analyzedCrossing, unit);
  if (!analyzedCrossing.crossing.potholed) return `${outcomeText} · unverified`;
  return analyzedCrossing.isViolation ? outcomeText : `${outcomeText} · potholed`;
}

/** Returns a rod's hint: `Gas at 0+45: 1′ 4″ under, less than the 2′ 0″ limit`. */
export function describeViolation(analyzedCrossing: AnalyzedCrossing, unit: DepthUnit): string {
  const isOverlap = analyzedCrossing.clearance.kind === "overlap";
  const outcomeText = isOverlap ? "No clearance" : describeOutcome(analyzedCrossing, unit);
  return `${describeCrossing(analyzedCrossing, unit)}: ${outcomeText}`;
}

/** Returns `Gas in 20 ft`. */
export function describeCrossingDistance(
  { utility, distanceToGoFt }: UpcomingCrossing,
  unit: DepthUnit,
): string {
  return `${getLabel(UTILITY_TYPE_LABELS, utility.type)} in ${formatDistanceAhead(distanceToGoFt, unit)}`;
}

/** Returns the line shown while logging: `Gas in 20 ft, 3′ 0″ deep, not potholed`. */
export function describeUpcomingCrossing(
  upcomingCrossing: UpcomingCrossing,
  unit: DepthUnit,
): string {
  const { crossing, depthIn } = upcomingCrossing;
  return [
    describeCrossingDistance(upcomingCrossing, unit),
    depthIn === null ? "depth unknown" : `${formatLength(depthIn, unit)} deep`,
    crossing.potholed ? "potholed" : "not potholed",
  ].join(", ");
}

/** Returns `2 utilities not placed on this bore`, or null when `utilityCount` is 0. */
export function describeUnplacedUtilities(utilityCount: number): string | null {
  if (utilityCount === 0) return null;
  return `${formatCount(utilityCount, "utility", "utilities")} not placed on this bore`;
}
