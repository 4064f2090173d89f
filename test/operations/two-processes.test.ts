import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createTemporaryDatabase } from "@rodbook/dev/database";

import { createBoreFixture, listDepthsIn } from "../support/bore-fixture";
import { addPhoto, createPhotoParent, listPhotoBytes } from "../support/photo-fixture";
import { createTestUser, openTestDatabase, startServerProcess } from "../support/server";
import { createSignedInDevice } from "../support/test-device";
import { blockPushes } from "./blocked-push";
import { listVersionDepthsIn } from "./stored-versions";

let temporaryDatabase;
let storage;
let database;
let firstServer;
let secondServer;
let user;

// Every test starts both processes together on an empty database, so they race to migrate it.
beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), "rodbook-media-"));
  storage = { databaseUrl: temporaryDatabase.url, mediaDirectory };
  [firstServer, secondServer] = await Promise.all([
    startServerProcess(storage),
    startServerProcess(storage),
  ]);
  database = openTestDatabase(storage.databaseUrl);
  user = await createTestUser({}, database);
});

afterEach(async () => {
  await Promise.all([firstServer.kill(), secondServer.kill()]);
  await temporaryDatabase.drop();
  await rm(storage.mediaDirectory, { recursive: true });
});

test("one process serves a photo that the other received", async () => {
  const device = await createSignedInDevice(firstServer.url, user);
  const photoParent = createPhotoParent(device);
  const { bytes } = await addPhoto(device, photoParent);
  await device.syncWithMedia();

  const otherDevice = await createSignedInDevice(secondServer.url, user);
  await otherDevice.syncWithMedia();

  expect(listPhotoBytes(otherDevice, photoParent)).toEqual([bytes]);
});

test("a push that reaches both processes at once is stored once", async () => {
  const device = await createSignedInDevice(firstServer.url, user);
  const { projectId } = createBoreFixture(device, { depthsIn: [10, 20, 30] });
  const statuses = new Set();
  device.interceptRequest = async (config, sendRequest) => {
    const replies = await Promise.all(
      [firstServer, secondServer].map(({ url }) => sendRequest({ ...config, baseURL: url })),
    );
    for (const { status } of replies) statuses.add(status);
    return replies[0];
  };

  await device.syncNow();

  expect([...statuses]).toEqual([200]);
  expect(await listVersionDepthsIn(database, projectId)).toEqual([10, 20, 30]);
});

test.each([
  ["before its commit", "immediate", []],
  ["during its commit", "deferred", [10, 20, 30]],
])(
  "a push whose process is killed %s is stored once after a retry on the other",
  async (_description, timing, expectedDepthsAfterKill) => {
    const device = await createSignedInDevice(firstServer.url, user);
    const block = await blockPushes(database, timing);
    const { projectId, boreLogId } = createBoreFixture(device, { depthsIn: [10, 20, 30] });
    const interruptedSync = device.syncNow();
    await block.waitUntilBlocked();
    await firstServer.kill();
    await interruptedSync;
    await block.unblock();
    expect(await listVersionDepthsIn(database, projectId)).toEqual(expectedDepthsAfterKill);

    device.interceptRequest = (config, sendRequest) =>
      sendRequest({ ...config, baseURL: secondServer.url });
    await device.syncNow();

    const otherDevice = await createSignedInDevice(secondServer.url, user);
    expect(device.getSyncStatus().pendingCount).toBe(0);
    expect(listDepthsIn(otherDevice, boreLogId)).toEqual([10, 20, 30]);
    expect(await listVersionDepthsIn(database, projectId)).toEqual([10, 20, 30]);
  },
);
