import { mediaUploadResponseSchema } from "@rodbook/domain";
import { z } from "zod";

import type { SessionUser } from "../auth/sessions";
import type { RoutePlugin } from "../http/context";
import { ERROR_RESPONSES } from "../http/error-replies";
import { findVisibleRecord } from "../records/access";
import { recordCommit } from "../records/commits";
import { findSourceRecordId } from "./media-references";
import { parseMediaKey, resolveMediaTarget, type MediaTarget } from "./media-rules";
import { MediaStorage } from "./media-storage";

/** A transfer that moves no bytes for this long loses its connection. */
const IDLE_TIMEOUT_MS = 120_000;
const BINARY_CONTENT_TYPE = "application/octet-stream";

const paramsSchema = z.object({ "*": z.string().describe("The record's remoteKey") });
const binarySchema = z.unknown().meta({ type: "string", format: "binary" });

export const registerMediaRoutes: RoutePlugin = async (server, { database, mediaDirectory }) => {
  const storage = new MediaStorage(mediaDirectory);

  async function loadTarget(user: SessionUser, key: string): Promise<MediaTarget> {
    const recordId = parseMediaKey(key);
    const record = await findVisibleRecord(database, user, recordId);
    return resolveMediaTarget(key, record, await findSourceRecordId(database, recordId));
  }

  // Every body is left unread, for the handler to stream.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser("*", (_request, _body, done) => done(null));
  server.addHook("onRequest", async (request) => {
    request.raw.setTimeout(IDLE_TIMEOUT_MS);
  });

  server.put(
    "/media/*",
    {
      decompress: false,
      schema: {
        summary: "Store the bytes of a photo or file",
        consumes: [BINARY_CONTENT_TYPE],
        params: paramsSchema,
        body: binarySchema,
        response: { 200: mediaUploadResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ user, params, raw }) => {
      const upload = await storage.receiveUpload(await loadTarget(user, params["*"]), raw);
      // A restore to a backup from before this upload then resets the cursors issued after it.
      await recordCommit(database, user.companyId);
      return upload;
    },
  );

  server.get(
    "/media/*",
    {
      compress: false,
      schema: {
        summary: "Read the bytes of a photo or file",
        params: paramsSchema,
        response: {
          200: { content: { [BINARY_CONTENT_TYPE]: { schema: binarySchema } } },
          ...ERROR_RESPONSES,
        },
      },
    },
    async ({ user, params }, reply) => {
      const target = await loadTarget(user, params["*"]);
      const fileStream = await storage.openDownload(target);
      return reply
        .type(BINARY_CONTENT_TYPE)
        .headers({ "content-disposition": "attachment", "content-length": target.sizeBytes })
        .send(fileStream);
    },
  );
};
