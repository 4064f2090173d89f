import { randomUUID } from "node:crypto";

import { editRecord } from "../support/server/record-builders";
import { createProjectFixture, describeContract } from "./contract-servers";

const LINK_INVALID = {
  status: 410,
  body: { code: "link_invalid", message: "This link is no longer valid." },
};

describeContract((server) => {
  async function createFixture() {
    const fixture = await createProjectFixture(server);
    return { ...fixture, share: await fixture.owner.createShare(fixture.projectId) };
  }

  test("a link is the public URL with a token of 21 letters and digits", async () => {
    const { share } = await createFixture();

    expect(share.token).toMatch(/^[0-9A-Za-z]{21}$/);
    expect(share.url).toBe(`https://rodbook.test/s/${share.token}`);
  });

  test("a link expires in 7 days", async () => {
    const { share } = await createFixture();

    expect((Date.parse(share.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7);
  });

  test("lists only the project's active links, without their tokens", async () => {
    const { owner, projectId, share, addOtherProject } = await createFixture();
    await owner.createShare(await addOtherProject());
    await server.expireShare((await owner.createShare(projectId)).id);
    await owner.sendRequest(`DELETE /shares/${(await owner.createShare(projectId)).id}`);

    const { body } = await owner.sendRequest(`GET /projects/${projectId}/shares`);

    expect(body).toEqual({ shares: [{ id: share.id, expiresAt: share.expiresAt }] });
  });

  test("a repeated revocation succeeds", async () => {
    const { owner, share } = await createFixture();
    await owner.sendRequest(`DELETE /shares/${share.id}`);

    expect((await owner.sendRequest(`DELETE /shares/${share.id}`)).status).toBe(204);
  });

  test("creates no link for a deleted project", async () => {
    const { owner, project, projectId } = await createFixture();
    await owner.pushRecord(editRecord(project, { deleted: true }));

    expect((await owner.sendRequest(`POST /projects/${projectId}/shares`)).status).toBe(404);
  });

  test("creates no link for another entity that has an ownerId", async () => {
    const { owner, bore } = await createFixture();
    await owner.pushRecord(editRecord(bore, { ownerId: owner.id }));

    expect((await owner.sendRequest(`POST /projects/${bore.payload.id}/shares`)).status).toBe(404);
  });

  test.each(["A".repeat(21), "short", "%00"])("the unknown token %s gets 410", async (token) => {
    const { owner } = await createFixture();

    expect(await owner.sendRequest(`GET /shares/${token}`)).toMatchObject(LINK_INVALID);
  });

  describe.each([
    ["a revoked link", ({ owner, share }) => owner.sendRequest(`DELETE /shares/${share.id}`)],
    ["an expired link", ({ share }) => server.expireShare(share.id)],
    [
      "a deleted project's link",
      ({ owner, project }) => owner.pushRecord(editRecord(project, { deleted: true })),
    ],
  ])("%s", (_name, invalidateLink) => {
    test("has no preview", async () => {
      const fixture = await createFixture();
      const recipient = await fixture.addColleague();
      await invalidateLink(fixture);

      const reply = await recipient.sendRequest(`GET /shares/${fixture.share.token}`);

      expect(reply).toMatchObject(LINK_INVALID);
    });

    test("makes no copy", async () => {
      const fixture = await createFixture();
      const recipient = await fixture.addColleague();
      await invalidateLink(fixture);

      const reply = await recipient.sendRequest(`POST /shares/${fixture.share.token}/clone`, {
        body: { projectId: randomUUID() },
      });

      expect(reply).toMatchObject(LINK_INVALID);
      expect((await recipient.pullPage()).records).toEqual([]);
    });

    test("still confirms the retry of an earlier clone", async () => {
      const fixture = await createFixture();
      const recipient = await fixture.addColleague();
      const copyId = await recipient.cloneShare(fixture.share.token);
      await invalidateLink(fixture);

      expect(await recipient.cloneShare(fixture.share.token, copyId)).toBe(copyId);
    });
  });
});
