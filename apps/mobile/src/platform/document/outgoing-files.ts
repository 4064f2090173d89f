import { errorCodes, isErrorWithCode, viewDocument } from "@react-native-documents/viewer";
import { toDiskName } from "@rodbook/client/documents";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { OutgoingFile } from "./document-services";

/** A receiving app, such as mail with no signal, can read its copy long after the sheet closed. */
const COPY_LIFETIME_MS = 24 * 60 * 60_000;

/** Deletes the expired copies, creates one of `file` in the cache, and returns its URI. */
async function createNamedCopy({ uri, fileName }: OutgoingFile): Promise<string> {
  const cacheDirectory = new Directory(Paths.cache, "outgoing");
  cacheDirectory.create({ idempotent: true });
  for (const entry of cacheDirectory.list()) {
    if (Number.parseInt(entry.name, 10) < Date.now() - COPY_LIFETIME_MS) entry.delete();
  }

  const copy = new File(cacheDirectory, `${Date.now()}-${randomUUID()}`, toDiskName(fileName));
  copy.parentDirectory.create();
  await new File(uri).copy(copy);
  return copy.uri;
}

export async function shareFile(file: OutgoingFile): Promise<void> {
  await shareAsync(await createNamedCopy(file), { mimeType: file.mimeType });
}

export async function openFile(file: OutgoingFile): Promise<void> {
  const { fileName, mimeType } = file;
  const uri = await createNamedCopy(file);
  try {
    await viewDocument({ uri, mimeType, headerTitle: fileName });
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) throw error;
    await shareAsync(uri, { mimeType });
  }
}
