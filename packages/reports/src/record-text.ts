import {
  BORE_STATUS_LABELS,
  convertFromInches,
  findMarkingColor,
  formatLength,
  formatNumber,
  getDistanceUnit,
  getLabel,
  METERS_PER_INCH,
  roundTo,
  type BoreLog,
  type DepthUnit,
  type Restoration,
} from "@rodbook/domain";

export function describeBoreStatus({ status }: BoreLog): string {
  return getLabel(BORE_STATUS_LABELS, status ?? "drilling");
}

export function formatBoolean(value: boolean): string {
  return value ? "Yes" : "No";
}

export function describeColor(colorHex: string): string {
  return findMarkingColor(colorHex)?.name ?? colorHex;
}

/** Formats a pipe or hole size as `6″`, not `0′ 6″`. Null stays null. */
export function formatDiameter(diameterIn: number | null, unit: DepthUnit): string | null {
  return diameterIn === null ? null : formatLength(diameterIn, unit === "m" ? "m" : "in");
}

/** Formats `±13 ft` or `±3.8 m`, rounded up so that it never overstates the precision. */
export function formatAccuracy(accuracyM: number | null, unit: DepthUnit): string {
  if (accuracyM === null) return "Unknown";
  const distanceUnit = getDistanceUnit(unit);
  const accuracy = convertFromInches(accuracyM / METERS_PER_INCH, distanceUnit);
  const step = accuracy < 10 ? 0.1 : 1;
  return `±${formatNumber(Math.ceil(roundTo(accuracy / step, 6)) * step)} ${distanceUnit}`;
}

export function getAreaUnit(unit: DepthUnit): string {
  return `sq ${getDistanceUnit(unit)}`;
}

/** Returns the area in the unit that `getAreaUnit` names. */
export function computeArea({ lengthIn, widthIn }: Restoration, unit: DepthUnit): number {
  const distanceUnit = getDistanceUnit(unit);
  return convertFromInches(lengthIn, distanceUnit) * convertFromInches(widthIn, distanceUnit);
}
