import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";

import { toItem } from "../support/server/api-session";
import { buildRecord, editRecord } from "../support/server/record-builders";
import {
  buildInvalidResult,
  createProjectFixture,
  describeContract,
  signInNewUser,
} from "./contract-servers";

const GZIP_HEADERS = { "content-encoding": "gzip" };
const TOO_LARGE = { status: 413, body: { code: "payload_too_large" } };

describeContract((server) => {
  test("applies 99 of 100 items when one depth is out of range", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const validRods = Array.from({ length: 97 }, () => buildRod());

    const results = await owner.pushRecords(
      buildRod({ depthIn: 1201 }),
      buildRod({ notes: "a\0" }),
      buildRod({ notes: "\ud83d" }),
      ...validRods,
    );

    expect(results[0]).toMatchObject(buildInvalidResult("depthIn"));
    expect(results.filter(({ status }) => status === "applied")).toHaveLength(99);
  });

  test("cleans NUL and unpaired surrogates from keys and values", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const rod = buildRod({
      notes: "a\0b 🚧 \\u0000",
      "ex\0tra": { "\udc00k": ["v\ud83d"] },
      "id\0": "x",
    });

    const { record } = await owner.pushRecord(rod);

    expect(record).toMatchObject({
      id: rod.payload.id,
      notes: "ab 🚧 \\u0000",
      extra: { k: ["v"] },
    });
    expect(await owner.pullPayload(rod)).toEqual(record);
  });

  test.each(["__proto__", "__pro\0to__"])("drops the key %j", async (key) => {
    const { owner, buildRod } = await createProjectFixture(server);
    const rod = buildRod({ extra: JSON.parse(`{${JSON.stringify(key)}:{"a":1},"b":2}`) });

    await owner.pushRecord(rod);

    expect((await owner.sendRequest("GET /sync/pull")).text).toContain('"extra":{"b":2}');
  });

  test("stores keys that are named like Object's methods", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const rod = buildRod({ constructor: { prototype: {} }, toJSON: 1, toString: null });

    await owner.pushRecord(rod);

    expect(JSON.stringify((await owner.listVersions(rod))[0].payload)).toBe(
      JSON.stringify(rod.payload),
    );
  });

  test.each([
    ["id", { id: "x".repeat(65) }],
    ["id", { id: 7 }],
    ["id", { recordId: randomUUID() }],
    ["entity", { entity: "constructor" }],
    ["op", { op: "patch" }],
    ["deleted", { op: "delete" }],
    ["payload", { payload: null }],
  ])("rejects only the item with a bad %s (case %#)", async (field, itemFields) => {
    const { owner, buildRod } = await createProjectFixture(server);

    const results = await owner.pushItems([
      { ...toItem(buildRod()), ...itemFields },
      toItem(buildRod()),
    ]);

    expect(results).toMatchObject([buildInvalidResult(field), { status: "applied" }]);
  });

  test("rejects only the item that is not an object", async () => {
    const { owner, buildRod } = await createProjectFixture(server);

    const results = await owner.pushItems([null, toItem(buildRod())]);

    expect(results).toMatchObject([{ id: "", status: "rejected" }, { status: "applied" }]);
  });

  test.each(["0000-01-01T00:00:00.000Z", "2025-02-30T00:00:00.000Z", "2025-06-30T23:59:60.000Z"])(
    "rejects the updatedAt %s",
    async (updatedAt) => {
      const { owner, buildRod } = await createProjectFixture(server);

      const result = await owner.pushRecord(buildRod({ updatedAt }));

      expect(result).toMatchObject(buildInvalidResult("updatedAt"));
    },
  );

  test("stores updatedAt with millisecond precision", async () => {
    const { owner, buildRod } = await createProjectFixture(server);

    const { record } = await owner.pushRecord(
      buildRod({ updatedAt: `2025-06-02T14:00:00.${"1".repeat(300)}Z` }),
    );

    expect(record?.updatedAt).toBe("2025-06-02T14:00:00.111Z");
  });

  test("ignores a projectId on a folder", async () => {
    const user = await signInNewUser(server);
    const folder = buildRecord("folder", { userId: user.id, projectId: "not a UUID" });

    expect((await user.pushRecord(folder)).status).toBe("applied");
  });

  test.each([
    [16, "applied"],
    [17, "rejected"],
    [100_000, "rejected"],
  ])("answers %i levels of nesting with %s", async (depth, expectedStatus) => {
    const { owner, rod } = await createProjectFixture(server);
    const nestedJson = "[".repeat(depth - 1) + "]".repeat(depth - 1);
    const body = JSON.stringify({ items: [toItem(editRecord(rod, { extra: "NESTED" }))] });

    const reply = await owner.sendRequest("POST /sync/push", {
      body: body.replace('"NESTED"', nestedJson),
    });

    expect(reply.body.results[0].status).toBe(expectedStatus);
  });

  test.each([
    [131_072, "applied"],
    [131_073, "rejected"],
  ])("answers a record of %i bytes with %s", async (sizeBytes, expectedStatus) => {
    const { owner, buildRod } = await createProjectFixture(server);
    const rod = buildRod({ padding: "" });
    rod.payload.padding = "x".repeat(sizeBytes - JSON.stringify(rod.payload).length);

    expect((await owner.pushRecord(rod)).status).toBe(expectedStatus);
  });

  test("rejects a record that exceeds the size limit together with the kept keys", async () => {
    const { owner, rod } = await createProjectFixture(server);
    const largeRod = editRecord(rod, { first: "x".repeat(100_000) });
    await owner.pushRecord(largeRod);

    const result = await owner.pushRecord(
      editRecord(largeRod, { first: undefined, second: "x".repeat(100_000) }),
    );

    expect(result).toMatchObject(buildInvalidResult("payload"));
  });

  test("rejects a record with 60,000 schema violations", async () => {
    const { owner, projectId } = await createProjectFixture(server);
    const signOff = buildRecord("signOff", { projectId, strokes: [Array(60_000).fill(0)] });

    expect(await owner.pushRecord(signOff)).toMatchObject(buildInvalidResult("strokes"));
  });

  test("accepts a gzipped push", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const body = gzipSync(JSON.stringify({ items: [toItem(buildRod())] }));

    const reply = await owner.sendRequest("POST /sync/push", { body, headers: GZIP_HEADERS });

    expect(reply.body.results).toMatchObject([{ status: "applied" }]);
  });

  test("answers 2,001 items with 413", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const items = Array.from({ length: 2_001 }, () => toItem(buildRod()));

    expect(await owner.sendRequest("POST /sync/push", { body: { items } })).toMatchObject(
      TOO_LARGE,
    );
  });

  test("answers a body that inflates past 10 MB with 413", async () => {
    const user = await signInNewUser(server);
    const body = gzipSync(`{"items":[]}${" ".repeat(10_485_760)}`);

    const reply = await user.sendRequest("POST /sync/push", { body, headers: GZIP_HEADERS });

    expect(reply).toMatchObject(TOO_LARGE);
  });

  test.each([
    ["no body", {}],
    ["truncated JSON", { body: '{"items":[' }],
    ["items that are not an array", { body: { items: {} } }],
    ["a corrupt gzip stream", { body: "not gzip", headers: GZIP_HEADERS }],
  ])("answers %s with 400", async (_name, options) => {
    const user = await signInNewUser(server);

    const reply = await user.sendRequest("POST /sync/push", options);

    expect(reply.status).toBe(400);
    expect(reply.body).toEqual({ code: "invalid_request", message: expect.any(String) });
  });

  test("answers an unknown path with 404", async () => {
    const user = await signInNewUser(server);

    expect(await user.sendRequest("GET /unknown")).toMatchObject({
      status: 404,
      body: { code: "not_found" },
    });
  });
});
