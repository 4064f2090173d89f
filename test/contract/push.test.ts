import { ENTITIES } from "@rodbook/domain";

import { toItem } from "../support/server/api-session";
import { buildRecord, editRecord } from "../support/server/record-builders";
import { buildInvalidResult, createProjectFixture, describeContract } from "./contract-servers";

const getFutureTimestamp = (minuteCount: number) =>
  new Date(Date.now() + minuteCount * 60_000).toISOString();

describeContract((server) => {
  test.each(ENTITIES.filter((entity) => entity !== "projectMember"))(
    "stores a %s exactly as it was sent",
    async (entity) => {
      const { owner, projectId } = await createProjectFixture(server);
      const record = buildRecord(entity, {
        projectId,
        userId: owner.id,
        ownerId: owner.id,
        futureField: [1.5],
      });

      const results = await owner.pushItems([toItem(record, "item-1")]);

      expect(results).toEqual([{ id: "item-1", status: "applied" }]);
      expect(await owner.pullPayload(record)).toEqual(record.payload);
    },
  );

  test.each([
    ["an older", "2025-06-02T13:59:59.999Z"],
    ["an equal", "2025-06-02T14:00:00.000Z"],
  ])("supersedes %s updatedAt and returns the stored record", async (_name, updatedAt) => {
    const { owner, rod } = await createProjectFixture(server);

    const result = await owner.pushRecord(editRecord(rod, { depthIn: 99, updatedAt }));

    expect(result).toMatchObject({ status: "superseded", record: rod.payload });
    expect(await owner.pullPayload(rod)).toEqual(rod.payload);
  });

  test("keeps the stored keys that a payload omits", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const rod = buildRod({ notes: "Clay", futureField: 7 });
    await owner.pushRecord(rod);

    const result = await owner.pushRecord(
      editRecord(rod, { depthIn: null, notes: undefined, futureField: undefined }),
    );

    expect(result.record).toMatchObject({ depthIn: null, notes: "Clay", futureField: 7 });
    expect(await owner.pullPayload(rod)).toEqual(result.record);
  });

  test("rejects a payload that is invalid together with the kept keys", async () => {
    const { owner } = await createProjectFixture(server);
    const entry = buildRecord("timeEntry", { userId: owner.id, start: "06:00", end: "14:30" });
    await owner.pushRecord(entry);

    const result = await owner.pushRecord(editRecord(entry, { start: "15:00", end: undefined }));

    expect(result).toMatchObject(buildInvalidResult("end"));
  });

  test("applies several versions of one record in order", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const firstVersion = buildRod();
    const secondVersion = editRecord(firstVersion, { depthIn: 31 });
    const thirdVersion = editRecord(secondVersion, { deleted: true });

    const results = await owner.pushRecords(
      firstVersion,
      secondVersion,
      thirdVersion,
      firstVersion,
    );

    expect(results.map(({ status }) => status)).toEqual([
      "applied",
      "applied",
      "applied",
      "superseded",
    ]);
    expect(await owner.pullPayload(firstVersion)).toEqual(thirdVersion.payload);
  });

  test("answers a repeated item with its first status and the current record", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const rod = buildRod();
    await owner.pushItems([toItem(rod, "item-1"), toItem(editRecord(rod, { depthIn: 31 }))]);

    const [result] = await owner.pushItems([toItem(rod, "item-1")]);

    expect(result).toMatchObject({ status: "applied", record: { depthIn: 31 } });
  });

  test("writes an item once when it is repeated within and across concurrent batches", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const item = toItem(buildRod());

    await Promise.all([owner.pushItems([item, item]), owner.pushItems([item])]);

    expect(await owner.listVersions(item)).toHaveLength(1);
  });

  test("evaluates a rejected item id again", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    await owner.pushItems([toItem(buildRod({ depthIn: 1201 }), "item-1")]);

    const [result] = await owner.pushItems([toItem(buildRod(), "item-1")]);

    expect(result.status).toBe("applied");
  });

  test("keeps the item ids of two users apart", async () => {
    const { owner, buildRod, addMember } = await createProjectFixture(server);
    const member = await addMember();
    await owner.pushItems([toItem(buildRod(), "item-1")]);
    const rod = buildRod();

    await member.pushItems([toItem(rod, "item-1")]);

    expect(await owner.pullPayload(rod)).toEqual(rod.payload);
  });

  test("keeps item ids apart that differ only in special characters", async () => {
    const { owner, buildRod } = await createProjectFixture(server);

    for (const id of ["a", "a\0", "a\\u0000", "a\ud83d", "a\ud83e", 'a",}', "NULL"]) {
      const item = toItem(buildRod(), id);
      await owner.pushItems([item]);

      expect(await owner.pushItems([item])).toEqual([{ id, status: "applied" }]);
      expect(await owner.listVersions(item)).toHaveLength(1);
    }
  });

  test("keeps an updatedAt that is 4 minutes ahead", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const rod = buildRod({ updatedAt: getFutureTimestamp(4) });

    await owner.pushRecord(rod);

    expect(await owner.pullPayload(rod)).toEqual(rod.payload);
  });

  test("replaces an updatedAt that is 6 minutes ahead with the server time", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const startMs = Date.now();

    const { record } = await owner.pushRecord(buildRod({ updatedAt: getFutureTimestamp(6) }));

    expect(Date.parse(record!.updatedAt)).toBeGreaterThanOrEqual(startMs);
    expect(Date.parse(record!.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  test("sets a replaced updatedAt 1 ms after a stored one that is ahead", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const rod = buildRod({ updatedAt: getFutureTimestamp(4) });
    await owner.pushRecord(rod);

    const { record } = await owner.pushRecord(
      editRecord(rod, { updatedAt: "9999-12-31T23:59:59.999Z" }),
    );

    expect(Date.parse(record!.updatedAt) - Date.parse(rod.payload.updatedAt)).toBe(1);
  });

  test("stores a rod in a deleted bore of a deleted project", async () => {
    const { owner, project, bore, buildRod, addMember } = await createProjectFixture(server);
    const member = await addMember();
    await owner.pushRecords(
      editRecord(bore, { deleted: true }),
      editRecord(project, { deleted: true }),
    );
    const rod = buildRod();

    await member.pushRecord(rod);

    expect(await owner.pullPayload(rod)).toEqual(rod.payload);
  });

  test("lists applied and superseded versions, newest first", async () => {
    const { owner, rod, addMember } = await createProjectFixture(server);
    const member = await addMember();
    await member.pushRecords(editRecord(rod, { depthIn: 31 }), editRecord(rod, { depthIn: 32 }));

    expect(await owner.listVersions(rod)).toMatchObject([
      { status: "superseded", userName: "Crew Locator", payload: { depthIn: 32 } },
      { status: "applied", userName: "Crew Locator", payload: { depthIn: 31 } },
      { status: "applied", userName: "Crew Foreman", payload: { depthIn: 30 } },
    ]);
  });
});
