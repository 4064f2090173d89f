import { WaypointRepository } from "@rodbook/client/waypoints";
import type { NumberedWaypoint } from "@rodbook/domain";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";
import { useUndoableWrite } from "../../state/use-local-write";

export function useWaypoints(boreLogId: string): NumberedWaypoint[] {
  const waypointRepository = useRepository(WaypointRepository);
  return useLocalQuery({
    queryKey: ["waypoints", boreLogId],
    topics: ["waypoint", "rod"],
    readData: () => waypointRepository.listWaypoints(boreLogId),
  });
}

/** Returns a function that deletes a waypoint, offers Undo, and returns its success. */
export function useDeleteWaypoint(): (waypoint: NumberedWaypoint) => boolean {
  const waypointRepository = useRepository(WaypointRepository);
  const runUndoableWrite = useUndoableWrite();
  return function deleteWaypoint({ id, seq }) {
    return runUndoableWrite({
      write: () => waypointRepository.deleteWaypoint(id),
      undo: () => waypointRepository.restoreWaypoint(id),
      message: `Point ${seq} deleted`,
    });
  };
}
