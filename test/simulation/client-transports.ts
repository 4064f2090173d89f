import { gzipSync } from "node:zlib";

import type { FileStore, MediaTransport } from "@rodbook/client/media";
import { addRequestCompression } from "@rodbook/dev/stand-ins/request-compression";
import type { AxiosAdapter } from "axios";

import type { HttpReply, HttpRequest } from "./simulated-server";

type SendRequest = (request: HttpRequest, signal?: AbortSignal) => Promise<HttpReply>;

export function createHttpAdapter(sendRequest: SendRequest): AxiosAdapter {
  return addRequestCompression(
    async (config) => {
      const request = {
        method: config.method.toUpperCase(),
        path: config.url,
        query: config.params,
        headers: config.headers.toJSON(),
        body: config.data,
      };
      const { status, body } = await sendRequest(request, config.signal);
      return { status, statusText: "", headers: {}, config, data: String(body) };
    },
    async (text) => gzipSync(text),
  );
}

export function createMediaTransport(
  sendRequest: SendRequest,
  fileStore: FileStore,
): MediaTransport {
  return {
    uploadFile: async ({ url, headers, path, signal }) => {
      const body = await fileStore.readBytes(path);
      const reply = await sendRequest({ method: "PUT", path: url, headers, body }, signal);
      return { status: reply.status, body: String(reply.body) };
    },
    downloadFile: async ({ url, headers, path, signal }) => {
      const { status, body } = await sendRequest({ method: "GET", path: url, headers }, signal);
      if (status === 200) await fileStore.writeBytes(path, body);
      return { status };
    },
  };
}
