import { panStationRange, zoomStationRange } from "..";

const BOUNDS = { startFt: 100, endFt: 500 };
const RANGE = { startFt: 200, endFt: 300 };

test.each([
  ["keeps the station under the focus", 2, 0.2, { startFt: 210, endFt: 260 }],
  ["stops at a span of 10 ft", 1000, 0.5, { startFt: 245, endFt: 255 }],
  ["stops at the bounds", 0.01, 0.5, BOUNDS],
  ["treats a scale of 0 as fully zoomed out", 0, 0, BOUNDS],
])("zooming %s", (_title, scale, focusFraction, expectedRange) => {
  expect(zoomStationRange(RANGE, BOUNDS, scale, focusFraction)).toEqual(expectedRange);
});

test.each([
  ["follows the drag", 0.5, { startFt: 150, endFt: 250 }],
  ["stops at the start", 9, { startFt: 100, endFt: 200 }],
  ["stops at the end", -9, { startFt: 400, endFt: 500 }],
])("panning %s", (_title, dragFraction, expectedRange) => {
  expect(panStationRange(RANGE, BOUNDS, dragFraction)).toEqual(expectedRange);
});
