import type { Account } from "@rodbook/client";

import type { OutgoingFile } from "../../platform/document/document-services";
import type { PlatformServices } from "../../platform/platform-services";

export interface ExportProgress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** What every step of one export reads. */
export interface ExportContext {
  account: Account;
  services: PlatformServices;
  signal: AbortSignal;
  /** Whether a photo that cannot be decoded prints as a gap. If not, it fails the export. */
  isUnreadablePhotoAllowed: boolean;
  onProgress(progress: ExportProgress): void;
}

/** Writes a temporary file, which the caller deletes. */
export type CreateExport = (context: ExportContext) => Promise<OutgoingFile>;
