import { limitImageSize } from "../photo-size";

test.each([
  [4032, 3024, 1920, 1440],
  [3024, 4032, 1440, 1920],
  [1921, 1921, 1920, 1920],
  [800, 600, 800, 600],
  [20_000, 2, 1920, 1],
])("limits %i × %i to %i × %i", (width, height, expectedWidth, expectedHeight) => {
  expect(limitImageSize({ width, height }, 1920)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
