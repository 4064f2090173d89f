import type { PdfDocument } from "@rodbook/reports";

/** Files in the app's cache, addressed by URI. */
interface TemporaryFiles {
  /** Returns the URI of a new file, which the caller owns. A failure leaves no file. */
  createFile(bytes: Uint8Array): Promise<string>;
  readBase64(uri: string): Promise<string>;
  /** Does nothing if there is no such file. */
  deleteFile(uri: string): void;
}

export interface ReportServices {
  /** Returns the URI of a new temporary file, which the caller owns. A failure leaves no file. */
  renderPdf(printOptions: PdfDocument["printOptions"]): Promise<string>;
  temporaryFiles: TemporaryFiles;
}
