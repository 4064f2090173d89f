import { z } from "zod";

import type { AuthorizedApi } from "../api/authorized-api";
import type { Emitter } from "../emitter";
import type { DiagnosticLog } from "./diagnostic-log";

/** Keeps the upload out of the sync run that scheduled it. */
const UPLOAD_DELAY_MS = 10_000;
const MIN_UPLOAD_INTERVAL_MS = 15 * 60_000;

async function uploadEntries(log: DiagnosticLog, api: AuthorizedApi): Promise<void> {
  const entries = log.listUnsentEntries();
  await api.sendRequest({ method: "POST", path: "/diagnostics", body: { entries } }, z.undefined());
  log.markSent(entries);
}

/**
 * Uploads the unsent entries, if any, after a sync has reached the server. Sync never waits for an
 * upload. Returns the function that stops the uploads.
 */
export function startDiagnosticUploads(
  log: DiagnosticLog,
  api: AuthorizedApi,
  syncCompletions: Emitter,
): () => void {
  /** Defined from the scheduling of an upload until the minimum interval after it has passed. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startUpload(): void {
    timer = setTimeout(() => {
      timer = undefined;
    }, MIN_UPLOAD_INTERVAL_MS);
    // After a failure the entries stay unsent, for the next upload.
    uploadEntries(log, api).catch(() => undefined);
  }

  const unsubscribe = syncCompletions.subscribe(() => {
    if (log.listUnsentEntries().length > 0) timer ??= setTimeout(startUpload, UPLOAD_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
