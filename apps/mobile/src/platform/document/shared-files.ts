import { splitFileName, type SharedFile } from "@rodbook/client/documents";
import { MAX_MEDIA_BYTES } from "@rodbook/domain";
import { File } from "expo-file-system";
import { getResolvedSharedPayloadsAsync, type SharePayload } from "expo-sharing";
import { Platform } from "react-native";

type PayloadFile = Omit<SharedFile, "deliveryId">;

const FALLBACK_NAME = "Shared file";

function describePayload({ value: uri, mimeType }: SharePayload): PayloadFile {
  const { name, size } = new File(uri);
  return { uri, sourceUri: uri, name, mimeType: mimeType ?? null, sizeBytes: size || null };
}

/** The extension has copied each file to a unique URI. Resolving would only fetch web links. */
async function readIosFiles(payloads: readonly SharePayload[]): Promise<PayloadFile[]> {
  return payloads
    .filter(({ shareType }) => shareType !== "text" && shareType !== "url")
    .map(describePayload);
}

/**
 * Only resolving yields the display names, and it copies the whole batch to the cache. A file with
 * no copy keeps its `content://` URI, so that its own import succeeds or throws the real error.
 */
async function readAndroidFiles(payloads: readonly SharePayload[]): Promise<PayloadFile[]> {
  const files = payloads
    .filter(({ value }) => value.startsWith("content://"))
    .map(describePayload)
    // The last segment of a provider's URI is often an opaque id.
    .map((file) => (splitFileName(file.name).extension ? file : { ...file, name: FALLBACK_NAME }));
  if (files.every(({ sizeBytes }) => (sizeBytes ?? 0) > MAX_MEDIA_BYTES)) return files;

  // One failed provider query rejects the whole batch.
  const resolvedPayloads = await getResolvedSharedPayloadsAsync().catch(() => []);
  return files.map((file) => {
    const resolvedPayload = resolvedPayloads.find(({ value }) => value === file.sourceUri);
    if (!resolvedPayload?.contentUri) return file;
    const namedFile = { ...file, name: resolvedPayload.originalName ?? file.name };
    // The module swallows a failed copy, such as on a full disk, and still returns its URI.
    const copy = new File(resolvedPayload.contentUri);
    return copy.exists
      ? { ...namedFile, uri: resolvedPayload.contentUri, sizeBytes: copy.size }
      : namedFile;
  });
}

export const readSharedFiles = Platform.OS === "ios" ? readIosFiles : readAndroidFiles;
