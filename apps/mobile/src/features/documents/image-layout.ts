import type { ImageSize } from "@rodbook/client/photos";

/** Android crashes when it draws a bitmap over 100 MB, which is about 26 million pixels. */
const MAX_DECODED_PIXEL_COUNT = 16_000_000;

/**
 * Returns how many times larger than `viewport` to lay out a zoomable image. expo-image decodes an
 * image at its layout size, so a larger view that is scaled back down keeps detail for the zoom.
 */
export function getImageLayoutScale(viewport: ImageSize | null, pixelRatio: number): number {
  const pixelCount = viewport ? viewport.width * viewport.height * pixelRatio ** 2 : 0;
  return pixelCount > 0 ? Math.sqrt(MAX_DECODED_PIXEL_COUNT / pixelCount) : 1;
}
