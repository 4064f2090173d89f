import { WaypointRepository } from "@rodbook/client/waypoints";

import { GAS_UTILITY_FIELDS } from "./gas-utility";
import type { TestDevice } from "./test-device";

/** Has more digits than the app displays. */
export const SURVEYED_POSITION = { lat: 41.58712049, lng: -93.62501149, accuracyM: 3 };

/** Creates a gas utility at `position`, or with no location, and returns its id. */
export function createUtilityFixture(device: TestDevice, projectId: string, position) {
  const { records, generateId } = device.store;
  const { id } = records.createRecord("utility", generateId(), {
    projectId,
    ...GAS_UTILITY_FIELDS,
  });
  new WaypointRepository(device.store).saveLocation("utility", id, position);
  return id;
}
