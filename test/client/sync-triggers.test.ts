import { listDepthsIn } from "../support/bore-fixture";
import {
  advanceSeconds,
  createSyncFixture,
  failWithTimeout,
  installFakeTimers,
  interceptPath,
  replyWith,
} from "./sync-fixture";

beforeEach(installFakeTimers);

test("a write is sent 2 s later", async () => {
  const { server, device, appendRod } = await createSyncFixture();
  await advanceSeconds(device, 5);
  appendRod(30);

  await advanceSeconds(device, 2);

  expect(server.listRecords("rod")).toHaveLength(1);
});

test("a day's work goes in one request", async () => {
  const { server, device, appendRod } = await createSyncFixture();
  const earlierRequestCount = server.requests.length;
  for (let index = 0; index < 200; index++) appendRod(index);

  await device.syncNow();

  expect([
    server.requests.length - earlierRequestCount,
    device.getSyncStatus().pendingCount,
  ]).toEqual([1, 0]);
});

test("a teammate's rod arrives within 60 s", async () => {
  const { device, boreLogId, addTeammate } = await createSyncFixture();
  const { teammateDevice } = await addTeammate();
  teammateDevice.rods.appendRod(boreLogId, { depthIn: 30 });
  await teammateDevice.syncNow();

  await advanceSeconds(device, 60);

  expect(listDepthsIn(device, boreLogId)).toEqual([30]);
});

test("no attempt is made while offline", async () => {
  const { device, appendRod } = await createSyncFixture();
  device.network.setOnline(false);
  device.interceptRequest = jest.fn(failWithTimeout);
  appendRod(30);

  await advanceSeconds(device, 600);

  expect(device.interceptRequest).not.toHaveBeenCalled();
});

test('"Sync now" makes an attempt although the network reports offline', async () => {
  const { device, appendRod } = await createSyncFixture();
  jest.spyOn(device.network, "isConnected").mockResolvedValue(false);
  appendRod(30);

  await device.syncNow();

  expect(device.getSyncStatus().pendingCount).toBe(0);
});

test("a reconnection with no event is noticed within 15 s", async () => {
  const { device, appendRod } = await createSyncFixture();
  device.network.setOnline(false);
  appendRod(30);
  await advanceSeconds(device, 61);

  device.network.isOnline = true;
  await advanceSeconds(device, 15);

  expect(device.getSyncStatus().pendingCount).toBe(0);
});

test("retries back off exponentially up to 10 minutes", async () => {
  const { device, appendRod } = await createSyncFixture();
  const attemptTimesMs = [];
  device.interceptRequest = interceptPath("/sync/push", (config, sendRequest) => {
    attemptTimesMs.push(Date.now());
    return replyWith(500, '{"code":"internal_error","message":"Failed"}')(config, sendRequest);
  });
  appendRod(30);

  await advanceSeconds(device, 2_300);

  const delaysSeconds = attemptTimesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - attemptTimesMs[index]) / 1_000);
  expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 512, 600, 600]);
});

test("an item shows as failed from its fifth attempt", async () => {
  const { server, device, appendRod } = await createSyncFixture();
  server.setMode("refusing");
  appendRod(30);

  const failedCounts = [];
  for (let attempt = 1; attempt <= 5; attempt++) {
    await device.syncNow();
    failedCounts.push(device.getSyncStatus().failedCount);
  }

  expect(failedCounts).toEqual([0, 0, 0, 0, 1]);
});

test.each([
  ["every request", failWithTimeout],
  ["the pushes only", interceptPath("/sync/push", failWithTimeout)],
])(
  "after eight timeouts of %s, the outbox drains within 60 s of the signal returning",
  async (_requests, interceptor) => {
    const { device, appendRod } = await createSyncFixture();
    let pushCount = 0;
    device.interceptRequest = (config, sendRequest) => {
      if (config.url === "/sync/push") pushCount += 1;
      return interceptor(config, sendRequest);
    };
    appendRod(30);
    while (pushCount < 8) await advanceSeconds(device, 1);

    device.interceptRequest = null;
    await advanceSeconds(device, 60);

    expect(device.getSyncStatus().pendingCount).toBe(0);
  },
);
