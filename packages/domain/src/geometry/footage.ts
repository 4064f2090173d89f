import type { DepthUnit } from "../records";
import { formatDistance } from "../units";
import type { RodReading } from "./profile";

/** Returns the summed length of `rods`; a rod with no `lengthFt` counts as `rodLengthFt`. */
export function computeDrilledFt(
  rodLengthFt: number,
  rods: readonly Pick<RodReading, "lengthFt">[],
): number {
  return rods.reduce((totalFt, rod) => totalFt + (rod.lengthFt ?? rodLengthFt), 0);
}

/** Formats `BoreSummary.distanceToGoFt`: `80 ft to go`, or `10 ft past plan` when negative. */
export function describeDistanceToGo(distanceToGoFt: number, unit: DepthUnit): string {
  const distanceText = formatDistance(Math.abs(distanceToGoFt), unit);
  if (distanceText === formatDistance(0, unit)) return "Planned length reached";
  return distanceToGoFt > 0 ? `${distanceText} to go` : `${distanceText} past plan`;
}
