import { MAX_DEPTH_IN } from "../limits";
import type { DepthUnit } from "../records/project";
import {
  convertFromInches,
  convertToInches,
  formatLength,
  INCHES_PER_FOOT,
  splitFeetAndInches,
  type DecimalUnit,
} from "./length";
import { formatNumberInput, parseNumber, roundTo, type ParseResult } from "./numbers";

const MAX_INCHES_PART = 11.99;

/**
 * A typed length. It carries its unit, so that a draft is not misread after the project's unit
 * changes. For `ft_in`, `primary` is the feet; no other unit uses `inches`.
 */
export interface LengthInput {
  unit: DepthUnit;
  primary: string;
  inches: string;
}

export interface LengthRange {
  /** Names the quantity in the error message, for example "Depth". */
  label: string;
  minIn: number;
  maxIn: number;
}

export const DEPTH_RANGE: LengthRange = { label: "Depth", minIn: 0, maxIn: MAX_DEPTH_IN };

const UNIT_SUFFIX_PATTERNS: Record<DecimalUnit, RegExp> = {
  in: /(\d)\s?(["″”]|in\.?|inch(es)?)$/i,
  ft: /(\d)\s?(['′’]|ft\.?|f(ee|oo)t)$/i,
  m: /(\d)\s?(m|met(er|re)s?)$/i,
};

/** Parses a number that may end with the symbol or name of `unit`. */
function parseNumberInUnit(text: string, unit: DecimalUnit): ParseResult<number | null> {
  return parseNumber(text.trim().replace(UNIT_SUFFIX_PATTERNS[unit], "$1"));
}

function parseFeetAndInches(input: LengthInput): ParseResult<number | null> {
  const feetResult = parseNumberInUnit(input.primary, "ft");
  if (!feetResult.ok) return feetResult;
  const inchesResult = parseNumberInUnit(input.inches, "in");
  if (!inchesResult.ok) return inchesResult;
  if (feetResult.value === null && inchesResult.value === null) return { ok: true, value: null };

  const feet = feetResult.value ?? 0;
  const inches = inchesResult.value ?? 0;
  if (!Number.isInteger(feet) || feet < 0) {
    return { ok: false, message: "Feet must be a whole number, 0 or more." };
  }
  if (inches < 0 || inches > MAX_INCHES_PART) {
    return { ok: false, message: `Inches must be between 0 and ${MAX_INCHES_PART}.` };
  }
  return { ok: true, value: roundTo(feet * INCHES_PER_FOOT + inches, 6) };
}

function parseDecimalLength(text: string, unit: DecimalUnit): ParseResult<number | null> {
  const result = parseNumberInUnit(text, unit);
  if (!result.ok || result.value === null) return result;
  return { ok: true, value: convertToInches(result.value, unit) };
}

export function describeLengthRange({ label, minIn, maxIn }: LengthRange, unit: DepthUnit): string {
  return `${label} must be between ${formatLength(minIn, unit)} and ${formatLength(maxIn, unit)}.`;
}

/** Parses `input` to inches within `range`. A blank input is null. */
export function parseLengthInput(
  input: LengthInput,
  range: LengthRange,
): ParseResult<number | null> {
  const { unit } = input;
  const result =
    unit === "ft_in" ? parseFeetAndInches(input) : parseDecimalLength(input.primary, unit);
  if (!result.ok || result.value === null) return result;

  if (result.value < range.minIn || result.value > range.maxIn) {
    return { ok: false, message: describeLengthRange(range, unit) };
  }
  return result;
}

/** Formats `lengthIn` as the initial text of a length field. The text is rounded to 2 decimals. */
export function formatLengthInput(lengthIn: number | null, unit: DepthUnit): LengthInput {
  if (lengthIn === null) return { unit, primary: "", inches: "" };
  if (unit !== "ft_in")
    return { unit, primary: formatNumberInput(convertFromInches(lengthIn, unit)), inches: "" };
  const { feet, inches } = splitFeetAndInches(lengthIn);
  return { unit, primary: String(feet), inches: String(inches) };
}
