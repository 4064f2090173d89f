import { scaleLinear } from "d3-scale";

import { createCircle, createPolyline, createText, type Shape } from "../drawing";
import type { DrawingPalette } from "../palette";
import { createBox, selectSpacedPoints, type Point } from "../plane";
import type { PlanFrame } from "./plan-frame";
import type { PlanPath, PlanTarget } from "./plan-input";
import type { PlanLayer } from "./plan-layer";

const BADGE_RADIUS = 10;
const BADGE_SPACING = 2 * BADGE_RADIUS + 4;
const DOT_RADIUS = 3;

type WaypointTarget = PlanTarget & { seq: number };

/** Returns the waypoints to number: all if most have room, otherwise those at round numbers. */
function listBadgeCandidates(targets: readonly WaypointTarget[]): readonly WaypointTarget[] {
  const capacity = selectSpacedPoints(targets, BADGE_SPACING).length;
  if (capacity > 0.75 * targets.length) return targets;
  const roundNumbers = scaleLinear()
    .domain([1, targets.length])
    .ticks(Math.ceil(capacity / 3));
  return targets.filter(({ seq }) => roundNumbers.includes(seq));
}

/** Draws the line, with a dot at each point unless most of the dots would merge. */
function drawPathLine(points: readonly Point[], palette: DrawingPalette): Shape[] {
  const hasRoomForDots = selectSpacedPoints(points, 3 * DOT_RADIUS).length > points.length / 2;
  const dottedPoints = hasRoomForDots ? points : points.slice(0, 1);
  return [
    createPolyline(points, { stroke: palette.foreground, strokeWidth: 2.25 }),
    ...dottedPoints.map((point) => createCircle(point, DOT_RADIUS, { fill: palette.foreground })),
  ];
}

function drawBadge(target: WaypointTarget, { card, foreground }: DrawingPalette): Shape[] {
  const fontSize = target.seq < 100 ? 12 : 9.5;
  return [
    createCircle(target, BADGE_RADIUS, { fill: card, stroke: foreground, strokeWidth: 1.5 }),
    createText(String(target.seq), target, { fill: foreground, fontSize, fontWeight: "600" }),
  ];
}

/** Returns a layer with the waypoint numbers of one path, which never overlap each other. */
function drawBadges(targets: readonly WaypointTarget[], palette: DrawingPalette): PlanLayer {
  const endpoints = [targets[0], targets[targets.length - 1]];
  const badgeTargets = selectSpacedPoints(
    [...endpoints, ...listBadgeCandidates(targets)],
    BADGE_SPACING,
  );
  return {
    shapes: badgeTargets.flatMap((target) => drawBadge(target, palette)),
    obstacles: badgeTargets.map((target) => createBox(target, BADGE_RADIUS)),
  };
}

/** Returns a layer for each path. Only a single path is numbered, because each one counts from 1. */
export function drawPaths(
  paths: readonly PlanPath[],
  frame: PlanFrame,
  palette: DrawingPalette,
): PlanLayer[] {
  const projectedPaths = paths
    .filter(({ waypoints }) => waypoints.length > 0)
    .map(({ id, label, waypoints }) => ({
      label,
      targets: waypoints.map((waypoint) => ({
        ...frame.projectPoint(waypoint),
        id,
        waypointId: waypoint.id,
        seq: waypoint.seq,
      })),
    }));

  const style = { fill: palette.foreground, fontWeight: "600" } as const;
  const lineLayers = projectedPaths.map(({ label, targets }) => ({
    shapes: drawPathLine(targets, palette),
    obstacles: [],
    line: targets,
    labels: [
      {
        text: label,
        style,
        anchor: targets[Math.floor((targets.length - 1) / 2)],
        radius: BADGE_RADIUS,
      },
    ],
    targets,
  }));

  if (projectedPaths.length !== 1) return lineLayers;
  return [...lineLayers, drawBadges(projectedPaths[0].targets, palette)];
}
