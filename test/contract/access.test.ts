import { randomUUID } from "node:crypto";

import { toItem } from "../support/server/api-session";
import { buildRecord, editRecord } from "../support/server/record-builders";
import {
  createProjectFixture,
  describeContract,
  FORBIDDEN_RESULT,
  signInNewUser,
} from "./contract-servers";

describeContract((server) => {
  describe.each(["a colleague", "another company's user"])("%s", (relation) => {
    async function createFixture() {
      const fixture = await createProjectFixture(server);
      const user = await (relation === "a colleague"
        ? fixture.addColleague()
        : signInNewUser(server));
      return { ...fixture, user };
    }

    test("pulls nothing of the project", async () => {
      const { user } = await createFixture();

      expect((await user.pullPage()).records).toEqual([]);
    });

    test("cannot add a record to the project", async () => {
      const { user, buildRod } = await createFixture();

      expect(await user.pushRecord(buildRod())).toMatchObject(FORBIDDEN_RESULT);
    });

    test("cannot reach a record by using its id in their own project", async () => {
      const { user, owner, rod } = await createFixture();
      const project = buildRecord("project", { ownerId: user.id });

      const [, result] = await user.pushRecords(
        project,
        editRecord(rod, { projectId: project.payload.id }),
      );

      expect(result).toMatchObject(FORBIDDEN_RESULT);
      expect(result.record).toBeUndefined();
      expect(await owner.pullPayload(rod)).toEqual(rod.payload);
    });

    test("cannot read a record by repeating an item id", async () => {
      const { user, rod } = await createFixture();
      await user.pushItems([toItem(buildRecord("folder", { userId: user.id }), "item-1")]);

      const [result] = await user.pushItems([toItem(editRecord(rod, {}), "item-1")]);

      expect(result.record).toBeUndefined();
    });

    test("cannot become the project's owner", async () => {
      const { user, project } = await createFixture();

      const result = await user.pushRecord(editRecord(project, { ownerId: user.id }));

      expect(result).toMatchObject(FORBIDDEN_RESULT);
    });

    test.each(["fileItem", "timeEntry"] as const)(
      "cannot move a %s into the project",
      async (entity) => {
        const { user, projectId } = await createFixture();
        const record = buildRecord(entity, { userId: user.id });

        const [, result] = await user.pushRecords(record, editRecord(record, { projectId }));

        expect(result).toMatchObject(FORBIDDEN_RESULT);
      },
    );

    test("gets 404 for a record's versions", async () => {
      const { user, rod } = await createFixture();

      const reply = await user.sendRequest(`GET /records/${rod.payload.id}/versions`);

      expect(reply).toMatchObject({ status: 404, body: { code: "not_found" } });
    });
  });

  describe("a member", () => {
    test("cannot write the project record", async () => {
      const { project, addMember } = await createProjectFixture(server);
      const member = await addMember();

      const result = await member.pushRecord(editRecord(project, { deleted: true }));

      expect(result).toMatchObject({ ...FORBIDDEN_RESULT, record: project.payload });
    });

    test("can edit another user's project file", async () => {
      const { owner, projectId, addMember } = await createProjectFixture(server);
      const member = await addMember();
      const file = buildRecord("fileItem", { userId: owner.id, projectId });
      await owner.pushRecord(file);

      await member.pushRecord(editRecord(file, { name: "permit.pdf" }));

      expect(await owner.pullPayload(file)).toMatchObject({ name: "permit.pdf" });
    });

    test("sees only the versions of a file since it joined the project", async () => {
      const { owner, projectId, addMember } = await createProjectFixture(server);
      const member = await addMember();
      const file = buildRecord("fileItem", { userId: owner.id });
      await owner.pushRecord(file);

      await owner.pushRecord(editRecord(file, { projectId }));

      expect(await member.pullPayload(file)).toMatchObject({ projectId });
      expect(await member.listVersions(file)).toMatchObject([{ payload: { projectId } }]);
    });

    test.each(["folder", "timeEntry", "fileItem"] as const)(
      "has no access to another user's private %s",
      async (entity) => {
        const { owner, projectId, addMember } = await createProjectFixture(server);
        const member = await addMember();
        const record = buildRecord(entity, {
          userId: owner.id,
          projectId: entity === "fileItem" ? null : projectId,
        });
        await owner.pushRecord(record);

        expect(await member.pullPayload(record)).toBeUndefined();
        expect(await member.pushRecord(editRecord(record, { projectId }))).toMatchObject(
          FORBIDDEN_RESULT,
        );
      },
    );

    test.each(["project", "folder", "timeEntry", "fileItem"] as const)(
      "cannot create a %s for another user",
      async (entity) => {
        const { owner, projectId, addMember } = await createProjectFixture(server);
        const member = await addMember();
        const record = buildRecord(entity, { projectId, userId: owner.id, ownerId: owner.id });

        expect(await member.pushRecord(record)).toMatchObject(FORBIDDEN_RESULT);
      },
    );
  });

  test("forbids a record of an unknown project", async () => {
    const user = await signInNewUser(server);
    const bore = buildRecord("boreLog", { projectId: randomUUID() });

    expect(await user.pushRecord(bore)).toMatchObject(FORBIDDEN_RESULT);
  });

  test("forbids a pushed projectMember record", async () => {
    const { owner, projectId } = await createProjectFixture(server);
    const { payload } = buildRecord("folder", { projectId, userId: owner.id });

    expect(await owner.pushRecord({ entity: "projectMember", payload })).toMatchObject(
      FORBIDDEN_RESULT,
    );
  });
});
