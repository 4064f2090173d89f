import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { FailedChangeRepository } from "@rodbook/client";
import { createTemporaryDatabase } from "@rodbook/dev/database";
import { ENTITIES } from "@rodbook/domain";
import { resetPassword } from "@rodbook/server/accounts";

import { listDepthsIn } from "../support/bore-fixture";
import { listPhotoBytes } from "../support/photo-fixture";
import { openTestDatabase, startServerProcess } from "../support/server";
import { openApiSession } from "../support/server/api-session";
import { createSignedInDevice, TestDevice } from "../support/test-device";
import { CURRENT_VERSION, FIXTURES_DIRECTORY, getFixturePaths, hashFiles } from "./fixture-files";

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

function readManifest(version: string) {
  return JSON.parse(readFileSync(getFixturePaths(version).manifestPath, "utf8"));
}

test.each(["phoneRecords", "serverRecords"])(
  "the current version's fixture has every entity in %s",
  (field) => {
    const entities = readManifest(CURRENT_VERSION)[field].map(({ entity }) => entity);

    expect(new Set(entities)).toEqual(new Set(ENTITIES));
  },
);

describe.each(readdirSync(FIXTURES_DIRECTORY))("data from version %s", (version) => {
  const paths = getFixturePaths(version);
  const manifest = readManifest(version);
  const phoneMediaHashes = hashFiles(join(paths.phoneDirectory, "media"));

  /** The fixture has no tokens, so the device sends no request before it signs in. */
  async function openPhone(serverUrl = "") {
    const device = new TestDevice(serverUrl);
    await cp(paths.phoneDirectory, device.dataDirectory, { recursive: true });
    await device.session.restoreSession();
    await device.store.media.reconcileFiles();
    return device;
  }

  async function startServer() {
    const { url: databaseUrl, drop } = await createTemporaryDatabase();
    const mediaDirectory = await mkdtemp(join(tmpdir(), "rodbook-media-"));
    cleanups.push(drop, () => rm(mediaDirectory, { recursive: true }));
    const database = openTestDatabase(databaseUrl);
    await database.$client.query(readFileSync(paths.serverSqlPath, "utf8"));
    await cp(paths.serverMediaDirectory, mediaDirectory, { recursive: true });
    const server = await startServerProcess({ databaseUrl, mediaDirectory });
    cleanups.push(server.kill);

    const user = { username: manifest.username, password: randomUUID() };
    await resetPassword(database, manifest.userId, user.password);
    return { serverUrl: server.url, user };
  }

  async function syncUnsentWork() {
    const { serverUrl, user } = await startServer();
    const device = await openPhone(serverUrl);
    await device.signIn(user);
    await device.syncWithMedia();
    const newDevice = await createSignedInDevice(serverUrl, user);
    await newDevice.syncWithMedia();
    return { device, newDevice };
  }

  test("the phone reads every record", async () => {
    const { store } = await openPhone();

    const records = manifest.phoneRecords.map(({ entity, payload }) => ({
      entity,
      payload: store.records.getRecord(entity, payload.id),
    }));
    expect(records).toMatchObject(manifest.phoneRecords);
  });

  test("the phone keeps every media file, a draft's included", async () => {
    const device = await openPhone();

    expect(hashFiles(join(device.dataDirectory, "media"))).toEqual(phoneMediaHashes);
  });

  test("the phone shows its unsent photo", async () => {
    const device = await openPhone();

    expect(listPhotoBytes(device, { parentId: manifest.boreLogId }).map(String)).toEqual([
      "unsent photo",
    ]);
  });

  test("the phone keeps its drafts", async () => {
    const { store } = await openPhone();

    const drafts = Object.keys(manifest.draftsByKey).map((key) => store.drafts.getValue(key));
    expect(drafts).toEqual(Object.values(manifest.draftsByKey));
  });

  test("the phone keeps its preferences", async () => {
    const { session } = await openPhone();

    expect(session.getDevicePreferences().getValue("appearance")).toBe("dark");
  });

  test("the phone lists its rejected change", async () => {
    const { store } = await openPhone();

    expect(new FailedChangeRepository(store).listFailedChanges(10)).toMatchObject([
      { rejectionCode: "forbidden", payload: { depthIn: 99 } },
    ]);
  });

  test("the server serves every record", async () => {
    const { serverUrl, user } = await startServer();

    const { records } = await (await openApiSession(serverUrl, user)).pullPage();

    expect(records).toEqual(manifest.serverRecords);
  });

  test("a sync delivers the unsent rods and leaves only the rejected change", async () => {
    const { device, newDevice } = await syncUnsentWork();

    expect(listDepthsIn(newDevice, manifest.boreLogId)).toEqual([11, 30, 40]);
    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 1, failedCount: 1 });
  });

  test("after a sync the server serves the stored, cloned and unsent media", async () => {
    const { newDevice } = await syncUnsentWork();

    expect(hashFiles(join(newDevice.dataDirectory, "media"))).toEqual({
      ...phoneMediaHashes,
      [join(manifest.userId, manifest.draftPhotoId)]: undefined,
    });
  });
});
