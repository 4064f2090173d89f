import { gzipSync } from "node:zlib";

import type { SyncRecord } from "@rodbook/domain";

import { toItem, type ApiSession, type RequestOptions } from "./api-session";
import { buildRecord, editRecord, type WritableEntity } from "./record-builders";

/** A push that is costly to process. `expectedOutcome` is an HTTP status, or every item's status. */
export interface OversizedPush {
  name: string;
  expectedOutcome: number | "applied" | "rejected";
  /** Stores the records that the push depends on, and returns the request. */
  prepareRequest(user: ApiSession): RequestOptions | Promise<RequestOptions>;
}

const LARGE_TEXT = "x".repeat(130_000);
/** 120 KB of JSON that takes about 20 times as much memory when parsed. */
const EMPTY_OBJECTS = Array(40_000).fill({});

function buildRecords(
  user: ApiSession,
  count: number,
  entity: WritableEntity,
  fields: object = {},
): SyncRecord[] {
  return Array.from({ length: count }, () => buildRecord(entity, { userId: user.id, ...fields }));
}

function toRequest(records: SyncRecord[]): RequestOptions {
  return { body: JSON.stringify({ items: records.map((record) => toItem(record)) }) };
}

/** Stores `count` folders with `padding` in an unknown field, and returns them without it. */
async function storeLargeFolders(
  user: ApiSession,
  count: number,
  padding: unknown,
): Promise<SyncRecord[]> {
  const folders = buildRecords(user, count, "folder", { padding });
  for (let index = 0; index < count; index += 10) {
    await user.pushRecords(...folders.slice(index, index + 10));
  }
  return folders.map((folder) => editRecord(folder, { padding: undefined }));
}

export const OVERSIZED_PUSHES: OversizedPush[] = [
  {
    name: "a gzip bomb of 2 GB",
    expectedOutcome: 413,
    prepareRequest: () => ({
      body: Buffer.concat(Array(200).fill(gzipSync(" ".repeat(10_000_000)))),
      headers: { "content-encoding": "gzip" },
    }),
  },
  {
    name: "5,000,000 levels of nesting",
    expectedOutcome: 413,
    prepareRequest: () => ({ body: `{"items":${"[".repeat(5_000_000)}${"]".repeat(5_000_000)}}` }),
  },
  {
    name: "an item with 990,000 levels of nesting",
    expectedOutcome: "rejected",
    prepareRequest: () => ({ body: `{"items":[${"[".repeat(990_000)}${"]".repeat(990_000)}]}` }),
  },
  {
    name: "490,000 items",
    expectedOutcome: 413,
    prepareRequest: () => ({ body: JSON.stringify({ items: Array(490_000).fill({}) }) }),
  },
  {
    name: "a record of 10 MB",
    expectedOutcome: "rejected",
    prepareRequest: (user) =>
      toRequest(buildRecords(user, 1, "folder", { padding: "x".repeat(10_000_000) })),
  },
  {
    name: "10 MB of overlong names",
    expectedOutcome: "rejected",
    prepareRequest: (user) => toRequest(buildRecords(user, 80, "folder", { name: LARGE_TEXT })),
  },
  {
    name: "10 MB of overlong notes",
    expectedOutcome: "rejected",
    prepareRequest: (user) =>
      toRequest(buildRecords(user, 1_000, "timeEntry", { text: "x".repeat(10_001) })),
  },
  {
    name: "960,000 schema violations in 16 records",
    expectedOutcome: "rejected",
    prepareRequest: (user) =>
      toRequest(buildRecords(user, 16, "signOff", { strokes: [Array(60_000).fill(0)] })),
  },
  {
    name: "900,000 schema violations in 2,000 records",
    expectedOutcome: "rejected",
    prepareRequest: (user) =>
      toRequest(buildRecords(user, 2_000, "signOff", { strokes: Array(450).fill(0) })),
  },
  {
    name: "2,000 small edits of one 128 KB record",
    expectedOutcome: 413,
    prepareRequest: async (user) => {
      const edits = await storeLargeFolders(user, 1, LARGE_TEXT);
      while (edits.length < 2_000) edits.push(editRecord(edits[edits.length - 1], {}));
      return toRequest(edits);
    },
  },
  {
    name: "small edits of 26 MB of stored records",
    expectedOutcome: 413,
    prepareRequest: async (user) => toRequest(await storeLargeFolders(user, 200, LARGE_TEXT)),
  },
  {
    name: "small edits of records that hold 4,000,000 objects",
    expectedOutcome: 413,
    prepareRequest: async (user) => toRequest(await storeLargeFolders(user, 100, EMPTY_OBJECTS)),
  },
  {
    name: "10 MB of edits to 10 MB of stored records",
    expectedOutcome: "applied",
    prepareRequest: async (user) => {
      const folders = await storeLargeFolders(user, 80, LARGE_TEXT);
      return toRequest(folders.map((folder) => editRecord(folder, { padding: `′${LARGE_TEXT}` })));
    },
  },
];
