import type { FileStore } from "@rodbook/client/media";
import { createStore, del, entries, set } from "idb-keyval";

/** Returns a file store of blobs in IndexedDB, whose URIs are object URLs. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const blobStore = createStore("rodbook-files", "files");
  const filesByPath = new Map<string, { blob: Blob; uri: string }>();
  for (const [path, blob] of await entries<string, Blob>(blobStore)) addFile(path, blob);

  function addFile(path: string, blob: Blob): void {
    filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, blobStore);
    addFile(path, blob);
  }

  async function copyFile(sourceUri: string, path: string): Promise<void> {
    await writeBlob(path, await (await fetch(sourceUri)).blob());
  }

  async function deleteFile(path: string): Promise<void> {
    URL.revokeObjectURL(filesByPath.get(path)?.uri ?? "");
    filesByPath.delete(path);
    await del(path, blobStore);
  }

  return {
    getUri: (path) => filesByPath.get(path)?.uri ?? "about:blank",
    getSizeBytes: async (path) => filesByPath.get(path)?.blob.size ?? null,
    listFileNames: async (directoryPath) =>
      [...filesByPath.keys()]
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .map((path) => path.slice(directoryPath.length + 1)),
    readBytes: async (path) => {
      const file = filesByPath.get(path);
      if (!file) throw new Error(`No file has the path ${path}`);
      return new Uint8Array(await file.blob.arrayBuffer());
    },
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    copyFile,
    moveFile: async (sourceUri, path) => {
      await copyFile(sourceUri, path);
      const sourceEntry = [...filesByPath].find(([, file]) => file.uri === sourceUri);
      if (sourceEntry) await deleteFile(sourceEntry[0]);
    },
    deleteFile,
  };
}
