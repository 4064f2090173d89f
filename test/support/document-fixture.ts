import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import {
  FileRepository,
  FolderRepository,
  importFiles,
  INBOX_ID,
  type FileDestination,
} from "@rodbook/client/documents";
import { MemoryMirrorStorage } from "@rodbook/dev/stand-ins/memory-mirror-storage";

import type { TestDevice } from "./test-device";

export const INBOX = { folderId: INBOX_ID };

export const getFolders = (device: TestDevice) => new FolderRepository(device.store);
export const getFiles = (device: TestDevice) => new FileRepository(device.store);

export function createMirrorStorage(fixedRootId: string | null = "Phone") {
  return new MemoryMirrorStorage(fixedRootId, (uri) => readFile(fileURLToPath(uri)));
}

/** Writes a file as another app would provide it. */
export function createIncomingFile(
  device: TestDevice,
  name: string,
  content: string | Buffer = name,
) {
  const path = join(device.dataDirectory, randomUUID());
  writeFileSync(path, content);
  return {
    uri: pathToFileURL(path).href,
    name,
    mimeType: null,
    sizeBytes: Buffer.byteLength(content),
  };
}

/** Imports one file, and returns it as its folder lists it. */
export async function addDocument(
  device: TestDevice,
  name: string,
  destination: FileDestination = INBOX,
  content: string | Buffer = name,
) {
  const previousIds = getFiles(device)
    .listOwnFiles()
    .map((file) => file.id);
  await importFiles(device.store, [createIncomingFile(device, name, content)], destination);
  return getFiles(device)
    .listOwnFiles()
    .find((file) => !previousIds.includes(file.id));
}

export function listFileNames(device: TestDevice, folderId = INBOX_ID) {
  return getFiles(device)
    .listFolderFiles(folderId)
    .map((file) => file.name);
}

export function listFolderNames(device: TestDevice, parentId: string | null = null) {
  return getFolders(device)
    .listFolders(parentId)
    .map((folder) => folder.name);
}

export function readDocumentText(device: TestDevice, file: { id: string }) {
  return readFileSync(fileURLToPath(device.store.media.getUri(file.id)), "utf8");
}
