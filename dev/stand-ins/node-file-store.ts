import { existsSync, mkdirSync, statSync } from "node:fs";
import { copyFile, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { FileStore } from "@rodbook/client/media";

/** Creates the parent directories of `path`, and returns its absolute path. */
export function prepareDestination(rootDirectory: string, path: string): string {
  const filePath = join(rootDirectory, path);
  mkdirSync(dirname(filePath), { recursive: true });
  return filePath;
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string): string => join(rootDirectory, path);
  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    getSizeBytes: async (path) =>
      statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    listFileNames: async (path) =>
      existsSync(resolvePath(path)) ? readdir(resolvePath(path)) : [],
    readBytes: (path) => readFile(resolvePath(path)),
    writeBytes: (path, bytes) => writeFile(prepareDestination(rootDirectory, path), bytes),
    copyFile: (sourceUri, path) =>
      copyFile(fileURLToPath(sourceUri), prepareDestination(rootDirectory, path)),
    moveFile: (sourceUri, path) =>
      rename(fileURLToPath(sourceUri), prepareDestination(rootDirectory, path)),
    deleteFile: (path) => rm(resolvePath(path), { force: true }),
  };
}
