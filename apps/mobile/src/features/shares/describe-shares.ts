import { isConnectionError } from "@rodbook/client";
import { CopyNotPulledError, UnsentChangesError, type UnsentCounts } from "@rodbook/client/shares";
import { formatCount } from "@rodbook/domain";

import { describeStorageError, STORAGE_FULL_MESSAGE } from "../../state/describe-error";

/** `action` completes the sentence, for example "create a link". */
export function describeMissingConnection(action: string): string {
  return `A connection is needed to ${action}. Try again when you have signal.`;
}

export function describeShareError(error: unknown, action: string): string {
  if (isConnectionError(error)) return describeMissingConnection(action);
  if (error instanceof UnsentChangesError) {
    return "Your latest changes did not send, so no link was created. Try again in a minute.";
  }
  if (error instanceof CopyNotPulledError) {
    return error.problem === "storageFull"
      ? STORAGE_FULL_MESSAGE
      : "Your copy was added but has not reached this phone. It will appear in Projects after the next sync.";
  }
  return describeStorageError(error) ?? `Could not ${action}. Try again in a minute.`;
}

/** Returns null if no photo or file is waiting to upload. */
export function describeUploads({ photoCount, fileCount }: UnsentCounts): string | null {
  const subject = [
    photoCount > 0 && formatCount(photoCount, "photo"),
    fileCount > 0 && formatCount(fileCount, "file"),
  ]
    .filter(Boolean)
    .join(" and ");
  if (!subject) return null;
  return photoCount + fileCount === 1
    ? `${subject} is still uploading. Every copy gets it when it finishes.`
    : `${subject} are still uploading. Every copy gets them as they finish.`;
}
