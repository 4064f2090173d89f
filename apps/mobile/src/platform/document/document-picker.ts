import type { IncomingFile } from "@rodbook/client/documents";
import { getDocumentAsync } from "expo-document-picker";

export async function pickFiles(): Promise<IncomingFile[]> {
  // The cache copy would be made on the main thread, before the size can be checked.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mimeType: mimeType ?? null,
    sizeBytes: size ?? null,
  }));
}
