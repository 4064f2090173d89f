import type { PdfDocument } from "@rodbook/reports";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { ReportServices } from "./report-services";

/** Where expo-print writes, inside the cache, on both platforms. */
const PRINT_DIRECTORY_NAME = "Print";

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function renderPdf(printOptions: PdfDocument["printOptions"]): Promise<string> {
  try {
    return (await printToFileAsync(printOptions)).uri;
  } catch (error) {
    // Android creates the output file before it renders, and its error does not name that file.
    deleteEntry(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
    throw error;
  }
}

async function createFile(bytes: Uint8Array): Promise<string> {
  const file = new File(Paths.cache, `export-${randomUUID()}`);
  try {
    file.write(bytes);
    return file.uri;
  } catch (error) {
    deleteEntry(file);
    throw error;
  }
}

export function createReportServices(): ReportServices {
  return {
    renderPdf,
    temporaryFiles: {
      createFile,
      readBase64: (uri) => new File(uri).base64(),
      deleteFile: (uri) => deleteEntry(new File(uri)),
    },
  };
}
