import { BoreLogRepository, RodRepository } from "@rodbook/client/bores";
import { WaypointRepository, type WaypointPosition } from "@rodbook/client/waypoints";

import { getRoutePosition } from "../stand-ins/sample-route";
import type { SeedContext } from "./seed-context";

const RODS_PER_WAYPOINT = 3;
const ACCURACIES_M = [3.2, 4, 2.8, 4.6, 3.5];

function createPosition(distanceFt: number, rodNumber: number): WaypointPosition {
  return {
    ...getRoutePosition(distanceFt),
    accuracyM: ACCURACIES_M[rodNumber % ACCURACIES_M.length],
  };
}

/** Lays each project's bores end to end, so that the newest ends at the preview's GPS position. */
export function seedWaypoints({ account: { store }, projects }: SeedContext): void {
  const waypointRepository = new WaypointRepository(store);
  for (const project of Object.values(projects)) {
    let entryDistanceFt = 0;
    for (const boreLog of new BoreLogRepository(store).listBoreLogs(project.id)) {
      const rods = new RodRepository(store).listRods(boreLog.id);
      entryDistanceFt -= rods.length * boreLog.rodLengthFt;
      waypointRepository.appendWaypoint(boreLog.id, createPosition(entryDistanceFt, 0), {
        label: "Entry pit",
      });

      for (const { id: rodId, number } of rods) {
        if (number % RODS_PER_WAYPOINT !== 0 && number !== rods.length) continue;
        const position = createPosition(entryDistanceFt + number * boreLog.rodLengthFt, number);
        waypointRepository.appendWaypoint(boreLog.id, position, { rodId });
      }
    }
  }
}
