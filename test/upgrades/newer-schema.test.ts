import { UnsupportedSchemaError } from "@rodbook/client";

import { runEntryPoint } from "../server/run-entry-point";
import { addPhoto, createPhotoParent } from "../support/photo-fixture";
import { createTestUser, getTestServerUrl, openTestDatabase } from "../support/server";
import { startTemporaryServer } from "../support/server/temporary-server";
import { createSignedInDevice } from "../support/test-device";
import { dumpDatabase } from "./dump-database";
import { hashFiles } from "./fixture-files";

test.each([
  ["account", (device) => device.store.database],
  ["device", (device) => device.session.getDeviceDatabase()],
])("a client refuses a newer %s database and changes no byte", async (_kind, getDatabase) => {
  const device = await createSignedInDevice(getTestServerUrl(), await createTestUser());
  device.network.setOnline(false);
  await addPhoto(device, createPhotoParent(device));
  // A newer app could refer to this file from a table that this one does not know.
  await device.store.media.stageBytes(Buffer.from("unreferenced"));
  getDatabase(device).runStatement("PRAGMA user_version = 999");
  device.kill();
  const expectedHashes = hashFiles(device.dataDirectory);

  await device.session.restoreSession();

  expect(device.session.getState()).toEqual({
    status: "failed",
    error: expect.any(UnsupportedSchemaError),
  });
  expect(hashFiles(device.dataDirectory)).toEqual(expectedHashes);
});

describe("on a newer PostgreSQL schema", () => {
  let server;

  beforeAll(async () => {
    server = await startTemporaryServer();
    const database = openTestDatabase(server.databaseUrl);
    const device = await createSignedInDevice(server.url, await createTestUser({}, database));
    await addPhoto(device, createPhotoParent(device));
    await device.syncWithMedia();
    await server.stop();
    await database.$client.query(
      "insert into drizzle.__drizzle_migrations (hash, created_at) values ('newer', $1)",
      [Date.now()],
    );
  });

  afterAll(() => server.dispose());

  async function readStorage() {
    return [await dumpDatabase(server.databaseUrl), hashFiles(server.mediaDirectory)];
  }

  test.each([
    ["the server", "main.ts", []],
    ["an admin command", "admin/main.ts", ["create-company", "--name", "Ridge Drilling"]],
  ])("%s exits with one line and changes no data", async (_program, modulePath, args) => {
    const expectedStorage = await readStorage();
    const env = {
      DATABASE_URL: server.databaseUrl,
      MEDIA_DIRECTORY: server.mediaDirectory,
      PUBLIC_URL: "https://rodbook.test",
      PORT: "0",
    };

    const { exitCode, stderr } = await runEntryPoint(modulePath, { args, env });

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^error: .* has schema version \d+; expected at most \d+\. .*\n$/);
    expect(await readStorage()).toEqual(expectedStorage);
  });
});
