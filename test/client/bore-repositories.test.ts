import { InvalidRecordError, WriteForbiddenError } from "@rodbook/client";

import { createBoreFixture, listDepthsIn } from "../support/bore-fixture";
import { createSyncFixture } from "./sync-fixture";

describe("rods", () => {
  test("an insert takes the number of the rod that it goes before", async () => {
    const { device, boreLogId, rodIds } = await createSyncFixture({ depthsIn: [10, 30] });

    device.rods.insertRodBefore(rodIds[1], { depthIn: 20 });
    device.rods.insertRodBefore(rodIds[0], { depthIn: 5 });

    expect(listDepthsIn(device, boreLogId)).toEqual([5, 10, 20, 30]);
  });

  test("an insert takes the next rod's capture time, and keeps its own device", async () => {
    const { device, rodIds } = await createSyncFixture({ depthsIn: [10] });
    const capturedAt = "2026-03-14T12:00:00.000Z";
    device.store.records.updateRecord("rod", rodIds[0], { capturedAt, deviceId: "other" });

    const rod = device.rods.insertRodBefore(rodIds[0], {});

    expect(rod).toMatchObject({ capturedAt, deviceId: device.store.deviceId, isInserted: true });
  });

  async function createRodsInGround(groundTypes) {
    const { device, boreLogId } = await createSyncFixture();
    return {
      rods: device.rods,
      rodIds: groundTypes.map((groundType) => device.rods.appendRod(boreLogId, { groundType }).id),
      listGroundTypes: () => device.rods.listRods(boreLogId).map((rod) => rod.groundType),
    };
  }

  test.each([
    [
      ["rock", null, null, null],
      ["rock", null],
    ],
    [
      ["rock", "clay", null, null],
      ["clay", null],
    ],
    [
      ["rock", null, "sand", null],
      ["sand", null],
    ],
  ])(
    "deleting the first two of the ground types %j leaves %j",
    async (groundTypes, expectedTypes) => {
      const { rods, rodIds, listGroundTypes } = await createRodsInGround(groundTypes);

      rods.deleteRods(rodIds.slice(0, 2));

      expect(listGroundTypes()).toEqual(expectedTypes);
    },
  );

  test("undoing a deletion reverts the transfer of its ground type", async () => {
    const { rods, rodIds, listGroundTypes } = await createRodsInGround(["rock", null]);
    const transfers = rods.listGroundTypeTransfers([rodIds[0]]);
    rods.deleteRods([rodIds[0]]);

    rods.restoreRods([rodIds[0]], transfers);

    expect(listGroundTypes()).toEqual(["rock", null]);
  });

  test("an insert between equal sort keys keeps the order", async () => {
    const { device, boreLogId, rodIds } = await createSyncFixture({ depthsIn: [0, 0, 0] });
    const sortedIds = [...rodIds].sort();
    sortedIds.forEach((id, index) =>
      device.store.records.updateRecord("rod", id, { sortKey: "a0", depthIn: index }),
    );

    device.rods.insertRodBefore(sortedIds[1], { depthIn: 0.5 });

    expect(listDepthsIn(device, boreLogId)).toEqual([0, 0.5, 1, 2]);
  });

  test("rods from two offline devices merge in capture order", async () => {
    const { device, boreLogId, addTeammate } = await createSyncFixture();
    const { teammateDevice } = await addTeammate();
    for (const [index, loggingDevice] of [device, teammateDevice, device].entries()) {
      loggingDevice.clockOffsetMs = index * 60_000;
      loggingDevice.rods.appendRod(boreLogId, { depthIn: index });
    }

    await teammateDevice.syncNow();
    await device.syncNow();

    expect(listDepthsIn(device, boreLogId)).toEqual([0, 1, 2]);
  });

  test("a confirmed save survives a kill", async () => {
    const { device, boreLogId, appendRod } = await createSyncFixture();
    device.network.setOnline(false);
    appendRod(30);

    await device.restart();

    expect([listDepthsIn(device, boreLogId), device.getSyncStatus().pendingCount]).toEqual([
      [30],
      1,
    ]);
  });

  test("a rod is not stored if its outbox item cannot be", async () => {
    const { device, boreLogId, appendRod } = await createSyncFixture();
    jest.spyOn(device.store.outbox, "enqueueRecord").mockImplementation(() => {
      throw new Error("database or disk is full");
    });

    expect(() => appendRod(30)).toThrow("disk is full");
    expect(listDepthsIn(device, boreLogId)).toEqual([]);
  });

  test("repeated edits share one outbox item", async () => {
    const { device, appendRod } = await createSyncFixture();

    device.rods.updateRod(appendRod(30), { depthIn: 31 });

    expect(device.getSyncStatus().pendingCount).toBe(1);
  });

  test("a save that changes nothing writes nothing", async () => {
    const { device, rodIds } = await createSyncFixture({ depthsIn: [30] });

    device.rods.updateRod(rodIds[0], { depthIn: 30, notes: "", lengthFt: null });

    expect(device.getSyncStatus().pendingCount).toBe(0);
  });

  test("a depth past the limit is refused", async () => {
    const { appendRod } = await createSyncFixture();

    expect(() => appendRod(1201)).toThrow(InvalidRecordError);
  });
});

describe("a new bore", () => {
  test("takes the last rod length used, also from another project", async () => {
    const { device, boreLogId } = await createSyncFixture();
    device.boreLogs.updateBoreLog(boreLogId, { rodLengthFt: 15 });

    const newBore = createBoreFixture(device);

    expect(device.boreLogs.getBoreLog(newBore.boreLogId).rodLengthFt).toBe(15);
  });

  test("takes the equipment and crew of the previous bore, and not its route", async () => {
    const { device, projectId, boreLogId } = await createSyncFixture();
    const expectedFields = {
      holeDiameterIn: 6,
      product: "HDPE",
      rig: "Rig 2",
      operatorName: "Operator",
      locatorName: "Locator",
    };
    device.boreLogs.updateBoreLog(boreLogId, {
      ...expectedFields,
      street: "Maple",
      startStationFt: 150,
      status: "complete",
    });

    const boreLog = device.boreLogs.createBoreLog(projectId);

    expect(boreLog).toMatchObject({
      ...expectedFields,
      street: "",
      startStationFt: null,
      status: null,
    });
  });

  test("takes a name that no other bore has", async () => {
    const { device, projectId, boreLogId } = await createSyncFixture();
    device.boreLogs.createBoreLog(projectId);
    device.boreLogs.deleteBoreLog(boreLogId);

    expect(device.boreLogs.createBoreLog(projectId).name).toBe("Bore 3");
  });
});

test("a member cannot delete the project", async () => {
  const { projectId, addTeammate } = await createSyncFixture();
  const { teammateDevice } = await addTeammate();

  expect(() => teammateDevice.projects.deleteProject(projectId)).toThrow(WriteForbiddenError);
});
