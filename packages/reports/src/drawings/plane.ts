/** A position in drawing units, with y increasing downward. */
export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Half of a 48 pt touch target. */
const TAP_RADIUS = 24;

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

export function computeDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Moves `point` by `distance` at `angleRad`, clockwise from the positive x axis. */
export function movePoint(point: Point, angleRad: number, distance: number): Point {
  return { x: point.x + Math.cos(angleRad) * distance, y: point.y + Math.sin(angleRad) * distance };
}

export function createBox({ x, y }: Point, halfWidth: number, halfHeight: number = halfWidth): Box {
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

export function expandBox({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function getBoxCenter(box: Box): Point {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function hasIntersection(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function isBoxFree(box: Box, obstacles: readonly Box[]): boolean {
  return !obstacles.some((obstacle) => hasIntersection(box, obstacle));
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer.left <= inner.left &&
    inner.right <= outer.right &&
    outer.top <= inner.top &&
    inner.bottom <= outer.bottom
  );
}

/** Keeps each of `points` that is at least `minDistance` from every point kept before it. */
export function selectSpacedPoints<T extends Point>(
  points: readonly T[],
  minDistance: number,
): T[] {
  const keptPoints: T[] = [];
  for (const point of points) {
    const isSpaced = keptPoints.every((other) => computeDistance(point, other) >= minDistance);
    if (isSpaced) keptPoints.push(point);
  }
  return keptPoints;
}

/** Returns the member of `points` nearest to `position`, or null if none is within `maxDistance`. */
export function findNearestPoint<T extends Point>(
  points: readonly T[],
  position: Point,
  maxDistance: number = TAP_RADIUS,
): T | null {
  let nearestPoint: T | null = null;
  let nearestDistance = maxDistance;
  for (const point of points) {
    const distance = computeDistance(point, position);
    if (distance <= nearestDistance) {
      nearestPoint = point;
      nearestDistance = distance;
    }
  }
  return nearestPoint;
}
