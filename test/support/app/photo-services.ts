import { randomUUID } from "node:crypto";
import { readFileSync, rmSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { limitImageSize } from "@rodbook/client/photos";

import type { TestDevice } from "../test-device";

export async function writeCacheFile({ services: { fileStore } }: TestDevice, bytes: Buffer) {
  const path = `cache/${randomUUID()}`;
  await fileStore.writeBytes(path, bytes);
  return fileStore.getUri(path);
}

/** A camera and gallery whose nth image is a cache file with the text `image n`. */
export class FakeImagePicker {
  isCameraDenied = false;
  /** How many images the user tries to select in the gallery. */
  selectionCount = 2;
  readonly openCameraSettings = jest.fn(async () => {});
  readonly takePhoto = jest.fn(async () => (this.isCameraDenied ? "denied" : this.createImages(1)));
  readonly pickImages = jest.fn((maxCount) =>
    this.createImages(Math.min(maxCount, this.selectionCount)),
  );
  /** Set this to the result that Android holds after it killed the app behind a picker. */
  pendingImages = [];
  private imageCount = 0;

  constructor(private readonly device: TestDevice) {}

  createImages(count: number, exifDateTime: string | null = null) {
    return Promise.all(
      Array.from({ length: count }, async () => {
        this.imageCount += 1;
        const uri = await writeCacheFile(this.device, Buffer.from(`image ${this.imageCount}`));
        return { uri, exifDateTime };
      }),
    );
  }

  async takePendingImages() {
    return this.pendingImages.splice(0);
  }

  deleteImage({ uri }) {
    rmSync(fileURLToPath(uri), { force: true });
  }
}

export function createTestPhotoServices(device: TestDevice) {
  return {
    imagePicker: new FakeImagePicker(device),
    /** Copies the bytes, and treats every source as 4032 × 3024 px. */
    compressImage: jest.fn(async (sourceUri, { maxEdgePx }) => ({
      uri: await writeCacheFile(device, readFileSync(fileURLToPath(sourceUri))),
      ...limitImageSize({ width: 4032, height: 3024 }, maxEdgePx),
    })),
  };
}
