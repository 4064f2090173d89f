import { MAX_MEDIA_BYTES } from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import { MediaTooLargeError } from "../media/media-errors";
import { toRecordName } from "./file-names";
import { FileRepository, type FileDestination } from "./file-repository";
import { resolveFileType } from "./file-types";

const RECEIPTS_KEY = "importReceipts";
const MAX_RECEIPT_COUNT = 200;

/** A file outside the app's storage. */
export interface IncomingFile {
  uri: string;
  name: string;
  mimeType: string | null;
  /** Null if the source does not report it. */
  sizeBytes: number | null;
  /** Equal for each delivery of a file that the system can deliver again after a kill. */
  idempotencyKey?: string;
}

export interface ImportProgress {
  fileName: string;
  fileIndex: number;
  fileCount: number;
}

export interface ImportFailure {
  fileName: string;
  error: unknown;
}

export interface ImportResult {
  /** The stored names. A file that an earlier delivery already imported is in neither list. */
  importedNames: string[];
  failures: ImportFailure[];
}

interface ImportReceipt {
  idempotencyKey: string;
  fileId: string;
}

function listReceipts(store: AccountStore): ImportReceipt[] {
  return store.preferences.getValue<ImportReceipt[]>(RECEIPTS_KEY) ?? [];
}

function isImported(store: AccountStore, file: IncomingFile): boolean {
  return listReceipts(store).some(
    ({ idempotencyKey, fileId }) =>
      idempotencyKey === file.idempotencyKey && store.records.getLiveRecord("fileItem", fileId),
  );
}

function addReceipt(store: AccountStore, receipt: ImportReceipt): void {
  store.preferences.setValue(
    RECEIPTS_KEY,
    [...listReceipts(store), receipt].slice(-MAX_RECEIPT_COUNT),
  );
}

async function importFile(
  store: AccountStore,
  { uri, name, mimeType, sizeBytes, idempotencyKey }: IncomingFile,
  destination: FileDestination,
): Promise<string> {
  if (sizeBytes !== null && sizeBytes > MAX_MEDIA_BYTES) throw new MediaTooLargeError(sizeBytes);
  const stagedFile = await store.media.stageCopiedFile(uri);
  try {
    return store.database.runInTransaction(() => {
      if (idempotencyKey) addReceipt(store, { idempotencyKey, fileId: stagedFile.id });
      const fields = resolveFileType(name, mimeType);
      return new FileRepository(store).addFile(stagedFile, fields, destination).name;
    });
  } catch (error) {
    await store.media.deleteUnreferencedFiles([stagedFile.id]);
    throw error;
  }
}

/** Copies `files` into the user's documents, one at a time. One failure does not stop the rest. */
export async function importFiles(
  store: AccountStore,
  files: readonly IncomingFile[],
  destination: FileDestination,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const result: ImportResult = { importedNames: [], failures: [] };
  for (const [fileIndex, file] of files.entries()) {
    const fileName = toRecordName(file.name);
    onProgress?.({ fileName, fileIndex, fileCount: files.length });
    try {
      if (isImported(store, file)) continue;
      result.importedNames.push(await importFile(store, file, destination));
    } catch (error) {
      result.failures.push({ fileName, error });
    }
  }
  return result;
}
