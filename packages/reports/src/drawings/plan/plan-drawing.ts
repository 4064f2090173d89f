import type { DepthUnit } from "@rodbook/domain";

import { createText, type Drawing, type DrawingOptions } from "../drawing";
import { layOutLabels } from "../label-layout";
import { createBox } from "../plane";
import { drawFeatures } from "./plan-features";
import { createPlanFrame } from "./plan-frame";
import type { CurrentPosition, PlanFeature, PlanPath, PlanTarget } from "./plan-input";
import { drawNorthArrow, drawScaleBar } from "./plan-legend";
import { drawPaths } from "./plan-paths";
import { drawCurrentPosition } from "./plan-position";

const LABEL_MARGIN = 4;

export interface PlanSite {
  unit: DepthUnit;
  paths: readonly PlanPath[];
  features: readonly PlanFeature[];
  currentPosition?: CurrentPosition | null;
}

export interface PlanDrawing extends Drawing {
  /** Every waypoint and feature, for `findNearestPoint`. */
  targets: PlanTarget[];
}

/** Draws a site from above, to scale and with north up. */
export function buildPlanDrawing(site: PlanSite, options: DrawingOptions): PlanDrawing {
  const { unit, paths, features, currentPosition = null } = site;
  const { width, height, palette } = options;
  const center = { x: width / 2, y: height / 2 };

  const sitePositions = [...paths.flatMap(({ waypoints }) => waypoints), ...features];
  const frame = createPlanFrame(options, sitePositions, currentPosition);
  if (frame === null) {
    const style = { fill: palette.mutedForeground, fontSize: 16 };
    return { width, height, shapes: [createText("No GPS points yet", center, style)], targets: [] };
  }

  const pathLayers = drawPaths(paths, frame, palette);
  const pathObstacles = pathLayers.flatMap((layer) => layer.obstacles);
  const { leaderLayer, dotLayer } = drawFeatures(features, frame, palette, pathObstacles);
  const markerBoxes = [...pathObstacles, ...dotLayer.obstacles];
  const positionLayers = currentPosition
    ? [drawCurrentPosition(currentPosition, frame, palette, unit, markerBoxes)]
    : [];
  const layers = [
    ...positionLayers,
    leaderLayer,
    ...pathLayers,
    dotLayer,
    drawScaleBar(frame, options, unit),
    drawNorthArrow(options),
  ];

  const labels = layers.flatMap((layer) => layer.labels ?? []);
  const labelShapes = layOutLabels(labels, {
    bounds: createBox(center, center.x - LABEL_MARGIN, center.y - LABEL_MARGIN),
    obstacles: layers.flatMap((layer) => layer.obstacles),
    lines: layers.map((layer) => layer.line ?? []),
  });
  return {
    width,
    height,
    shapes: [...layers.flatMap((layer) => layer.shapes), ...labelShapes],
    targets: layers.flatMap((layer) => layer.targets ?? []),
  };
}
