import { ConflictRepository } from "@rodbook/client/history";

import { createSyncFixture, dropReply, interceptPath } from "./sync-fixture";

function listConflictDepths(device) {
  return new ConflictRepository(device.store)
    .listConflicts()
    .map(({ ownPayload, currentPayload }) => [ownPayload.depthIn, currentPayload.depthIn]);
}

/** The device sets a rod to 31 in; a minute later, unaware of that, its teammate sets it to 32 in. */
async function createConcurrentEdits() {
  const { device, rodIds, addTeammate } = await createSyncFixture({ depthsIn: [30] });
  const { teammateDevice } = await addTeammate();
  device.rods.updateRod(rodIds[0], { depthIn: 31 });
  teammateDevice.clockOffsetMs = 60_000;
  teammateDevice.rods.updateRod(rodIds[0], { depthIn: 32 });
  return { device, teammateDevice, rodId: rodIds[0] };
}

async function syncInOrder(...devices) {
  for (const device of devices) await device.syncNow();
}

test("an edit that arrives after the later one is a conflict for its author only", async () => {
  const { device, teammateDevice } = await createConcurrentEdits();

  await syncInOrder(teammateDevice, device, teammateDevice);

  expect([listConflictDepths(device), listConflictDepths(teammateDevice)]).toEqual([
    [[31, 32]],
    [],
  ]);
});

test("an edit that was applied and then overwritten is a conflict for its author only", async () => {
  const { device, teammateDevice } = await createConcurrentEdits();

  await syncInOrder(device, teammateDevice, device);

  expect([listConflictDepths(device), listConflictDepths(teammateDevice)]).toEqual([
    [[31, 32]],
    [],
  ]);
});

test("an overwrite is reported although the teammate edited again since", async () => {
  const { device, teammateDevice, rodId } = await createConcurrentEdits();
  await syncInOrder(device, teammateDevice);

  teammateDevice.rods.updateRod(rodId, { depthIn: 33 });
  await syncInOrder(teammateDevice, device);

  expect(listConflictDepths(device)).toEqual([[31, 33]]);
});

test("a teammate's correction of an edit that they had seen is no conflict", async () => {
  const { device, rodIds, addTeammate } = await createSyncFixture({ depthsIn: [30] });
  device.rods.updateRod(rodIds[0], { depthIn: 31 });
  await device.syncNow();
  const { teammateDevice } = await addTeammate();

  teammateDevice.rods.updateRod(rodIds[0], { depthIn: 32 });
  await syncInOrder(teammateDevice, device);

  expect(listConflictDepths(device)).toEqual([]);
});

test("a device's own edit after a lost reply is no conflict", async () => {
  const { device, rodIds } = await createSyncFixture({ depthsIn: [30] });
  device.rods.updateRod(rodIds[0], { depthIn: 31 });
  device.interceptRequest = interceptPath("/sync/push", dropReply);
  await device.syncNow();

  device.interceptRequest = null;
  device.rods.updateRod(rodIds[0], { depthIn: 32 });
  await device.syncNow();

  expect(listConflictDepths(device)).toEqual([]);
});

test("a dismissed conflict does not return with the record's next version", async () => {
  const { device, teammateDevice, rodId } = await createConcurrentEdits();
  await syncInOrder(device, teammateDevice, device);
  const conflictRepository = new ConflictRepository(device.store);

  conflictRepository.dismissConflict(conflictRepository.listConflicts()[0]);
  teammateDevice.rods.updateRod(rodId, { depthIn: 33 });
  await syncInOrder(teammateDevice, device);

  expect(listConflictDepths(device)).toEqual([]);
});

test("a conflict that its author resolved by retyping does not return with the next edit", async () => {
  const { device, teammateDevice, rodId } = await createConcurrentEdits();
  await syncInOrder(teammateDevice, device);

  device.rods.updateRod(rodId, { depthIn: 31 });
  device.rods.updateRod(rodId, { notes: "Clay" });

  expect(listConflictDepths(device)).toEqual([]);
});

test("a conflict that a teammate resolved by retyping does not return with the next edit", async () => {
  const { device, teammateDevice, rodId } = await createConcurrentEdits();
  await syncInOrder(teammateDevice, device);

  teammateDevice.rods.updateRod(rodId, { depthIn: 31 });
  await syncInOrder(teammateDevice, device);
  teammateDevice.rods.updateRod(rodId, { notes: "Clay" });
  await syncInOrder(teammateDevice, device);

  expect(listConflictDepths(device)).toEqual([]);
});

test("an overwrite is reported although another teammate had built on the edit", async () => {
  const { device, rodIds, addTeammate } = await createSyncFixture({ depthsIn: [30] });
  const { teammateDevice: onlineDevice } = await addTeammate();
  const { teammateDevice: offlineDevice } = await addTeammate();
  device.rods.updateRod(rodIds[0], { depthIn: 31 });
  await syncInOrder(device, onlineDevice);
  onlineDevice.rods.updateRod(rodIds[0], { notes: "Clay" });
  await onlineDevice.syncNow();

  offlineDevice.clockOffsetMs = 60_000;
  offlineDevice.rods.updateRod(rodIds[0], { pitchPct: -2 });
  await syncInOrder(offlineDevice, device);

  expect(listConflictDepths(device)).toEqual([[31, 30]]);
});

test("an overwrite is reported after a lost reply to a clock that was an hour ahead", async () => {
  const { device, teammateDevice, rodId } = await createConcurrentEdits();
  device.clockOffsetMs = 3_600_000;
  device.rods.updateRod(rodId, { depthIn: 33 });
  device.interceptRequest = interceptPath("/sync/push", dropReply);
  await device.syncNow();

  await teammateDevice.syncNow();
  device.interceptRequest = null;
  await device.syncNow();

  expect(listConflictDepths(device)).toEqual([[33, 32]]);
});

/** The teammate's 31 in loses to the owner's 32 in, and they are unassigned before they learn that. */
async function createUnassignedLoser() {
  const { server, device, projectId, rodIds, addTeammate } = await createSyncFixture({
    depthsIn: [30],
  });
  const { teammate, teammateDevice } = await addTeammate();
  teammateDevice.rods.updateRod(rodIds[0], { depthIn: 31 });
  device.clockOffsetMs = 60_000;
  device.rods.updateRod(rodIds[0], { depthIn: 32 });
  teammateDevice.interceptRequest = interceptPath("/sync/push", dropReply);
  await syncInOrder(device, teammateDevice);
  server.unassignProject(projectId, teammate.id);
  teammateDevice.interceptRequest = null;
  await teammateDevice.syncNow();
  return { server, projectId, teammate, teammateDevice };
}

test("a lost edit is not listed while its author cannot see the winning version", async () => {
  const { teammateDevice } = await createUnassignedLoser();

  expect(listConflictDepths(teammateDevice)).toEqual([]);
});

test("a lost edit is reported once its author is assigned again", async () => {
  const { server, projectId, teammate, teammateDevice } = await createUnassignedLoser();

  server.assignProject(projectId, teammate.id);
  await teammateDevice.syncNow();

  expect(listConflictDepths(teammateDevice)).toEqual([[31, 32]]);
});
