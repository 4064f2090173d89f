import * as fc from "fast-check";

import { computeBoreProfile } from "../profile";

function computePoints(readings, bore = {}) {
  const rods = readings.map(([depthIn, pitchPct, lengthFt]) => ({ depthIn, pitchPct, lengthFt }));
  return computeBoreProfile({ rodLengthFt: 10, rods, ...bore });
}

test.each([
  [1, 30],
  [2, 56],
  [3, 73],
  [4, 80],
])(
  "puts rod %i of the Toro 23825 manual's example %i in below the entry",
  (rodNumber, expectedDropIn) => {
    const readings = [-26, -18, -10, -2].map((pitchPct) => [null, pitchPct]);

    const points = computePoints(readings, { entryPitchPct: -26 });

    expect(points[rodNumber - 1].elevationIn).toBeCloseTo(-expectedDropIn, 0);
  },
);

test("advances the station by the horizontal part of a rod, from the start station", () => {
  const [point] = computePoints([[72, -75]], { startStationFt: 150 });

  expect(point.stationFt).toBeCloseTo(158);
});

test("prefers a rod's own length", () => {
  const points = computePoints([
    [10, 0, 4],
    [10, 0],
  ]);

  expect(points.map((point) => point.drilledFt)).toEqual([4, 14]);
});

test("puts the ground at the elevation plus the depth", () => {
  expect(computePoints([[80, -75]])[0].groundElevationIn).toBeCloseTo(8);
});

test("has no ground elevation for a pitch with no depth", () => {
  expect(computePoints([[null, -10]])[0].groundElevationIn).toBeNull();
});

test("measures the first rod's bend from the entry pitch", () => {
  const [point] = computePoints([[6, 0]], { entryPitchPct: -10 });

  expect(point).toMatchObject({ pitchChangePct: 10, bendRadiusFt: expect.closeTo(100.33) });
});

test("treats a rod after a blank pitch as straight", () => {
  const points = computePoints([
    [20, -20],
    [30, null],
    [36, -5],
  ]);

  expect(points[2]).toMatchObject({ pitchChangePct: 0, bendRadiusFt: null });
});

test("estimates a rod with no pitch from the last known ground elevation", () => {
  const points = computePoints([
    [12, 0],
    [null, 0],
    [48, null],
  ]);

  expect(points[2]).toMatchObject({
    stationFt: 30,
    elevationIn: -36,
    groundElevationIn: 12,
    isEstimated: true,
  });
});

test("keeps the elevation across a rod with no reading", () => {
  expect(
    computePoints([
      [48, null],
      [null, null],
    ])[1].elevationIn,
  ).toBe(-48);
});

test("returns only finite numbers for any valid log", () => {
  const pitch = fc.oneof(
    fc.constantFrom(null, -100, 100, 0, Number.MIN_VALUE),
    fc.double({ min: -100, max: 100, noNaN: true }),
  );
  const depth = fc.option(fc.double({ min: 0, max: 1200, noNaN: true }));
  const length = fc.option(fc.double({ min: 0, minExcluded: true, max: 100, noNaN: true }));

  fc.assert(
    fc.property(fc.array(fc.tuple(depth, pitch, length)), pitch, (readings, entryPitchPct) => {
      const values = computePoints(readings, { entryPitchPct }).flatMap(Object.values);

      expect(
        values.filter((value) => typeof value === "number" && !Number.isFinite(value)),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
