import { BoreLogRepository } from "@rodbook/client/bores";
import { WaypointRepository } from "@rodbook/client/waypoints";
import type { Rod } from "@rodbook/domain";
import { useShowToast } from "@rodbook/ui";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";
import { useFreshFix } from "../location/use-fresh-fix";

export function useIsAutomaticGpsEnabled(boreLogId: string): boolean {
  const boreLogRepository = useRepository(BoreLogRepository);
  return useLocalQuery({
    queryKey: ["automaticGps", boreLogId],
    topics: ["preferences"],
    readData: () => boreLogRepository.isAutomaticGpsEnabled(boreLogId),
  });
}

/**
 * Returns a function that stores a waypoint for a committed rod, if automatic GPS is enabled and
 * there is a fresh fix. It never waits and never throws.
 */
export function useStoreRodWaypoint(boreLogId: string): (rod: Rod) => void {
  const waypointRepository = useRepository(WaypointRepository);
  const getFreshFix = useFreshFix({ isEnabled: useIsAutomaticGpsEnabled(boreLogId) });
  const showToast = useShowToast();
  return function storeRodWaypoint(rod) {
    const fix = getFreshFix();
    if (!fix) return;
    try {
      waypointRepository.appendAutomaticWaypoint(rod, fix);
    } catch {
      showToast({ message: "The rod is saved, but its GPS point is not." });
    }
  };
}
