import { SiteRecordRepository } from "@rodbook/client/site-records";

import { createBoreFixture } from "../support/bore-fixture";
import { createTestUser, getTestServerUrl } from "../support/server";
import { createSiteRecordFixture } from "../support/site-record-fixture";
import { createSignedInDevice } from "../support/test-device";

let device, projectId, repository;

function createRecordAt(timestamp, entity, fields = {}) {
  jest.spyOn(device.store.clock, "getTimestamp").mockReturnValue(timestamp);
  return createSiteRecordFixture(device, projectId, entity, fields);
}

beforeEach(async () => {
  device = await createSignedInDevice(getTestServerUrl(), await createTestUser());
  ({ projectId } = createBoreFixture(device));
  repository = new SiteRecordRepository(device.store);
});

test.each(["utility", "tieIn", "vaultInspection", "restoration"])(
  "a %s keeps its creation time through an edit",
  (entity) => {
    const recordId = createRecordAt("2026-06-02T14:00:00.000Z", entity);

    repository.updateRecord(entity, recordId, { notes: "Checked" });

    expect(repository.getRecord(entity, recordId).createdAt).toBe("2026-06-02T14:00:00.000Z");
  },
);

test("lists the newest record first, whichever was edited last", () => {
  const olderId = createRecordAt("2026-06-02T14:00:00.000Z", "utility");
  const newerId = createRecordAt("2026-06-02T15:00:00.000Z", "utility");

  repository.updateRecord("utility", olderId, { notes: "Checked" });

  expect(repository.listRecords("utility", projectId).map(({ id }) => id)).toEqual([
    newerId,
    olderId,
  ]);
});

test("writes no record if its location is invalid", () => {
  const location = { lat: 91, lng: 0, accuracyM: null };

  expect(() => createSiteRecordFixture(device, projectId, "tieIn", { location })).toThrow(/lat/);

  expect(repository.listRecords("tieIn", projectId)).toEqual([]);
});

test("an update with no changes leaves updatedAt unchanged", () => {
  const recordId = createRecordAt("2026-06-02T14:00:00.000Z", "utility");

  repository.updateRecord("utility", recordId, {});

  expect(repository.getRecord("utility", recordId).updatedAt).toBe("2026-06-02T14:00:00.000Z");
});
