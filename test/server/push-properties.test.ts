import { gzipSync } from "node:zlib";

import { ENTITIES, findRecordIssue, RECORD_SCHEMAS } from "@rodbook/domain";
import * as fc from "fast-check";

import { createProjectFixture, getRealServer } from "../contract/contract-servers";
import { toItem } from "../support/server/api-session";
import { buildRecord, editRecord } from "../support/server/record-builders";

fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 100),
});

/** Values that are valid JSON and that JavaScript or PostgreSQL treats specially. */
const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], {}, "", "\0", "\ud83d", "\\u0000", "'; --", "{a,b}", "NULL"],
  ...[-1, 0.1, 1e308, 5e-324, 2 ** 31, 2 ** 53, "x".repeat(121), "__proto__"],
  ...["0001-01-01T00:00:00Z", "9999-12-31T23:59:59.999Z", "2025-06-02T14:00Z", "2025-02-30"],
];

const valueArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
  fc.constantFrom(...ENTITIES),
  fc.jsonValue({ maxDepth: 3, stringUnit: "binary" }),
  fc.uuid(),
);

/** A valid item in which one field of the envelope or of the payload is replaced. */
const mutationArbitrary = fc.constantFrom(...ENTITIES).chain((entity) =>
  fc.record({
    entity: fc.constant(entity),
    isStored: fc.boolean(),
    path: fc.constantFrom(
      ...["id", "entity", "recordId", "op", "payload"].map((field) => [field]),
      ...[
        ...Object.keys(RECORD_SCHEMAS[entity].shape),
        "projectId",
        "parentId",
        "userId",
        "toJSON",
        "\0",
      ].map((field) => ["payload", field]),
    ),
    value: valueArbitrary,
  }),
);

let fixture: Awaited<ReturnType<typeof createProjectFixture>>;
let cursor = "";

beforeAll(async () => {
  fixture = await createProjectFixture(getRealServer());
});

async function pullChanges() {
  const page = await fixture.owner.pullPage({ since: cursor });
  cursor = page.cursor;
  return page.records;
}

/** Sends a push, and checks that it stored one valid record for each applied item and no other. */
async function expectConsistentPush(
  body: string | Buffer,
  expectedStatuses: number[],
  headers = {},
) {
  await pullChanges();

  const reply = await fixture.owner.sendRequest("POST /sync/push", { body, headers });

  const appliedResults = reply.body.results?.filter(({ status }) => status === "applied") ?? [];
  const changedRecords = await pullChanges();
  expect(expectedStatuses).toContain(reply.status);
  expect(changedRecords.map(({ entity, payload }) => findRecordIssue(entity, payload))).toEqual(
    appliedResults.map(() => null),
  );
  return reply.body.results;
}

function mutateItem(item, { path: [field, payloadField], value }) {
  if (payloadField !== undefined)
    return { ...item, payload: { ...item.payload, [payloadField]: value } };
  // A repeated item id would be a retry, which reports "applied" and writes nothing.
  return {
    ...item,
    [field]: field === "id" && typeof value === "string" ? item.id + value : value,
  };
}

test("any JSON value as the body or as the items gets a 200 or a 400", async () => {
  const bodyArbitrary = fc.oneof(fc.jsonValue(), fc.record({ items: fc.array(valueArbitrary) }));

  await fc.assert(
    fc.asyncProperty(bodyArbitrary, async (body) => {
      await expectConsistentPush(JSON.stringify(body), [200, 400]);
    }),
  );
});

test("a valid item applies after any batch of mutated items", async () => {
  const { owner, projectId, buildRod } = fixture;

  await fc.assert(
    fc.asyncProperty(
      fc.array(mutationArbitrary, { maxLength: 40, size: "max" }),
      async (mutations) => {
        const records = mutations.map(({ entity }) =>
          buildRecord(entity, { projectId, userId: owner.id, ownerId: owner.id }),
        );
        await owner.pushRecords(...records.filter((_, index) => mutations[index].isStored));
        const items = records.map((record, index) =>
          mutateItem(toItem(editRecord(record, {})), mutations[index]),
        );

        const results = await expectConsistentPush(
          JSON.stringify({ items: [...items, toItem(buildRod())] }),
          [200],
        );

        expect(results[items.length].status).toBe("applied");
      },
    ),
  );
});

describe.each([
  ["identity", (json: string) => Buffer.from(json)],
  ["gzip", (json: string) => gzipSync(json)],
])("with the encoding %s", (encoding, encodeBody) => {
  const headers = { "content-encoding": encoding };
  const buildBody = () =>
    encodeBody(JSON.stringify({ items: [toItem(fixture.buildRod()), toItem(fixture.buildRod())] }));

  test("a truncated body gets a 400 and stores nothing", async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(), async (offset) => {
        const body = buildBody();

        await expectConsistentPush(body.subarray(0, offset % body.length), [400], headers);
      }),
    );
  });

  test("a body with one corrupt byte gets a 200 or a 400", async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(), fc.nat(255), async (offset, byte) => {
        const body = buildBody();
        body[offset % body.length] = byte;

        await expectConsistentPush(body, [200, 400], headers);
      }),
    );
  });
});
