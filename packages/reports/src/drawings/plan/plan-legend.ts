import { formatNumber, getDistanceUnit, METERS_PER_FOOT, type DepthUnit } from "@rodbook/domain";

import { createPolygon, createPolyline, createText, type DrawingOptions } from "../drawing";
import { estimateTextWidth } from "../label-layout";
import { createBox } from "../plane";
import type { PlanFrame } from "./plan-frame";
import type { PlanLayer } from "./plan-layer";

const EDGE_PADDING = 14;
const MAX_SCALE_BAR_WIDTH = 110;

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `maxLength`. */
function selectScaleLength(maxLength: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
}

export function drawScaleBar(
  frame: PlanFrame,
  { height, palette }: DrawingOptions,
  unit: DepthUnit,
): PlanLayer {
  const widthPerLength = frame.unitsPerMeter * (unit === "m" ? 1 : METERS_PER_FOOT);
  const length = selectScaleLength(MAX_SCALE_BAR_WIDTH / widthPerLength);
  const label = `${formatNumber(length)} ${getDistanceUnit(unit)}`;

  const right = EDGE_PADDING + length * widthPerLength;
  const bottom = height - EDGE_PADDING;
  const bracket = [
    { x: EDGE_PADDING, y: bottom - 6 },
    { x: EDGE_PADDING, y: bottom },
    { x: right, y: bottom },
    { x: right, y: bottom - 6 },
  ];
  const labelPosition = { x: right + 6, y: bottom - 3 };
  const labelRight = labelPosition.x + estimateTextWidth(label);
  return {
    shapes: [
      createPolyline(bracket, { stroke: palette.mutedForeground, strokeWidth: 1.5 }),
      createText(label, labelPosition, { fill: palette.mutedForeground, textAnchor: "start" }),
    ],
    obstacles: [{ left: 0, top: bottom - 11, right: labelRight, bottom: height }],
  };
}

export function drawNorthArrow({ width, palette }: DrawingOptions): PlanLayer {
  const fill = palette.mutedForeground;
  const x = width - EDGE_PADDING - 6;
  const tipY = EDGE_PADDING + 11;
  const arrow = [
    { x, y: tipY },
    { x: x + 6, y: tipY + 17 },
    { x, y: tipY + 13 },
    { x: x - 6, y: tipY + 17 },
  ];
  return {
    shapes: [
      createText("N", { x, y: tipY - 8 }, { fill, fontWeight: "600" }),
      createPolygon(arrow, { fill }),
    ],
    obstacles: [createBox({ x, y: tipY }, 10, 20)],
  };
}
