import { MINUS_SIGN, roundTo, type ParseResult } from "../units";
import { listAnglePairs, readAngle, type TypedAngle } from "./angle-syntax";

/** Decimal degrees, WGS 84. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export type CoordinateAxis = keyof Coordinates;

const FRACTION_DIGITS = 6;
const PAIR_EXAMPLE = "41.5871, −93.6250";
const AXES = {
  lat: { label: "Latitude", maxDegrees: 90, positive: "N", negative: "S", example: "41.5871" },
  lng: { label: "Longitude", maxDegrees: 180, positive: "E", negative: "W", example: "−93.6250" },
} as const;

/** Formats one latitude or longitude: `−93.625011`. */
export function formatCoordinate(degrees: number): string {
  return roundTo(degrees, FRACTION_DIGITS).toFixed(FRACTION_DIGITS).replace("-", MINUS_SIGN);
}

/** Formats a position: `41.587120, −93.625011`. */
export function formatCoordinatePair({ lat, lng }: Coordinates): string {
  return `${formatCoordinate(lat)}, ${formatCoordinate(lng)}`;
}

function hasHemisphereOfAxis({ hemisphere }: TypedAngle, axis: CoordinateAxis): boolean {
  return hemisphere === AXES[axis].positive || hemisphere === AXES[axis].negative;
}

function convertToDegrees(angle: TypedAngle, axis: CoordinateAxis): ParseResult<number> {
  const { label, maxDegrees, positive, negative } = AXES[axis];
  const { sign, hemisphere } = angle;
  if (hemisphere && !hasHemisphereOfAxis(angle, axis)) {
    return { ok: false, message: `${label} takes ${positive} or ${negative}, not ${hemisphere}.` };
  }
  if ((sign === "-" && hemisphere === positive) || (sign === "+" && hemisphere === negative)) {
    return { ok: false, message: `The sign and the ${hemisphere} disagree. Keep only one.` };
  }

  const [degrees, minutes = 0, seconds = 0] = angle.components;
  if (minutes >= 60 || seconds >= 60) {
    return { ok: false, message: "Minutes and seconds must be less than 60." };
  }
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > maxDegrees) {
    const bounds = `${MINUS_SIGN}${maxDegrees} and ${maxDegrees}`;
    return { ok: false, message: `${label} must be between ${bounds}.` };
  }

  const isNegative = sign === "-" || hemisphere === negative;
  return { ok: true, value: isNegative && magnitude > 0 ? -magnitude : magnitude };
}

/** Parses one field, such as `-93.625`, `w93.625` or `93°37'30"W`, to decimal degrees. */
export function parseCoordinate(text: string, axis: CoordinateAxis): ParseResult<number> {
  const angle = readAngle(text);
  if (angle !== null) return convertToDegrees(angle, axis);
  const { label, example } = AXES[axis];
  return { ok: false, message: `Enter a ${label.toLowerCase()}, such as ${example}.` };
}

/**
 * Parses a pasted position. Latitude is first unless hemisphere letters say otherwise. Text that
 * also reads as a single coordinate, such as `41,5`, is refused.
 */
export function parseCoordinatePair(text: string): ParseResult<Coordinates> {
  const pairs = listAnglePairs(text);
  if (pairs.length === 0) {
    return { ok: false, message: `Enter a latitude and a longitude, such as ${PAIR_EXAMPLE}.` };
  }
  if (pairs.length > 1 || readAngle(text) !== null) {
    return { ok: false, message: `That could be read two ways. Type it like ${PAIR_EXAMPLE}.` };
  }

  const [first, second] = pairs[0];
  const isLongitudeFirst = hasHemisphereOfAxis(first, "lng") || hasHemisphereOfAxis(second, "lat");
  const latResult = convertToDegrees(isLongitudeFirst ? second : first, "lat");
  if (!latResult.ok) return latResult;
  const lngResult = convertToDegrees(isLongitudeFirst ? first : second, "lng");
  if (!lngResult.ok) return lngResult;
  return { ok: true, value: { lat: latResult.value, lng: lngResult.value } };
}
