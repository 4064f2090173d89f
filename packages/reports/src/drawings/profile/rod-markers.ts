import { createCircle, createPolygon, type Shape } from "../drawing";
import type { DrawingPalette } from "../palette";
import { selectSpacedPoints, type Point } from "../plane";

const DOT_RADIUS = 2.75;
/** Below this mean spacing, dots would merge and hide the dashes of an estimated stretch. */
const MIN_DOT_SPACING = 12;
export const FLAG_RADIUS = 7;

/** The position of a rod's end in the drawing. */
export interface RodTarget extends Point {
  rodId: string;
  rodNumber: number;
  hasHints: boolean;
}

/** Draws a triangle, which distinguishes a flagged rod without color. */
function drawFlag({ x, y }: Point, palette: DrawingPalette): Shape {
  const corners = [
    { x, y: y - FLAG_RADIUS - 1 },
    { x: x + FLAG_RADIUS, y: y + FLAG_RADIUS - 2 },
    { x: x - FLAG_RADIUS, y: y + FLAG_RADIUS - 2 },
  ];
  return createPolygon(corners, { fill: palette.warning, stroke: palette.card, strokeWidth: 1.25 });
}

function hasRoomForDots(targets: readonly RodTarget[]): boolean {
  if (targets.length < 2) return true;
  const meanSpacing = (targets[targets.length - 1].x - targets[0].x) / (targets.length - 1);
  return meanSpacing >= MIN_DOT_SPACING;
}

export function drawRodMarkers(
  targets: readonly RodTarget[],
  selectedRodId: string | null,
  palette: DrawingPalette,
): Shape[] {
  const dottedTargets = hasRoomForDots(targets) ? targets : [];
  const flaggedTargets = targets.filter((target) => target.hasHints);
  const shapes = [
    ...dottedTargets.map((target) =>
      createCircle(target, DOT_RADIUS, { fill: palette.foreground }),
    ),
    ...selectSpacedPoints(flaggedTargets, 1.5 * FLAG_RADIUS).map((target) =>
      drawFlag(target, palette),
    ),
  ];

  const selectedTarget = targets.find((target) => target.rodId === selectedRodId);
  if (selectedTarget) {
    const paint = {
      fill: palette.primary,
      fillOpacity: 0.2,
      stroke: palette.primary,
      strokeWidth: 2,
    };
    shapes.push(createCircle(selectedTarget, FLAG_RADIUS + 3, paint));
  }
  return shapes;
}
