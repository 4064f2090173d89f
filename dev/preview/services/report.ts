import type { ReportServices } from "@rodbook/mobile/src/platform/report/report-services";

import { renderRasterPdf } from "./browser-pdf";

async function readBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

/** A temporary file is an object URL. */
export function createPreviewReportServices(): ReportServices {
  return {
    renderPdf: async (printOptions) => URL.createObjectURL(await renderRasterPdf(printOptions)),
    temporaryFiles: {
      createFile: async (bytes) => URL.createObjectURL(new Blob([bytes.slice()])),
      readBase64,
      deleteFile: (uri) => URL.revokeObjectURL(uri),
    },
  };
}
