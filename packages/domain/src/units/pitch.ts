import { MAX_PITCH_PCT } from "../limits";
import { formatNumber, NO_VALUE, parseNumber, roundTo, type ParseResult } from "./numbers";

export const PITCH_RANGE_MESSAGE = `Pitch must be between −${MAX_PITCH_PCT}% and +${MAX_PITCH_PCT}%.`;

/** Formats with an explicit sign and no percent sign: `+2`, `−4.5`, `0`; null is a dash. */
export function formatPitch(pitchPct: number | null): string {
  if (pitchPct === null) return NO_VALUE;
  return (roundTo(pitchPct, 2) > 0 ? "+" : "") + formatNumber(pitchPct);
}

function parsePercent(text: string): ParseResult<number | null> {
  return parseNumber(text.trim().replace(/(\d)\s?%$/, "$1"));
}

/** Parses a typed pitch, with or without a percent sign. Blank text is null. */
export function parsePitch(text: string): ParseResult<number | null> {
  const result = parsePercent(text);
  if (result.ok && result.value !== null && Math.abs(result.value) > MAX_PITCH_PCT) {
    return { ok: false, message: PITCH_RANGE_MESSAGE };
  }
  return result;
}

/** Parses the magnitude of a difference between two pitches. Blank text is null. */
export function parsePitchChange(text: string): ParseResult<number | null> {
  const maxChangePct = 2 * MAX_PITCH_PCT;
  const result = parsePercent(text);
  if (result.ok && result.value !== null && (result.value < 0 || result.value > maxChangePct)) {
    return { ok: false, message: `Pitch change must be between 0% and ${maxChangePct}%.` };
  }
  return result;
}
