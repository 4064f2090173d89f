import * as fc from "fast-check";

import { layOutLabels } from "../label-layout";
import { createBox } from "../plane";

const BOUNDS = { left: 0, top: 0, right: 200, bottom: 200 };

function layOutTexts(text, anchors, lines = []) {
  const requests = anchors.map((anchor) => ({
    text,
    anchor,
    radius: 5,
    style: { fill: "#000000" },
  }));
  return layOutLabels(requests, {
    bounds: BOUNDS,
    obstacles: anchors.map((anchor) => createBox(anchor, 5)),
    lines,
  }).filter((shape) => shape.kind === "text");
}

test("never overlaps two labels", () => {
  const labelSize = { width: 32, height: 12 };

  fc.assert(
    fc.property(
      fc.array(fc.record({ x: fc.nat(60), y: fc.nat(60) }), { minLength: 2 }),
      (anchors) => {
        const labels = layOutTexts("Water", anchors);

        const overlappingLabels = labels.filter((label, index) =>
          labels
            .slice(0, index)
            .some(
              ({ x, y }) =>
                Math.abs(x - label.x) < labelSize.width && Math.abs(y - label.y) < labelSize.height,
            ),
        );
        expect(overlappingLabels).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});

test("moves a label below its marker when a line passes above", () => {
  const line = [
    { x: 0, y: 85 },
    { x: 200, y: 85 },
  ];

  expect(layOutTexts("Gas", [{ x: 100, y: 100 }], [line])[0].y).toBeGreaterThan(110);
});

test("truncates a long label", () => {
  const [label] = layOutTexts("Tie-in at the northwest corner", [{ x: 100, y: 100 }]);

  expect(label.text).toBe("Tie-in at the northwest…");
});

test("orders the labels of overlapping markers as the markers are ordered", () => {
  const anchors = [94, 100, 106].map((x) => ({ x, y: 100 }));

  const [left, middle, right] = layOutTexts("Gas", anchors);

  expect(left.x).toBeLessThanOrEqual(middle.x);
  expect(middle.x).toBeLessThanOrEqual(right.x);
});
