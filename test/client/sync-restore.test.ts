import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { buildHistory, ConflictRepository, RecordHistory } from "@rodbook/client/history";
import { assignProject, unassignProject } from "@rodbook/server/projects";

import { ServerStorage } from "../simulation/server-storage";
import { createBoreFixture, listDepthsIn } from "../support/bore-fixture";
import { addDocument, getFiles } from "../support/document-fixture";
import { addPhoto } from "../support/photo-fixture";
import { createTestUser, openTestDatabase } from "../support/server";
import { startTemporaryServer } from "../support/server/temporary-server";
import { createSignedInDevice } from "../support/test-device";
import { failWithTimeout, interceptPath } from "./sync-fixture";

let server;
let storage: ServerStorage;
let backupDirectory: string;

beforeAll(async () => {
  server = await startTemporaryServer();
  backupDirectory = mkdtempSync(join(tmpdir(), "rodbook-backup-"));
  const database = openTestDatabase(server.databaseUrl);
  storage = new ServerStorage(database, server.mediaDirectory, backupDirectory);
});

afterAll(async () => {
  await server.dispose();
  rmSync(backupDirectory, { recursive: true });
});

/** An owner and a member, each with a device that holds a bore with a 10 in rod. */
async function createCrewFixture() {
  const owner = await createTestUser({}, storage.database);
  const member = await createTestUser(
    { companyId: owner.companyId, name: "Crew Locator" },
    storage.database,
  );
  const device = await createSignedInDevice(server.url, owner);
  const bore = createBoreFixture(device, { depthsIn: [10] });
  await device.syncNow();
  const assignment = { projectId: bore.projectId, userId: member.id };
  await assignProject(storage.database, assignment);
  const memberDevice = await createSignedInDevice(server.url, member);
  return { owner, device, memberDevice, assignment, ...bore };
}

/** Syncs once with every write of the cursor failing, as if the app were killed just before it. */
async function syncWithoutSavingCursor(device) {
  const { database } = device.store;
  database.runStatement(
    `CREATE TEMP TRIGGER refuse_cursor BEFORE INSERT ON sync_state WHEN new.key = 'cursor'
     BEGIN SELECT raise(ABORT, 'database or disk is full'); END`,
  );
  await device.syncNow();
  database.runStatement("DROP TRIGGER refuse_cursor");
}

test("a rod survives a restore although the cursor of its push was never saved", async () => {
  const { device, memberDevice, boreLogId } = await createCrewFixture();
  await device.syncNow();
  await storage.createBackup();
  device.rods.appendRod(boreLogId, { depthIn: 20 });
  await syncWithoutSavingCursor(device);

  await storage.restoreBackup();
  await device.syncNow();
  await memberDevice.syncNow();

  expect(listDepthsIn(memberDevice, boreLogId)).toEqual([10, 20]);
});

test("a device equals the restored server although the cursor of its pull was never saved", async () => {
  const { device, memberDevice, boreLogId } = await createCrewFixture();
  await storage.createBackup();
  device.rods.appendRod(boreLogId, { depthIn: 20 });
  await device.syncNow();
  device.kill();
  await syncWithoutSavingCursor(memberDevice);

  await storage.restoreBackup();
  await memberDevice.syncNow();

  expect(listDepthsIn(memberDevice, boreLogId)).toEqual([10]);
});

test("a rename of a teammate's lost file is sent once the teammate has sent the file", async () => {
  const { device, memberDevice, projectId } = await createCrewFixture();
  await storage.createBackup();
  const file = await addDocument(device, "plan.pdf", { projectId });
  await device.syncWithMedia();
  await memberDevice.syncWithMedia();
  getFiles(memberDevice).renameFile(file, "permit.pdf");
  await memberDevice.syncNow();

  await storage.restoreBackup();
  for (const nextDevice of [memberDevice, device, memberDevice, device]) await nextDevice.syncNow();

  expect(getFiles(device).listProjectFiles(projectId)).toMatchObject([{ name: "permit.pdf" }]);
});

test("an edit that was refused because its record was lost is sent when the record returns", async () => {
  const { device, memberDevice, projectId } = await createCrewFixture();
  await storage.createBackup();
  const file = await addDocument(device, "plan.pdf", { projectId });
  await device.syncWithMedia();
  await memberDevice.syncWithMedia();
  await storage.restoreBackup();
  await memberDevice.syncNow();

  getFiles(memberDevice).renameFile(file, "permit.pdf");
  for (const nextDevice of [memberDevice, device, memberDevice, device]) await nextDevice.syncNow();

  expect(getFiles(device).listProjectFiles(projectId)).toMatchObject([{ name: "permit.pdf" }]);
});

test("a member who was unassigned during recovery uploads a lost photo once assigned again", async () => {
  const { memberDevice, assignment, projectId, boreLogId } = await createCrewFixture();
  await storage.createBackup();
  const photo = await addPhoto(memberDevice, {
    projectId,
    parentType: "bore",
    parentId: boreLogId,
  });
  await memberDevice.syncWithMedia();
  await storage.restoreBackup();
  memberDevice.interceptRequest = interceptPath("/sync/missing-media", failWithTimeout);
  await memberDevice.syncWithMedia();
  await unassignProject(storage.database, assignment);
  memberDevice.interceptRequest = null;
  await memberDevice.syncWithMedia();

  await assignProject(storage.database, assignment);
  await memberDevice.syncNow();
  await memberDevice.syncWithMedia();

  expect(storage.readMediaBytes(photo.id)).toEqual(photo.bytes);
});

describe("an edit that is sent again after a restore", () => {
  /** After the backup, the owner's device syncs a depth of 11 in. */
  async function createEditAfterBackup() {
    const { device, memberDevice, rodIds } = await createCrewFixture();
    await storage.createBackup();
    device.rods.updateRod(rodIds[0], { depthIn: 11 });
    await device.syncNow();
    return { device, memberDevice, rodId: rodIds[0] };
  }

  test("is a conflict if it loses to an edit made without it", async () => {
    const { device, memberDevice, rodId } = await createEditAfterBackup();
    memberDevice.clockOffsetMs = 60_000;
    memberDevice.rods.updateRod(rodId, { depthIn: 12 });

    await storage.restoreBackup();
    for (const nextDevice of [memberDevice, device, device]) await nextDevice.syncNow();

    expect(new ConflictRepository(device.store).listConflicts()).toMatchObject([
      { ownPayload: { depthIn: 11 }, currentPayload: { depthIn: 12 } },
    ]);
  });

  test("is no conflict if it loses to a correction of it", async () => {
    const { device, memberDevice, rodId } = await createEditAfterBackup();
    await memberDevice.syncNow();
    memberDevice.rods.updateRod(rodId, { depthIn: 12 });

    await storage.restoreBackup();
    for (const nextDevice of [memberDevice, device, device]) await nextDevice.syncNow();

    expect(new ConflictRepository(device.store).listConflicts()).toEqual([]);
  });

  test("is no conflict for a device that had only pulled it", async () => {
    const { device, memberDevice, rodId } = await createEditAfterBackup();
    await memberDevice.syncNow();
    device.rods.updateRod(rodId, { depthIn: 12 });
    await device.syncNow();

    await storage.restoreBackup();
    for (const nextDevice of [device, device, memberDevice, memberDevice])
      await nextDevice.syncNow();

    expect(new ConflictRepository(memberDevice.store).listConflicts()).toEqual([]);
  });

  test("keeps its author in the history although a teammate sent it too", async () => {
    const { device, memberDevice, rodId } = await createEditAfterBackup();
    await memberDevice.syncNow();
    await storage.restoreBackup();
    await device.syncNow();
    device.rods.updateRod(rodId, { depthIn: 12 });
    for (const nextDevice of [device, memberDevice, memberDevice]) await nextDevice.syncNow();

    const history = new RecordHistory(device.account);
    const serverVersions = await history.fetchServerVersions(rodId);
    const entries = buildHistory("rod", history.listLocalVersions("rod", rodId), serverVersions);

    expect(serverVersions[0]).toMatchObject({ payload: { depthIn: 11 }, userName: "Crew Locator" });
    expect(entries[1]).toMatchObject({
      payload: { depthIn: 11 },
      userName: "Crew Foreman",
      status: "applied",
    });
  });
});
