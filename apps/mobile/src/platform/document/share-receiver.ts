import { Emitter } from "@rodbook/client";
import type { SharedFile } from "@rodbook/client/documents";
import { randomUUID } from "expo-crypto";
import { addEventListener, getInitialURL } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";

import type { IncomingShare, ShareReceiver } from "./document-services";
import { isIncomingShareUrl } from "./incoming-share-url";
import { readSharedFiles } from "./shared-files";

export function createShareReceiver(): ShareReceiver {
  const arrivals = new Emitter();
  // The module lists only the latest share, but keeps the copies of earlier ones until it is cleared.
  const waitingFilesBySourceUri = new Map<string, SharedFile>();
  let isInitialUrlRead = false;
  // The URL is the only evidence of a share whose file Android dropped.
  let hasUnhandledUrl = false;
  let latestDeliveryId: string | null = null;

  addEventListener("url", ({ url }) => {
    if (!isIncomingShareUrl(url)) return;
    hasUnhandledUrl = true;
    latestDeliveryId = randomUUID();
    arrivals.emit();
  });

  async function readShare(): Promise<IncomingShare | null> {
    if (!isInitialUrlRead) {
      isInitialUrlRead = true;
      if (isIncomingShareUrl(await getInitialURL())) hasUnhandledUrl = true;
    }
    const payloads = getSharedPayloads();
    if (payloads.length === 0 && !hasUnhandledUrl) return null;

    const deliveryId = latestDeliveryId;
    for (const file of await readSharedFiles(payloads))
      waitingFilesBySourceUri.set(file.sourceUri, { ...file, deliveryId });
    const files = [...waitingFilesBySourceUri.values()];

    function clearShare(): void {
      for (const { sourceUri } of files) waitingFilesBySourceUri.delete(sourceUri);
      // Clearing the module would delete a share that arrived during the import.
      const readValues = new Set(payloads.map(({ value }) => value));
      if (getSharedPayloads().some(({ value }) => !readValues.has(value))) return;
      hasUnhandledUrl = false;
      latestDeliveryId = null;
      clearSharedPayloads();
    }
    return { files, clearShare };
  }

  return { readShare, subscribe: arrivals.subscribe };
}
