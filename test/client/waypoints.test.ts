import { WaypointRepository } from "@rodbook/client/waypoints";

import { createBoreFixture } from "../support/bore-fixture";
import { createTestUser, getTestServerUrl } from "../support/server";
import { createSignedInDevice } from "../support/test-device";
import { createUtilityFixture, SURVEYED_POSITION } from "../support/waypoint-fixture";

async function createFixture() {
  const user = await createTestUser();
  const device = await createSignedInDevice(getTestServerUrl(), user);
  const bore = createBoreFixture(device, { depthsIn: [12, 24] });
  return { user, device, waypoints: new WaypointRepository(device.store), ...bore };
}

/** Two devices each give one utility a location before either syncs; the later is at latitude 42. */
async function createMergedLocationFixture() {
  const { user, device, waypoints, projectId } = await createFixture();
  const utilityId = createUtilityFixture(device, projectId, null);
  await device.syncNow();
  const otherDevice = await createSignedInDevice(getTestServerUrl(), user);
  waypoints.saveLocation("utility", utilityId, SURVEYED_POSITION);
  otherDevice.clockOffsetMs = 60_000;
  new WaypointRepository(otherDevice.store).saveLocation("utility", utilityId, {
    ...SURVEYED_POSITION,
    lat: 42,
  });
  await otherDevice.syncNow();
  await device.syncNow();
  return { waypoints, utilityId };
}

test("renumbers the remaining waypoints after a delete", async () => {
  const { waypoints, boreLogId } = await createFixture();
  const firstWaypoint = waypoints.appendWaypoint(boreLogId, SURVEYED_POSITION);
  waypoints.appendWaypoint(boreLogId, SURVEYED_POSITION, { label: "Exit" });

  waypoints.deleteWaypoint(firstWaypoint.id);

  expect(waypoints.listWaypoints(boreLogId)).toMatchObject([{ seq: 1, label: "Exit" }]);
});

test("a waypoint follows its rod when rods renumber", async () => {
  const { device, waypoints, boreLogId, rodIds } = await createFixture();
  waypoints.appendWaypoint(boreLogId, SURVEYED_POSITION, { rodId: rodIds[1] });

  device.rods.deleteRods([rodIds[0]]);

  expect(waypoints.listWaypoints(boreLogId)).toMatchObject([{ rodNumber: 1 }]);
});

test("deleting a rod hides its automatic waypoint and keeps a captured one", async () => {
  const { device, waypoints, boreLogId } = await createFixture();
  const rod = device.rods.appendRod(boreLogId, {});
  waypoints.appendAutomaticWaypoint(rod, SURVEYED_POSITION);
  waypoints.appendWaypoint(boreLogId, SURVEYED_POSITION, { rodId: rod.id });

  device.rods.deleteRods([rod.id]);

  expect(waypoints.listWaypoints(boreLogId)).toMatchObject([
    { isAutomatic: false, rodNumber: null },
  ]);
});

test("an automatic waypoint commits in the caller's transaction", async () => {
  const { device, waypoints, boreLogId } = await createFixture();

  device.store.database.runInTransaction(() => {
    waypoints.appendAutomaticWaypoint(device.rods.appendRod(boreLogId, {}), SURVEYED_POSITION);
  });

  expect(waypoints.listWaypoints(boreLogId)).toMatchObject([{ isAutomatic: true, rodNumber: 3 }]);
});

test("stores only the position of a GPS fix", async () => {
  const { device, waypoints, boreLogId } = await createFixture();
  const fix = { ...SURVEYED_POSITION, timestampMs: 1 };

  const { id } = waypoints.appendWaypoint(boreLogId, fix);

  expect(device.store.recordTable.getPayload("waypoint", id)).not.toHaveProperty("timestampMs");
});

test("a new location replaces the record's waypoint", async () => {
  const { device, waypoints, projectId } = await createFixture();
  const utilityId = createUtilityFixture(device, projectId, SURVEYED_POSITION);

  waypoints.saveLocation("utility", utilityId, { lat: 42, lng: -94, accuracyM: null });

  expect(device.store.records.listByParent("waypoint", utilityId)).toMatchObject([
    { lat: 42, lng: -94, accuracyM: null },
  ]);
});

test("uses the later location when two devices each add one", async () => {
  const { waypoints, utilityId } = await createMergedLocationFixture();

  expect(waypoints.getLocation(utilityId).lat).toBe(42);
});

test("removing a location does not reveal another device's earlier one", async () => {
  const { waypoints, utilityId } = await createMergedLocationFixture();

  waypoints.saveLocation("utility", utilityId, null);

  expect(waypoints.getLocation(utilityId)).toBeNull();
});
