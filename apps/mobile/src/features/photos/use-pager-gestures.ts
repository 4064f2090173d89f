import type { ImageSize } from "@rodbook/client/photos";
import { useEffect } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  clampZoom,
  getSwipeTargetIndex,
  NO_ZOOM,
  scaleAroundPoint,
  type Zoom,
} from "./pager-geometry";
import type { DisplayedPhoto } from "./photo-editor";

const TOGGLE_SCALE = 3;

export interface PagerOptions {
  photos: readonly DisplayedPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
}

interface PagerGestures {
  gesture: ComposedGesture;
  /** The scroll position in pages; fractional during a swipe. */
  pagePosition: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  toggleZoom(focus: { x: number; y: number }): void;
}

/** Pinch and double tap zoom the current photo. A drag pans it if zoomed, and changes page if not. */
export function usePagerGestures(
  { photos, index, onIndexChange }: PagerOptions,
  viewport: ImageSize,
): PagerGestures {
  const pagePosition = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);
  const isSwiping = useSharedValue(false);
  const { id: photoId, width, height } = photos[index];
  const image = { width, height };
  const pager = { index, pageCount: photos.length, pageWidth: viewport.width };

  useEffect(() => {
    pagePosition.set(withTiming(index));
    zoom.set(NO_ZOOM);
  }, [index, photoId, pagePosition, zoom]);

  const toggleZoom = (focus: { x: number; y: number }): void => {
    "worklet";
    const enlargedZoom = clampZoom(
      scaleAroundPoint(NO_ZOOM, TOGGLE_SCALE, focus, viewport),
      image,
      viewport,
    );
    zoom.set(zoom.get().scale > 1 ? NO_ZOOM : enlargedZoom);
  };

  const pinch = Gesture.Pinch()
    .withTestId("photo-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      const scaledZoom = scaleAroundPoint(
        zoom.get(),
        scaleChange,
        { x: focalX, y: focalY },
        viewport,
      );
      zoom.set(clampZoom(scaledZoom, image, viewport));
      isSwiping.set(false);
      pagePosition.set(index);
    });

  const pan = Gesture.Pan()
    .withTestId("photo-pan")
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      "worklet";
      isSwiping.set(numberOfPointers === 1 && zoom.get().scale === 1);
    })
    .onChange(({ translationX, changeX, changeY }) => {
      "worklet";
      const { scale, x, y } = zoom.get();
      if (isSwiping.get()) pagePosition.set(index - translationX / viewport.width);
      else zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, image, viewport));
    })
    .onEnd((swipe) => {
      "worklet";
      const targetIndex = isSwiping.get() ? getSwipeTargetIndex(swipe, pager) : index;
      pagePosition.set(withTiming(targetIndex));
      if (targetIndex !== index) scheduleOnRN(onIndexChange, targetIndex);
    });

  const doubleTap = Gesture.Tap().numberOfTaps(2).onStart(toggleZoom);

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    pagePosition,
    zoom,
    toggleZoom,
  };
}
