import type { AccountStore } from "@rodbook/client";
import type { StagedPhoto } from "@rodbook/client/photos";
import { MAX_PHOTO_EDGE_PX, type Coordinates } from "@rodbook/domain";
import { isValid, parse } from "date-fns";

import type { PhotoServices, PickedImage } from "../../platform/photo/photo-services";

const COMPRESSION_OPTIONS = { maxEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.75 };

interface StagingOptions {
  images: readonly PickedImage[];
  /** The time of each image that has no EXIF time. */
  capturedAtMs: number;
  position: Coordinates | null;
  /** Receives each photo as soon as it is staged, so that a kill cannot lose the earlier ones. */
  onPhoto(photo: StagedPhoto): void;
}

/** Parses an EXIF time as local time. Returns null if it is blank or malformed. */
function parseExifTimeMs(exifDateTime: string | null): number | null {
  const date = parse(exifDateTime ?? "", "yyyy:MM:dd HH:mm:ss", 0);
  return isValid(date) ? date.getTime() : null;
}

/** Compresses and stages the images one at a time. Returns the error of each one that failed. */
export async function stageImages(
  services: PhotoServices,
  { media }: AccountStore,
  { images, capturedAtMs, position, onPhoto }: StagingOptions,
): Promise<unknown[]> {
  async function stageImage(image: PickedImage, index: number): Promise<void> {
    const { uri, width, height } = await services.compressImage(image.uri, COMPRESSION_OPTIONS);
    const stagedFile = await media.stageMovedFile(uri);
    // The added milliseconds keep images with equal times in the order in which they were picked.
    const takenAtMs = (parseExifTimeMs(image.exifDateTime) ?? capturedAtMs) + index;
    const takenAt = new Date(takenAtMs).toISOString();
    const { lat = null, lng = null } = position ?? {};
    try {
      onPhoto({ ...stagedFile, width, height, takenAt, lat, lng });
    } catch (error) {
      await media.deleteUnreferencedFiles([stagedFile.id]);
      throw error;
    }
  }

  const errors: unknown[] = [];
  for (const [index, image] of images.entries()) {
    await stageImage(image, index).catch((error: unknown) => errors.push(error));
    services.imagePicker.deleteImage(image);
  }
  return errors;
}
