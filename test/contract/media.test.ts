import { createMediaClient } from "../support/server/media-requests";
import { buildRecord, editRecord } from "../support/server/record-builders";
import { createProjectFixture, describeContract, signInNewUser } from "./contract-servers";

const PENDING_REPLY = { status: 404, body: { code: "media_pending" } };
const NOT_FOUND_REPLY = { status: 404, body: { code: "not_found" } };

describeContract((server) => {
  /** Stores a project with a photo record of 5 bytes. */
  async function createFixture() {
    const fixture = await createProjectFixture(server);
    async function addRecord(entity, fields = {}) {
      const record = buildRecord(entity, { projectId: fixture.projectId, sizeBytes: 5, ...fields });
      await fixture.owner.pushRecord(record);
      return record;
    }
    const photo = await addRecord("photo", {
      parentType: "bore",
      parentId: fixture.bore.payload.id,
    });
    return { ...fixture, ...createMediaClient(server.url, fixture.owner), photo, addRecord };
  }

  test("confirms an upload with its key and size", async () => {
    const { photo, putMedia } = await createFixture();

    expect(await putMedia(photo, "hello")).toEqual({
      status: 200,
      body: { key: photo.payload.remoteKey, sizeBytes: 5 },
    });
  });

  test("lists the records whose bytes are missing", async () => {
    const { owner, photo, addRecord, putMedia } = await createFixture();
    const missingId = (await addRecord("photo")).payload.id;
    await putMedia(photo, "hello");

    const reply = await owner.sendRequest("POST /sync/missing-media", {
      body: { recordIds: [photo.payload.id, missingId] },
    });

    expect(reply.body).toEqual({ recordIds: [missingId] });
  });

  test("serves the bytes to a member as an attachment", async () => {
    const { photo, putMedia, addMember } = await createFixture();
    await putMedia(photo, "<svg>", { "content-type": "image/svg+xml" });

    const reply = await createMediaClient(server.url, await addMember()).getMedia(photo);

    expect(reply.body).toBe("<svg>");
    expect(reply.headers).toMatchObject({
      "content-type": "application/octet-stream",
      "content-length": "5",
      "content-disposition": "attachment",
      "x-content-type-options": "nosniff",
    });
  });

  test.each(["application/json", "text/plain", "application/x-www-form-urlencoded"])(
    "stores a body of type %s unparsed",
    async (contentType) => {
      const { photo, putMedia, getMedia } = await createFixture();

      await putMedia(photo, "{a=%}", { "content-type": contentType });

      expect((await getMedia(photo)).body).toBe("{a=%}");
    },
  );

  test("stores a chunked body", async () => {
    const { photo, putMedia, getMedia } = await createFixture();

    await putMedia(photo, [Buffer.from("he"), Buffer.from("llo")]);

    expect((await getMedia(photo)).body).toBe("hello");
  });

  test("stores an empty file", async () => {
    const { owner, addRecord, putMedia, getMedia } = await createFixture();
    const file = await addRecord("fileItem", { userId: owner.id, sizeBytes: 0 });

    await putMedia(file, "");

    expect(await getMedia(file)).toMatchObject({ status: 200, body: "" });
  });

  test("answers media_pending before the upload", async () => {
    const { photo, getMedia } = await createFixture();

    expect(await getMedia(photo)).toMatchObject(PENDING_REPLY);
  });

  test("keeps the first bytes when an upload is repeated", async () => {
    const { photo, putMedia, getMedia } = await createFixture();
    await putMedia(photo, "first");

    expect((await putMedia(photo, "other")).status).toBe(200);
    expect((await getMedia(photo)).body).toBe("first");
  });

  test.each([
    ["a short body", () => "hell", 400, "size_mismatch"],
    ["a long body", () => "hello!", 400, "size_mismatch"],
    ["a short chunked body", () => [Buffer.from("hell")], 400, "size_mismatch"],
    ["a long chunked body", () => [Buffer.from("hello"), Buffer.from("!")], 400, "size_mismatch"],
    ["a body over 50 MB", () => "x".repeat(52_428_801), 413, "payload_too_large"],
    [
      "a chunked body over 50 MB",
      () => Array(51).fill(Buffer.alloc(2 ** 20)),
      413,
      "payload_too_large",
    ],
  ])("refuses %s and stores nothing", async (_name, buildBody, status, code) => {
    const { photo, putMedia, getMedia } = await createFixture();

    expect(await putMedia(photo, buildBody())).toMatchObject({ status, body: { code } });
    expect(await getMedia(photo)).toMatchObject(PENDING_REPLY);
  });

  test("transfers the bytes of a deleted record, so that it can be restored", async () => {
    const { owner, photo, putMedia, getMedia } = await createFixture();
    await owner.pushRecord(editRecord(photo, { deleted: true }));

    await putMedia(photo, "hello");

    expect((await getMedia(photo)).body).toBe("hello");
  });

  test("refuses an upload before its record is pushed", async () => {
    const { projectId, putMedia } = await createFixture();
    const photo = buildRecord("photo", { projectId, sizeBytes: 5 });

    expect(await putMedia(photo, "hello")).toMatchObject(NOT_FOUND_REPLY);
  });

  test.each([
    ["another prefix", ({ owner, photo }) => `${owner.id}/${photo.payload.id}`],
    ["no prefix", ({ photo }) => photo.payload.id],
    ["a file name in place of the id", ({ projectId }) => `${projectId}/plan.pdf`],
  ])("refuses a key with %s", async (_name, buildKey) => {
    const fixture = await createFixture();
    const photo = editRecord(fixture.photo, { remoteKey: buildKey(fixture) });

    expect(await fixture.putMedia(photo, "hello")).toMatchObject(NOT_FOUND_REPLY);
  });

  test("refuses the key of an entity that has no media", async () => {
    const { owner, projectId, rod, putMedia } = await createFixture();
    const keyedRod = editRecord(rod, { remoteKey: `${projectId}/${rod.payload.id}`, sizeBytes: 5 });
    await owner.pushRecord(keyedRod);

    expect(await putMedia(keyedRod, "hello")).toMatchObject(NOT_FOUND_REPLY);
  });

  test("requires a session", async () => {
    const { photo } = await createFixture();
    const { putMedia, getMedia } = createMediaClient(server.url, { sessionToken: "unknown" });

    expect((await putMedia(photo, "hello")).status).toBe(401);
    expect((await getMedia(photo)).status).toBe(401);
  });

  test.each([
    ["a colleague", ({ addColleague }) => addColleague()],
    ["another company's user", () => signInNewUser(server)],
    [
      "a former member",
      async ({ addMember, projectId }) => {
        const member = await addMember();
        await server.unassignProject(projectId, member.id);
        return member;
      },
    ],
  ])("hides a key from %s", async (_name, signIn) => {
    const fixture = await createFixture();
    await fixture.putMedia(fixture.photo, "hello");
    const { putMedia, getMedia } = createMediaClient(server.url, await signIn(fixture));

    expect(await getMedia(fixture.photo)).toMatchObject(NOT_FOUND_REPLY);
    expect(await putMedia(fixture.photo, "hello")).toMatchObject(NOT_FOUND_REPLY);
  });

  test("shows a private file to members only once it joins their project", async () => {
    const { owner, projectId, addRecord, addMember, putMedia } = await createFixture();
    const file = await addRecord("fileItem", { userId: owner.id, projectId: null });
    await putMedia(file, "hello");
    const { getMedia } = createMediaClient(server.url, await addMember());
    expect(await getMedia(file)).toMatchObject(NOT_FOUND_REPLY);

    await owner.pushRecord(editRecord(file, { projectId }));

    expect((await getMedia(file)).body).toBe("hello");
  });

  describe("a cloned photo", () => {
    async function createClone(source) {
      const { token } = await source.owner.createShare(source.projectId);
      const owner = await signInNewUser(server, { companyId: source.owner.companyId });
      const projectId = await owner.cloneShare(token);
      const photo = (await owner.pullPage()).records.find(({ entity }) => entity === "photo");
      return { ...createMediaClient(server.url, owner), owner, projectId, photo };
    }

    test("serves bytes that arrive later", async () => {
      const source = await createFixture();
      const { photo, getMedia } = await createClone(source);
      expect(await getMedia(photo)).toMatchObject(PENDING_REPLY);

      await source.putMedia(source.photo, "hello");

      expect((await getMedia(photo)).body).toBe("hello");
    });

    test("serves the original's bytes as a clone of a clone", async () => {
      const source = await createFixture();
      await source.putMedia(source.photo, "hello");

      const { photo, getMedia } = await createClone(await createClone(source));

      expect((await getMedia(photo)).body).toBe("hello");
    });

    test("serves the bytes after the source is deleted", async () => {
      const source = await createFixture();
      await source.putMedia(source.photo, "hello");
      const { photo, getMedia } = await createClone(source);

      await source.owner.pushRecord(editRecord(source.photo, { deleted: true }));

      expect((await getMedia(photo)).body).toBe("hello");
    });

    test("is read-only", async () => {
      const source = await createFixture();
      const { photo, putMedia } = await createClone(source);

      expect(await putMedia(photo, "hello")).toMatchObject({
        status: 409,
        body: { code: "conflict" },
      });
      expect(await source.getMedia(source.photo)).toMatchObject(PENDING_REPLY);
    });
  });
});
