import type { DepthUnit } from "../records/project";
import { formatNumber, MINUS_SIGN, NO_VALUE, roundTo } from "./numbers";

export const INCHES_PER_FOOT = 12;
export const METERS_PER_INCH = 0.0254;
export const METERS_PER_FOOT = 0.3048;

/** A unit whose lengths are one decimal number. */
export type DecimalUnit = Exclude<DepthUnit, "ft_in">;

const INCHES_PER_UNIT: Record<DecimalUnit, number> = {
  in: 1,
  ft: INCHES_PER_FOOT,
  m: 1 / METERS_PER_INCH,
};

/** Rounds to a millionth of an inch, so that 30.48 m is exactly 1,200 in. */
export function convertToInches(length: number, unit: DecimalUnit): number {
  return roundTo(length * INCHES_PER_UNIT[unit], 6);
}

export function convertFromInches(lengthIn: number, unit: DecimalUnit): number {
  return lengthIn / INCHES_PER_UNIT[unit];
}

/** Splits the magnitude of `lengthIn` after rounding, so that 23.996 in is 2 ft 0 in. */
export function splitFeetAndInches(lengthIn: number): { feet: number; inches: number } {
  const roundedIn = roundTo(Math.abs(lengthIn), 2);
  const feet = Math.floor(roundedIn / INCHES_PER_FOOT);
  return { feet, inches: roundTo(roundedIn - feet * INCHES_PER_FOOT, 2) };
}

/** Formats 30 in as `30″`, `2′ 6″`, `2.5 ft` or `0.76 m`, and null as a dash. */
export function formatLength(lengthIn: number | null, unit: DepthUnit): string {
  if (lengthIn === null) return NO_VALUE;
  if (unit === "ft_in") {
    const { feet, inches } = splitFeetAndInches(lengthIn);
    const sign = roundTo(lengthIn, 2) < 0 ? MINUS_SIGN : "";
    return `${sign}${formatNumber(feet)}′ ${formatNumber(inches)}″`;
  }
  const length = formatNumber(convertFromInches(lengthIn, unit));
  return unit === "in" ? `${length}″` : `${length} ${unit}`;
}

/** Returns the unit of distances along a bore: meters in a metric project, otherwise feet. */
export function getDistanceUnit(unit: DepthUnit): "ft" | "m" {
  return unit === "m" ? "m" : "ft";
}

/** Formats a distance along a bore: `1,240 ft` or `377.95 m`. */
export function formatDistance(distanceFt: number, unit: DepthUnit): string {
  return formatLength(distanceFt * INCHES_PER_FOOT, getDistanceUnit(unit));
}
