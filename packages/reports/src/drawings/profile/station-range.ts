import type { BoreAnalysis } from "@rodbook/domain";

import { clampValue } from "../plane";

/** The full range of a short bore, so that its first rod does not fill the drawing. */
const MIN_BOUNDS_SPAN_FT = 40;
const MIN_VISIBLE_SPAN_FT = 10;
/** Keeps the marker of the farthest crossing off the drawing's edge. */
const CROSSING_MARGIN_RATIO = 1.06;

export interface StationRange {
  startFt: number;
  endFt: number;
}

/** Returns the range that shows the entry, every rod and every crossing. */
export function computeStationBounds({
  startStationFt,
  rods,
  crossings,
}: BoreAnalysis): StationRange {
  const headStationFt = rods.at(-1)?.point.stationFt ?? startStationFt;
  const crossingSpanFt = (crossings.at(-1)?.crossing.distanceFt ?? 0) * CROSSING_MARGIN_RATIO;
  const minEndFt = startStationFt + Math.max(MIN_BOUNDS_SPAN_FT, crossingSpanFt);
  return { startFt: startStationFt, endFt: Math.max(headStationFt, minEndFt) };
}

function clampSpanFt(spanFt: number, bounds: StationRange): number {
  return clampValue(spanFt, MIN_VISIBLE_SPAN_FT, bounds.endFt - bounds.startFt);
}

/** Shifts `range` into `bounds`, and resizes it only if its span is out of range. */
export function clampStationRange(range: StationRange, bounds: StationRange): StationRange {
  const spanFt = clampSpanFt(range.endFt - range.startFt, bounds);
  const maxStartFt = Math.max(bounds.startFt, bounds.endFt - spanFt);
  const startFt = clampValue(range.startFt, bounds.startFt, maxStartFt);
  // The exact bound keeps the last rod visible despite floating-point error.
  return { startFt, endFt: startFt === maxStartFt ? bounds.endFt : startFt + spanFt };
}

/**
 * Magnifies `range` by `scale` (above 1 zooms in). The station at `focusFraction` of the plot's
 * width, from 0 to 1, stays where it is.
 */
export function zoomStationRange(
  range: StationRange,
  bounds: StationRange,
  scale: number,
  focusFraction: number,
): StationRange {
  const spanFt = range.endFt - range.startFt;
  const zoomedSpanFt = clampSpanFt(spanFt / scale, bounds);
  const startFt = range.startFt + (spanFt - zoomedSpanFt) * clampValue(focusFraction, 0, 1);
  return clampStationRange({ startFt, endFt: startFt + zoomedSpanFt }, bounds);
}

/** Follows a drag of `dragFraction` of the plot's width; a positive drag shows earlier stations. */
export function panStationRange(
  range: StationRange,
  bounds: StationRange,
  dragFraction: number,
): StationRange {
  const shiftFt = (range.endFt - range.startFt) * dragFraction;
  return clampStationRange(
    { startFt: range.startFt - shiftFt, endFt: range.endFt - shiftFt },
    bounds,
  );
}
