import { randomUUID } from "node:crypto";

import { buildServer } from "@rodbook/server";

import { getTestServerUrl, openTestDatabase } from "../support/server";
import { sendRequest, toItem } from "../support/server/api-session";
import { buildDiagnostic } from "../support/server/diagnostics";
import { createMediaClient } from "../support/server/media-requests";
import { buildRecord, editRecord } from "../support/server/record-builders";
import {
  createProjectFixture,
  describeContract,
  getRealServer,
  signInNewUser,
} from "./contract-servers";

/** Text that only the project's records and media contain. */
const PROJECT_TEXT = "Elm Street fiber";

/** Each returns the credentials of one kind of user. The order is that of the tables' columns. */
const USER_FACTORIES = {
  "the owner": (_server, { owner }) => owner,
  "a member": (_server, { addMember }) => addMember(),
  "a former member": async (server, { projectId, addMember }) => {
    const member = await addMember();
    await server.unassignProject(projectId, member.id);
    return member;
  },
  "a colleague": (_server, { addColleague }) => addColleague(),
  "another company's user": (server) => signInNewUser(server),
  "the disabled owner": async (server, { owner }) => {
    await server.disableUser(owner.id);
    return owner;
  },
  nobody: () => ({ username: randomUUID(), password: "unknown", refreshToken: "unknown" }),
};

// A cell is a status. A bare status also asserts that the reply has no `PROJECT_TEXT`.
const READS = "200 with project data";
const WRITES = "200 with an applied item";

// prettier-ignore
const API_ACCESS = {
  //                            owner   member  former colleague other disabled nobody
  "GET /health":               [200,    200,    200,   200,      200,  200,     200],
  "POST /auth/login":          [200,    200,    200,   200,      200,  403,     401],
  "POST /auth/refresh":        [200,    200,    200,   200,      200,  403,     401],
  "POST /auth/logout":         [204,    204,    204,   204,      204,  204,     401],
  "POST /sync/push":           [WRITES, WRITES, 200,   200,      200,  403,     401],
  "GET /sync/pull":            [READS,  READS,  200,   200,      200,  403,     401],
  "POST /sync/missing-media":  [200,    200,    200,   200,      200,  403,     401],
  "GET /records/:id/versions": [READS,  READS,  404,   404,      404,  403,     401],
  "PUT /media/*":              [200,    200,    404,   404,      404,  403,     401],
  "GET /media/*":              [READS,  READS,  404,   404,      404,  403,     401],
  "POST /projects/:id/shares": [201,    404,    404,   404,      404,  403,     401],
  "GET /projects/:id/shares":  [200,    404,    404,   404,      404,  403,     401],
  "DELETE /shares/:share":     [204,    404,    404,   404,      404,  403,     401],
  "GET /shares/:share":        [READS,  READS,  READS, READS,    410,  403,     401],
  "POST /shares/:share/clone": [200,    200,    200,   200,      410,  403,     401],
  "POST /diagnostics":         [204,    204,    204,   204,      204,  403,     401],
};

/** The routes that the fake server lacks. The test server has no app ids configured. */
// prettier-ignore
const DOCUMENT_ACCESS = {
  "GET /openapi.json":                           [200, 200, 200, 200, 200, 200, 200],
  "GET /s/*":                                    [200, 200, 200, 200, 200, 200, 200],
  "GET /.well-known/apple-app-site-association": [404, 404, 404, 404, 404, 404, 404],
  "GET /.well-known/assetlinks.json":            [404, 404, 404, 404, 404, 404, 404],
};

async function createFixture(server) {
  const fixture = await createProjectFixture(server);
  const { owner, projectId } = fixture;
  const photo = buildRecord("photo", {
    projectId,
    caption: PROJECT_TEXT,
    sizeBytes: PROJECT_TEXT.length,
  });
  await owner.pushRecord(photo);
  await createMediaClient(server.url, owner).putMedia(photo, PROJECT_TEXT);
  return { ...fixture, photo, share: await owner.createShare(projectId) };
}

/** Returns the path parameter and the body of each route that takes them. */
function buildInputsByRoute({ projectId, photo, share }, user) {
  return {
    "POST /auth/login": { body: { login: user.username, password: user.password } },
    "POST /auth/refresh": { body: { refreshToken: user.refreshToken } },
    "POST /sync/push": { body: { items: [toItem(editRecord(photo, { caption: "" }))] } },
    "POST /sync/missing-media": { body: { recordIds: [photo.payload.id] } },
    "POST /diagnostics": { body: { entries: [buildDiagnostic()] } },
    "GET /records/:id/versions": { parameter: projectId },
    "PUT /media/*": { parameter: photo.payload.remoteKey, body: PROJECT_TEXT },
    "GET /media/*": { parameter: photo.payload.remoteKey },
    "POST /projects/:id/shares": { parameter: projectId },
    "GET /projects/:id/shares": { parameter: projectId },
    "DELETE /shares/:share": { parameter: share.id },
    "GET /shares/:share": { parameter: share.token },
    "POST /shares/:share/clone": { parameter: share.token, body: { projectId: randomUUID() } },
    "GET /s/*": { parameter: share.token },
  };
}

function classifyReply({ status, text, body }) {
  if (text.includes(PROJECT_TEXT)) return `${status} with project data`;
  return body?.results?.[0].status === "applied" ? `${status} with an applied item` : status;
}

function defineAccessTests(server, accessTable) {
  describe.each(Object.entries(accessTable))("%s", (route, outcomes) => {
    const cases = Object.keys(USER_FACTORIES).map((userKind, index) => [userKind, outcomes[index]]);

    test.each(cases)("%s gets %s", async (userKind, expectedOutcome) => {
      const fixture = await createFixture(server);
      const user = await USER_FACTORIES[userKind](server, fixture);
      const { parameter, body } = buildInputsByRoute(fixture, user)[route] ?? {};

      const reply = await sendRequest(server.url, route.replace(/:\w+|\*/, parameter), {
        token: user.sessionToken,
        body,
      });

      expect(classifyReply(reply)).toBe(expectedOutcome);
    });
  });
}

describeContract((server) => defineAccessTests(server, API_ACCESS));
defineAccessTests(getRealServer(), DOCUMENT_ACCESS);

test("every route of the server has a row", async () => {
  const routes = new Set();
  function addRoute({ method, url }) {
    // Fastify derives a HEAD route, with the same hooks and handler, from each GET route.
    routes.add(`${method === "HEAD" ? "GET" : method} ${url}`);
  }

  await buildServer({
    database: openTestDatabase(),
    mediaDirectory: "unused",
    publicUrl: getTestServerUrl(),
    plugins: [(server) => server.addHook("onRoute", addRoute)],
  });

  expect([...routes].sort()).toEqual(Object.keys({ ...API_ACCESS, ...DOCUMENT_ACCESS }).sort());
});
