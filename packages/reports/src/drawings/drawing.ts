import type { DrawingPalette } from "./palette";
import type { Point } from "./plane";

export const FONT_SIZE = 12;
export const DASH_PATTERN = "5 4";

interface Paint {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

export interface PathShape extends Paint {
  kind: "path";
  d: string;
  strokeLinejoin: "round";
}

export interface CircleShape extends Paint {
  kind: "circle";
  cx: number;
  cy: number;
  r: number;
}

export interface TextShape {
  kind: "text";
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fill: string;
  fontSize: number;
  fontWeight: "400" | "600";
  textAnchor: "start" | "middle" | "end";
}

/** Every field except `kind` and `text` is a prop of the matching react-native-svg element. */
export type Shape = PathShape | CircleShape | TextShape;

export interface Drawing {
  width: number;
  height: number;
  /** In painting order. */
  shapes: Shape[];
}

export interface DrawingOptions {
  width: number;
  height: number;
  palette: DrawingPalette;
}

export type TextStyle = Pick<TextShape, "fill"> &
  Partial<Pick<TextShape, "fontSize" | "fontWeight" | "textAnchor">>;

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function createPolyline(points: readonly Point[], paint: Partial<Paint>): PathShape {
  const pairs = points.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`);
  return {
    kind: "path",
    d: `M${pairs.join("L")}`,
    fill: "none",
    strokeLinejoin: "round",
    ...paint,
  };
}

export function createPolygon(points: readonly Point[], paint: Partial<Paint>): PathShape {
  const polyline = createPolyline(points, paint);
  return { ...polyline, d: `${polyline.d}Z` };
}

export function createCircle(center: Point, radius: number, paint: Partial<Paint>): CircleShape {
  return {
    kind: "circle",
    cx: roundCoordinate(center.x),
    cy: roundCoordinate(center.y),
    r: roundCoordinate(radius),
    fill: "none",
    ...paint,
  };
}

/** Creates a dot in a marking color, outlined so that yellow and white show on a white card. */
export function createMarkingDot(
  center: Point,
  radius: number,
  colorHex: string,
  palette: DrawingPalette,
): CircleShape {
  return createCircle(center, radius, {
    fill: colorHex,
    stroke: palette.foreground,
    strokeWidth: 1,
  });
}

/** Creates one line of text that is vertically centered on `position`. */
export function createText(text: string, position: Point, style: TextStyle): TextShape {
  const { fill, fontSize = FONT_SIZE, fontWeight = "400", textAnchor = "middle" } = style;
  const x = roundCoordinate(position.x);
  const y = roundCoordinate(position.y + fontSize / 3);
  return { kind: "text", text, x, y, fill, fontSize, fontWeight, textAnchor };
}
