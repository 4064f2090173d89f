import * as fc from "fast-check";

import { buildPlanDrawing, findNearestPoint, renderDrawingSvg } from "..";
import { listPointsOutOfBounds, listShapePoints, listTexts, OPTIONS, PALETTE } from "./fixtures";

/** 0.001° of longitude on the equator, which is 111.3 m or 365.2 ft. */
const EQUATOR_POSITIONS = [
  { lat: 0, lng: 0 },
  { lat: 0, lng: 0.001 },
];

function buildDrawing(positions, site = {}, options = {}) {
  const waypoints = positions.map((position, index) => ({
    ...position,
    id: `waypoint-${index + 1}`,
    seq: index + 1,
  }));
  const paths = [{ id: "bore", label: "Bore 1", waypoints }];
  return buildPlanDrawing(
    { unit: "ft_in", paths, features: [], ...site },
    { ...OPTIONS, ...options },
  );
}

function createFeature(label, position) {
  return { ...position, id: label, label, colorHex: "#FFD100" };
}

test("says when there are no points", () => {
  expect(listTexts(buildDrawing([]))).toEqual(["No GPS points yet"]);
});

test("centers a single point", () => {
  expect(buildDrawing([{ lat: 41.5, lng: -93.6 }]).targets).toMatchObject([
    { x: 164, y: 130, id: "bore", waypointId: "waypoint-1" },
  ]);
});

test.each([
  [0, 1],
  [60, 0.5],
  [-60, 0.5],
])(
  "at latitude %i, draws a degree east %p times as long as a degree north",
  (lat, expectedRatio) => {
    const [start, end] = buildDrawing([
      { lat, lng: 10 },
      { lat: lat + 0.001, lng: 10.001 },
    ]).targets;

    expect((end.x - start.x) / (start.y - end.y)).toBeCloseTo(expectedRatio);
  },
);

test("draws a path across the antimeridian from west to east", () => {
  const { targets } = buildDrawing([179.9995, 180, -179.9995].map((lng) => ({ lat: 0, lng })));

  expect(targets.map(({ x }) => Math.round(x))).toEqual([44, 164, 284]);
});

test.each([
  ["m", "50 m", 50 / 111.3],
  ["ft_in", "100 ft", 100 / 365.2],
])("draws a true scale bar for %s", (unit, expectedLabel, expectedFraction) => {
  const { shapes, targets } = buildDrawing(EQUATOR_POSITIONS, { unit });

  const barPoints = listShapePoints(
    shapes[shapes.findIndex((shape) => shape.text === expectedLabel) - 1],
  );
  expect((barPoints.at(-1).x - barPoints[0].x) / (targets[1].x - targets[0].x)).toBeCloseTo(
    expectedFraction,
  );
});

test("draws the accuracy circle to scale", () => {
  const currentPosition = { lat: 0, lng: 0.0005, accuracyM: 11.13 };

  const { shapes, targets } = buildDrawing(EQUATOR_POSITIONS, { currentPosition });

  const circle = shapes.find((shape) => shape.fill === PALETTE.primary);
  expect(circle.r / (targets[1].x - targets[0].x)).toBeCloseTo(0.1);
});

describe("with the current position 10 km away", () => {
  const site = { unit: "m", currentPosition: { lat: 0.09, lng: 0, accuracyM: 5 } };

  test("keeps the site's scale", () => {
    expect(buildDrawing(EQUATOR_POSITIONS, site).targets).toEqual(
      buildDrawing(EQUATOR_POSITIONS).targets,
    );
  });

  test("states the distance", () => {
    expect(listTexts(buildDrawing(EQUATOR_POSITIONS, site))).toContain("You, 10 km away");
  });
});

test("keeps coincident features separately tappable", () => {
  const features = ["Gas", "Water", "Vault"].map((label) =>
    createFeature(label, { lat: 1, lng: 1 }),
  );

  const { targets } = buildDrawing([], { features });

  expect(targets.map((target) => findNearestPoint(targets, target).id)).toEqual([
    "Gas",
    "Water",
    "Vault",
  ]);
});

test("numbers only the ends and round numbers of 300 waypoints", () => {
  const positions = Array.from({ length: 300 }, (_, index) => ({ lat: 0, lng: index * 3e-5 }));

  expect(
    listTexts(buildDrawing(positions))
      .filter((text) => /^\d+$/.test(text))
      .sort(),
  ).toEqual(["1", "100", "200", "300"]);
});

test("numbers no waypoints when there are several paths", () => {
  const paths = [0, 0.0005].map((lat, index) => ({
    id: `bore-${index}`,
    label: `Bore ${index}`,
    waypoints: [{ id: `waypoint-${index}`, seq: 1, lat, lng: 0 }],
  }));

  expect(listTexts(buildDrawing([], { paths }))).not.toContain("1");
});

test("has no NaN or Infinity before the view has a size", () => {
  const drawing = buildDrawing(EQUATOR_POSITIONS, {}, { width: 0, height: 0 });

  expect(renderDrawingSvg(drawing)).not.toMatch(/NaN|Infinity/);
});

test("keeps every shape finite and inside the drawing for any positions", () => {
  const position = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
    accuracyM: fc.option(fc.nat(5000)),
  });

  fc.assert(
    fc.property(
      fc.array(position),
      fc.array(position),
      fc.option(position),
      (pathPositions, featurePositions, currentPosition) => {
        const features = featurePositions.map((coordinates) => createFeature("Gas", coordinates));

        expect(
          listPointsOutOfBounds(buildDrawing(pathPositions, { features, currentPosition })),
        ).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
