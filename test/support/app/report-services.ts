import { readFileSync, rmSync } from "node:fs";
import { fileURLToPath } from "node:url";

import type { TestDevice } from "../test-device";
import { writeCacheFile } from "./photo-services";

export function createTestReportServices(device: TestDevice) {
  return {
    /** The file holds the markup. test/reports prints that markup with Chromium. */
    renderPdf: jest.fn(({ html }) => writeCacheFile(device, Buffer.from(html))),
    temporaryFiles: {
      createFile: (bytes) => writeCacheFile(device, Buffer.from(bytes)),
      readBase64: async (uri) => readFileSync(fileURLToPath(uri), "base64"),
      deleteFile: (uri) => rmSync(fileURLToPath(uri), { force: true }),
    },
  };
}
