import {
  formatDistance,
  formatLength,
  formatPitch,
  formatStation,
  getLabel,
  GROUND_TYPE_LABELS,
  type AnalyzedRod,
  type DepthUnit,
  type Rod,
} from "@rodbook/domain";

export function describeOffset(offsetIn: number, unit: DepthUnit): string {
  if (offsetIn === 0) return "On line";
  return `${formatLength(Math.abs(offsetIn), unit)} ${offsetIn < 0 ? "left" : "right"}`;
}

/** Returns a phrase for each of the fields that is set: `5 ft rod`, `Clay`, `2′ 0″ left`. */
export function listRodDetails(
  { lengthFt, groundType, offsetIn }: Pick<Rod, "lengthFt" | "groundType" | "offsetIn">,
  unit: DepthUnit,
): string[] {
  const details: string[] = [];
  if (lengthFt !== null) details.push(`${formatDistance(lengthFt, unit)} rod`);
  if (groundType !== null) details.push(getLabel(GROUND_TYPE_LABELS, groundType));
  if (offsetIn !== null) details.push(describeOffset(offsetIn, unit));
  return details;
}

/** Returns the accessible name of a row of the rod table. */
export function describeRodRow(
  { rod, point, groundType, hints }: AnalyzedRod,
  unit: DepthUnit,
): string {
  return [
    `Rod ${rod.number}`,
    `depth ${formatLength(rod.depthIn, unit)}`,
    `pitch ${formatPitch(rod.pitchPct)}`,
    `station ${formatStation(point.stationFt, unit)}`,
    ...hints.map(({ message }) => message),
    ...listRodDetails({ ...rod, groundType }, unit),
    ...(rod.notes === "" ? [] : ["has a note"]),
  ].join(", ");
}
