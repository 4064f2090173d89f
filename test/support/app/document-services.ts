import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { FakeShareReceiver } from "@rodbook/dev/stand-ins/fake-share-receiver";

import { createMirrorStorage } from "../document-fixture";
import type { TestDevice } from "../test-device";

/** Returns a mock that appends `{ fileName, mimeType, bytes }` to `files` for each call. */
function createFileRecorder(files) {
  return jest.fn(async ({ uri, fileName, mimeType }) => {
    files.push({ fileName, mimeType, bytes: readFileSync(fileURLToPath(uri)) });
  });
}

export function createTestDocumentServices(device: TestDevice) {
  const sharedFiles = [];
  const openedFiles = [];
  return {
    pickFiles: jest.fn(async () => []),
    shareReceiver: new FakeShareReceiver(),
    mirrorStorage: createMirrorStorage(),
    pickMirrorRoot: jest.fn(async () => "cancelled"),
    sharedFiles,
    openedFiles,
    shareFile: createFileRecorder(sharedFiles),
    openFile: createFileRecorder(openedFiles),
  };
}
