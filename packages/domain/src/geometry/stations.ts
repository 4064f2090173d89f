import { MAX_STATION_FT } from "../limits";
import type { DepthUnit } from "../records";
import {
  convertFromInches,
  getDistanceUnit,
  INCHES_PER_FOOT,
  parseLengthInput,
  roundTo,
  type LengthRange,
  type ParseResult,
} from "../units";

/** `offsetDigits` is the count of integer digits after the plus sign: 100 ft or 1,000 m a station. */
const STATION_NOTATIONS = {
  ft: { offsetDigits: 2, fractionDigits: 0, example: "1+50 or 150" },
  m: { offsetDigits: 3, fractionDigits: 1, example: "0+045.7 or 45.7" },
} as const;

const STATION_RANGE: LengthRange = {
  label: "Station",
  minIn: 0,
  maxIn: MAX_STATION_FT * INCHES_PER_FOOT,
};

const PREFIX_PATTERN = /^sta(tion)?[.:]?\s*(?=\d)/i;
const PLUS_NOTATION_PATTERN = /^(\d+)\s*\+\s*(\d+)(?:[.,](\d*))?$/;

/** Formats a non-negative station: 150 ft is `1+50`, or `0+045.7` in a metric project. */
export function formatStation(stationFt: number, unit: DepthUnit, fractionDigits?: number): string {
  const distanceUnit = getDistanceUnit(unit);
  const notation = STATION_NOTATIONS[distanceUnit];
  const digitCount = fractionDigits ?? notation.fractionDigits;
  const distance = convertFromInches(stationFt * INCHES_PER_FOOT, distanceUnit);

  // Rounding precedes the split, so that 99.6 ft carries to 1+00.
  const [integerPart, fractionPart] = roundTo(distance, digitCount).toFixed(digitCount).split(".");
  const digits = integerPart.padStart(notation.offsetDigits + 1, "0");
  const station = `${digits.slice(0, -notation.offsetDigits)}+${digits.slice(-notation.offsetDigits)}`;
  return fractionPart ? `${station}.${fractionPart}` : station;
}

/** Formats `stationFt` as the initial text of a field, with up to 2 decimals; null is blank. */
export function formatStationInput(stationFt: number | null, unit: DepthUnit): string {
  return stationFt === null ? "" : formatStation(stationFt, unit, 2).replace(/\.00$|0$/, "");
}

/** Returns one station in both of the notations that `parseStation` accepts. */
export function getStationExample(unit: DepthUnit): string {
  return STATION_NOTATIONS[getDistanceUnit(unit)].example;
}

/** Rewrites `1+50,5` as `150.5`, and returns a plain distance unchanged. */
function removePlusNotation(text: string, distanceUnit: "ft" | "m"): ParseResult<string> {
  const { offsetDigits, example } = STATION_NOTATIONS[distanceUnit];
  const match = PLUS_NOTATION_PATTERN.exec(text);
  if (match === null) {
    const isPlainDistance = /\d/.test(text) && !text.includes("+");
    if (isPlainDistance) return { ok: true, value: text };
    return { ok: false, message: `Enter a station, such as ${example}.` };
  }

  const [, stationCount, offset, fraction = "0"] = match;
  // 0+45 is 45 m whether the plans use 100 m or 1,000 m stations.
  const isShortMetric = distanceUnit === "m" && Number(stationCount) === 0 && offset.length === 2;
  if (offset.length !== offsetDigits && !isShortMetric) {
    return {
      ok: false,
      message: `That station could be read two ways. Type ${offsetDigits} digits after the +, or just the distance: ${example}.`,
    };
  }
  return { ok: true, value: `${stationCount}${offset}.${fraction}` };
}

/** Parses `1+50` or `150`, in the project's distance unit, to feet. Blank text is null. */
export function parseStation(text: string, unit: DepthUnit): ParseResult<number | null> {
  const stationText = text.trim().replace(PREFIX_PATTERN, "");
  if (stationText === "") return { ok: true, value: null };

  const distanceUnit = getDistanceUnit(unit);
  const textResult = removePlusNotation(stationText, distanceUnit);
  if (!textResult.ok) return textResult;

  const input = { unit: distanceUnit, primary: textResult.value, inches: "" };
  const result = parseLengthInput(input, STATION_RANGE);
  if (!result.ok || result.value === null) return result;
  return { ok: true, value: roundTo(result.value / INCHES_PER_FOOT, 7) };
}
