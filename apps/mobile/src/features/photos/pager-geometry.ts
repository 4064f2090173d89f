import type { ImageSize } from "@rodbook/client/photos";

const MAX_SCALE = 6;
/** How far ahead a released swipe is extrapolated from its velocity. */
const SWIPE_PROJECTION_SECONDS = 0.2;
const SWIPE_THRESHOLD_FRACTION = 0.3;

interface Point {
  x: number;
  y: number;
}

/** An image's scale, and the offset of its center from the viewport's. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, minValue: number, maxValue: number): number {
  "worklet";
  return Math.min(maxValue, Math.max(minValue, value));
}

/** Limits the offset so that no edge of the fitted and scaled `image` moves inside `viewport`. */
export function clampZoom({ scale, x, y }: Zoom, image: ImageSize, viewport: ImageSize): Zoom {
  "worklet";
  const imageScale = scale * Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * imageScale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * imageScale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, and keeps the pixel at `focus`, a viewport point, in position. */
export function scaleAroundPoint(
  zoom: Zoom,
  factor: number,
  focus: Point,
  viewport: ImageSize,
): Zoom {
  "worklet";
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio };
}

/** Returns the index of the page on which a released swipe ends. */
export function getSwipeTargetIndex(
  swipe: { translationX: number; velocityX: number },
  pager: { index: number; pageCount: number; pageWidth: number },
): number {
  "worklet";
  const distance = swipe.translationX + swipe.velocityX * SWIPE_PROJECTION_SECONDS;
  if (Math.abs(distance) < pager.pageWidth * SWIPE_THRESHOLD_FRACTION) return pager.index;
  return clampValue(pager.index - Math.sign(distance), 0, pager.pageCount - 1);
}
