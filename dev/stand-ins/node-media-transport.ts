import { once } from "node:events";
import { createReadStream } from "node:fs";
import { stat, writeFile } from "node:fs/promises";
import { get, request, type IncomingMessage } from "node:http";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";

import type { MediaRequest, MediaTransport } from "@rodbook/client/media";

import { prepareDestination } from "./node-file-store";

async function* reportProgress(
  chunks: AsyncIterable<Buffer>,
  onProgress: MediaRequest["onProgress"],
): AsyncGenerator<Buffer> {
  let transferredBytes = 0;
  for await (const chunk of chunks) {
    transferredBytes += chunk.length;
    onProgress(transferredBytes);
    yield chunk;
  }
}

/** Streams the files under `rootDirectory` over plain HTTP. */
export function createNodeMediaTransport(rootDirectory: string): MediaTransport {
  return {
    uploadFile: async ({ url, headers, path, signal, onProgress }) => {
      const filePath = join(rootDirectory, path);
      const { size } = await stat(filePath);
      const upload = request(url, {
        method: "PUT",
        headers: { ...headers, "Content-Length": size },
        signal,
      });
      const [[response]] = await Promise.all([
        once(upload, "response"),
        pipeline(reportProgress(createReadStream(filePath), onProgress), upload),
      ]);
      return { status: response.statusCode, body: await text(response) };
    },

    downloadFile: async ({ url, headers, path, signal, onProgress }) => {
      const [response]: IncomingMessage[] = await once(get(url, { headers, signal }), "response");
      const status = Number(response.statusCode);
      if (status === 200) {
        await writeFile(
          prepareDestination(rootDirectory, path),
          reportProgress(response, onProgress),
        );
      } else {
        response.resume();
      }
      return { status };
    },
  };
}
