import type { FileStore, MediaTransport } from "@rodbook/client/media";
import { create as createAxios } from "axios";

export function createBrowserMediaTransport(fileStore: FileStore): MediaTransport {
  const httpClient = createAxios({ adapter: "xhr", validateStatus: null });
  return {
    uploadFile: async ({ url, headers, path, signal, onProgress }) => {
      const { status, data } = await httpClient.put<string>(url, await fileStore.readBytes(path), {
        headers: { ...headers, "Content-Type": "application/octet-stream" },
        signal,
        responseType: "text",
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      return { status, body: data };
    },

    downloadFile: async ({ url, headers, path, signal, onProgress }) => {
      const { status, data } = await httpClient.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: "arraybuffer",
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      if (status === 200) await fileStore.writeBytes(path, new Uint8Array(data));
      return { status };
    },
  };
}
