import type { BoreAnalysis } from "@rodbook/domain";

import {
  createPolygon,
  createPolyline,
  DASH_PATTERN,
  type Drawing,
  type DrawingOptions,
  type Shape,
} from "../drawing";
import { layOutLabels } from "../label-layout";
import { createBox, type Box } from "../plane";
import { drawCrossingMarker, locateCrossing } from "./crossing-markers";
import { drawCaptions, drawElevationAxis, drawStationAxis } from "./profile-axes";
import { createProfileFrame, type ProfileFrame } from "./profile-frame";
import {
  clipVertices,
  isStationInRange,
  listBoreVertices,
  listGroundVertices,
  splitIntoStretches,
  type Vertex,
} from "./profile-lines";
import { drawRodMarkers, FLAG_RADIUS, type RodTarget } from "./rod-markers";
import { clampStationRange, computeStationBounds, type StationRange } from "./station-range";

const DEFAULT_GROUND_COLOR = "#B08A57";

export interface ProfileDrawingOptions extends DrawingOptions {
  /** Defaults to the whole bore. The vertical axis fits whatever is visible. */
  visibleRange?: StationRange | null;
  selectedRodId?: string | null;
}

export interface ProfileDrawing extends Drawing {
  /** The area inside the axes; its width spans `visibleRange`. */
  plotBox: Box;
  visibleRange: StationRange;
  /** The visible rods, for `findNearestPoint`. */
  targets: RodTarget[];
}

function drawLine(
  vertices: readonly Vertex[],
  frame: ProfileFrame,
  stroke: string,
  strokeWidth: number,
): Shape[] {
  return splitIntoStretches(vertices).map((stretch) =>
    createPolyline(stretch.vertices.map(frame.projectPoint), {
      stroke,
      strokeWidth,
      strokeDasharray: stretch.isEstimated ? DASH_PATTERN : undefined,
    }),
  );
}

function drawGround(vertices: readonly Vertex[], frame: ProfileFrame, color: string): Shape[] {
  const { left, right, bottom } = frame.plotBox;
  const outline = [
    ...vertices.map(frame.projectPoint),
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return [
    createPolygon(outline, { fill: color, fillOpacity: 0.15 }),
    ...drawLine(vertices, frame, color, 1.5),
  ];
}

function listRodTargets({ rods }: BoreAnalysis, frame: ProfileFrame): RodTarget[] {
  return rods
    .filter(({ point }) => isStationInRange(point.stationFt, frame.range))
    .map(({ rod, point, hints }) => {
      const { x, y } = frame.projectPoint(point);
      return { x, y, rodId: rod.id, rodNumber: rod.number, hasHints: hints.length > 0 };
    });
}

/** Draws the side view of a bore: ground, bore path, crossings and axes. */
export function buildProfileDrawing(
  analysis: BoreAnalysis,
  options: ProfileDrawingOptions,
): ProfileDrawing {
  const { width, height, palette } = options;
  const bounds = computeStationBounds(analysis);
  const range = options.visibleRange ? clampStationRange(options.visibleRange, bounds) : bounds;

  const groundVertices = clipVertices(listGroundVertices(analysis, bounds.endFt), range);
  const boreVertices = clipVertices(listBoreVertices(analysis), range);
  const vertices = [...groundVertices, ...boreVertices];
  // Violations come first, so that their labels are the last to be omitted.
  const crossings = analysis.crossings
    .filter(({ stationFt }) => isStationInRange(stationFt, range))
    .sort((left, right) => Number(right.isViolation) - Number(left.isViolation))
    .map((crossing) => locateCrossing(crossing, groundVertices));

  const elevationsIn = [...vertices, ...crossings].map(({ elevationIn }) => elevationIn);
  const frame = createProfileFrame(options, range, elevationsIn, analysis.unit);
  const targets = listRodTargets(analysis, frame);
  const markers = crossings.map((crossing) => drawCrossingMarker(crossing, frame, palette));
  const labels = markers.map(({ label }) => label);
  const hasEstimates = vertices.some(({ isEstimated }) => isEstimated);

  const shapes = [
    ...drawElevationAxis(frame, palette),
    ...drawStationAxis(frame, options, analysis.unit),
    ...drawCaptions(frame, palette, analysis.unit, hasEstimates),
    ...drawGround(groundVertices, frame, palette.ground ?? DEFAULT_GROUND_COLOR),
    ...drawLine(boreVertices, frame, palette.foreground, 2.25),
    ...markers.flatMap((marker) => marker.shapes),
    ...drawRodMarkers(targets, options.selectedRodId ?? null, palette),
    ...layOutLabels(labels, {
      bounds: frame.plotBox,
      obstacles: [
        ...labels.map(({ anchor, radius }) => createBox(anchor, radius)),
        ...targets
          .filter(({ hasHints }) => hasHints)
          .map((target) => createBox(target, FLAG_RADIUS)),
      ],
      lines: [
        groundVertices.map(frame.projectPoint),
        boreVertices.map(frame.projectPoint),
        ...markers.map(({ line }) => line),
      ],
    }),
  ];
  return { width, height, shapes, plotBox: frame.plotBox, visibleRange: range, targets };
}
