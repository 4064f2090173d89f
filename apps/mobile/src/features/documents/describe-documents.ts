import { WriteForbiddenError } from "@rodbook/client";
import type { FolderContents, FolderNode, ImportFailure } from "@rodbook/client/documents";
import { MediaTooLargeError } from "@rodbook/client/media";
import { formatCount, formatNumber, MAX_MEDIA_BYTES } from "@rodbook/domain";

import { describeStorageError, describeWriteError } from "../../state/describe-error";

export const ROOT_TITLE = "Documents";

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;

/** Rounds up, so that a file over the limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / BYTES_PER_KB);
  if (sizeKb < 1000) return `${sizeKb}\u00A0KB`;
  return `${formatNumber(Math.ceil((sizeBytes * 10) / BYTES_PER_MB) / 10)}\u00A0MB`;
}

export function formatFolderPath(path: readonly FolderNode[]): string {
  return path.map((folder) => folder.name).join(" › ") || ROOT_TITLE;
}

export function describeImport(importedNames: readonly string[], destinationName: string): string {
  const subject =
    importedNames.length === 1 ? importedNames[0] : formatCount(importedNames.length, "file");
  return `${subject} added to ${destinationName}`;
}

export function describeImportFailure({ fileName, error }: ImportFailure): string {
  if (error instanceof MediaTooLargeError) {
    return `${fileName} is ${formatFileSize(error.sizeBytes)}. The limit is ${formatFileSize(MAX_MEDIA_BYTES)}.`;
  }
  const reason =
    error instanceof WriteForbiddenError ? describeWriteError(error) : describeStorageError(error);
  return reason
    ? `${fileName} wasn't added. ${reason}`
    : `${fileName} couldn't be read. Download it to this phone, then add it again.`;
}

export function describeFolderDeletion({
  subfolderCount,
  privateFileCount,
  projectFileCount,
}: FolderContents): string {
  const deletedText = [
    subfolderCount > 0 && formatCount(subfolderCount, "folder"),
    privateFileCount > 0 && formatCount(privateFileCount, "file"),
  ]
    .filter(Boolean)
    .join(" and ");
  const sentences = [
    deletedText && `This also deletes the ${deletedText} in it, on all your phones.`,
    projectFileCount > 0 &&
      `${formatCount(projectFileCount, "project file")} will be kept and moved to Inbox.`,
  ];
  return sentences.filter(Boolean).join(" ") || "It is empty.";
}
