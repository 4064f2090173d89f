import { describeClearance } from "@rodbook/domain";
import * as fc from "fast-check";

import { buildProfileDrawing, findNearestPoint, renderDrawingSvg } from "..";
import {
  createAnalysis,
  listPointsOutOfBounds,
  listShapePoints,
  listTexts,
  OPTIONS,
  PALETTE,
} from "./fixtures";

const RODS = [24, 48, 60, 60, 60, 60, 48, 24].map((depthIn) => ({ depthIn }));
const GAS_COLOR = "#FFD100";

function buildDrawing(input, options = {}) {
  return buildProfileDrawing(createAnalysis({ rods: RODS, ...input }), { ...OPTIONS, ...options });
}

function listBoreLines({ shapes }) {
  return shapes.filter((shape) => shape.kind === "path" && shape.stroke === PALETTE.foreground);
}

test.each([
  ["ft_in", ["−2′", "0+40", "Station (ft)"]],
  ["in", ["−20″", "0+40"]],
  ["m", ["−1 m", "0+010", "Station (m)"]],
])("labels the axes for %s", (depthUnit, expectedTexts) => {
  expect(listTexts(buildDrawing({ project: { depthUnit } }))).toEqual(
    expect.arrayContaining(expectedTexts),
  );
});

test("states the exaggeration that it draws", () => {
  const drawing = buildDrawing({});

  const [first, second] = drawing.targets;
  const drawnSlope = (second.y - first.y) / (second.x - first.x);
  const caption = listTexts(drawing).find((text) => text.startsWith("Vertical scale"));
  expect(Number(caption.split("×")[1])).toBeCloseTo(drawnSlope / (24 / 120), 1);
});

test("dashes only the estimated stretch", () => {
  const rods = [-10, null, null, 0].map((pitchPct) => ({ depthIn: 12, pitchPct }));

  const lines = listBoreLines(buildDrawing({ rods }));

  expect(lines.map((line) => line.strokeDasharray !== undefined)).toEqual([false, true, false]);
});

test("draws a crossing at its station and depth, in its marking color", () => {
  const { shapes, targets } = buildDrawing({ crossings: [{ distanceFt: 40, depthIn: 24 }] });

  expect(shapes.find((shape) => shape.fill === GAS_COLOR)).toMatchObject({
    cx: expect.closeTo(targets[3].x, 1),
    cy: expect.closeTo(targets[0].y, 1),
  });
});

test("shows a crossing ahead of the head", () => {
  expect(listTexts(buildDrawing({ crossings: [{ distanceFt: 200, depthIn: 36 }] }))).toContain(
    "Gas",
  );
});

test("draws a crossing with no depth down to the bottom of the plot", () => {
  const { shapes, plotBox } = buildDrawing({ crossings: [{ distanceFt: 40 }] });

  const line = shapes.find((shape) => shape.stroke === GAS_COLOR);
  expect(listShapePoints(line)[1].y).toBe(plotBox.bottom);
});

test("labels each of three utilities in one trench", () => {
  const crossings = ["gas", "fiber", "electric"].map((type) => ({
    type,
    distanceFt: 40,
    depthIn: 24,
  }));

  expect(listTexts(buildDrawing({ crossings }))).toEqual(
    expect.arrayContaining(["Gas", "Fiber", "Electric"]),
  );
});

test("marks the one flagged rod among 300", () => {
  const rods = Array.from({ length: 300 }, (_, index) => ({ depthIn: index === 150 ? 540 : 53 }));

  expect(
    buildDrawing({ rods }).shapes.filter((shape) => shape.fill === PALETTE.warning),
  ).toHaveLength(1);
});

test("rings the selected rod", () => {
  const { shapes, targets } = buildDrawing({}, { selectedRodId: "rod-3" });

  expect(shapes.find((shape) => shape.stroke === PALETTE.primary).cx).toBeCloseTo(targets[2].x, 1);
});

describe("with a visible range", () => {
  const visibleRange = { startFt: 15, endFt: 45 };

  test("cuts the bore at the edges of the plot", () => {
    const drawing = buildDrawing({}, { visibleRange });

    const points = listBoreLines(drawing).flatMap(listShapePoints);
    expect(points[0].x).toBeCloseTo(drawing.plotBox.left, 1);
    expect(points.at(-1).x).toBeCloseTo(drawing.plotBox.right, 1);
  });

  test("returns targets for the visible rods only", () => {
    expect(buildDrawing({}, { visibleRange }).targets.map((target) => target.rodNumber)).toEqual([
      2, 3, 4,
    ]);
  });
});

describe("findNearestPoint", () => {
  test("finds the rod beside a tap", () => {
    const { targets } = buildDrawing({});

    expect(findNearestPoint(targets, { x: targets[3].x + 12, y: targets[3].y - 5 }).rodId).toBe(
      "rod-4",
    );
  });

  test("finds nothing for a tap far from every rod", () => {
    expect(findNearestPoint(buildDrawing({}).targets, { x: 0, y: 0 })).toBeNull();
  });
});

describe("for any valid log", () => {
  const createNumber = (min, max) =>
    fc.oneof(
      fc.constantFrom(min, max),
      fc.integer({ min: Math.ceil(min), max }),
      fc.double({ min, max, noNaN: true }),
    );
  const createOptional = (min, max) => fc.option(createNumber(min, max));
  const log = fc.record({
    project: fc.record({
      depthUnit: fc.constantFrom("ft_in", "in", "ft", "m"),
      minDepthIn: createOptional(0, 1200),
      maxPitchChangePct: createOptional(0, 200),
      minClearanceIn: createOptional(0, 1200),
    }),
    boreLog: fc.record({
      startStationFt: createOptional(0, 10_000_000),
      entryPitchPct: createOptional(-100, 100),
      holeDiameterIn: createOptional(0, 240),
    }),
    rods: fc.array(
      fc.record({
        depthIn: createOptional(0, 1200),
        pitchPct: createOptional(-100, 100),
        lengthFt: createOptional(Number.MIN_VALUE, 100),
      }),
    ),
    crossings: fc.array(
      fc.record({
        distanceFt: fc.oneof(createNumber(0, 200), createNumber(0, 10_000_000)),
        depthIn: createOptional(0, 1200),
        diameterIn: createOptional(0, 240),
      }),
      { maxLength: 3 },
    ),
  });
  const range = fc.option(
    fc.record({ startFt: createNumber(0, 300), endFt: createNumber(0, 300) }),
    { freq: 2 },
  );
  const propertyOptions = { seed: 1, numRuns: 500 };

  test("every shape is finite and inside the drawing", () => {
    fc.assert(
      fc.property(log, range, (input, visibleRange) => {
        expect(listPointsOutOfBounds(buildDrawing(input, { visibleRange }))).toEqual([]);
      }),
      propertyOptions,
    );
  });

  test("the markup has no NaN or Infinity, even before the view has a size", () => {
    fc.assert(
      fc.property(log, fc.constantFrom(0, 328), (input, size) => {
        expect(renderDrawingSvg(buildDrawing(input, { width: size, height: size }))).not.toMatch(
          /NaN|Infinity/,
        );
      }),
      propertyOptions,
    );
  });

  test("the clearance text has no NaN or Infinity", () => {
    fc.assert(
      fc.property(log, (input) => {
        const { crossings, unit } = createAnalysis(input);

        expect(crossings.map((crossing) => describeClearance(crossing, unit)).join()).not.toMatch(
          /NaN|Infinity/,
        );
      }),
      propertyOptions,
    );
  });
});
