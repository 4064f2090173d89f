import { Emitter } from "@rodbook/client";
import type { IncomingFile } from "@rodbook/client/documents";
import { MAX_MEDIA_BYTES } from "@rodbook/domain";
import { File } from "expo-file-system";
import { addEventListener, getInitialURL } from "expo-linking";
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from "expo-sharing";
import { Platform } from "react-native";

import type { IncomingShare, ShareReceiver } from "./document-services";
import { isIncomingShareUrl } from "./incoming-share-url";

/** The extension has copied each file to a unique URI. Resolving would only fetch web links. */
async function readIosFiles(payloads: readonly SharePayload[]): Promise<IncomingFile[]> {
  return payloads
    .filter(({ shareType }) => shareType !== "text" && shareType !== "url")
    .map(({ value: uri, mimeType = null }) => {
      const { name, size } = new File(uri);
      return { uri, name, mimeType, sizeBytes: size, idempotencyKey: uri };
    });
}

async function readAndroidFiles(payloads: readonly SharePayload[]): Promise<IncomingFile[]> {
  const isProvidedFile = ({ value }: SharePayload): boolean => value.startsWith("content://");
  if (!payloads.some(isProvidedFile)) return [];

  // Resolving copies each file to the cache. It rejects for good once the sender's grant has ended.
  const resolvedPayloads = await getResolvedSharedPayloadsAsync().catch(() => []);
  return resolvedPayloads
    .filter(isProvidedFile)
    .flatMap(({ value, contentUri, contentMimeType, contentSize, originalName }) => {
      if (contentUri === null) return [];
      const file = new File(contentUri);
      const isImportable = file.exists && file.size <= MAX_MEDIA_BYTES;
      return {
        uri: contentUri,
        name: originalName ?? file.name,
        mimeType: contentMimeType,
        sizeBytes: file.exists ? file.size : contentSize,
        // A sender can reuse its URI for new content.
        idempotencyKey: isImportable ? `${value} ${file.md5}` : undefined,
      };
    });
}

export function createShareReceiver(): ShareReceiver {
  const readFiles = Platform.OS === "ios" ? readIosFiles : readAndroidFiles;
  const arrivals = new Emitter();
  let isInitialUrlRead = false;
  // The URL is the only evidence of a share whose file Android dropped.
  let hasUnhandledUrl = false;

  addEventListener("url", ({ url }) => {
    if (!isIncomingShareUrl(url)) return;
    hasUnhandledUrl = true;
    arrivals.emit();
  });

  async function readShare(): Promise<IncomingShare | null> {
    if (!isInitialUrlRead) {
      isInitialUrlRead = true;
      if (isIncomingShareUrl(await getInitialURL())) hasUnhandledUrl = true;
    }
    const payloads = getSharedPayloads();
    if (payloads.length === 0 && !hasUnhandledUrl) return null;

    function clearShare(): void {
      // The module holds one share, so clearing would delete one that arrived during the import.
      const readValues = new Set(payloads.map(({ value }) => value));
      if (getSharedPayloads().some(({ value }) => !readValues.has(value))) return;
      hasUnhandledUrl = false;
      clearSharedPayloads();
    }
    return { files: await readFiles(payloads), clearShare };
  }

  return { readShare, subscribe: arrivals.subscribe };
}
