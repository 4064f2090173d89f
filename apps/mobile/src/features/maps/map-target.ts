import { findNearestPoint, type PlanTarget, type Point } from "@rodbook/reports";

/** What a tap selected. `waypointId` is null for a feature and for the line between waypoints. */
export type MapTarget = Pick<PlanTarget, "id" | "waypointId">;

function projectOntoSegment(point: Point, start: Point, end: Point): Point {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return start;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY };
}

/** Returns the waypoint or feature near `point` in a plan view, else the path near it, else null. */
export function findPlanTarget(targets: readonly PlanTarget[], point: Point): MapTarget | null {
  const segmentTargets = targets.flatMap((start, index) => {
    const end = targets.at(index + 1);
    if (end?.id !== start.id) return [];
    return [{ ...projectOntoSegment(point, start, end), id: start.id, waypointId: null }];
  });
  return findNearestPoint(targets, point) ?? findNearestPoint(segmentTargets, point);
}
