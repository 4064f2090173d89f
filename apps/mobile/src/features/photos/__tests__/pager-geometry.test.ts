import { clampZoom, getSwipeTargetIndex, NO_ZOOM, scaleAroundPoint } from "../pager-geometry";

const VIEWPORT = { width: 400, height: 600 };
const IMAGE = { width: 1600, height: 1200 };

test("keeps the pixel under the fingers in position while zooming", () => {
  expect(scaleAroundPoint(NO_ZOOM, 2, { x: 300, y: 250 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

test.each([
  [0.2, 1],
  [50, 6],
])("limits a scale factor of %d to %d", (factor, expectedScale) => {
  expect(scaleAroundPoint(NO_ZOOM, factor, { x: 200, y: 300 }, VIEWPORT).scale).toBe(expectedScale);
});

test("stops a pan at the image's edges", () => {
  expect(clampZoom({ scale: 3, x: 900, y: -900 }, IMAGE, VIEWPORT)).toEqual({
    scale: 3,
    x: 400,
    y: -150,
  });
});

test("centers an axis on which the image is smaller than the viewport", () => {
  expect(clampZoom({ scale: 1.5, x: 20, y: 80 }, IMAGE, VIEWPORT)).toEqual({
    scale: 1.5,
    x: 20,
    y: 0,
  });
});

test.each([
  ["a short drag stays", 1, -40, 0, 1],
  ["a long drag to the left advances", 1, -200, 0, 2],
  ["a short flick to the right goes back", 1, 30, 900, 0],
  ["a swipe past the last page stays", 2, -300, 0, 2],
])("%s", (_name, index, translationX, velocityX, expectedIndex) => {
  expect(
    getSwipeTargetIndex({ translationX, velocityX }, { index, pageCount: 3, pageWidth: 400 }),
  ).toBe(expectedIndex);
});
