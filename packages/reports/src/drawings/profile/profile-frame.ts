import {
  convertFromInches,
  convertToInches,
  formatNumber,
  INCHES_PER_FOOT,
  type DecimalUnit,
  type DepthUnit,
} from "@rodbook/domain";
import { scaleLinear } from "d3-scale";

import type { DrawingOptions } from "../drawing";
import { estimateTextWidth } from "../label-layout";
import type { Box, Point } from "../plane";
import type { StationRange } from "./station-range";

export const EDGE_PADDING = 12;
export const TICK_LABEL_GAP = 6;
const TOP_MARGIN = 27;
const BOTTOM_MARGIN = 44;
/** Room inside the plot, above and below the data, for markers and their labels. */
const TOP_PADDING = 23;
const BOTTOM_PADDING = 14;
/** How far past the data a grid line may lie. */
const TICK_OVERHANG = 6;
const ELEVATION_TICK_SPACING = 40;
const MIN_ELEVATION_SPAN_IN = 48;

const TICK_SUFFIXES: Record<DecimalUnit, string> = { ft: "′", in: "″", m: " m" };

/** The plot area of a profile, and the mapping from stations and elevations into it. */
export interface ProfileFrame {
  plotBox: Box;
  range: StationRange;
  elevationTicks: { y: number; label: string }[];
  /** The vertical scale divided by the horizontal scale. */
  exaggeration: number;
  projectPoint: (position: { stationFt: number; elevationIn: number }) => Point;
}

/** Fits `range` and the non-empty `elevationsIn` into a drawing of the given size. */
export function createProfileFrame(
  { width, height }: DrawingOptions,
  range: StationRange,
  elevationsIn: readonly number[],
  unit: DepthUnit,
): ProfileFrame {
  const maxIn = Math.max(...elevationsIn);
  const minIn = Math.min(...elevationsIn, maxIn - MIN_ELEVATION_SPAN_IN);
  const dataTop = TOP_MARGIN + TOP_PADDING;
  const dataHeight = Math.max(1, height - BOTTOM_MARGIN - BOTTOM_PADDING - dataTop);
  const yScale = scaleLinear([maxIn, minIn], [dataTop, dataTop + dataHeight]);

  const tickUnit = unit === "ft_in" ? "ft" : unit;
  const tickDomain = [dataTop + dataHeight + TICK_OVERHANG, dataTop - TICK_OVERHANG].map((y) =>
    convertFromInches(yScale.invert(y), tickUnit),
  );
  const elevationTicks = scaleLinear()
    .domain(tickDomain)
    .ticks(Math.max(2, dataHeight / ELEVATION_TICK_SPACING))
    .map((tick) => ({
      y: yScale(convertToInches(tick, tickUnit)),
      label: formatNumber(tick) + TICK_SUFFIXES[tickUnit],
    }));

  const labelWidth = Math.max(0, ...elevationTicks.map(({ label }) => estimateTextWidth(label)));
  const left = EDGE_PADDING + labelWidth + TICK_LABEL_GAP;
  const plotWidth = Math.max(1, width - EDGE_PADDING - TICK_LABEL_GAP - left);
  const xScale = scaleLinear([range.startFt, range.endFt], [left, left + plotWidth]);
  const spanIn = (range.endFt - range.startFt) * INCHES_PER_FOOT;

  return {
    plotBox: {
      left,
      top: TOP_MARGIN,
      right: left + plotWidth,
      bottom: dataTop + dataHeight + BOTTOM_PADDING,
    },
    range,
    elevationTicks,
    exaggeration: dataHeight / (maxIn - minIn) / (plotWidth / spanIn),
    projectPoint: ({ stationFt, elevationIn }) => ({
      x: xScale(stationFt),
      y: yScale(elevationIn),
    }),
  };
}
