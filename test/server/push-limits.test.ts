import { createTestUser, openTestDatabase } from "../support/server";
import { openApiSession, type ApiSession } from "../support/server/api-session";
import { OVERSIZED_PUSHES } from "../support/server/oversized-pushes";
import { buildRecord } from "../support/server/record-builders";
import { startTemporaryServer, type TemporaryServer } from "../support/server/temporary-server";

let server: TemporaryServer;
let user: ApiSession;

beforeAll(async () => {
  server = await startTemporaryServer(["--max-old-space-size=256"]);
  user = await openApiSession(
    server.url,
    await createTestUser({}, openTestDatabase(server.databaseUrl)),
  );
});

afterAll(() => server.dispose());

async function countVersions() {
  const { $client } = openTestDatabase(server.databaseUrl);
  return (await $client.query("select from record_versions")).rowCount;
}

describe("with a 256 MB heap", () => {
  test.each(OVERSIZED_PUSHES)(
    "answers $name with $expectedOutcome",
    async ({ prepareRequest, expectedOutcome }) => {
      const request = await prepareRequest(user);
      const initialVersionCount = await countVersions();

      const { status, body } = await user.sendRequest("POST /sync/push", request);

      const outcomes = body.results?.map((result) => result.status) ?? [status];
      const appliedCount = outcomes.filter((outcome) => outcome === "applied").length;
      expect([...new Set(outcomes)]).toEqual([expectedOutcome]);
      expect(await countVersions()).toBe(initialVersionCount + appliedCount);
    },
  );

  test("clones a project whose parsed records would not fit in the heap", async () => {
    const project = buildRecord("project", { ownerId: user.id });
    const fields = { projectId: project.payload.id, padding: Array(40_000).fill({}) };
    await user.pushRecord(project);
    for (let batchIndex = 0; batchIndex < 12; batchIndex += 1) {
      await user.pushRecords(...Array.from({ length: 10 }, () => buildRecord("utility", fields)));
    }
    const initialVersionCount = await countVersions();

    await user.cloneShare((await user.createShare(fields.projectId)).token);

    expect(await countVersions()).toBe(initialVersionCount + 121);
  });
});
