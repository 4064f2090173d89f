import {
  buildHistory,
  ConflictRepository,
  DeletedRecordRepository,
  RecordHistory,
  RestoreRepository,
} from "@rodbook/client/history";
import { WaypointRepository } from "@rodbook/client/waypoints";

import { listDepthsIn } from "../support/bore-fixture";
import { createCrossing, createGasLine } from "../support/crossing-fixture";
import { addPhotos } from "../support/photo-fixture";
import { writeUnvalidated } from "../support/unvalidated-write";
import { createUtilityFixture } from "../support/waypoint-fixture";
import { createSyncFixture, dropReply, interceptPath } from "./sync-fixture";

const POSITION = { lat: 41, lng: -93, accuracyM: 3 };

async function createRestoreFixture() {
  const fixture = await createSyncFixture({ depthsIn: [30] });
  const { store } = fixture.device;
  const [rodId] = fixture.rodIds;
  return {
    ...fixture,
    store,
    rodId,
    firstVersion: store.recordTable.findRecord(rodId),
    restores: new RestoreRepository(store),
    deletions: new DeletedRecordRepository(store),
    waypoints: new WaypointRepository(store),
  };
}

describe("restoring a version", () => {
  test("clears the fields that the version lacked, also on a teammate's device", async () => {
    const { device, rodId, firstVersion, restores, addTeammate } = await createRestoreFixture();
    device.rods.updateRod(rodId, { depthIn: 48, notes: "Hit rock", groundType: "rock" });
    await device.syncNow();

    restores.restoreVersion(firstVersion);
    await device.syncNow();

    const { teammateDevice } = await addTeammate();
    expect(teammateDevice.store.records.getRecord("rod", rodId)).toMatchObject({
      depthIn: 30,
      notes: "",
      groundType: null,
    });
  });

  test("keeps the parent and the sort key", async () => {
    const { store, rodId, boreLogId, firstVersion, restores } = await createRestoreFixture();
    store.records.updateRecord("rod", rodId, { sortKey: "zz" });
    const payload = { ...firstVersion.payload, depthIn: 12, boreLogId: store.generateId() };

    restores.restoreVersion({ entity: "rod", payload });

    expect(store.records.getRecord("rod", rodId)).toMatchObject({
      depthIn: 12,
      boreLogId,
      sortKey: "zz",
    });
  });

  test("keeps a newer app version's field", async () => {
    const { device, store, rodId, firstVersion, restores } = await createRestoreFixture();
    writeUnvalidated(device, "rod", rodId, { depthIn: 48, mudFlowGpm: 12 });

    restores.restoreVersion(firstVersion);

    expect(store.records.getRecord("rod", rodId)).toMatchObject({ depthIn: 30, mudFlowGpm: 12 });
  });

  test("is undone without reverting a later edit of another field", async () => {
    const { device, store, rodId, firstVersion, restores } = await createRestoreFixture();
    device.rods.updateRod(rodId, { depthIn: 48 });
    const patches = restores.restoreVersion(firstVersion);
    device.rods.updateRod(rodId, { notes: "Wet clay" });

    restores.undoRestore(patches);

    expect(store.records.getRecord("rod", rodId)).toMatchObject({ depthIn: 48, notes: "Wet clay" });
  });
});

describe("restoring a deleted record", () => {
  test("restores both deleted parents of a crossing", async () => {
    const { device, store, projectId, boreLogId, restores } = await createRestoreFixture();
    const utilityId = createGasLine(device, projectId);
    const crossingId = createCrossing(device, { projectId, boreLogId, utilityId }, 5);
    store.records.deleteRecords("crossing", [crossingId]);
    store.records.deleteRecords("utility", [utilityId]);
    device.boreLogs.deleteBoreLog(boreLogId);

    restores.restoreRecord(crossingId);

    expect(device.boreLogs.getBoreAnalysis(boreLogId).crossings).toHaveLength(1);
  });

  test("restores the deleted rod that hides an automatic waypoint", async () => {
    const { device, store, rodId, boreLogId, restores, waypoints } = await createRestoreFixture();
    const { id } = waypoints.appendAutomaticWaypoint(
      store.records.getRecord("rod", rodId),
      POSITION,
    );
    waypoints.deleteWaypoint(id);
    device.rods.deleteRods([rodId]);

    restores.restoreRecord(id);

    expect(waypoints.listWaypoints(boreLogId)).toHaveLength(1);
  });

  test("makes an earlier location replace the later one", async () => {
    const { device, projectId, restores, deletions, waypoints } = await createRestoreFixture();
    const utilityId = createUtilityFixture(device, projectId, POSITION);
    waypoints.saveLocation("utility", utilityId, null);
    device.clockOffsetMs = 60_000;
    waypoints.saveLocation("utility", utilityId, { ...POSITION, lat: 42 });

    restores.restoreRecord(deletions.listDeletedRecords(projectId)[0].id);

    expect(waypoints.getLocation(utilityId).lat).toBe(41);
  });

  test("leaves a bore's separately deleted rods deleted", async () => {
    const { device, boreLogId, restores, appendRod } = await createRestoreFixture();
    device.rods.deleteRods([appendRod(36)]);
    device.boreLogs.deleteBoreLog(boreLogId);

    restores.restoreRecord(boreLogId);

    expect(listDepthsIn(device, boreLogId)).toEqual([30]);
  });

  test.each([
    [9, false],
    [10, true],
  ])("with %i other photos, the photo limit blocks it: %s", async (otherCount, isBlocked) => {
    const { device, projectId, boreLogId, restores } = await createRestoreFixture();
    const parent = { projectId, parentType: "bore", parentId: boreLogId };
    const [photo] = await addPhotos(device, parent, otherCount + 1);

    device.photos.deletePhoto(photo.id);

    expect(restores.isBlockedByPhotoLimit(photo.id)).toBe(isBlocked);
  });
});

describe("hidden work", () => {
  test("counts only the rods that this device logged", async () => {
    const { device, boreLogId, deletions, addTeammate } = await createRestoreFixture();
    const { teammateDevice } = await addTeammate();
    teammateDevice.rods.appendRod(boreLogId, { depthIn: 36 });

    teammateDevice.boreLogs.deleteBoreLog(boreLogId);
    await teammateDevice.syncNow();
    await device.syncNow();

    expect(deletions.listHiddenWork()).toMatchObject([{ entity: "boreLog", ownRodCount: 1 }]);
  });

  test("excludes the device's own delete, before and after its push", async () => {
    const { device, boreLogId, deletions } = await createRestoreFixture();

    device.boreLogs.deleteBoreLog(boreLogId);
    const workBeforePush = deletions.listHiddenWork();
    await device.syncNow();

    expect([workBeforePush, deletions.listHiddenWork()]).toEqual([[], []]);
  });

  test("is empty if the device's only rod in the bore is itself deleted", async () => {
    const { device, boreLogId, addTeammate } = await createRestoreFixture();
    const { teammateDevice } = await addTeammate();
    teammateDevice.rods.deleteRods([teammateDevice.rods.appendRod(boreLogId, { depthIn: 36 }).id]);

    device.boreLogs.deleteBoreLog(boreLogId);
    await device.syncNow();
    await teammateDevice.syncNow();

    expect(new DeletedRecordRepository(teammateDevice.store).listHiddenWork()).toEqual([]);
  });

  test("includes a bore in which the device only edited a teammate's rod", async () => {
    const { device, boreLogId, rodId, addTeammate } = await createRestoreFixture();
    const { teammateDevice } = await addTeammate();
    teammateDevice.rods.updateRod(rodId, { depthIn: 36 });

    device.boreLogs.deleteBoreLog(boreLogId);
    await device.syncNow();
    await teammateDevice.syncNow();

    const hiddenWork = new DeletedRecordRepository(teammateDevice.store).listHiddenWork();
    expect(hiddenWork).toMatchObject([{ entity: "boreLog", ownRodCount: 0 }]);
  });

  test("includes the utility of the device's crossing", async () => {
    const { device, projectId, boreLogId, deletions, addTeammate } = await createRestoreFixture();
    const utilityId = createGasLine(device, projectId);
    createCrossing(device, { projectId, boreLogId, utilityId }, 5);
    await device.syncNow();
    const { teammateDevice } = await addTeammate();

    teammateDevice.store.records.deleteRecords("utility", [utilityId]);
    await teammateDevice.syncNow();
    await device.syncNow();

    expect(deletions.listHiddenWork()).toMatchObject([{ entity: "utility" }]);
  });

  test("is empty for a teammate who wrote nothing there", async () => {
    const { device, projectId, addTeammate } = await createRestoreFixture();
    const { teammateDevice } = await addTeammate();

    device.projects.deleteProject(projectId);
    await device.syncNow();
    await teammateDevice.syncNow();

    expect(new DeletedRecordRepository(teammateDevice.store).listHiddenWork()).toEqual([]);
  });

  test("names only the project when its bore is deleted too", async () => {
    const { device, projectId, boreLogId, addTeammate } = await createRestoreFixture();
    const { teammateDevice } = await addTeammate();
    teammateDevice.rods.appendRod(boreLogId, { depthIn: 36 });

    device.boreLogs.deleteBoreLog(boreLogId);
    device.projects.deleteProject(projectId);
    await device.syncNow();
    await teammateDevice.syncNow();

    const hiddenWork = new DeletedRecordRepository(teammateDevice.store).listHiddenWork();
    expect(hiddenWork).toMatchObject([{ entity: "project" }]);
  });
});

test("a member's deleted projects exclude the owner's", async () => {
  const { device, projectId, addTeammate } = await createRestoreFixture();
  const { teammateDevice } = await addTeammate();

  device.projects.deleteProject(projectId);
  await device.syncNow();
  await teammateDevice.syncNow();

  expect(new DeletedRecordRepository(teammateDevice.store).listDeletedProjects()).toEqual([]);
});

test("typing a lost value again resolves its conflict", async () => {
  const { device, store, rodId, addTeammate } = await createRestoreFixture();
  const { teammateDevice } = await addTeammate();
  device.rods.updateRod(rodId, { depthIn: 31 });
  teammateDevice.clockOffsetMs = 60_000;
  teammateDevice.rods.updateRod(rodId, { depthIn: 32 });
  await teammateDevice.syncNow();
  await device.syncNow();

  device.rods.updateRod(rodId, { depthIn: 31 });

  expect(new ConflictRepository(store).listConflicts()).toEqual([]);
});

describe("a record's history", () => {
  async function listDepthsAndStatuses(device, rodId) {
    const history = new RecordHistory(device.account);
    const serverVersions = await history.fetchServerVersions(rodId);
    return buildHistory("rod", history.listLocalVersions("rod", rodId), serverVersions).map(
      ({ payload, status }) => [payload.depthIn, status],
    );
  }

  test("lists an edit once although its reply was lost", async () => {
    const { device, rodId } = await createRestoreFixture();
    device.rods.updateRod(rodId, { depthIn: 31 });

    device.interceptRequest = interceptPath("/sync/push", dropReply);
    await device.syncNow();

    expect(await listDepthsAndStatuses(device, rodId)).toEqual([
      [31, "applied"],
      [30, "applied"],
    ]);
  });

  test("holds more versions than one page", async () => {
    const { device, rodId } = await createRestoreFixture();

    for (let depthIn = 31; depthIn <= 130; depthIn++) {
      device.rods.updateRod(rodId, { depthIn });
      await device.syncNow();
    }

    expect(await listDepthsAndStatuses(device, rodId)).toHaveLength(101);
  });

  test("marks an edit that the server refused", async () => {
    const { device, rodId } = await createRestoreFixture();

    writeUnvalidated(device, "rod", rodId, { depthIn: 1201 });
    await device.syncNow();

    expect(await listDepthsAndStatuses(device, rodId)).toEqual([
      [1201, "rejected"],
      [30, "applied"],
    ]);
  });
});
