import { createMarkingDot, createPolyline } from "../drawing";
import type { DrawingPalette } from "../palette";
import { createBox, isBoxFree, movePoint, type Box, type Point } from "../plane";
import type { PlanFrame } from "./plan-frame";
import type { PlanFeature } from "./plan-input";
import type { PlanLayer } from "./plan-layer";

const DOT_RADIUS = 6;
/** Past `MAX_SPARSE_FEATURE_COUNT` features, dots shrink and are never displaced. */
const DENSE_DOT_RADIUS = 3.5;
const MAX_SPARSE_FEATURE_COUNT = 40;
const DISPLACEMENT = 19;
const DISPLACEMENT_ANGLES_RAD = [-0.5, 0.5, 0, 1, -0.25, -0.75, 0.25, 0.75].map(
  (halfTurns) => halfTurns * Math.PI,
);

/** Returns `position`, or a point beside it if a dot there would cover one of `obstacles`. */
function findDotCenter(position: Point, obstacles: readonly Box[]): Point {
  const displacedPoints = DISPLACEMENT_ANGLES_RAD.map((angleRad) =>
    movePoint(position, angleRad, DISPLACEMENT),
  );
  const center = [position, ...displacedPoints].find((point) =>
    isBoxFree(createBox(point, DOT_RADIUS - 1), obstacles),
  );
  return center ?? position;
}

/**
 * Draws a dot for each feature. A dot that would hide another marker is displaced, and a line in
 * `leaderLayer` joins it to its true position.
 */
export function drawFeatures(
  features: readonly PlanFeature[],
  frame: PlanFrame,
  palette: DrawingPalette,
  obstacles: readonly Box[],
): { leaderLayer: PlanLayer; dotLayer: PlanLayer } {
  const isDense = features.length > MAX_SPARSE_FEATURE_COUNT;
  const radius = isDense ? DENSE_DOT_RADIUS : DOT_RADIUS;
  const dotBoxes: Box[] = [];
  const dots = features.map((feature) => {
    const position = frame.projectPoint(feature);
    const center = isDense ? position : findDotCenter(position, [...obstacles, ...dotBoxes]);
    dotBoxes.push(createBox(center, radius));
    return { ...feature, position, center };
  });

  const leaders = dots
    .filter(({ position, center }) => center !== position)
    .map(({ position, center }) =>
      createPolyline([position, center], { stroke: palette.foreground, strokeWidth: 1 }),
    );
  const style = { fill: palette.foreground };
  return {
    leaderLayer: { shapes: leaders, obstacles: [] },
    dotLayer: {
      shapes: dots.map(({ center, colorHex }) =>
        createMarkingDot(center, radius, colorHex, palette),
      ),
      obstacles: dotBoxes,
      labels: dots.map(({ center, label }) => ({ text: label, style, anchor: center, radius })),
      targets: dots.map(({ center, id }) => ({ ...center, id, waypointId: null })),
    },
  };
}
