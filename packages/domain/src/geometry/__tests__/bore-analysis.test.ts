import { computeDrilledFt, describeDistanceToGo } from "../footage";
import { analyzeTestBore } from "./fixtures";

test("summarizes the footage, the deepest reading and the largest pitch change", () => {
  const { summary } = analyzeTestBore({
    boreLog: { plannedLengthFt: 100 },
    rods: [
      { depthIn: 30, pitchPct: -4, lengthFt: 5 },
      { depthIn: 68, pitchPct: -11 },
      { pitchPct: -9 },
    ],
  });

  expect(summary).toEqual({
    drilledFt: 25,
    distanceToGoFt: 75,
    maxDepthIn: 68,
    maxPitchChangePct: 7,
  });
});

test("summarizes blank readings as null, not 0", () => {
  expect(analyzeTestBore({ rods: [{}] }).summary).toEqual({
    drilledFt: 10,
    distanceToGoFt: null,
    maxDepthIn: null,
    maxPitchChangePct: null,
  });
});

test("carries a ground type forward until it changes", () => {
  const { rods } = analyzeTestBore({
    rods: [{}, { groundType: "clay" }, {}, { groundType: "rock" }, {}],
  });

  expect(rods.map((rod) => rod.groundType)).toEqual([null, "clay", "clay", "rock", "rock"]);
});

test("counts a rod's own length in the feet drilled", () => {
  expect(computeDrilledFt(10, [{ lengthFt: 4 }, { lengthFt: null }, {}])).toBe(24);
});

test.each([
  [80, "ft_in", "80 ft to go"],
  [-10, "ft", "10 ft past plan"],
  [1e-9, "m", "Planned length reached"],
  [10, "m", "3.05 m to go"],
])("describes %p ft to go for %s as %j", (distanceFt, unit, expectedText) => {
  expect(describeDistanceToGo(distanceFt, unit)).toBe(expectedText);
});
