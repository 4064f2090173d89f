import {
  analyzeBore,
  groupBy,
  numberRods,
  numberWaypoints,
  selectCountedCrossings,
  type BoreAnalysis,
  type BoreLog,
  type NumberedWaypoint,
  type ProjectSnapshot,
} from "@rodbook/domain";

import { sortBy } from "./collections";
import { listSignOffStates, type SignOffState } from "./sign-off";
import { getCreationTime } from "./site-records";

/** One bore with everything that is derived from its records. */
export interface BoreReport {
  boreLog: BoreLog;
  analysis: BoreAnalysis;
  waypoints: NumberedWaypoint[];
  signOffStates: SignOffState[];
}

/** Analyzes `boreLogs`, by default all of the project's, and returns them oldest first. */
export function listBoreReports(
  { project, records }: ProjectSnapshot,
  boreLogs: readonly BoreLog[] = records.boreLog,
): BoreReport[] {
  const rodsByBoreId = groupBy(records.rod, ({ boreLogId }) => boreLogId);
  const crossingsByBoreId = groupBy(records.crossing, ({ boreLogId }) => boreLogId);
  const signOffsByBoreId = groupBy(records.signOff, ({ boreLogId }) => boreLogId);
  const waypointsByParentId = groupBy(records.waypoint, ({ parentId }) => parentId);
  const projectCrossings = selectCountedCrossings(records.boreLog, records.crossing);
  const sortedBoreLogs = sortBy(
    boreLogs,
    (boreLog) => `${boreLog.date} ${getCreationTime(boreLog)} ${boreLog.id}`,
  );

  return sortedBoreLogs.map((boreLog) => {
    const rods = numberRods(rodsByBoreId.get(boreLog.id) ?? []);
    const crossings = crossingsByBoreId.get(boreLog.id) ?? [];
    const input = { project, boreLog, rods, crossings, utilities: records.utility };
    return {
      boreLog,
      analysis: analyzeBore({ ...input, projectCrossings }),
      waypoints: numberWaypoints(waypointsByParentId.get(boreLog.id) ?? [], rods),
      signOffStates: listSignOffStates(input, signOffsByBoreId.get(boreLog.id) ?? []),
    };
  });
}
