import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createBoreFixture } from "../support/bore-fixture";
import { createTestUser, openTestDatabase, startServerProcess } from "../support/server";
import { sendRequest } from "../support/server/api-session";
import { createSignedInDevice } from "../support/test-device";
import { blockPushes } from "./blocked-push";
import { listVersionDepthsIn } from "./stored-versions";
import { startTemporaryCluster } from "./temporary-cluster";

let cluster;
let mediaDirectory;
let server;
let database;

beforeAll(async () => {
  cluster = await startTemporaryCluster();
  mediaDirectory = await mkdtemp(join(tmpdir(), "rodbook-media-"));
  server = await startServerProcess({ databaseUrl: cluster.databaseUrl, mediaDirectory });
  database = openTestDatabase(cluster.databaseUrl);
});

afterAll(async () => {
  await server?.kill();
  await cluster.dispose();
  await rm(mediaDirectory, { recursive: true });
});

const fetchHealth = () => sendRequest(server.url, "GET /health");

async function createDevice() {
  return createSignedInDevice(server.url, await createTestUser({}, database));
}

test("one process answers 503 while PostgreSQL restarts and 200 afterwards", async () => {
  const replyWhileStopped = await cluster.runWhileStopped("fast", fetchHealth);

  expect(replyWhileStopped).toMatchObject({ status: 503, body: { code: "unavailable" } });
  expect((await fetchHealth()).status).toBe(200);
});

test("rods logged during a restart sync afterwards with no new sign-in", async () => {
  const device = await createDevice();
  const { projectId, boreLogId } = createBoreFixture(device, { depthsIn: [10] });
  await device.syncNow();
  await cluster.runWhileStopped("fast", () => {
    device.rods.appendRod(boreLogId, { depthIn: 20 });
    return device.syncNow();
  });

  await device.syncNow();

  expect(await listVersionDepthsIn(database, projectId)).toEqual([10, 20]);
});

test("a push that a PostgreSQL crash interrupts gets 503, and its retry is stored once", async () => {
  const device = await createDevice();
  const block = await blockPushes(database, "immediate");
  const { projectId } = createBoreFixture(device, { depthsIn: [10, 20] });
  const interruptedSync = device.syncNow();
  await block.waitUntilBlocked();
  await cluster.runWhileStopped("immediate", () => interruptedSync);
  await block.unblock();

  await device.syncNow();

  expect(device.store.diagnostics.listUnsentEntries()).toMatchObject([{ httpStatus: 503 }]);
  expect(await listVersionDepthsIn(database, projectId)).toEqual([10, 20]);
});
