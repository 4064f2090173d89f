import { roundTo } from "@rodbook/domain";

import { sumBy } from "../collections";
import { clampValue } from "../drawings/plane";
import { SIGNATURE_SIZE } from "./signature-path";

export type StrokePoint = [x: number, y: number];
export type Stroke = StrokePoint[];

/** Keeps the line's round caps inside `SIGNATURE_SIZE`. */
const MARGIN = 6;
/** A tenth of the printed line's width. */
const MIN_TOLERANCE = 0.5;
/** Simplifying a range takes quadratic time on a scribble, so a long stroke is split first. */
const MAX_RANGE_LENGTH = 64;
/** At 14 bytes a point, the strokes take under 32 KB of a record's 128 KB. */
const MAX_POINT_COUNT = 2_000;
/** Simplifying keeps both ends of every stroke, so only a limit on strokes bounds the points. */
export const MAX_STROKE_COUNT = 500;

function computeSegmentDistance(
  [x, y]: StrokePoint,
  [startX, startY]: StrokePoint,
  [endX, endY]: StrokePoint,
): number {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const dotProduct = (x - startX) * deltaX + (y - startY) * deltaY;
  const fraction = squaredLength === 0 ? 0 : clampValue(dotProduct / squaredLength, 0, 1);
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
}

/** Drops the points within `tolerance` of the remaining line (Ramer–Douglas–Peucker), and rounds the rest. */
export function simplifyStroke(stroke: Stroke, tolerance: number = MIN_TOLERANCE): Stroke {
  const ranges: [startIndex: number, endIndex: number][] = [];
  for (let index = 0; index < stroke.length; index += MAX_RANGE_LENGTH) {
    ranges.push([index, Math.min(index + MAX_RANGE_LENGTH, stroke.length - 1)]);
  }
  const keptIndexes = new Set(ranges.flat());
  for (const [startIndex, endIndex] of ranges) {
    let farthestIndex: number | null = null;
    let maxDistance = tolerance;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const distance = computeSegmentDistance(stroke[index], stroke[startIndex], stroke[endIndex]);
      if (distance > maxDistance) {
        farthestIndex = index;
        maxDistance = distance;
      }
    }
    if (farthestIndex !== null) {
      keptIndexes.add(farthestIndex);
      ranges.push([startIndex, farthestIndex], [farthestIndex, endIndex]);
    }
  }
  return stroke
    .filter((_point, index) => keptIndexes.has(index))
    .map(([x, y]) => [roundTo(x, 1), roundTo(y, 1)]);
}

/** Returns the bounding box of `strokes`, which must hold a point. */
export function measureStrokes(strokes: readonly Stroke[]): {
  left: number;
  top: number;
  width: number;
  height: number;
} {
  const points = strokes.flat();
  const left = points.reduce((minimum, [x]) => Math.min(minimum, x), Infinity);
  const top = points.reduce((minimum, [, y]) => Math.min(minimum, y), Infinity);
  const width = points.reduce((maximum, [x]) => Math.max(maximum, x - left), 0);
  const height = points.reduce((maximum, [, y]) => Math.max(maximum, y - top), 0);
  return { left, top, width, height };
}

/** Moves `strokes` to the bottom left of `SIGNATURE_SIZE`, scaled down, never up, to fit it. */
function fitStrokes(strokes: readonly Stroke[]): Stroke[] {
  const { left, top, width, height } = measureStrokes(strokes);
  const scale = Math.min(
    1,
    (SIGNATURE_SIZE.width - 2 * MARGIN) / width,
    (SIGNATURE_SIZE.height - 2 * MARGIN) / height,
  );
  const fittedTop = SIGNATURE_SIZE.height - MARGIN - height * scale;
  return strokes.map((stroke) =>
    stroke.map(([x, y]) => [MARGIN + (x - left) * scale, fittedTop + (y - top) * scale]),
  );
}

/** Returns drawn `strokes` as a sign-off stores them: inside `SIGNATURE_SIZE`, and of bounded size. */
export function normalizeSignature(strokes: readonly Stroke[]): Stroke[] {
  if (strokes.length > MAX_STROKE_COUNT) {
    throw new RangeError(
      `strokes has ${strokes.length} items; expected at most ${MAX_STROKE_COUNT}`,
    );
  }
  let simplifiedStrokes = fitStrokes(strokes);
  let tolerance = MIN_TOLERANCE;
  do {
    simplifiedStrokes = simplifiedStrokes.map((stroke) => simplifyStroke(stroke, tolerance));
    tolerance *= 2;
  } while (sumBy(simplifiedStrokes, (stroke) => stroke.length) > MAX_POINT_COUNT);
  return simplifiedStrokes;
}
