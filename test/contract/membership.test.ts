import { toItem } from "../support/server/api-session";
import { buildRecord, editRecord } from "../support/server/record-builders";
import { createProjectFixture, describeContract, FORBIDDEN_RESULT } from "./contract-servers";

describeContract((server) => {
  async function createFormerMemberFixture() {
    const fixture = await createProjectFixture(server);
    const formerMember = await fixture.addMember();
    await server.unassignProject(fixture.projectId, formerMember.id);
    return { ...fixture, formerMember };
  }

  test("sends the whole project to a new member whose cursor was past it", async () => {
    const { projectId, addColleague } = await createProjectFixture(server);
    const colleague = await addColleague();
    const { cursor } = await colleague.pullPage();

    await server.assignProject(projectId, colleague.id);

    const { records } = await colleague.pullPage({ since: cursor });
    expect(records.map(({ entity }) => entity)).toEqual([
      "projectMember",
      "project",
      "boreLog",
      "rod",
    ]);
  });

  test("sends a projectMember record to its user only", async () => {
    const { owner, addMember } = await createProjectFixture(server);
    await addMember();

    const { records } = await owner.pullPage();

    expect(records.map(({ entity }) => entity)).toEqual(["project", "boreLog", "rod"]);
  });

  test("changes nothing when an assignment is repeated", async () => {
    const { projectId, addMember } = await createProjectFixture(server);
    const member = await addMember();
    const { cursor } = await member.pullPage();

    await server.assignProject(projectId, member.id);

    expect((await member.pullPage({ since: cursor })).records).toEqual([]);
  });

  test("sends a former member only the deleted projectMember record", async () => {
    const { formerMember, projectId } = await createFormerMemberFixture();

    const { records } = await formerMember.pullPage();

    expect(records).toMatchObject([
      { entity: "projectMember", payload: { projectId, deleted: true } },
    ]);
  });

  test("forbids a former member's edit without returning the record", async () => {
    const { owner, formerMember, rod } = await createFormerMemberFixture();

    const result = await formerMember.pushRecord(editRecord(rod, { depthIn: 44 }));

    expect(result).toMatchObject(FORBIDDEN_RESULT);
    expect(result.record).toBeUndefined();
    expect(await owner.pullPayload(rod)).toEqual(rod.payload);
  });

  test("keeps a former member's repeated item in the history once", async () => {
    const { owner, formerMember, buildRod } = await createFormerMemberFixture();
    const item = toItem(buildRod());

    await formerMember.pushItems([item]);
    await formerMember.pushItems([item]);

    expect(await owner.listVersions(item)).toMatchObject([
      { status: "rejected", payload: item.payload },
    ]);
  });

  test("does not keep a former member's invalid work", async () => {
    const { owner, formerMember, rod } = await createFormerMemberFixture();

    await formerMember.pushRecord(editRecord(rod, { depthIn: 1201 }));

    expect(await owner.listVersions(rod)).toMatchObject([{ status: "applied" }]);
  });

  test("applies a forbidden item once its author is assigned again", async () => {
    const { owner, formerMember, projectId, buildRod } = await createFormerMemberFixture();
    const item = toItem(buildRod());
    await formerMember.pushItems([item]);
    await server.assignProject(projectId, formerMember.id);

    await formerMember.pushItems([item]);

    expect(await owner.pullPayload(item)).toEqual(item.payload);
  });

  test("accepts a former member's time entry for the project", async () => {
    const { formerMember, projectId } = await createFormerMemberFixture();
    const entry = buildRecord("timeEntry", { userId: formerMember.id, projectId });

    expect((await formerMember.pushRecord(entry)).status).toBe("applied");
  });
});
