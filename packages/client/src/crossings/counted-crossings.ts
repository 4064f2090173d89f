import { selectCountedCrossings, type Crossing } from "@rodbook/domain";

import type { RecordStore } from "../records/record-store";

/** Returns the project's crossings on bores that are neither deleted nor abandoned. */
export function listCountedCrossings(records: RecordStore, projectId: string): Crossing[] {
  return selectCountedCrossings(
    records.listByProject("boreLog", projectId),
    records.listByProject("crossing", projectId),
  );
}
