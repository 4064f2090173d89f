import { findNearestPoint, type ProfileDrawing } from "@rodbook/reports";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";

import type { ProfileViewport } from "./use-profile-viewport";

/** A drag pans the profile if it moves this far horizontally first, and otherwise scrolls the page. */
const DRAG_THRESHOLD = 10;

/** The callbacks run on the JavaScript thread, because each change rebuilds the drawing. */
export function createProfileGesture(
  { plotBox, targets }: ProfileDrawing,
  viewport: ProfileViewport,
  onSelectRod: (rodId: string | null) => void,
): ComposedGesture {
  const plotWidth = plotBox.right - plotBox.left;
  const tap = Gesture.Tap()
    .withTestId("profile-tap")
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((position) => onSelectRod(findNearestPoint(targets, position)?.rodId ?? null));
  const pinch = Gesture.Pinch()
    .withTestId("profile-pinch")
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) =>
      viewport.zoomRange(scaleChange, (focalX - plotBox.left) / plotWidth),
    );
  const pan = Gesture.Pan()
    .withTestId("profile-pan")
    .runOnJS(true)
    .averageTouches(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeX }) => viewport.panRange(changeX / plotWidth));
  return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
}
