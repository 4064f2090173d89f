import type { ImageSize } from "@rodbook/client/photos";

/** The picker's copy of an image, in the app's cache. */
export interface PickedImage {
  uri: string;
  /** The EXIF `DateTimeOriginal`, such as `2027:01:08 14:30:00`, or null. */
  exifDateTime: string | null;
}

/** Each list is empty if the user cancels. */
export interface ImagePicker {
  /** Asks for the camera permission first, if the system still allows a prompt. */
  takePhoto(): Promise<PickedImage[] | "denied">;
  /** `maxCount` must be at least 1. Needs no permission. */
  pickImages(maxCount: number): Promise<PickedImage[]>;
  /** Returns, once, the result of a picker behind which Android killed the app. */
  takePendingImages(): Promise<PickedImage[]>;
  deleteImage(image: PickedImage): void;
  openCameraSettings(): Promise<void>;
}

export interface CompressionOptions {
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface CompressedImage extends ImageSize {
  uri: string;
}

export interface PhotoServices {
  imagePicker: ImagePicker;
  /** Writes an upright JPEG copy, without EXIF data, to the cache. The caller owns that file. */
  compressImage(sourceUri: string, options: CompressionOptions): Promise<CompressedImage>;
}
