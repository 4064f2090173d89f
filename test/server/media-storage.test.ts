import { once } from "node:events";
import { mkdirSync, mkdtempSync, readdirSync, rmSync, utimesSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PassThrough } from "node:stream";
import { text } from "node:stream/consumers";

import { MediaStorage } from "@rodbook/server/protocol";

import { getTestServerUrl } from "../support/server";
import { sendRequest } from "../support/server/api-session";

const TARGET = { key: "project/photo", storageId: "photo", sizeBytes: 5, isReadOnly: false };

let mediaDirectory, storage;

beforeEach(() => {
  mediaDirectory = mkdtempSync(join(tmpdir(), "rodbook-media-"));
  storage = new MediaStorage(mediaDirectory);
});
afterEach(() => rmSync(mediaDirectory, { recursive: true }));

/** Starts a chunked upload, and resolves once the storage has read `firstChunk`. */
async function startUpload(firstChunk) {
  const request = Object.assign(new PassThrough({ highWaterMark: 1 }), { headers: {} });
  const result = storage.receiveUpload(TARGET, request);
  request.write(firstChunk);
  await once(request, "drain");
  return { request, result };
}

function listFileNames() {
  return readdirSync(mediaDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}

test("does not serve an upload that is in progress", async () => {
  const { request, result } = await startUpload("he");

  await expect(storage.openDownload(TARGET)).rejects.toMatchObject({ code: "media_pending" });

  request.end("llo");
  await result;
});

test("leaves no file of an interrupted upload", async () => {
  const { request, result } = await startUpload("he");

  request.destroy(new Error("aborted"));

  await expect(result).rejects.toMatchObject({ statusCode: 400 });
  expect(listFileNames()).toEqual([]);
});

test("keeps the bytes of the concurrent upload that finishes first", async () => {
  const slowUpload = await startUpload("sl");
  const fastUpload = await startUpload("fa");

  fastUpload.request.end("st!");
  await fastUpload.result;
  slowUpload.request.end("ow!");
  await slowUpload.result;

  expect(await text(await storage.openDownload(TARGET))).toBe("fast!");
});

test("deletes only the partial files that are more than an hour old", async () => {
  mkdirSync(join(mediaDirectory, "partial"));
  writeFileSync(join(mediaDirectory, "partial/recent"), "he");
  writeFileSync(join(mediaDirectory, "partial/stale"), "he");
  const staleTimeSeconds = Date.now() / 1_000 - 3_660;
  utimesSync(join(mediaDirectory, "partial/stale"), staleTimeSeconds, staleTimeSeconds);

  await storage.deleteStalePartialFiles();

  expect(listFileNames()).toEqual(["recent"]);
});

test("describes the media routes as binary in the OpenAPI document", async () => {
  const { body } = await sendRequest(getTestServerUrl(), "GET /openapi.json");

  const content = { "application/octet-stream": { schema: { type: "string", format: "binary" } } };
  expect(body.paths["/media/{*}"]).toMatchObject({
    put: { requestBody: { content } },
    get: { responses: { 200: { content } } },
  });
});
