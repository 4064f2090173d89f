import { listDepthsIn } from "../support/bore-fixture";
import { createSignedInDevice, TestDevice } from "../support/test-device";
import {
  createSyncFixture,
  dropReply,
  failWithTimeout,
  interceptPath,
  replyWith,
  runDuringRequest,
} from "./sync-fixture";

describe.each([
  ["before the commit", failWithTimeout],
  ["after the commit", dropReply],
])("when the connection drops %s", (_moment, interceptor) => {
  test("the item waits", async () => {
    const { device, appendRod } = await createSyncFixture();
    appendRod(30);
    device.interceptRequest = interceptPath("/sync/push", interceptor);

    await device.syncNow();

    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 1, problem: "unreachable" });
  });

  test("the retry applies it once", async () => {
    const { server, device, appendRod } = await createSyncFixture();
    appendRod(30);
    device.interceptRequest = interceptPath("/sync/push", interceptor);
    await device.syncNow();

    device.interceptRequest = null;
    await device.syncNow();

    expect(server.listRecords("rod")).toMatchObject([{ depthIn: 30 }]);
    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, problem: null });
  });
});

test("a teammate's edit that lands between a lost reply and its retry reaches the device", async () => {
  const { device, boreLogId, rodIds, addTeammate } = await createSyncFixture({ depthsIn: [30] });
  device.rods.updateRod(rodIds[0], { depthIn: 31 });
  device.interceptRequest = interceptPath("/sync/push", dropReply);
  await device.syncNow();
  const { teammateDevice } = await addTeammate();
  teammateDevice.rods.updateRod(rodIds[0], { depthIn: 32 });
  await teammateDevice.syncNow();
  await device.syncNow();

  device.interceptRequest = null;
  await device.syncNow();

  expect(listDepthsIn(device, boreLogId)).toEqual([32]);
});

describe("after a kill", () => {
  test("items that were being sent are confirmed at the next start", async () => {
    const { server, device, appendRod } = await createSyncFixture();
    appendRod(30);
    runDuringRequest(device, "/sync/push", () => device.kill());
    await device.syncNow();

    await device.restart();
    await device.syncNow();

    expect(server.listRecords("rod")).toHaveLength(1);
    expect(device.getSyncStatus().pendingCount).toBe(0);
  });

  test("a pull that stopped between pages resumes", async () => {
    const { server, user, boreLogId } = await createSyncFixture({ depthsIn: [1, 2, 3, 4, 5] });
    const secondDevice = new TestDevice(server.url);
    secondDevice.interceptRequest = interceptPath("/sync/pull", (config, sendRequest) => {
      if (config.params.since) secondDevice.kill();
      return sendRequest({ ...config, params: { ...config.params, limit: 3 } });
    });
    await secondDevice.signIn(user);

    secondDevice.interceptRequest = null;
    await secondDevice.restart();
    await secondDevice.syncNow();

    expect(listDepthsIn(secondDevice, boreLogId)).toEqual([1, 2, 3, 4, 5]);
  });
});

describe.each(["/sync/push", "/sync/pull"])("while %s is in flight", (path) => {
  /** Queues a rod, and changes the server so that a pull follows the push. */
  async function createBusyFixture() {
    const fixture = await createSyncFixture();
    await fixture.addTeammate();
    return { ...fixture, rodId: fixture.appendRod(30) };
  }

  test("an edit survives and is sent", async () => {
    const { server, device, boreLogId, rodId } = await createBusyFixture();
    runDuringRequest(device, path, () => device.rods.updateRod(rodId, { depthIn: 42 }));

    await device.syncNow();
    await device.syncNow();

    expect([listDepthsIn(device, boreLogId), server.getRecord(rodId).depthIn]).toEqual([[42], 42]);
  });

  test("a delete survives and is sent", async () => {
    const { server, device, boreLogId, rodId } = await createBusyFixture();
    runDuringRequest(device, path, () => device.rods.deleteRods([rodId]));

    await device.syncNow();
    await device.syncNow();

    expect([listDepthsIn(device, boreLogId), server.getRecord(rodId).deleted]).toEqual([[], true]);
  });
});

test.each([
  ["200 with HTML", replyWith(200, "<html>Hotel Wi-Fi</html>")],
  ["an empty 200", replyWith(200, "")],
  ["a 401 page", replyWith(401, "<html>Log in</html>")],
  ["a 400 page", replyWith(400, "<html>Bad request</html>")],
])(
  "a proxy's reply of %s confirms nothing and keeps the session and cursor",
  async (_reply, interceptor) => {
    const { device, appendRod } = await createSyncFixture();
    const expectedCursor = device.store.syncState.getValue("cursor");
    appendRod(30);
    device.interceptRequest = interceptor;

    await device.syncNow();

    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
    expect(device.session.getState().status).toBe("signedIn");
    expect(device.store.syncState.getValue("cursor")).toBe(expectedCursor);
  },
);

test("a reply that omits one of two results confirms neither and keeps the cursor", async () => {
  const { device, appendRod } = await createSyncFixture();
  const expectedCursor = device.store.syncState.getValue("cursor");
  appendRod(30);
  appendRod(36);
  device.interceptRequest = async (config, sendRequest) => {
    if (config.url !== "/sync/push") return failWithTimeout();
    const response = await sendRequest(config);
    const reply = JSON.parse(response.data);
    return { ...response, data: JSON.stringify({ ...reply, results: reply.results.slice(0, 1) }) };
  };

  await device.syncNow();

  const expectedItem = { last_error: expect.stringContaining("Push reply has no result for item") };
  expect(device.store.database.selectRows("SELECT last_error FROM outbox")).toEqual([
    expectedItem,
    expectedItem,
  ]);
  expect(device.store.syncState.getValue("cursor")).toBe(expectedCursor);
});

describe("when the disk fills during a pull", () => {
  async function pullRodWithFullDisk() {
    const { device, boreLogId, addTeammate } = await createSyncFixture();
    const { teammateDevice } = await addTeammate();
    teammateDevice.rods.appendRod(boreLogId, { depthIn: 12 });
    await teammateDevice.syncNow();
    const initialCursor = device.store.syncState.getValue("cursor");
    runDuringRequest(device, "/sync/pull", () => (device.isDiskFull = true));
    await device.syncNow();
    return { device, boreLogId, initialCursor };
  }

  test("the status names the problem", async () => {
    const { device } = await pullRodWithFullDisk();

    expect(device.getSyncStatus().problem).toBe("storageFull");
  });

  test("the cursor is unchanged", async () => {
    const { device, initialCursor } = await pullRodWithFullDisk();

    expect(device.store.syncState.getValue("cursor")).toBe(initialCursor);
  });

  test("the rod arrives once space is freed", async () => {
    const { device, boreLogId } = await pullRodWithFullDisk();

    device.isDiskFull = false;
    await device.syncNow();

    expect(listDepthsIn(device, boreLogId)).toEqual([12]);
  });
});

test("a failed push does not stop the pull", async () => {
  const { device, boreLogId, appendRod, addTeammate } = await createSyncFixture();
  const { teammateDevice } = await addTeammate();
  teammateDevice.rods.appendRod(boreLogId, { depthIn: 12 });
  await teammateDevice.syncNow();
  appendRod(30);
  device.interceptRequest = interceptPath("/sync/push", failWithTimeout);

  await device.syncNow();

  expect(listDepthsIn(device, boreLogId)).toContain(12);
});

test("with clocks an hour ahead and an hour behind, the last edit wins", async () => {
  const { server, user, device, rodIds } = await createSyncFixture({ depthsIn: [30] });
  const slowDevice = await createSignedInDevice(server.url, user);
  device.clockOffsetMs = 3_600_000;
  slowDevice.clockOffsetMs = -3_600_000;

  const storedDepthsIn = [];
  for (const [index, editingDevice] of [device, slowDevice, device, slowDevice].entries()) {
    await editingDevice.syncNow();
    editingDevice.rods.updateRod(rodIds[0], { depthIn: 41 + index });
    await editingDevice.syncNow();
    storedDepthsIn.push(server.getRecord(rodIds[0]).depthIn);
  }

  expect(storedDepthsIn).toEqual([41, 42, 43, 44]);
});

test("an edit that lost to a later one is replaced by the server's record", async () => {
  const { device, boreLogId, rodIds, addTeammate } = await createSyncFixture({ depthsIn: [30] });
  const { teammateDevice } = await addTeammate();
  device.rods.updateRod(rodIds[0], { depthIn: 31 });
  teammateDevice.clockOffsetMs = 60_000;
  teammateDevice.rods.updateRod(rodIds[0], { depthIn: 32 });
  await teammateDevice.syncNow();

  await device.syncNow();

  expect(listDepthsIn(device, boreLogId)).toEqual([32]);
});

describe("with a newer app's data", () => {
  test("an unknown entity is stored", async () => {
    const { server, user, device, projectId } = await createSyncFixture();
    const payload = {
      id: device.store.generateId(),
      projectId,
      updatedAt: "2027-01-08T15:00:00.000Z",
      deleted: false,
    };
    server.putRecord(user.id, { entity: "mudSample", payload });

    await device.syncNow();

    expect(device.store.recordTable.getPayload("mudSample", payload.id)).toEqual(payload);
  });

  test("an edit strips neither an unknown field nor an unknown enum value", async () => {
    const { server, user, device, rodIds } = await createSyncFixture({ depthsIn: [30] });
    const newerFields = { groundType: "shale", mudFlowGpm: 12 };
    server.putRecord(user.id, {
      entity: "rod",
      payload: { ...server.getRecord(rodIds[0]), ...newerFields },
    });
    await device.syncNow();

    device.rods.updateRod(rodIds[0], { depthIn: 42 });
    await device.syncNow();

    const [pushedItem] = server.requests.findLast(({ path }) => path === "/sync/push").body.items;
    expect(pushedItem.payload).toMatchObject({ depthIn: 42, ...newerFields });
    expect(device.getSyncStatus().pendingCount).toBe(0);
  });
});
