import { isStorageFullError } from "@rodbook/client";
import type { Photo } from "@rodbook/domain";
import { computePhotoBudget, type PhotoBudget, type PhotoDataUris } from "@rodbook/reports";

import type { PlatformServices } from "../../platform/platform-services";
import type { ExportContext } from "./export-context";
import { assertNotAborted, UnreadablePhotosError } from "./export-errors";

const BYTES_PER_BASE64_CHARACTER = 3 / 4;
/** Roughly halves the pixel count at each attempt. */
const SHRINK_RATIO = 0.75;
/** Below this, a JPEG is mostly its header, and shrinking gains nothing. */
const MIN_EDGE_PX = 32;

/** Returns the image as a JPEG data URI, scaled down until it fits `budget`. */
async function encodePhoto(
  sourceUri: string,
  budget: PhotoBudget,
  services: PlatformServices,
): Promise<string> {
  const { temporaryFiles } = services;
  const { uri, width, height } = await services.compressImage(sourceUri, {
    maxEdgePx: budget.maxEdgePx,
    quality: budget.jpegQuality,
  });
  const base64 = await temporaryFiles.readBase64(uri).finally(() => temporaryFiles.deleteFile(uri));

  const smallerEdgePx = Math.floor(Math.max(width, height) * SHRINK_RATIO);
  const isTooLarge = base64.length * BYTES_PER_BASE64_CHARACTER > budget.maxSizeBytes;
  return isTooLarge && smallerEdgePx >= MIN_EDGE_PX
    ? encodePhoto(sourceUri, { ...budget, maxEdgePx: smallerEdgePx }, services)
    : `data:image/jpeg;base64,${base64}`;
}

/** Encodes those of `photos` that are on this device, one at a time to bound the decoded bitmaps. */
export async function encodePhotos(
  photos: readonly Photo[],
  { account, services, signal, isUnreadablePhotoAllowed, onProgress }: ExportContext,
): Promise<PhotoDataUris> {
  const localPhotos = account.store.media
    .addFiles(photos)
    .flatMap(({ id, file: { uri } }) => (uri === null ? [] : [{ id, uri }]));
  const budget = computePhotoBudget(localPhotos.length);
  const dataUris = new Map<string, string>();
  const unreadableIds: string[] = [];

  for (const [index, { id, uri }] of localPhotos.entries()) {
    assertNotAborted(signal);
    onProgress({
      label: `Preparing photo ${index + 1} of ${localPhotos.length}`,
      fraction: index / localPhotos.length,
    });
    try {
      dataUris.set(id, await encodePhoto(uri, budget, services));
    } catch (error) {
      if (isStorageFullError(error)) throw error;
      unreadableIds.push(id);
    }
  }
  if (unreadableIds.length > 0 && !isUnreadablePhotoAllowed)
    throw new UnreadablePhotosError(unreadableIds);
  return dataUris;
}
