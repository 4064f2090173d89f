import { Readable } from "node:stream";

import type { SyncRecord } from "@rodbook/domain";

/** Returns the media requests of one session. An iterable body is sent chunked. */
export function createMediaClient(serverUrl: string, { sessionToken }: { sessionToken: string }) {
  function sendRequest(
    { payload }: SyncRecord,
    { headers, ...options }: { headers?: object; [option: string]: unknown } = {},
  ) {
    return fetch(`${serverUrl}/media/${payload.remoteKey}`, {
      ...options,
      headers: { authorization: `Bearer ${sessionToken}`, ...headers },
    });
  }

  return {
    async putMedia(record: SyncRecord, content: string | Iterable<Buffer>, headers = {}) {
      const body = typeof content === "string" ? Buffer.from(content) : Readable.from(content);
      const response = await sendRequest(record, { method: "PUT", headers, body, duplex: "half" });
      return { status: response.status, body: await response.json() };
    },

    /** `body` is the text of a 200 reply, and the JSON of any other. */
    async getMedia(record: SyncRecord) {
      const response = await sendRequest(record);
      const body = await (response.ok ? response.text() : response.json());
      return { status: response.status, headers: Object.fromEntries(response.headers), body };
    },
  };
}
