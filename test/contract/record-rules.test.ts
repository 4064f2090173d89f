import { randomUUID } from "node:crypto";

import { buildRecord, editRecord } from "../support/server/record-builders";
import { buildInvalidResult, createProjectFixture, describeContract } from "./contract-servers";

describeContract((server) => {
  test.each([
    ["project", "ownerId", randomUUID()],
    ["project", "clonedFromId", randomUUID()],
    ["rod", "projectId", randomUUID()],
    ["rod", "boreLogId", randomUUID()],
    ["crossing", "utilityId", randomUUID()],
    ["waypoint", "parentId", randomUUID()],
    ["photo", "parentType", "vault"],
    ["photo", "remoteKey", "other/key"],
    ["photo", "sizeBytes", 1],
    ["folder", "parentId", randomUUID()],
    ["fileItem", "projectId", randomUUID()],
    ["timeEntry", "userId", randomUUID()],
    ["signOff", "signerName", "Crew Locator"],
  ] as const)("rejects a change of %s.%s", async (entity, field, value) => {
    const { owner, projectId } = await createProjectFixture(server);
    const record = buildRecord(entity, { projectId, userId: owner.id, ownerId: owner.id });
    await owner.pushRecord(record);

    const result = await owner.pushRecord(editRecord(record, { [field]: value }));

    expect(result).toMatchObject({ ...buildInvalidResult(field), record: record.payload });
  });

  test.each([
    ["fileItem", "folderId", randomUUID],
    ["waypoint", "rodId", randomUUID],
    ["timeEntry", "projectId", () => null],
    ["signOff", "deleted", () => true],
  ] as const)("accepts a change of %s.%s", async (entity, field, createValue) => {
    const { owner, projectId } = await createProjectFixture(server);
    const record = buildRecord(entity, { projectId, userId: owner.id });
    const editedRecord = editRecord(record, { [field]: createValue() });
    await owner.pushRecord(record);

    await owner.pushRecord(editedRecord);

    expect(await owner.pullPayload(record)).toEqual(editedRecord.payload);
  });

  test("rejects a change of entity", async () => {
    const { owner, projectId, rod } = await createProjectFixture(server);

    const result = await owner.pushRecord(
      buildRecord("utility", { projectId, id: rod.payload.id }),
    );

    expect(result).toMatchObject(buildInvalidResult("entity"));
  });

  test("rejects a new project with a clonedFromId", async () => {
    const { owner, projectId } = await createProjectFixture(server);
    const project = buildRecord("project", { ownerId: owner.id, clonedFromId: projectId });

    expect(await owner.pushRecord(project)).toMatchObject(buildInvalidResult("clonedFromId"));
  });

  test.each(["photo", "fileItem"] as const)(
    "rejects a %s with another record's key",
    async (entity) => {
      const { owner, projectId } = await createProjectFixture(server);
      const remoteKey = `${projectId}/${randomUUID()}`;
      const record = buildRecord(entity, { projectId, userId: owner.id, remoteKey });

      expect(await owner.pushRecord(record)).toMatchObject(buildInvalidResult("remoteKey"));
    },
  );

  test("accepts the user's key prefix on a file that joined a project before its first push", async () => {
    const { owner, projectId } = await createProjectFixture(server);
    const file = editRecord(buildRecord("fileItem", { userId: owner.id }), { projectId });

    expect((await owner.pushRecord(file)).status).toBe("applied");
  });

  test("leaves a file's project set after a later null", async () => {
    const { owner, projectId } = await createProjectFixture(server);
    const file = buildRecord("fileItem", { userId: owner.id, projectId });
    await owner.pushRecord(file);

    const result = await owner.pushRecord(
      editRecord(file, { projectId: null, name: "permit.pdf" }),
    );

    expect(result).toMatchObject({ status: "applied", record: { projectId, name: "permit.pdf" } });
  });

  test("accepts a child before its parent", async () => {
    const { owner, projectId, buildRod } = await createProjectFixture(server);
    const bore = buildRecord("boreLog", { projectId });

    const rodResult = await owner.pushRecord(buildRod({ boreLogId: bore.payload.id }));
    const boreResult = await owner.pushRecord(bore);

    expect([rodResult.status, boreResult.status]).toEqual(["applied", "applied"]);
  });

  test.each([
    ["rod", "boreLogId", "boreLog"],
    ["crossing", "utilityId", "utility"],
    ["photo", "parentId", "utility"],
    ["waypoint", "rodId", "rod"],
  ] as const)(
    "rejects a %s whose %s is in another project",
    async (entity, field, parentEntity) => {
      const { owner, projectId, addOtherProject } = await createProjectFixture(server);
      const parent = buildRecord(parentEntity, { projectId: await addOtherProject() });
      await owner.pushRecord(parent);

      const result = await owner.pushRecord(
        buildRecord(entity, { projectId, [field]: parent.payload.id }),
      );

      expect(result).toMatchObject(buildInvalidResult(field));
    },
  );

  test("rejects a parent in another project than its earlier child", async () => {
    const { owner, buildRod, addOtherProject } = await createProjectFixture(server);
    const bore = buildRecord("boreLog", { projectId: await addOtherProject() });
    await owner.pushRecord(buildRod({ boreLogId: bore.payload.id }));

    expect(await owner.pushRecord(bore)).toMatchObject(buildInvalidResult("id"));
  });

  test("rejects a parent of the wrong entity", async () => {
    const { owner, rod, buildRod } = await createProjectFixture(server);

    const result = await owner.pushRecord(buildRod({ boreLogId: rod.payload.id }));

    expect(result).toMatchObject(buildInvalidResult("boreLogId"));
  });

  test("rejects a file in another user's folder", async () => {
    const { owner, addColleague } = await createProjectFixture(server);
    const colleague = await addColleague();
    const folder = buildRecord("folder", { userId: colleague.id });
    await colleague.pushRecord(folder);
    const file = buildRecord("fileItem", { userId: owner.id, folderId: folder.payload.id });

    expect(await owner.pushRecord(file)).toMatchObject(buildInvalidResult("folderId"));
  });

  test("rejects a folder that is its own parent", async () => {
    const { owner } = await createProjectFixture(server);
    const id = randomUUID();
    const folder = buildRecord("folder", { id, parentId: id, userId: owner.id });

    expect(await owner.pushRecord(folder)).toMatchObject(buildInvalidResult("parentId"));
  });
});
