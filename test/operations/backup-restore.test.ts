import { execFile } from "node:child_process";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { createUser } from "@rodbook/server/accounts";
import { assignProject } from "@rodbook/server/projects";

import { createFullProject } from "../acceptance/create-full-project";
import { failWithTimeout, interceptPath } from "../client/sync-fixture";
import { createBoreFixture, listDepthsIn } from "../support/bore-fixture";
import { addPhoto, listPhotoBytes } from "../support/photo-fixture";
import { createTestUser, openTestDatabase } from "../support/server";
import { openApiSession } from "../support/server/api-session";
import { startTemporaryServer } from "../support/server/temporary-server";
import { createSignedInDevice } from "../support/test-device";

const runProgram = promisify(execFile);

let server;
let backupDirectory;

beforeAll(async () => {
  server = await startTemporaryServer();
  backupDirectory = await mkdtemp(join(tmpdir(), "rodbook-backup-"));
});

afterAll(async () => {
  await server.dispose();
  await rm(backupDirectory, { recursive: true });
});

async function createBackup() {
  await runProgram("pg_dump", [
    "--format=custom",
    "--file",
    join(backupDirectory, "dump"),
    server.databaseUrl,
  ]);
  await cp(server.mediaDirectory, join(backupDirectory, "media"), { recursive: true });
}

async function restoreBackup() {
  await runProgram("pg_restore", [
    "--clean",
    "--single-transaction",
    "--dbname",
    server.databaseUrl,
    join(backupDirectory, "dump"),
  ]);
  await rm(server.mediaDirectory, { recursive: true });
  await cp(join(backupDirectory, "media"), server.mediaDirectory, { recursive: true });
}

/** One device with a synced bore that holds a 10 in rod. */
async function createFixture() {
  const user = await createTestUser({}, openTestDatabase(server.databaseUrl));
  const openDevice = () => createSignedInDevice(server.url, user);
  const device = await openDevice();
  const bore = createBoreFixture(device, { depthsIn: [10] });
  await device.syncNow();
  const photoParent = { projectId: bore.projectId, parentType: "bore", parentId: bore.boreLogId };
  return { user, device, openDevice, photoParent, ...bore };
}

test("a restored backup serves its records and media", async () => {
  const { device, openDevice, photoParent, boreLogId } = await createFixture();
  const { bytes } = await addPhoto(device, photoParent);
  await device.syncWithMedia();
  await createBackup();
  device.kill();

  await restoreBackup();

  const newDevice = await openDevice();
  await newDevice.syncWithMedia();
  expect([listDepthsIn(newDevice, boreLogId), listPhotoBytes(newDevice, photoParent)]).toEqual([
    [10],
    [bytes],
  ]);
});

test("a device sends again the new rods, edits and projects that the restore lost", async () => {
  const { device, openDevice, boreLogId, rodIds } = await createFixture();
  await createBackup();
  device.rods.updateRod(rodIds[0], { depthIn: 11 });
  device.rods.appendRod(boreLogId, { depthIn: 20 });
  const laterBore = createBoreFixture(device, { depthsIn: [30] });
  await device.syncNow();

  await restoreBackup();
  await device.syncNow();

  const newDevice = await openDevice();
  expect([
    listDepthsIn(newDevice, boreLogId),
    listDepthsIn(newDevice, laterBore.boreLogId),
  ]).toEqual([[11, 20], [30]]);
});

test("a device notices the restore when its next request is a push", async () => {
  const { device, openDevice, boreLogId } = await createFixture();
  await createBackup();
  device.interceptRequest = interceptPath("/sync/pull", failWithTimeout);
  device.rods.appendRod(boreLogId, { depthIn: 20 });
  await device.syncNow();

  await restoreBackup();
  device.rods.appendRod(boreLogId, { depthIn: 30 });
  await device.syncNow();
  device.interceptRequest = null;
  await device.restart();
  await device.syncNow();

  expect(listDepthsIn(await openDevice(), boreLogId)).toEqual([10, 20, 30]);
});

test("a device notices the restore although later writes have passed its cursor", async () => {
  const { device, openDevice, boreLogId } = await createFixture();
  await createBackup();
  device.rods.appendRod(boreLogId, { depthIn: 20 });
  await device.syncNow();
  await restoreBackup();
  const otherDevice = await openDevice();
  for (const depthIn of [30, 40]) otherDevice.rods.appendRod(boreLogId, { depthIn });
  await otherDevice.syncNow();

  await device.syncNow();
  await otherDevice.syncNow();

  expect([listDepthsIn(device, boreLogId), listDepthsIn(otherDevice, boreLogId)]).toEqual([
    [10, 20, 30, 40],
    [10, 20, 30, 40],
  ]);
});

test("a lost edit that a later one has replaced returns to the history", async () => {
  const { user, device, openDevice, rodIds } = await createFixture();
  await createBackup();
  device.rods.updateRod(rodIds[0], { depthIn: 11 });
  await device.syncNow();
  await restoreBackup();
  const otherDevice = await openDevice();
  otherDevice.rods.updateRod(rodIds[0], { depthIn: 12 });
  await otherDevice.syncNow();

  await device.syncNow();

  const versions = await (
    await openApiSession(server.url, user)
  ).listVersions({ payload: { id: rodIds[0] } });
  expect(versions.map(({ payload }) => payload.depthIn)).toEqual([11, 12, 10]);
});

test.each([
  ["its record and bytes", false],
  ["its bytes only", true],
])("a device uploads a photo again after the restore lost %s", async (_loss, isRecordInBackup) => {
  const { device, openDevice, photoParent } = await createFixture();
  device.network.setOnline(false);
  const { bytes } = await addPhoto(device, photoParent);
  if (!isRecordInBackup) await createBackup();
  device.interceptUpload = failWithTimeout;
  device.network.setOnline(true);
  await device.syncWithMedia();
  if (isRecordInBackup) await createBackup();
  device.interceptUpload = null;
  await device.syncWithMedia();

  await restoreBackup();
  await device.syncWithMedia();

  const newDevice = await openDevice();
  await newDevice.syncWithMedia();
  expect(listPhotoBytes(newDevice, photoParent)).toEqual([bytes]);
});

test("a member whose assignment was lost sends their rods once assigned again", async () => {
  const { user, device, openDevice, projectId, boreLogId } = await createFixture();
  device.kill();
  const database = openTestDatabase(server.databaseUrl);
  const member = await createTestUser({ companyId: user.companyId }, database);
  const memberDevice = await createSignedInDevice(server.url, member);
  await createBackup();
  await assignProject(database, { projectId, userId: member.id });
  await memberDevice.syncNow();
  memberDevice.rods.appendRod(boreLogId, { depthIn: 20 });
  await memberDevice.syncNow();
  await restoreBackup();
  await memberDevice.syncNow();

  await assignProject(database, { projectId, userId: member.id });
  await memberDevice.syncNow();

  expect(listDepthsIn(await openDevice(), boreLogId)).toEqual([10, 20]);
});

describe("a clone that the restore lost", () => {
  /** Clones a project after the backup, restores the backup and syncs the recipient's device. */
  async function recoverLostClone() {
    const { user, device } = await createFixture();
    const source = await createFullProject(device);
    await device.syncWithMedia();
    const database = openTestDatabase(server.databaseUrl);
    const recipient = await createTestUser({ companyId: user.companyId }, database);
    const recipientDevice = await createSignedInDevice(server.url, recipient);
    const recipientSession = await openApiSession(server.url, recipient);
    await createBackup();
    const { token } = await (await openApiSession(server.url, user)).createShare(source.projectId);
    await recipientSession.cloneShare(token);
    await recipientDevice.syncWithMedia();
    const clonedRecords = (await recipientSession.pullPage()).records;

    await restoreBackup();
    await recipientDevice.syncWithMedia();

    return { source, clonedRecords, recipientSession };
  }

  test("returns from its owner's device, as an ordinary project", async () => {
    const { clonedRecords, recipientSession } = await recoverLostClone();

    const expectedRecords = clonedRecords.map(({ entity, payload }) => ({
      entity,
      payload: entity === "project" ? { ...payload, clonedFromId: null } : payload,
    }));
    expect(new Set((await recipientSession.pullPage()).records)).toEqual(new Set(expectedRecords));
  });

  test("serves its photo and its file again", async () => {
    const { source, clonedRecords, recipientSession } = await recoverLostClone();

    const newDevice = await createSignedInDevice(server.url, recipientSession);
    await newDevice.syncWithMedia();

    function readMediaBytes(entity) {
      const { payload } = clonedRecords.find((record) => record.entity === entity);
      return newDevice.services.fileStore.readBytes(newDevice.store.media.getPath(payload.id));
    }
    expect(await readMediaBytes("photo")).toEqual(source.photoBytes);
    expect(await readMediaBytes("fileItem")).toEqual(source.documentBytes);
  });
});

test("an account that the restore lost sends its rods once it is created again", async () => {
  const database = openTestDatabase(server.databaseUrl);
  const { companyId } = await createTestUser({}, database);
  await createBackup();
  const user = await createTestUser({ companyId }, database);
  const device = await createSignedInDevice(server.url, user);
  const { boreLogId } = createBoreFixture(device, { depthsIn: [10] });
  await device.syncNow();
  await restoreBackup();

  await createUser(database, user);
  await device.signIn(user);

  expect(listDepthsIn(await createSignedInDevice(server.url, user), boreLogId)).toEqual([10]);
});
