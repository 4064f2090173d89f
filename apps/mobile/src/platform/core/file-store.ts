import type { FileStore } from "@rodbook/client/media";
import { Directory, File, Paths } from "expo-file-system";

export function createFileStore(rootDirectory: Directory): FileStore {
  const rootUri = rootDirectory.uri;

  function prepareDestination(path: string): File {
    const file = new File(rootUri, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri: (path) => Paths.join(rootUri, path),
    getSizeBytes: async (path) => {
      const file = new File(rootUri, path);
      return file.exists ? file.size : null;
    },
    listFileNames: async (directoryPath) => {
      const directory = new Directory(rootUri, directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readBytes: async (path) => new File(rootUri, path).bytes(),
    writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
    copyFile: async (sourceUri, path) =>
      new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
    moveFile: async (sourceUri, path) =>
      new File(sourceUri).move(prepareDestination(path), { overwrite: true }),
    deleteFile: async (path) => {
      const file = new File(rootUri, path);
      if (file.exists) file.delete();
    },
  };
}
