import type { NumberedWaypoint, Waypoint } from "../records/attachments";
import type { NumberedRod, Rod } from "../records/bore";
import { compareBySortKey } from "./sort-key";

/** Sorts the live rods of one bore and numbers them 1..n. */
export function numberRods(rods: readonly Rod[]): NumberedRod[] {
  return [...rods]
    .sort(compareBySortKey)
    .map((rod, index) => Object.assign({}, rod, { number: index + 1 }));
}

/**
 * Sorts the live waypoints of one parent and numbers them 1..n. An automatic waypoint whose rod is
 * not in `rods` is omitted.
 */
export function numberWaypoints(
  waypoints: readonly Waypoint[],
  rods: readonly NumberedRod[],
): NumberedWaypoint[] {
  const rodNumbersById = new Map<string | null, number>(rods.map((rod) => [rod.id, rod.number]));
  return waypoints
    .filter(({ isAutomatic, rodId }) => !isAutomatic || rodId === null || rodNumbersById.has(rodId))
    .sort(compareBySortKey)
    .map((waypoint, index) => ({
      ...waypoint,
      seq: index + 1,
      rodNumber: rodNumbersById.get(waypoint.rodId) ?? null,
    }));
}
