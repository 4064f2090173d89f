import { CrossingRepository } from "@rodbook/client/crossings";
import { SiteRecordRepository } from "@rodbook/client/site-records";

import { createCrossing, createGasLine } from "../support/crossing-fixture";
import { createSyncFixture } from "./sync-fixture";

const ON_WORK_DATE = expect.stringMatching(/^2031-03-14T/);

async function createWorkFixture(utilityFields = {}) {
  const fixture = await createSyncFixture();
  const { device, projectId } = fixture;
  const utilityId = createGasLine(device, projectId, utilityFields);
  device.clockOffsetMs = Date.parse("2031-03-14T12:00:00Z") - Date.now();
  return { ...fixture, utilityId, siteRecords: new SiteRecordRepository(device.store) };
}

test("potholing a utility dates it", async () => {
  const { siteRecords, utilityId } = await createWorkFixture();

  siteRecords.updateRecord("utility", utilityId, { potholed: true });

  expect(siteRecords.getRecord("utility", utilityId).potholedAt).toEqual(ON_WORK_DATE);
});

test("saving a potholed utility again keeps its date", async () => {
  const { siteRecords, utilityId } = await createWorkFixture({ potholed: true });
  const { potholedAt } = siteRecords.getRecord("utility", utilityId);

  siteRecords.updateRecord("utility", utilityId, { potholed: true, notes: "Steel" });

  expect(siteRecords.getRecord("utility", utilityId).potholedAt).toBe(potholedAt);
});

test("clearing the marker clears its date", async () => {
  const { siteRecords, utilityId } = await createWorkFixture({ potholed: true });

  siteRecords.updateRecord("utility", utilityId, { potholed: false });

  expect(siteRecords.getRecord("utility", utilityId).potholedAt).toBeNull();
});

test("potholing a crossing dates it", async () => {
  const fixture = await createWorkFixture();
  const crossings = new CrossingRepository(fixture.device.store);
  const crossingId = createCrossing(fixture.device, fixture, 15);

  crossings.updateCrossing(crossingId, { potholed: true });

  expect(crossings.getCrossing(crossingId).crossing.potholedAt).toEqual(ON_WORK_DATE);
});

test("completing a restoration dates it", async () => {
  const { siteRecords, projectId } = await createWorkFixture();
  const restorationId = siteRecords.createRecord("restoration", projectId, {
    surfaceType: "grass",
    lengthIn: 48,
    widthIn: 36,
    status: "pending",
  });

  siteRecords.updateRecord("restoration", restorationId, { status: "complete" });

  expect(siteRecords.getRecord("restoration", restorationId).completedAt).toEqual(ON_WORK_DATE);
});
