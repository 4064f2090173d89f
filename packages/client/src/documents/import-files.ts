import { MAX_MEDIA_BYTES } from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import { MediaTooLargeError } from "../media/media-errors";
import { toRecordName } from "./file-names";
import { FileRepository, type FileDestination } from "./file-repository";
import { resolveFileType } from "./file-types";

/** A file outside the app's storage. */
export interface IncomingFile {
  uri: string;
  name: string;
  mimeType: string | null;
  /** Null if the source does not report it. */
  sizeBytes: number | null;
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
  /** The stored names. */
  importedNames: string[];
  failures: ImportFailure[];
}

interface ImportListeners<File> {
  onProgress?: (progress: ImportProgress) => void;
  /** Called once the record of `file` is committed. */
  onImported?: (file: File) => void;
}

async function importFile(
  store: AccountStore,
  { uri, name, mimeType, sizeBytes }: IncomingFile,
  destination: FileDestination,
): Promise<string> {
  if (sizeBytes !== null && sizeBytes > MAX_MEDIA_BYTES) throw new MediaTooLargeError(sizeBytes);
  const stagedFile = await store.media.stageCopiedFile(uri);
  try {
    // expo-file-system copies zero bytes, with no error, from an Android provider that uses a pipe.
    if (sizeBytes && stagedFile.sizeBytes === 0)
      throw new Error(`Expected ${sizeBytes} bytes from ${uri}, copied 0`);
    const fields = resolveFileType(name, mimeType);
    return new FileRepository(store).addFile(stagedFile, fields, destination).name;
  } catch (error) {
    await store.media.deleteUnreferencedFiles([stagedFile.id]);
    throw error;
  }
}

/** Copies `files` into the user's documents, one at a time. One failure does not stop the rest. */
export async function importFiles<File extends IncomingFile>(
  store: AccountStore,
  files: readonly File[],
  destination: FileDestination,
  { onProgress, onImported }: ImportListeners<File> = {},
): Promise<ImportResult> {
  const result: ImportResult = { importedNames: [], failures: [] };
  for (const [fileIndex, file] of files.entries()) {
    const fileName = toRecordName(file.name);
    onProgress?.({ fileName, fileIndex, fileCount: files.length });
    try {
      result.importedNames.push(await importFile(store, file, destination));
      onImported?.(file);
    } catch (error) {
      result.failures.push({ fileName, error });
    }
  }
  return result;
}
