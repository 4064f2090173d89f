/** One latitude or longitude as typed, before any range check. */
export interface TypedAngle {
  /** Degrees, then optional minutes and seconds. */
  components: number[];
  /** `+`, `-` or empty. */
  sign: string;
  /** `N`, `S`, `E`, `W` or empty. */
  hemisphere: string;
}

const MAX_TEXT_LENGTH = 100;

const NUMBER = "(\\d+(?:[.,]\\d+)?)";
const MAGNITUDE_PATTERNS = [
  new RegExp(`^${NUMBER}°?$`),
  new RegExp(`^${NUMBER}[°: ] ?${NUMBER}'?$`),
  new RegExp(`^${NUMBER}[°: ] ?${NUMBER}[': ] ?${NUMBER}"?$`),
];
const ANGLE_PATTERN = /^([NSEW]?) ?([+-]?) ?(\d[^NSEW]*)([NSEW]?)$/;
const LABELED_PAIR_PATTERN = /^LAT(?:ITUDE)?[:=. ]*(.+?)(?:LONGITUDE|LONG|LON|LNG)[:=. ]*(.+)$/;
/** One angle can end, and the next begin, only beside one of these characters. */
const BOUNDARY_PATTERN = /[ ,;/NSEW]/;

/** Returns `text` in upper case with ASCII signs and marks, single spaces and no brackets. */
function normalizeAngleText(text: string): string {
  return text
    .replace(/[−–—]/g, "-")
    .replace(/[º˚*]/g, "°")
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .toUpperCase()
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word[0])
    .replace(/[\s()[\]\u200B-\u200F\u202A-\u202E]+/g, " ")
    .replace(/ (?=[°'"])/g, "")
    .trim();
}

function matchAngle(normalizedText: string): TypedAngle | null {
  if (normalizedText.length > MAX_TEXT_LENGTH) return null;
  const angleMatch = ANGLE_PATTERN.exec(normalizedText.replace(/[ ,;/]+$/, ""));
  if (angleMatch === null) return null;
  const [, prefix, sign, magnitude, suffix] = angleMatch;
  if (prefix && suffix) return null;

  const magnitudeMatch = MAGNITUDE_PATTERNS.map((pattern) => pattern.exec(magnitude.trim())).find(
    Boolean,
  );
  if (!magnitudeMatch) return null;
  const numbers = magnitudeMatch.slice(1).map((number) => number.replace(",", "."));
  // Only the last component may have a fraction.
  if (numbers.slice(0, -1).some((number) => number.includes("."))) return null;

  return { components: numbers.map(Number), sign, hemisphere: prefix || suffix };
}

/** Reads `text` as one angle, or returns null if it is not one. */
export function readAngle(text: string): TypedAngle | null {
  return matchAngle(normalizeAngleText(text));
}

/**
 * Returns every distinct way to read `text` as two angles. There can be several, because a comma
 * or a space may also occur inside an angle.
 */
export function listAnglePairs(text: string): [TypedAngle, TypedAngle][] {
  const normalizedText = normalizeAngleText(text);
  if (normalizedText.length > MAX_TEXT_LENGTH) return [];
  const pairText = normalizedText.replace(LABELED_PAIR_PATTERN, "$1;$2");

  const pairsByKey = new Map<string, [TypedAngle, TypedAngle]>();
  for (let index = 1; index < pairText.length; index += 1) {
    if (!BOUNDARY_PATTERN.test(pairText.slice(index - 1, index + 1))) continue;
    const first = matchAngle(pairText.slice(0, index));
    const second = matchAngle(pairText.slice(index));
    if (first && second) pairsByKey.set(JSON.stringify([first, second]), [first, second]);
  }
  return [...pairsByKey.values()];
}
