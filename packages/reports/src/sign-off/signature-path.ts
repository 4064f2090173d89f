import { roundTo, type SignOff } from "@rodbook/domain";

/** The coordinate space of `SignOff.strokes`, with the origin at the top left. */
export const SIGNATURE_SIZE = { width: 600, height: 200 } as const;

/** Returns the `d` of an SVG path. Stroke it with round caps, so that a single point shows as a dot. */
export function buildSignaturePath(strokes: SignOff["strokes"]): string {
  return strokes
    .filter((points) => points.length > 0)
    .map((points) => (points.length === 1 ? [points[0], points[0]] : points))
    .map((points) => `M${points.map(([x, y]) => `${roundTo(x, 1)} ${roundTo(y, 1)}`).join("L")}`)
    .join("");
}
