import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import {
  advanceSeconds,
  createSyncFixture,
  failWithTimeout,
  installFakeTimers,
  interceptPath,
  replyWith,
} from "./sync-fixture";

const ERROR = new TypeError("undefined is not a function");

function recordError(device, route = "projects") {
  device.store.diagnostics.recordError(ERROR, { source: "render", route });
}

function listUnsentEntries(device) {
  return device.store.diagnostics.listUnsentEntries();
}

/** Returns a mock that answers each upload with `interceptor`. */
function interceptUploads(device, interceptor = replyWith(204, "")) {
  const handleUpload = jest.fn(interceptor);
  device.interceptRequest = interceptPath("/diagnostics", handleUpload);
  return handleUpload;
}

async function syncAndStartUpload(device) {
  await device.syncNow();
  await advanceSeconds(device, 10);
}

describe("the log", () => {
  test("counts repeats of a sync failure in one entry", async () => {
    const { server, device } = await createSyncFixture();
    server.setMode("refusing");

    for (let runIndex = 0; runIndex < 3; runIndex++) await device.syncNow();

    expect(listUnsentEntries(device)).toMatchObject([
      { source: "sync", errorCode: "unavailable", httpStatus: 503, occurrenceCount: 3 },
    ]);
  });

  test("names the platform in a sync failure", async () => {
    const { server, device } = await createSyncFixture();
    device.services.platform = "android";
    await device.restart();
    server.setMode("refusing");

    await device.syncNow();

    expect(listUnsentEntries(device)).toMatchObject([{ source: "sync", platform: "android" }]);
  });

  test("keeps the latest 30 kinds of error", async () => {
    const { device } = await createSyncFixture();

    for (let index = 1; index <= 35; index++) recordError(device, `route${index}`);

    const routes = listUnsentEntries(device).map(({ route }) => route);
    expect([routes.length, routes[0], routes.at(-1)]).toEqual([30, "route6", "route35"]);
  });

  test("survives a kill", async () => {
    const { device } = await createSyncFixture();
    recordError(device);

    await device.restart();

    expect(listUnsentEntries(device)).toMatchObject([{ errorName: "TypeError" }]);
  });

  test("records a full disk", async () => {
    const { device, appendRod } = await createSyncFixture();
    appendRod(10);
    device.isDiskFull = true;

    await device.syncNow();

    expect(listUnsentEntries(device)[0]).toMatchObject({ errorCode: "storageFull" });
  });

  test("is not shared with the device's next user", async () => {
    const { server, device } = await createSyncFixture();
    recordError(device);

    await device.session.signOut();
    await device.signIn(server.addUser());

    expect(listUnsentEntries(device)).toEqual([]);
  });
});

describe("uploads", () => {
  beforeEach(installFakeTimers);

  test("a sync failure reaches the server after sync recovers", async () => {
    const { server, user, device } = await createSyncFixture();
    device.interceptRequest = failWithTimeout;
    await device.syncNow();
    device.interceptRequest = null;

    await syncAndStartUpload(device);
    while (listUnsentEntries(device).length > 0) await yieldToEventLoop();

    expect(server.listDiagnostics(user.id)).toMatchObject([{ errorCode: "timeout" }]);
  });

  test("an empty log adds no request to a push or a poll", async () => {
    const { device, appendRod } = await createSyncFixture();
    const handleUpload = interceptUploads(device);

    appendRod(10);
    await advanceSeconds(device, 90);

    expect(handleUpload).not.toHaveBeenCalled();
  });

  test("an entry is sent once", async () => {
    const { device } = await createSyncFixture();
    const handleUpload = interceptUploads(device);

    recordError(device);
    await advanceSeconds(device, 20 * 60);

    expect(handleUpload).toHaveBeenCalledTimes(1);
  });

  test("a failed upload is repeated only after 15 minutes", async () => {
    const { device } = await createSyncFixture();
    const handleUpload = interceptUploads(device, failWithTimeout);
    recordError(device);
    await syncAndStartUpload(device);

    await advanceSeconds(device, 15 * 60);
    expect(handleUpload).toHaveBeenCalledTimes(1);
    await advanceSeconds(device, 70);
    expect(handleUpload).toHaveBeenCalledTimes(2);
  });

  test("sync does not wait for an upload", async () => {
    const { device, appendRod } = await createSyncFixture();
    interceptUploads(device, () => new Promise(() => {}));
    recordError(device);
    await syncAndStartUpload(device);

    appendRod(10);
    await device.syncNow();

    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, problem: null });
  });

  test("a repeat during an upload stays unsent", async () => {
    const { device } = await createSyncFixture();
    interceptUploads(device, (config, sendRequest) => {
      recordError(device);
      return replyWith(204, "")(config, sendRequest);
    });
    recordError(device);

    await syncAndStartUpload(device);

    expect(listUnsentEntries(device)).toMatchObject([{ occurrenceCount: 2 }]);
  });
});
