/**
 * Android's WebView base64-encodes the markup into a data URL of at most 20 MiB. It drops a longer
 * one, and expo-print then never settles.
 */
export const MAX_MARKUP_BYTES = 15_000_000;
/** The share of `MAX_MARKUP_BYTES` that is for photos, as base64 text. */
const MAX_TOTAL_BASE64_BYTES = 12_000_000;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
/** 300 dpi at the printed width of a 4:3 photo. */
const MAX_EDGE_PX = 1_000;
const JPEG_QUALITY = 0.6;
/** Allows for fine texture, such as grass or gravel, at `JPEG_QUALITY`. */
const JPEG_BYTES_PER_PIXEL = 0.25;
const ASPECT_RATIO = 4 / 3;

export interface PhotoBudget {
  /** Scale the long edge down to this. */
  maxEdgePx: number;
  /** From 0 to 1, as expo-image-manipulator's `compress`. */
  jpegQuality: number;
  /** The limit of one JPEG before base64 encoding. Scale a larger one down further. */
  maxSizeBytes: number;
}

/** Returns how to encode each of `photoCount` photos to stay under `MAX_MARKUP_BYTES`. */
export function computePhotoBudget(photoCount: number): PhotoBudget {
  const maxSizeBytes = Math.floor(
    (MAX_TOTAL_BASE64_BYTES * BYTES_PER_BASE64_CHARACTER) / Math.max(photoCount, 1),
  );
  const edgePx = Math.floor(Math.sqrt((maxSizeBytes / JPEG_BYTES_PER_PIXEL) * ASPECT_RATIO));
  return { maxEdgePx: Math.min(edgePx, MAX_EDGE_PX), jpegQuality: JPEG_QUALITY, maxSizeBytes };
}
