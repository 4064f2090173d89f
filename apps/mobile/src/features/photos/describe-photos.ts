import { WriteForbiddenError } from "@rodbook/client";
import { formatCount, MAX_PHOTOS_PER_RECORD } from "@rodbook/domain";
import type { IconName, TextColor } from "@rodbook/ui";

import { describeStorageError, describeWriteError } from "../../state/describe-error";
import type { CaptureRecovery } from "./interrupted-capture";
import type { DisplayedPhoto, PhotoState } from "./photo-editor";

export const PHOTO_LIMIT_MESSAGE = `${MAX_PHOTOS_PER_RECORD} photos is the limit. Delete one to add another.`;

export const PHOTO_STATE_STYLES: Record<
  PhotoState,
  { label: string; icon: IconName; color: TextColor }
> = {
  staged: { label: "Not saved yet", icon: "pencil-outline", color: "muted-foreground" },
  pending: { label: "Waiting to upload", icon: "cloud-upload-outline", color: "primary" },
  uploaded: { label: "Uploaded", icon: "check", color: "success" },
  failed: { label: "Failed to upload", icon: "alert-outline", color: "destructive" },
  absent: {
    label: "Not on this phone yet",
    icon: "cloud-download-outline",
    color: "muted-foreground",
  },
};

const SUMMARIZED_STATES: readonly PhotoState[] = ["failed", "pending", "absent"];

/** Returns text such as "2 photos waiting to upload", or "" if no transfer is outstanding. */
export function summarizePhotoStates(photos: readonly DisplayedPhoto[]): string {
  return SUMMARIZED_STATES.flatMap((state) => {
    const photoCount = photos.filter(({ file }) => file.state === state).length;
    const label = PHOTO_STATE_STYLES[state].label.toLowerCase();
    return photoCount > 0 ? [`${formatCount(photoCount, "photo")} ${label}`] : [];
  }).join(" · ");
}

export function describeCaptureErrors(errors: readonly unknown[]): string {
  const [error] = errors;
  if (error instanceof WriteForbiddenError) return describeWriteError(error);
  const advice = describeStorageError(error) ?? "Try again, or pick a different one.";
  return `${formatCount(errors.length, "photo")} couldn't be added. ${advice}`;
}

export function describeRecovery({ target, errors }: CaptureRecovery): string {
  if (errors.length > 0) return describeCaptureErrors(errors);
  return "parent" in target
    ? "Rodbook restarted. Your photo is saved."
    : "Rodbook restarted. Your photo is in the form you were filling in.";
}
