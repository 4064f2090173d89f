import { DOMParser } from "@xmldom/xmldom";

import { createPolyline, createText } from "../drawing";
import { renderDrawingSvg } from "../render-svg";

const ORIGIN = { x: 0, y: 0 };

function renderAndParse(shape) {
  const markup = renderDrawingSvg({ width: 10, height: 10, shapes: [shape] });
  return new DOMParser()
    .parseFromString(markup, "image/svg+xml")
    .getElementsByTagName(shape.kind)[0];
}

test("writes a shape's defined fields as SVG attributes", () => {
  const shape = createPolyline([ORIGIN, { x: 1.234, y: 5 }], {
    strokeWidth: 2,
    strokeDasharray: undefined,
  });

  const attributes = Array.from(renderAndParse(shape).attributes, ({ name, value }) => [
    name,
    value,
  ]);

  expect(Object.fromEntries(attributes)).toEqual({
    d: "M0 0L1.23 5",
    fill: "none",
    "stroke-linejoin": "round",
    "stroke-width": "2",
  });
});

test("keeps markup in a label as text", () => {
  const label = `</text><b>AT&T {{width}} "é" 🚧`;

  expect(renderAndParse(createText(label, ORIGIN, { fill: "#000000" })).textContent).toBe(label);
});

test("keeps a quotation mark in a color inside its attribute", () => {
  const fill = `red" x="5`;

  expect(renderAndParse(createText("Gas", ORIGIN, { fill })).getAttribute("fill")).toBe(fill);
});

test("removes characters that XML forbids", () => {
  expect(
    renderAndParse(createText("a\u0008b\uD83D", ORIGIN, { fill: "#000000" })).textContent,
  ).toBe("a b");
});
