import {
  describeClearance,
  describeCrossing,
  describeUnplacedUtilities,
  describeUpcomingCrossing,
} from "../crossing-text";
import { analyzeTestBore, createRodsAtDepths } from "./fixtures";

/** 60 in at 0+60 and 66 in at 0+70, a 6 in hole, and a 4 in line at 0+65 with its top at 36 in. */
function analyzeExample({ project, boreLog, crossing, utility, lastDepthsIn = [60, 66] } = {}) {
  return analyzeTestBore({
    project,
    boreLog: { holeDiameterIn: 6, ...boreLog },
    rods: createRodsAtDepths([20, 40, 50, 55, 58, ...lastDepthsIn]),
    crossings: [{ distanceFt: 65, ...crossing }],
    utilities: [{ depthIn: 36, diameterIn: 4, ...utility }],
  });
}

describe("clearance", () => {
  test("is 20 in, under, for the reference example", () => {
    expect(analyzeExample().crossings[0].clearance).toEqual({
      kind: "under",
      clearanceIn: 20,
      isUpperBound: false,
    });
  });

  test.each([
    ["a bore under", {}, "Bore passes 1′ 8″ under · potholed"],
    ["a bore over", { utility: { depthIn: 90 } }, "Bore passes 2′ 0″ over · potholed"],
    [
      "the crossing's own depth",
      { crossing: { depthIn: 23 } },
      "Bore passes 2′ 9″ under · potholed",
    ],
    [
      "a utility potholed elsewhere only",
      { crossing: { potholed: false }, utility: { potholed: true } },
      "Bore passes 1′ 8″ under · unverified",
    ],
    [
      "a crossing on the first rod",
      { crossing: { distanceFt: 5 } },
      "Bore passes 1′ 11″ over · potholed",
    ],
    ["an overlap", { utility: { depthIn: 58 } }, "No clearance, the bore overlaps this utility"],
    [
      "no hole diameter",
      { boreLog: { holeDiameterIn: null } },
      "Bore passes at most 1′ 11″ under · potholed",
    ],
    [
      "a hole diameter of 0",
      { boreLog: { holeDiameterIn: 0 } },
      "Bore passes at most 1′ 11″ under · potholed",
    ],
    [
      "a utility diameter of 0",
      { utility: { diameterIn: 0 } },
      "Bore passes at most 2′ 0″ under · potholed",
    ],
    [
      "no utility diameter",
      { utility: { diameterIn: null } },
      "Bore passes at most 2′ 0″ under · potholed",
    ],
    [
      "no diameter of a utility below",
      { utility: { depthIn: 90, diameterIn: null } },
      "Bore passes 2′ 0″ over · potholed",
    ],
    [
      "no utility depth",
      { utility: { depthIn: null } },
      "Clearance unknown, no utility depth here · potholed",
    ],
    [
      "a blank rod before",
      { lastDepthsIn: [null, 66] },
      "Clearance unknown, no bore depth here · potholed",
    ],
    [
      "a blank rod after",
      { lastDepthsIn: [60, null] },
      "Clearance unknown, no bore depth here · potholed",
    ],
    [
      "a crossing exactly at a reading",
      { lastDepthsIn: [null, 66], crossing: { distanceFt: 70 } },
      "Bore passes 1′ 11″ under · potholed",
    ],
    ["a crossing ahead", { crossing: { distanceFt: 90.9 } }, "Not reached, 20 ft to go · potholed"],
    [
      "a crossing inches ahead",
      { crossing: { distanceFt: 70.4 } },
      "Not reached, less than 1 ft to go · potholed",
    ],
    [
      "a broken limit",
      { project: { minClearanceIn: 24 }, utility: { depthIn: 40 } },
      "1′ 4″ under, less than the 2′ 0″ limit",
    ],
    [
      "an upper bound below the limit",
      { project: { minClearanceIn: 30 }, utility: { diameterIn: null } },
      "At most 2′ 0″ under, less than the 2′ 6″ limit",
    ],
    [
      "an upper bound above the limit",
      { project: { minClearanceIn: 12 }, utility: { diameterIn: null } },
      "At most 2′ 0″ under, diameter needed to check the 1′ 0″ limit · potholed",
    ],
    [
      "a clearance that would round up to the limit",
      { project: { minClearanceIn: 20 }, utility: { depthIn: 36.001 } },
      "1′ 7″ under, less than the 1′ 8″ limit",
    ],
    [
      "a limit that rounds down to the clearance",
      { project: { depthUnit: "m", minClearanceIn: 12 }, utility: { depthIn: 44.1 } },
      "Bore passes under, closer than the 0.3 m limit",
    ],
  ])("describes %s", (_title, overrides, expectedText) => {
    const { crossings, unit } = analyzeExample(overrides);

    expect(describeClearance(crossings[0], unit)).toBe(expectedText);
  });

  test("meets a limit that it equals after unit conversion", () => {
    const { crossings } = analyzeExample({ project: { minClearanceIn: 20.000001 } });

    expect(crossings[0].isViolation).toBe(false);
  });

  test("is a violation for an overlap in a project with no limit", () => {
    expect(analyzeExample({ utility: { depthIn: 58 } }).crossings[0].isViolation).toBe(true);
  });

  test("is not reached at the entry of a bore with no rods", () => {
    const { crossings } = analyzeTestBore({ crossings: [{ distanceFt: 0 }], utilities: [{}] });

    expect(crossings[0].clearance).toEqual({ kind: "notReached", distanceToGoFt: 0 });
  });
});

describe("clearance beside a likely typo in rod 4", () => {
  test.each([
    [35, "Clearance unknown, check the depth of rod 4 · potholed"],
    [45, "Clearance unknown, check the depth of rod 4 · potholed"],
    [30.01, "No clearance, the bore overlaps this utility"],
    [50, "Bore passes 0′ 5″ under · potholed"],
  ])("at %p ft reads %j", (distanceFt, expectedText) => {
    const { crossings, unit } = analyzeTestBore({
      boreLog: { holeDiameterIn: 6 },
      rods: createRodsAtDepths([30, 48, 53, 540, 60, 55]),
      crossings: [{ distanceFt }],
      utilities: [{ depthIn: 48, diameterIn: 4 }],
    });

    expect(describeClearance(crossings[0], unit)).toBe(expectedText);
  });
});

test("a violation is a hint on the rod that spans the crossing", () => {
  const { rods } = analyzeExample({ project: { minClearanceIn: 24 } });

  expect(rods.filter(({ hints }) => hints.length > 0)).toMatchObject([
    {
      rod: { number: 7 },
      hints: [
        { kind: "clearance", message: "Gas at 0+65: 1′ 8″ under, less than the 2′ 0″ limit" },
      ],
    },
  ]);
});

test("titles a crossing with its station, counted from the start station", () => {
  const { crossings } = analyzeExample({ boreLog: { startStationFt: 150 } });

  expect(describeCrossing(crossings[0], "ft")).toBe("Gas at 2+15");
});

describe("upcoming crossing", () => {
  test("is the nearest one ahead of the head", () => {
    const { upcomingCrossings } = analyzeTestBore({
      rods: createRodsAtDepths([20]),
      crossings: [{ distanceFt: 80 }, { distanceFt: 30, potholed: false }, { distanceFt: 5 }],
      utilities: [{ depthIn: 36 }],
    });

    expect(describeUpcomingCrossing(upcomingCrossings[0], "ft_in")).toBe(
      "Gas in 20 ft, 3′ 0″ deep, not potholed",
    );
  });

  test("reads in meters in a metric project", () => {
    const { upcomingCrossings } = analyzeExample({ crossing: { distanceFt: 100 } });

    expect(describeUpcomingCrossing(upcomingCrossings[0], "m")).toBe(
      "Gas in 9.1 m, 0.91 m deep, potholed",
    );
  });

  test("says when its depth is unknown", () => {
    const { upcomingCrossings } = analyzeExample({
      crossing: { distanceFt: 90 },
      utility: { depthIn: null },
    });

    expect(describeUpcomingCrossing(upcomingCrossings[0], "ft")).toBe(
      "Gas in 20 ft, depth unknown, potholed",
    );
  });

  test("is absent when every crossing is behind the head", () => {
    expect(analyzeExample().upcomingCrossings).toEqual([]);
  });

  test("is followed by the others within two rods of the head", () => {
    const { upcomingCrossings } = analyzeTestBore({
      crossings: [{ distanceFt: 2 }, { distanceFt: 5 }, { distanceFt: 21 }],
      utilities: [{}],
    });

    expect(upcomingCrossings.map(({ distanceToGoFt }) => distanceToGoFt)).toEqual([2, 5]);
  });
});

describe("unplaced utilities", () => {
  const input = {
    projectCrossings: [{ utilityId: "water", boreLogId: "other" }],
    utilities: [
      { id: "gas" },
      { id: "water" },
      { id: "sewer" },
      { id: "fiber", alignment: "parallel" },
    ],
  };

  test("are the crossing utilities with no station on any bore", () => {
    const { unplacedUtilities } = analyzeTestBore({ ...input, crossings: [{ distanceFt: 5 }] });

    expect(unplacedUtilities.map((utility) => utility.id)).toEqual(["sewer"]);
  });

  test("a profile with no crossings also warns of those on other bores", () => {
    const { omittedUtilities } = analyzeTestBore(input);

    expect(omittedUtilities.map((utility) => utility.id)).toEqual(["gas", "water", "sewer"]);
  });

  test.each([
    [0, null],
    [1, "1 utility not placed on this bore"],
    [2, "2 utilities not placed on this bore"],
  ])("describes a count of %i as %j", (utilityCount, expectedText) => {
    expect(describeUnplacedUtilities(utilityCount)).toBe(expectedText);
  });
});
