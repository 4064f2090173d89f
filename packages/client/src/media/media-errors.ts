import { MAX_MEDIA_BYTES } from "@rodbook/domain";

export class MediaTooLargeError extends Error {
  constructor(readonly sizeBytes: number) {
    super(`File of ${sizeBytes} bytes exceeds the limit of ${MAX_MEDIA_BYTES}`);
    this.name = "MediaTooLargeError";
  }
}

/** The rejection code of an upload whose local file is missing or has the wrong size. */
export const FILE_DAMAGED_CODE = "file_damaged";

export class DamagedFileError extends Error {
  constructor(path: string, expectedBytes: number) {
    super(`File ${path} is missing or does not have the expected ${expectedBytes} bytes`);
    this.name = "DamagedFileError";
  }
}
