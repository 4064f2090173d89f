import { SiteRecordRepository } from "@rodbook/client/site-records";

import { GAS_UTILITY_FIELDS } from "./gas-utility";
import type { TestDevice } from "./test-device";

const DEFAULT_FIELDS = {
  utility: GAS_UTILITY_FIELDS,
  tieIn: { label: "Cabinet", lengthIn: 30, color: "#FF7900" },
  vaultInspection: { vaultId: "HH-1", condition: "damaged" },
  trafficPlan: { planType: "Flagging", date: "2027-01-08", laneClosure: true, devices: ["Cones"] },
  restoration: { surfaceType: "asphalt", lengthIn: 72, widthIn: 48, status: "pending" },
};

/** Creates a valid record of `entity`, overridden by `fields`, and returns its id. */
export function createSiteRecordFixture(
  device: TestDevice,
  projectId: string,
  entity,
  fields = {},
) {
  return new SiteRecordRepository(device.store).createRecord(entity, projectId, {
    ...DEFAULT_FIELDS[entity],
    ...fields,
  });
}
