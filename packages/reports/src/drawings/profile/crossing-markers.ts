import {
  getLabel,
  getUtilityColorHex,
  UTILITY_TYPE_LABELS,
  type AnalyzedCrossing,
} from "@rodbook/domain";

import {
  createCircle,
  createMarkingDot,
  createPolyline,
  DASH_PATTERN,
  type Shape,
} from "../drawing";
import type { LabelRequest } from "../label-layout";
import type { DrawingPalette } from "../palette";
import { clampValue, type Point } from "../plane";
import type { ProfileFrame } from "./profile-frame";
import { interpolateVertex, type Vertex } from "./profile-lines";

const MIN_RADIUS = 5;
const MAX_RADIUS = 9;
const VIOLATION_RING_GAP = 3;

/** `elevationIn` is that of the utility's center, or of the ground if its depth is unknown. */
export type LocatedCrossing = AnalyzedCrossing & { elevationIn: number };

export interface CrossingMarker {
  shapes: Shape[];
  label: LabelRequest;
  /** The vertical line of a crossing with no depth; otherwise empty. */
  line: Point[];
}

export function locateCrossing(
  crossing: AnalyzedCrossing,
  groundVertices: readonly Vertex[],
): LocatedCrossing {
  const { stationFt, depthIn, utility } = crossing;
  const centerDepthIn = depthIn === null ? 0 : depthIn + (utility.diameterIn ?? 0) / 2;
  const groundElevationIn = interpolateVertex(groundVertices, stationFt).elevationIn;
  return { ...crossing, elevationIn: groundElevationIn - centerDepthIn };
}

export function drawCrossingMarker(
  crossing: LocatedCrossing,
  frame: ProfileFrame,
  palette: DrawingPalette,
): CrossingMarker {
  const { stationFt, elevationIn, depthIn, utility, isViolation } = crossing;
  const colorHex = getUtilityColorHex(utility.type);
  const center = frame.projectPoint(crossing);
  const topElevationIn = elevationIn + (utility.diameterIn ?? 0) / 2;
  const scaledRadius = center.y - frame.projectPoint({ stationFt, elevationIn: topElevationIn }).y;
  const dotRadius = clampValue(scaledRadius, MIN_RADIUS, MAX_RADIUS);
  const radius = isViolation ? dotRadius + VIOLATION_RING_GAP : dotRadius;

  // A utility with no depth may be at any depth, so its line spans them all.
  const line = depthIn === null ? [center, { x: center.x, y: frame.plotBox.bottom }] : [];

  const shapes: Shape[] = [];
  if (line.length > 0) {
    const strokeDasharray = DASH_PATTERN;
    shapes.push(
      createPolyline(line, { stroke: palette.mutedForeground, strokeWidth: 3, strokeDasharray }),
      createPolyline(line, { stroke: colorHex, strokeWidth: 2, strokeDasharray }),
    );
  }
  shapes.push(createMarkingDot(center, dotRadius, colorHex, palette));
  if (isViolation) {
    shapes.push(createCircle(center, radius, { stroke: palette.warning, strokeWidth: 1.5 }));
  }

  const typeLabel = getLabel(UTILITY_TYPE_LABELS, utility.type);
  return {
    shapes,
    line,
    label: {
      text: depthIn === null ? `${typeLabel}, no depth` : typeLabel,
      style: isViolation
        ? { fill: palette.warning, fontWeight: "600" }
        : { fill: palette.foreground },
      anchor: center,
      radius,
    },
  };
}
