import type { Coordinates } from "@rodbook/domain";
import { getDistance, getGreatCircleBearing } from "geolib";

import type { DrawingOptions } from "../drawing";
import {
  computeDistance,
  createBox,
  getBoxCenter,
  movePoint,
  type Box,
  type Point,
} from "../plane";

const HORIZONTAL_MARGIN = 44;
const VERTICAL_MARGIN = 46;
/** The smallest extent shown, so that GPS scatter around one point does not fill the drawing. */
const MIN_SPAN_M = 20;
/** A current position this near the site's center is always in view. */
const NEARBY_DISTANCE_M = 50;
const DISTANCE_RESOLUTION_M = 0.001;

/** The plot area of a plan view, and the mapping from coordinates into it. North is up. */
export interface PlanFrame {
  plotBox: Box;
  unitsPerMeter: number;
  projectPoint: (coordinates: Coordinates) => Point;
}

/**
 * Returns meters east (x) and south (y) of `origin`. This azimuthal equidistant projection keeps
 * the aspect ratio at any latitude and has no seam at the antimeridian.
 */
function projectToMeters(origin: Coordinates, coordinates: Coordinates): Point {
  const distanceM = getDistance(origin, coordinates, DISTANCE_RESOLUTION_M);
  const bearingDegrees = getGreatCircleBearing(origin, coordinates);
  return movePoint({ x: 0, y: 0 }, ((bearingDegrees - 90) * Math.PI) / 180, distanceM);
}

/** Returns the bounding box of `origin` and `positions`, in meters from `origin`. */
function computeExtent(origin: Coordinates, positions: readonly Coordinates[]): Box {
  const points = positions.map((position) => projectToMeters(origin, position));
  return points.reduce(extendBox, createBox({ x: 0, y: 0 }, 0));
}

function extendBox(box: Box, { x, y }: Point): Box {
  return {
    left: Math.min(box.left, x),
    top: Math.min(box.top, y),
    right: Math.max(box.right, x),
    bottom: Math.max(box.bottom, y),
  };
}

function isNearSite(point: Point, extent: Box): boolean {
  const maxDistanceM = Math.max(
    NEARBY_DISTANCE_M,
    extent.right - extent.left,
    extent.bottom - extent.top,
  );
  return computeDistance(point, getBoxCenter(extent)) <= maxDistanceM;
}

/** Fits `sitePositions`, and `currentPosition` if it is nearby. Returns null with no position. */
export function createPlanFrame(
  { width, height }: DrawingOptions,
  sitePositions: readonly Coordinates[],
  currentPosition: Coordinates | null,
): PlanFrame | null {
  const origin = sitePositions.at(0) ?? currentPosition;
  if (origin === null) return null;

  let extent = computeExtent(origin, sitePositions);
  const currentPoint = currentPosition && projectToMeters(origin, currentPosition);
  if (currentPoint && isNearSite(currentPoint, extent)) extent = extendBox(extent, currentPoint);

  const plotWidth = Math.max(1, width - 2 * HORIZONTAL_MARGIN);
  const plotHeight = Math.max(1, height - 2 * VERTICAL_MARGIN);
  const unitsPerMeter = Math.min(
    plotWidth / Math.max(MIN_SPAN_M, extent.right - extent.left),
    plotHeight / Math.max(MIN_SPAN_M, extent.bottom - extent.top),
  );
  const extentCenter = getBoxCenter(extent);

  return {
    plotBox: createBox({ x: width / 2, y: height / 2 }, plotWidth / 2, plotHeight / 2),
    unitsPerMeter,
    projectPoint: (coordinates) => {
      const { x, y } = projectToMeters(origin, coordinates);
      return {
        x: width / 2 + (x - extentCenter.x) * unitsPerMeter,
        y: height / 2 + (y - extentCenter.y) * unitsPerMeter,
      };
    },
  };
}
