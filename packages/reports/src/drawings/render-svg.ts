import Mustache from "mustache";

import { toSingleLine } from "../printable-text";
import type { Drawing, Shape } from "./drawing";

const SVG_TEMPLATE = `<svg xmlns="http://www.w3.org/2000/svg" width="{{width}}" height="{{height}}" viewBox="0 0 {{width}} {{height}}" font-family="'Source Sans 3', Helvetica, Arial, sans-serif">
{{#elements}}
<{{tagName}}{{#attributes}} {{name}}="{{value}}"{{/attributes}}>{{text}}</{{tagName}}>
{{/elements}}
</svg>`;

interface SvgElement {
  tagName: string;
  attributes: { name: string; value: unknown }[];
  text: string;
}

function convertToElement(shape: Shape): SvgElement {
  const attributes = Object.entries(shape)
    .filter(([key, value]) => key !== "kind" && key !== "text" && value !== undefined)
    .map(([key, value]) => ({ name: key.replace(/[A-Z]/g, "-$&").toLowerCase(), value }));
  const text = shape.kind === "text" ? toSingleLine(shape.text) : "";
  return { tagName: shape.kind, attributes, text };
}

/** Renders `drawing` as an `<svg>` element for HTML or a file, with all text escaped. */
export function renderDrawingSvg({ width, height, shapes }: Drawing): string {
  return Mustache.render(SVG_TEMPLATE, { width, height, elements: shapes.map(convertToElement) });
}
