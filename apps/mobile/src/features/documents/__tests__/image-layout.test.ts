import { getImageLayoutScale } from "../image-layout";

test("enlarges a viewport of 1 megapixel to 16", () => {
  expect(getImageLayoutScale({ width: 400, height: 625 }, 2)).toBe(4);
});

test.each([null, { width: 390, height: 0 }])("does not scale the viewport %j", (viewport) => {
  expect(getImageLayoutScale(viewport, 3)).toBe(1);
});
