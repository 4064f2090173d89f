export const MINUS_SIGN = "−";
/** Shown in place of a reading that was not taken. */
export const NO_VALUE = "—";

/** The outcome of parsing typed text. `message` is shown to the user under the field. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

/** Rounds half away from zero and never returns negative zero. */
export function roundTo(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // toPrecision removes binary representation error: 1.005 * 100 is 100.49999999999999.
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Formats with thousands separators, U+2212 and no trailing zeros: -1240.5 is `−1,240.5`. */
export function formatNumber(value: number, maxFractionDigits: number = 2): string {
  const rounded = roundTo(value, maxFractionDigits);
  const [integerPart, fractionPart] = String(Math.abs(rounded)).split(".");
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ",");
  return (rounded < 0 ? MINUS_SIGN : "") + groupedPart + (fractionPart ? `.${fractionPart}` : "");
}

/** Formats `count` with its noun: `1 rod`, `3 rods`. */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats `value` as the initial text of an input; null is blank. */
export function formatNumberInput(value: number | null, maxFractionDigits: number = 2): string {
  return value === null ? "" : String(roundTo(value, maxFractionDigits)).replace("-", MINUS_SIGN);
}

const MAX_NUMBER_TEXT_LENGTH = 40;
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const PLAIN_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}(\s\d{3})+([.,]\d*)?$/;

/** Returns `digits` with no group separators and a decimal point, or null if it is not a number. */
function normalizeSeparators(digits: string): string | null {
  if (digits.length > MAX_NUMBER_TEXT_LENGTH) return null;
  if (PLAIN_PATTERN.test(digits)) return digits.replace(",", ".");
  if (COMMA_GROUPED_PATTERN.test(digits)) return digits.replaceAll(",", "");
  if (POINT_GROUPED_PATTERN.test(digits)) return digits.replaceAll(".", "").replace(",", ".");
  if (SPACE_GROUPED_PATTERN.test(digits)) return digits.replace(/\s/g, "").replace(",", ".");
  return null;
}

/** Parses a typed number with a decimal point or comma. Blank text is null, never 0. */
export function parseNumber(text: string): ParseResult<number | null> {
  const trimmedText = text.trim();
  if (trimmedText === "") return { ok: true, value: null };

  const isNegative = /^[-−–]/.test(trimmedText);
  const digits = trimmedText.replace(/^[-−–+]\s*/, "");
  if (AMBIGUOUS_COMMA_PATTERN.test(digits)) {
    const asInteger = digits.replace(",", "");
    const asDecimal = Number(digits.replace(",", "."));
    return {
      ok: false,
      message: `${digits} could mean ${asInteger} or ${asDecimal}. Type it without the comma.`,
    };
  }

  const normalizedDigits = normalizeSeparators(digits);
  if (normalizedDigits === null) return { ok: false, message: "Enter a number, such as 4 or 4.5." };

  const magnitude = Number(normalizedDigits);
  return { ok: true, value: isNegative && magnitude > 0 ? -magnitude : magnitude };
}
