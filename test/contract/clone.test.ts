import { randomUUID } from "node:crypto";

import { buildRecord, editRecord } from "../support/server/record-builders";
import { createProjectFixture, describeContract } from "./contract-servers";

const findPayload = (records, entity) => records.find((record) => record.entity === entity).payload;
const listEntities = (records) => records.map(({ entity }) => entity).sort();

describeContract((server) => {
  /** Shares a project that has one bore and one rod. */
  async function createFixture() {
    const fixture = await createProjectFixture(server);
    const { owner, projectId } = fixture;
    const { token } = await owner.createShare(projectId);
    const recipient = await fixture.addColleague();

    async function addRecord(entity, fields = {}) {
      const record = buildRecord(entity, { projectId, ...fields });
      expect((await owner.pushRecord(record)).status).toBe("applied");
      return record.payload.id;
    }
    async function cloneAndPull() {
      await recipient.cloneShare(token);
      return (await recipient.pullPage()).records;
    }
    return {
      ...fixture,
      boreLogId: fixture.bore.payload.id,
      token,
      recipient,
      addRecord,
      cloneAndPull,
    };
  }

  /** Adds one record of each kind that a clone omits. */
  async function addOmittedRecords({ owner, boreLogId, addRecord, addMember }) {
    const deletedBoreId = await addRecord("boreLog", { deleted: true });
    const deletedUtilityId = await addRecord("utility", { deleted: true });
    const deletedRodId = await addRecord("rod", { boreLogId, deleted: true });
    await addRecord("rod", { boreLogId: deletedBoreId });
    await addRecord("crossing", { boreLogId, utilityId: deletedUtilityId });
    await addRecord("photo", { parentId: deletedUtilityId });
    await addRecord("waypoint", { parentId: boreLogId, rodId: deletedRodId, isAutomatic: true });
    await addRecord("signOff", { boreLogId });
    await addRecord("timeEntry", { userId: owner.id });
    await addRecord("fileItem", { userId: owner.id, projectId: null });
    await addMember();
  }

  test("the preview counts what a clone copies", async () => {
    const fixture = await createFixture();
    await fixture.owner.pushRecord(fixture.buildRod());
    await addOmittedRecords(fixture);

    const { body } = await fixture.recipient.sendRequest(`GET /shares/${fixture.token}`);

    expect(body).toEqual({ projectName: "Elm Street fiber", counts: { boreLog: 1, rod: 2 } });
  });

  test("omits deleted, hidden and private records, members and sign-offs", async () => {
    const fixture = await createFixture();
    await addOmittedRecords(fixture);

    expect(listEntities(await fixture.cloneAndPull())).toEqual(["boreLog", "project", "rod"]);
  });

  test("the recipient owns the copy, which names its source", async () => {
    const { recipient, projectId, cloneAndPull } = await createFixture();

    expect(findPayload(await cloneAndPull(), "project")).toMatchObject({
      name: "Elm Street fiber",
      ownerId: recipient.id,
      clonedFromId: projectId,
    });
  });

  test("the copy's createdAt is the time of the clone", async () => {
    const { cloneAndPull } = await createFixture();
    const startMs = Date.now();

    const { createdAt } = findPayload(await cloneAndPull(), "project");

    expect(Date.parse(createdAt)).toBeGreaterThanOrEqual(startMs);
  });

  test("a pull returns the project after its contents", async () => {
    const { owner, addRecord, cloneAndPull } = await createFixture();
    await addRecord("fileItem", { userId: owner.id });

    expect((await cloneAndPull()).at(-1).entity).toBe("project");
  });

  test("remaps every reference", async () => {
    const { boreLogId, rod, addRecord, cloneAndPull } = await createFixture();
    const utilityId = await addRecord("utility");
    await addRecord("crossing", { boreLogId, utilityId });
    await addRecord("waypoint", { parentId: boreLogId, rodId: rod.payload.id });
    await addRecord("photo", { parentId: utilityId });

    const records = await cloneAndPull();

    const getId = (entity) => findPayload(records, entity).id;
    expect(
      Object.fromEntries(records.map(({ entity, payload }) => [entity, payload])),
    ).toMatchObject({
      rod: { projectId: getId("project"), boreLogId: getId("boreLog") },
      crossing: { boreLogId: getId("boreLog"), utilityId: getId("utility") },
      waypoint: { parentId: getId("boreLog"), rodId: getId("rod") },
      photo: { parentId: getId("utility"), remoteKey: `${getId("project")}/${getId("photo")}` },
    });
  });

  test("a waypoint whose rod is deleted gets a null rodId", async () => {
    const { boreLogId, addRecord, cloneAndPull } = await createFixture();
    const rodId = await addRecord("rod", { boreLogId, deleted: true });
    await addRecord("waypoint", { parentId: boreLogId, rodId });

    expect(findPayload(await cloneAndPull(), "waypoint").rodId).toBeNull();
  });

  test("keeps unknown fields", async () => {
    const { addRecord, cloneAndPull } = await createFixture();
    await addRecord("tieIn", { splice: { fiberCounts: [12, 24] } });

    expect(findPayload(await cloneAndPull(), "tieIn").splice).toEqual({ fiberCounts: [12, 24] });
  });

  test("puts project files in a folder of the recipient's, named after the project", async () => {
    const { owner, recipient, addRecord, cloneAndPull } = await createFixture();
    await addRecord("fileItem", { userId: owner.id });

    const records = await cloneAndPull();

    const folder = findPayload(records, "folder");
    expect(folder).toMatchObject({
      name: "Elm Street fiber",
      userId: recipient.id,
      parentId: null,
    });
    expect(findPayload(records, "fileItem")).toMatchObject({
      userId: recipient.id,
      folderId: folder.id,
    });
  });

  test("copies a project of several megabytes whole", async () => {
    const { owner, buildRod, cloneAndPull } = await createFixture();
    await owner.pushRecords(
      ...Array.from({ length: 299 }, () => buildRod({ notes: "x".repeat(10_000) })),
    );

    const records = await cloneAndPull();

    const { id } = findPayload(records, "boreLog");
    expect(records.filter(({ payload }) => payload.boreLogId === id)).toHaveLength(300);
  });

  test("the copy has no links", async () => {
    const { recipient, token } = await createFixture();

    const copyId = await recipient.cloneShare(token);

    expect((await recipient.sendRequest(`GET /projects/${copyId}/shares`)).body.shares).toEqual([]);
  });

  test("an overwritten value of the copy is in its history", async () => {
    const { recipient, cloneAndPull } = await createFixture();
    const rod = { entity: "rod", payload: findPayload(await cloneAndPull(), "rod") };

    await recipient.pushRecord(editRecord(rod, { depthIn: 42 }));

    expect((await recipient.listVersions(rod)).map(({ payload }) => payload.depthIn)).toEqual([
      42, 30,
    ]);
  });

  test("deleting every record of the copy leaves the source unchanged", async () => {
    const { owner, recipient, addRecord, cloneAndPull } = await createFixture();
    await addRecord("fileItem", { userId: owner.id });
    const sourceRecords = (await owner.pullPage()).records;
    const deletions = (await cloneAndPull()).map((record) => editRecord(record, { deleted: true }));

    const results = await recipient.pushRecords(...deletions);

    expect(results.map(({ status }) => status)).toEqual(Array(5).fill("applied"));
    expect((await owner.pullPage()).records).toEqual(sourceRecords);
  });

  test("concurrent retries make one copy", async () => {
    const { recipient, token } = await createFixture();
    const copyId = randomUUID();

    await Promise.all(Array.from({ length: 12 }, () => recipient.cloneShare(token, copyId)));

    expect(listEntities((await recipient.pullPage()).records)).toEqual([
      "boreLog",
      "project",
      "rod",
    ]);
  });

  test.each([
    ["the source project", ({ projectId }) => projectId],
    ["a rod", ({ rod }) => rod.payload.id],
    ["another user's copy", ({ owner, token }) => owner.cloneShare(token)],
    [
      "the user's copy of another project",
      async ({ owner, recipient, addOtherProject }) =>
        recipient.cloneShare((await owner.createShare(await addOtherProject())).token),
    ],
    ["another company's project", async () => (await createProjectFixture(server)).projectId],
    [
      "a bore that has yet to be pushed",
      async ({ addRecord }) => {
        const boreLogId = randomUUID();
        await addRecord("rod", { boreLogId });
        return boreLogId;
      },
    ],
  ])("answers the id of %s with 409", async (_name, getUsedId) => {
    const fixture = await createFixture();
    const body = { projectId: await getUsedId(fixture) };

    const reply = await fixture.recipient.sendRequest(`POST /shares/${fixture.token}/clone`, {
      body,
    });

    expect(reply).toMatchObject({ status: 409, body: { code: "conflict" } });
  });
});
