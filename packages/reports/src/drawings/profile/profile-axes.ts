import {
  formatNumber,
  formatStation,
  getDistanceUnit,
  METERS_PER_FOOT,
  type DepthUnit,
} from "@rodbook/domain";
import { scaleLinear } from "d3-scale";

import { createPolyline, createText, type DrawingOptions, type Shape } from "../drawing";
import { estimateTextWidth } from "../label-layout";
import type { DrawingPalette } from "../palette";
import { EDGE_PADDING, TICK_LABEL_GAP, type ProfileFrame } from "./profile-frame";

const TICK_LENGTH = 4;
const MIN_STATION_LABEL_GAP = 18;
const MAX_STATION_TICK_COUNT = 10;

export function drawElevationAxis(
  { plotBox, elevationTicks }: ProfileFrame,
  palette: DrawingPalette,
): Shape[] {
  return elevationTicks.flatMap(({ y, label }) => {
    const gridLine = [plotBox.left, plotBox.right].map((x) => ({ x, y }));
    const labelPosition = { x: plotBox.left - TICK_LABEL_GAP, y };
    return [
      createPolyline(gridLine, { stroke: palette.border, strokeWidth: 0.75 }),
      createText(label, labelPosition, { fill: palette.mutedForeground, textAnchor: "end" }),
    ];
  });
}

/** Returns the densest ticks, at whole feet or meters, whose labels do not collide. */
function listStationTicksFt({ plotBox, range }: ProfileFrame, unit: DepthUnit): number[] {
  const unitsPerFoot = unit === "m" ? METERS_PER_FOOT : 1;
  const scale = scaleLinear(
    [range.startFt * unitsPerFoot, range.endFt * unitsPerFoot],
    [plotBox.left, plotBox.right],
  );
  const minSpacing = estimateTextWidth(formatStation(range.endFt, unit, 0)) + MIN_STATION_LABEL_GAP;

  for (let tickCount = MAX_STATION_TICK_COUNT; tickCount > 0; tickCount -= 1) {
    const ticks = scale.ticks(tickCount).filter(Number.isInteger);
    if (ticks.length < 2 || scale(ticks[1]) - scale(ticks[0]) >= minSpacing) {
      return ticks.map((tick) => tick / unitsPerFoot);
    }
  }
  return [];
}

export function drawStationAxis(
  frame: ProfileFrame,
  { width, palette }: DrawingOptions,
  unit: DepthUnit,
): Shape[] {
  const { bottom } = frame.plotBox;
  return listStationTicksFt(frame, unit).flatMap((stationFt) => {
    const { x } = frame.projectPoint({ stationFt, elevationIn: 0 });
    const label = formatStation(stationFt, unit, 0);
    if (x + estimateTextWidth(label) / 2 > width) return [];

    const tickLine = [bottom, bottom + TICK_LENGTH].map((y) => ({ x, y }));
    return [
      createPolyline(tickLine, { stroke: palette.mutedForeground, strokeWidth: 0.75 }),
      createText(label, { x, y: bottom + 13 }, { fill: palette.mutedForeground }),
    ];
  });
}

/** Draws the axis titles, the exaggeration and, if `hasEstimates`, the meaning of the dashes. */
export function drawCaptions(
  { plotBox, exaggeration }: ProfileFrame,
  palette: DrawingPalette,
  unit: DepthUnit,
  hasEstimates: boolean,
): Shape[] {
  const startStyle = { fill: palette.mutedForeground, fontSize: 11, textAnchor: "start" } as const;
  const endStyle = { ...startStyle, textAnchor: "end" } as const;
  const topY = plotBox.top - 10;
  const bottomY = plotBox.bottom + 30;
  const exaggerationText = `Vertical scale ×${formatNumber(Number(exaggeration.toPrecision(2)))}`;

  const captions = [
    createText("Elevation from entry", { x: EDGE_PADDING, y: topY }, startStyle),
    createText(exaggerationText, { x: plotBox.right, y: topY }, endStyle),
    createText(`Station (${getDistanceUnit(unit)})`, { x: plotBox.right, y: bottomY }, endStyle),
  ];
  if (hasEstimates) {
    captions.push(
      createText("Dashed lines are estimated", { x: EDGE_PADDING, y: bottomY }, startStyle),
    );
  }
  return captions;
}
