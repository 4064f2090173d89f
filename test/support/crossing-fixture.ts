import { CrossingRepository } from "@rodbook/client/crossings";
import { SiteRecordRepository } from "@rodbook/client/site-records";

import { GAS_UTILITY_FIELDS } from "./gas-utility";
import type { TestDevice } from "./test-device";

/** Creates a 4 in gas line, 36 in deep, that crosses the route, and returns its id. */
export function createGasLine(device: TestDevice, projectId: string, fields = {}): string {
  return new SiteRecordRepository(device.store).createRecord("utility", projectId, {
    ...GAS_UTILITY_FIELDS,
    depthIn: 36,
    diameterIn: 4,
    ...fields,
  });
}

export function createCrossing(
  device: TestDevice,
  { projectId, boreLogId, utilityId },
  distanceFt: number,
): string {
  const fields = { projectId, boreLogId, utilityId, distanceFt, potholed: false };
  return new CrossingRepository(device.store).createCrossing(fields).id;
}
