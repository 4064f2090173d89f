import type { FileStore, MediaTransport } from "@rodbook/client/media";
import { File } from "expo-file-system";

/** Both native downloaders report a non-2xx status in the error message only. */
const HTTP_STATUS_PATTERN = /\bHTTP (\d{3})\b/;

/** iOS would hold a `background` session's request, with no error, for as long as there is no signal. */
const SESSION_TYPE = "foreground";

export function createMediaTransport(fileStore: FileStore): MediaTransport {
  return {
    uploadFile: ({ url, headers, path, signal, onProgress }) =>
      new File(fileStore.getUri(path)).upload(url, {
        httpMethod: "PUT",
        sessionType: SESSION_TYPE,
        headers: { ...headers, "Content-Type": "application/octet-stream" },
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      }),

    // `File.downloadFileAsync` has a 10 s read timeout on Android, too short for a weak signal.
    downloadFile: async ({ url, headers, path, signal, onProgress }) => {
      const task = File.createDownloadTask(url, new File(fileStore.getUri(path)), {
        sessionType: SESSION_TYPE,
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      try {
        await task.downloadAsync();
        return { status: 200 };
      } catch (error) {
        const statusMatch = HTTP_STATUS_PATTERN.exec(String(error));
        if (!statusMatch) throw error;
        return { status: Number(statusMatch[1]) };
      }
    },
  };
}
