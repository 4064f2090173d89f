// Writes fixtures/<version of package.json>: one phone's and its server's data, as this code stores them.
import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { SessionManager } from "@rodbook/client";
import { BoreLogRepository, RodRepository } from "@rodbook/client/bores";
import { PhotoRepository } from "@rodbook/client/photos";
import { ProjectRepository } from "@rodbook/client/projects";
import { createNodeClientServices } from "@rodbook/dev/stand-ins/node-client-services";
import { assignProject, unassignProject } from "@rodbook/server/projects";

import { createFullProject } from "../acceptance/create-full-project";
import { createBoreFixture } from "../support/bore-fixture";
import { addPhoto, stagePhoto } from "../support/photo-fixture";
import { createTestUser, openTestDatabase } from "../support/server";
import { openApiSession } from "../support/server/api-session";
import { buildDiagnostic, sendDiagnostics } from "../support/server/diagnostics";
import { buildRecord } from "../support/server/record-builders";
import { startTemporaryServer } from "../support/server/temporary-server";
import { dumpDatabase } from "./dump-database";
import { CURRENT_VERSION, getFixturePaths } from "./fixture-files";

/** `TestDevice` needs Jest, so this returns those of its members that the shared builders use. */
async function openDevice(serverUrl, dataDirectory, user) {
  const session = new SessionManager(createNodeClientServices(serverUrl, dataDirectory));
  const account = await session.signIn(user.username, user.password);
  const { store, sync } = account;
  return {
    dataDirectory,
    session,
    account,
    store,
    projects: new ProjectRepository(store),
    boreLogs: new BoreLogRepository(store),
    rods: new RodRepository(store),
    photos: new PhotoRepository(store),
    syncWithMedia: () => sync.syncNow().then(() => sync.media.waitUntilIdle()),
  };
}

/** Logs a 99 in rod in a teammate's project, just after the user is unassigned from it. */
async function addRejectedRod(server, device, user) {
  const database = openTestDatabase(server.databaseUrl);
  const teammate = await createTestUser(
    { companyId: user.companyId, name: "Crew Locator" },
    database,
  );
  const project = buildRecord("project", { ownerId: teammate.id });
  const assignment = { projectId: project.payload.id, userId: user.id };
  const bore = buildRecord("boreLog", { projectId: project.payload.id });
  await (await openApiSession(server.url, teammate)).pushRecords(project, bore);
  await assignProject(database, assignment);
  await device.syncWithMedia();
  await unassignProject(database, assignment);
  device.rods.appendRod(bore.payload.id, { depthIn: 99 });
  await device.syncWithMedia();
}

/** Leaves an edit, a delete, a new rod, a photo and two drafts unsent. */
async function addUnsentWork(device) {
  const { projectId, boreLogId, rodIds } = createBoreFixture(device, { depthsIn: [10, 20, 30] });
  await device.syncWithMedia();
  device.account.close();

  device.rods.updateRod(rodIds[0], { depthIn: 11 });
  device.store.records.deleteRecords("rod", [rodIds[1]]);
  device.rods.appendRod(boreLogId, { depthIn: 40 });
  const photoParent = { projectId, parentType: "bore", parentId: boreLogId };
  await addPhoto(device, photoParent, Buffer.from("unsent photo"));

  const draftPhoto = await stagePhoto(device, Buffer.from("draft photo"));
  const draftsByKey = {
    "project:new": { name: "Oak Avenue" },
    [`utility:new:${projectId}`]: {
      photos: { stagedPhotos: [draftPhoto], deletedIds: [], captionsById: {} },
    },
  };
  for (const [key, draft] of Object.entries(draftsByKey)) device.store.drafts.setValue(key, draft);
  return { boreLogId, draftPhotoId: draftPhoto.id, draftsByKey };
}

async function writeFixture(server, device, manifest) {
  const paths = getFixturePaths(CURRENT_VERSION);
  await rm(paths.directory, { recursive: true, force: true });
  for (const database of [device.store.database, device.session.getDeviceDatabase()]) {
    database.selectRows("PRAGMA wal_checkpoint(TRUNCATE)");
  }
  await cp(device.dataDirectory, paths.phoneDirectory, {
    recursive: true,
    filter: (path) => !/\.db-(wal|shm)$/.test(path),
  });
  await cp(server.mediaDirectory, paths.serverMediaDirectory, { recursive: true });
  await writeFile(paths.serverSqlPath, await dumpDatabase(server.databaseUrl));
  await writeFile(paths.manifestPath, `${JSON.stringify(manifest, null, 2)}\n`);
}

async function createFixture(server, dataDirectory) {
  const user = await createTestUser({}, openTestDatabase(server.databaseUrl));
  const apiSession = await openApiSession(server.url, user);
  const device = await openDevice(server.url, dataDirectory, user);
  device.session.getDevicePreferences().setValue("appearance", "dark");

  const { projectId } = await createFullProject(device);
  await device.syncWithMedia();
  await apiSession.cloneShare((await apiSession.createShare(projectId)).token);
  await sendDiagnostics(apiSession, [buildDiagnostic()]);
  await addRejectedRod(server, device, user);
  const unsentWork = await addUnsentWork(device);

  await writeFixture(server, device, {
    userId: user.id,
    username: user.username,
    ...unsentWork,
    phoneRecords: device.store.database
      .selectRows("SELECT entity, payload FROM records")
      .map(({ entity, payload }) => ({ entity, payload: JSON.parse(payload) })),
    serverRecords: (await apiSession.pullPage()).records,
  });
}

async function runScript() {
  const server = await startTemporaryServer();
  const dataDirectory = await mkdtemp(join(tmpdir(), "rodbook-device-"));
  try {
    await createFixture(server, dataDirectory);
    console.log(`Wrote the fixture of version ${CURRENT_VERSION}`);
  } finally {
    await server.dispose();
    await rm(dataDirectory, { recursive: true });
  }
}

void runScript();
