import { formatNumber, getDistanceUnit, type DepthUnit } from "@rodbook/domain";
import { convertDistance } from "geolib";

import { createCircle, createPolygon } from "../drawing";
import type { DrawingPalette } from "../palette";
import {
  computeDistance,
  createBox,
  getBoxCenter,
  isBoxFree,
  movePoint,
  type Box,
  type Point,
} from "../plane";
import type { PlanFrame } from "./plan-frame";
import type { CurrentPosition } from "./plan-input";
import type { PlanLayer } from "./plan-layer";

const DOT_RADIUS = 5.5;
/** Under another marker the dot is this large, so that it shows as a ring. */
const COVERED_DOT_RADIUS = 15;
const ARROW_RADIUS = 9;
/** How far outside the plot area the arrow to a distant position is drawn. */
const ARROW_OFFSET = 10;

function formatSiteDistance(distanceM: number, unit: DepthUnit): string {
  const longUnit = unit === "m" ? "km" : "mi";
  const longDistance = convertDistance(distanceM, longUnit);
  if (longDistance >= 1) return `${formatNumber(longDistance, 1)} ${longUnit}`;
  const shortUnit = getDistanceUnit(unit);
  return `${formatNumber(convertDistance(distanceM, shortUnit), 0)} ${shortUnit}`;
}

function drawPositionDot(
  center: Point,
  accuracyRadius: number,
  markerBoxes: readonly Box[],
  { card, primary }: DrawingPalette,
): PlanLayer {
  const radius = isBoxFree(createBox(center, 0), markerBoxes) ? DOT_RADIUS : COVERED_DOT_RADIUS;
  const accuracyPaint = { fill: primary, fillOpacity: 0.14 };
  const style = { fill: primary, fontWeight: "600" } as const;
  return {
    shapes: [
      ...(accuracyRadius > radius ? [createCircle(center, accuracyRadius, accuracyPaint)] : []),
      createCircle(center, radius, { fill: primary, stroke: card, strokeWidth: 2 }),
    ],
    obstacles: [createBox(center, radius)],
    labels: [{ text: "You", style, anchor: center, radius }],
  };
}

function drawPositionArrow(
  center: Point,
  angleRad: number,
  text: string,
  { card, primary }: DrawingPalette,
): PlanLayer {
  const corners = [
    movePoint(center, angleRad, ARROW_RADIUS),
    movePoint(center, angleRad + 0.75 * Math.PI, ARROW_RADIUS),
    movePoint(center, angleRad + Math.PI, ARROW_RADIUS / 3),
    movePoint(center, angleRad - 0.75 * Math.PI, ARROW_RADIUS),
  ];
  const style = { fill: primary, fontWeight: "600" } as const;
  return {
    shapes: [createPolygon(corners, { fill: primary, stroke: card, strokeWidth: 1 })],
    obstacles: [createBox(center, ARROW_RADIUS)],
    labels: [{ text, style, anchor: center, radius: ARROW_RADIUS }],
  };
}

/** Draws a dot with its accuracy circle or, for a position out of view, an arrow toward it. */
export function drawCurrentPosition(
  position: CurrentPosition,
  frame: PlanFrame,
  palette: DrawingPalette,
  unit: DepthUnit,
  markerBoxes: readonly Box[],
): PlanLayer {
  const point = frame.projectPoint(position);
  const center = getBoxCenter(frame.plotBox);
  // The distance to `point`, as a multiple of the distance to the view's edge in that direction.
  const edgeRatio = Math.max(
    Math.abs(point.x - center.x) / (frame.plotBox.right - center.x + ARROW_OFFSET),
    Math.abs(point.y - center.y) / (frame.plotBox.bottom - center.y + ARROW_OFFSET),
  );
  if (edgeRatio <= 1) {
    const accuracyRadius = (position.accuracyM ?? 0) * frame.unitsPerMeter;
    return drawPositionDot(point, accuracyRadius, markerBoxes, palette);
  }

  const distance = computeDistance(center, point);
  const angleRad = Math.atan2(point.y - center.y, point.x - center.x);
  const text = `You, ${formatSiteDistance(distance / frame.unitsPerMeter, unit)} away`;
  return drawPositionArrow(
    movePoint(center, angleRad, distance / edgeRatio),
    angleRad,
    text,
    palette,
  );
}
