import {
  BORE_STATUS_LABELS,
  convertFromInches,
  findMarkingColor,
  formatLength,
  getDistanceUnit,
  getLabel,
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

/** Formats a pipe or hole size as `6″`, not `0′ 6″`. Returns null if it is missing or 0. */
export function formatDiameter(diameterIn: number | null, unit: DepthUnit): string | null {
  return diameterIn ? formatLength(diameterIn, unit === "m" ? "m" : "in") : null;
}

/** Formats `±3.8 m`, rounded up so that it never overstates the precision. */
export function formatAccuracy(accuracyM: number | null): string {
  if (accuracyM === null) return "Unknown";
  return `±${(Math.ceil(roundTo(accuracyM * 10, 6)) / 10).toFixed(1)} m`;
}

export function getAreaUnit(unit: DepthUnit): string {
  return `sq ${getDistanceUnit(unit)}`;
}

/** Returns the area in the unit that `getAreaUnit` names. */
export function computeArea(
  { lengthIn, widthIn }: Pick<Restoration, "lengthIn" | "widthIn">,
  unit: DepthUnit,
): number {
  const distanceUnit = getDistanceUnit(unit);
  return convertFromInches(lengthIn, distanceUnit) * convertFromInches(widthIn, distanceUnit);
}
