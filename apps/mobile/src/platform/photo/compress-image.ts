import { limitImageSize } from "@rodbook/client/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { CompressedImage, CompressionOptions } from "./photo-services";

/** Releases each bitmap at once: ten decoded camera images would hold about 500 MB. */
export async function compressImage(
  sourceUri: string,
  { maxEdgePx, quality }: CompressionOptions,
): Promise<CompressedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // Only a rendered image has its size after the EXIF rotation.
    const uprightImage = await context.renderAsync();
    const size = limitImageSize(uprightImage, maxEdgePx);
    uprightImage.release();

    const resizedImage = await context.resize(size).renderAsync();
    const { uri, width, height } = await resizedImage
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => resizedImage.release());
    return { uri, width, height };
  } finally {
    context.release();
  }
}
