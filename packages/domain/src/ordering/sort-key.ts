import { BASE_62_DIGITS, generateKeyBetween } from "fractional-indexing";

import { MAX_SORT_KEY_LENGTH } from "../limits";

const RADIX = BASE_62_DIGITS.length;
const TIME_PREFIX_LENGTH = 8;
const MAX_TIME_PREFIX = RADIX ** TIME_PREFIX_LENGTH - 1;
const SUFFIX_LENGTH = 6;

function encodeTimePrefix(timeMs: number): string {
  let prefix = "";
  for (let remainder = timeMs; remainder > 0; remainder = Math.floor(remainder / RADIX)) {
    prefix = BASE_62_DIGITS[remainder % RADIX] + prefix;
  }
  return prefix.padStart(TIME_PREFIX_LENGTH, "0");
}

function decodeTimePrefix(sortKey: string): number {
  const prefix = sortKey.slice(0, TIME_PREFIX_LENGTH).padEnd(TIME_PREFIX_LENGTH, "0");
  return [...prefix].reduce((value, digit) => value * RADIX + BASE_62_DIGITS.indexOf(digit), 0);
}

/** The leading hexadecimal digits of a random UUID keep the keys of two devices distinct. */
function getRandomSuffix(recordId: string): string {
  return recordId.slice(0, SUFFIX_LENGTH);
}

// fractional-indexing requires an integer part and no trailing zero. A sort key may be any
// base-62 string, so it is passed as the fraction of the integer `a0`.
const LOWER_BOUND = "a0";
const UPPER_BOUND = "a1";

function toFractionalKey(sortKey: string): string {
  return LOWER_BOUND + sortKey.replace(/0+$/, "");
}

/**
 * Returns a key strictly between `lowerKey` and `upperKey`, where null is unbounded. Returns null
 * if the keys are equal or adjacent, or if the result would exceed `MAX_SORT_KEY_LENGTH`.
 */
export function createSortKeyBetween(
  lowerKey: string | null,
  upperKey: string | null,
  recordId: string,
): string | null {
  const lower = lowerKey === null ? LOWER_BOUND : toFractionalKey(lowerKey);
  const upper = upperKey === null ? UPPER_BOUND : toFractionalKey(upperKey);
  if (lower >= upper) return null;

  let midpoint = generateKeyBetween(lower, upper);
  // With the suffix appended, a prefix of `upper` could sort after it.
  while (upper.startsWith(midpoint)) midpoint = generateKeyBetween(lower, midpoint);

  const sortKey = midpoint.slice(LOWER_BOUND.length) + getRandomSuffix(recordId);
  return sortKey.length <= MAX_SORT_KEY_LENGTH ? sortKey : null;
}

/**
 * Returns a key after `lastKey` that starts with `capturedAtMs` unless `lastKey` is later, so that
 * records appended on two offline devices merge in capture order.
 */
export function createAppendSortKey(
  lastKey: string | null,
  capturedAtMs: number,
  recordId: string,
): string {
  const timePrefix = Math.max(Math.floor(capturedAtMs), decodeTimePrefix(lastKey ?? "") + 1);
  const prefix = timePrefix > MAX_TIME_PREFIX ? lastKey : encodeTimePrefix(timePrefix);
  return prefix + getRandomSuffix(recordId);
}

export interface SortableRecord {
  id: string;
  sortKey: string;
}

/** Orders by (`sortKey`, `id`), bytewise. */
export function compareBySortKey(left: SortableRecord, right: SortableRecord): number {
  if (left.sortKey !== right.sortKey) return left.sortKey < right.sortKey ? -1 : 1;
  return left.id < right.id ? -1 : Number(left.id > right.id);
}
