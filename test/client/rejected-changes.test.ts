import { FailedChangeRepository, WriteForbiddenError } from "@rodbook/client";

import { listDepthsIn } from "../support/bore-fixture";
import { writeUnvalidated } from "../support/unvalidated-write";
import { createSyncFixture, failWithTimeout, interceptPath, replyWith } from "./sync-fixture";

function listFailedChanges(device) {
  return new FailedChangeRepository(device.store).listFailedChanges(100);
}

function discardFailedChanges(device) {
  for (const { id } of listFailedChanges(device))
    new FailedChangeRepository(device.store).discardChange(id);
}

test("of 100 items with a NUL, half an emoji and a depth of 1201 in, only the depth fails", async () => {
  const { server, device, appendRod } = await createSyncFixture();
  const rodIds = Array.from({ length: 100 }, () => appendRod(30));
  writeUnvalidated(device, "rod", rodIds[10], { notes: "a\0b" });
  writeUnvalidated(device, "rod", rodIds[20], { notes: "rock \uD83D" });
  writeUnvalidated(device, "rod", rodIds[30], { depthIn: 1201 });

  await device.syncNow();

  expect(server.listRecords("rod")).toHaveLength(99);
  expect(listFailedChanges(device)).toMatchObject([
    { rejectionCode: "invalid_record", rejectedField: "depthIn" },
  ]);
});

describe("a rejected edit", () => {
  async function createRejectedEdit() {
    const fixture = await createSyncFixture({ depthsIn: [30] });
    writeUnvalidated(fixture.device, "rod", fixture.rodIds[0], { depthIn: 1201 });
    await fixture.device.syncNow();
    return fixture;
  }

  test("is not sent again until the user acts", async () => {
    const { device, countRequests } = await createRejectedEdit();
    const expectedPushCount = countRequests("/sync/push");

    await device.syncNow();

    expect(countRequests("/sync/push")).toBe(expectedPushCount);
  });

  test("is sent once corrected", async () => {
    const { server, device, rodIds } = await createRejectedEdit();

    device.rods.updateRod(rodIds[0], { depthIn: 120 });
    await device.syncNow();

    expect(server.getRecord(rodIds[0]).depthIn).toBe(120);
  });

  test("gives way to the server's latest record when discarded", async () => {
    const { device, boreLogId, rodIds, addTeammate } = await createRejectedEdit();
    const { teammateDevice } = await addTeammate();
    teammateDevice.rods.updateRod(rodIds[0], { depthIn: 36 });
    await teammateDevice.syncNow();
    await device.syncNow();

    discardFailedChanges(device);

    expect(listDepthsIn(device, boreLogId)).toEqual([36]);
  });
});

test("an item that only timed out cannot be discarded", async () => {
  const { device, boreLogId, appendRod } = await createSyncFixture();
  appendRod(30);
  device.interceptRequest = failWithTimeout;
  for (let attempt = 1; attempt <= 5; attempt++) await device.syncNow();

  discardFailedChanges(device);

  expect(listDepthsIn(device, boreLogId)).toEqual([30]);
});

test.each([400, 413])(
  "a batch refused with %d is halved down to the item at fault",
  async (status) => {
    const { server, device, appendRod } = await createSyncFixture();
    const rodIds = Array.from({ length: 20 }, () => appendRod(30));
    const refuseBatch = replyWith(status, '{"code":"invalid_request","message":"Refused"}');
    device.interceptRequest = interceptPath("/sync/push", (config, sendRequest) =>
      config.data.includes(rodIds[7]) ? refuseBatch(config, sendRequest) : sendRequest(config),
    );

    await device.syncNow();

    expect(server.listRecords("rod")).toHaveLength(19);
    expect(listFailedChanges(device)).toMatchObject([{ payload: { id: rodIds[7] } }]);
  },
);

test("a batch that times out is retried in smaller batches", async () => {
  const { device, appendRod } = await createSyncFixture();
  for (let index = 0; index < 200; index++) appendRod(30);
  device.interceptRequest = interceptPath("/sync/push", (config, sendRequest) =>
    JSON.parse(config.data).items.length > 100 ? failWithTimeout() : sendRequest(config),
  );

  await device.syncNow();
  await device.syncNow();

  expect(device.getSyncStatus().pendingCount).toBe(0);
});

describe("a member who was unassigned with an unsent rod", () => {
  async function createUnassignedMember() {
    const fixture = await createSyncFixture();
    const { teammate, teammateDevice } = await fixture.addTeammate();
    teammateDevice.rods.appendRod(fixture.boreLogId, { depthIn: 30 });
    fixture.server.unassignProject(fixture.projectId, teammate.id);
    await teammateDevice.syncNow();
    return { ...fixture, teammate, teammateDevice };
  }

  test("still sees the project", async () => {
    const { teammateDevice } = await createUnassignedMember();

    expect(teammateDevice.projects.listProjects()).toMatchObject([
      { role: "unassigned", pendingCount: 1 },
    ]);
  });

  test("cannot write to it", async () => {
    const { teammateDevice, boreLogId } = await createUnassignedMember();

    expect(() => teammateDevice.rods.appendRod(boreLogId, { depthIn: 31 })).toThrow(
      WriteForbiddenError,
    );
  });

  test("stops seeing it once nothing waits", async () => {
    const { teammateDevice } = await createUnassignedMember();

    discardFailedChanges(teammateDevice);

    expect(teammateDevice.projects.listProjects()).toEqual([]);
  });

  test("sends the rod when assigned again", async () => {
    const { server, projectId, teammate, teammateDevice } = await createUnassignedMember();

    server.assignProject(projectId, teammate.id);
    await teammateDevice.syncNow();

    expect(server.listRecords("rod")).toMatchObject([{ depthIn: 30 }]);
  });
});
