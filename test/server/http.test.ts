import { buildServer } from "@rodbook/server";

import { createTestUser, getTestServerUrl, openTestDatabase } from "../support/server";
import { openApiSession, sendRequest } from "../support/server/api-session";
import { buildRecord } from "../support/server/record-builders";

test("serves an OpenAPI document with the schemas of the contract", async () => {
  const { body } = await sendRequest(getTestServerUrl(), "GET /openapi.json");

  const { schema } = body.paths["/sync/push"].post.requestBody.content["application/json"];
  expect(schema.properties.items.items.required).toEqual([
    "id",
    "entity",
    "recordId",
    "op",
    "payload",
  ]);
});

test("compresses a pull with gzip", async () => {
  const user = await openApiSession(getTestServerUrl(), await createTestUser());
  await user.pushRecord(buildRecord("timeEntry", { userId: user.id, text: "x".repeat(5_000) }));

  const { headers } = await user.sendRequest("GET /sync/pull");

  expect(headers.get("content-encoding")).toBe("gzip");
});

test("does not count the punctuation in strings as JSON values", async () => {
  const user = await openApiSession(getTestServerUrl(), await createTestUser());
  const body = { items: [], comment: `"${",".repeat(2_000_000)}` };

  expect((await user.sendRequest("POST /sync/push", { body })).status).toBe(200);
});

test.each([
  ["a malformed URL", "GET /records/%E0%A4%A/versions", {}, 400],
  [
    "an unknown content type",
    "POST /auth/login",
    { body: "a", headers: { "content-type": "text/xml" } },
    415,
  ],
  [
    "an unknown encoding",
    "POST /auth/login",
    { body: "a", headers: { "content-encoding": "lzma" } },
    415,
  ],
])("answers %s with a code and a message", async (_name, route, options, expectedStatus) => {
  const reply = await sendRequest(getTestServerUrl(), route, options);

  expect(reply.status).toBe(expectedStatus);
  expect(reply.body).toEqual({ code: "invalid_request", message: expect.any(String) });
});

test.each(["/health", "/sync/pull", "/unknown"])("runs a plugin's hook for %s", async (url) => {
  const server = await buildServer({
    database: openTestDatabase(),
    mediaDirectory: "unused",
    publicUrl: "https://rodbook.test",
    plugins: [
      (server) =>
        server.addHook("onRequest", async (_request, reply) => {
          reply.header("access-control-allow-origin", "*");
        }),
    ],
  });

  expect((await server.inject(url)).headers["access-control-allow-origin"]).toBe("*");
});
