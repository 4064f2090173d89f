/** The database was written by a newer app version. */
export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion: number, maxSchemaVersion: number) {
    super(`Unsupported schema version ${schemaVersion}; expected at most ${maxSchemaVersion}`);
    this.name = "UnsupportedSchemaError";
  }
}

// Native modules report SQLITE_FULL and ENOSPC in the message only.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}
