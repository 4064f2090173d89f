import { analyzeTestBore, createRodsAtDepths } from "./fixtures";

function listFlaggedRodNumbers(kind, input) {
  return analyzeTestBore(input)
    .rods.filter(({ hints }) => hints.some((hint) => hint.kind === kind))
    .map(({ rod }) => rod.number);
}

function listMessages(input) {
  return analyzeTestBore(input).rods.flatMap(({ hints }) => hints.map((hint) => hint.message));
}

describe("minimum depth", () => {
  const project = { minDepthIn: 36 };

  test.each([
    ["skips the entry and exit runs", [12, 30, 48, 50, 30, 12, 0], []],
    ["flags a shallow rod between them", [12, 48, 30, 48, 12], [3]],
    ["accepts a depth equal to the minimum", [12, 48, 36, 48], []],
    ["flags a bore that levels off above the minimum", [12, 24, 24, 24], [3, 4]],
    ["flags a climb that levels off", [12, 48, 30, 30], [3, 4]],
    ["continues the entry run across a blank", [12, null, 30, 48], []],
    ["continues the entry run across a typo", [12, 540, 30, 48], []],
    ["skips rods at the surface after the exit", [12, 48, 20, 0, 0], []],
    ["ends both runs where the slope flattens", [20, 21, 22, 23, 22, 21, 0], [2, 3, 4, 5]],
    ["flags the deepest rod of a bore that never reaches the minimum", [12, 30, 12, 0], [2]],
  ])("%s", (_title, depthsIn, expectedRodNumbers) => {
    const boreLog = { status: "complete" };
    const rods = createRodsAtDepths(depthsIn);

    expect(listFlaggedRodNumbers("minDepth", { project, boreLog, rods })).toEqual(
      expectedRodNumbers,
    );
  });

  test.each([
    ["flags a climb far from the planned exit", { plannedLengthFt: 300 }, [3]],
    ["skips a climb near the planned exit", { plannedLengthFt: 60 }, []],
    ["skips the climb of a bore completed early", { plannedLengthFt: 300, status: "complete" }, []],
  ])("%s", (_title, boreLog, expectedRodNumbers) => {
    const rods = createRodsAtDepths([24, 48, 30]);

    expect(listFlaggedRodNumbers("minDepth", { project, boreLog, rods })).toEqual(
      expectedRodNumbers,
    );
  });

  test.each([
    ["flags the climb", [30, 54, 60, 50, 38, 32, 26], [6, 7]],
    ["skips a climb that reached the surface", [30, 54, 30, 0], []],
    ["skips an unfinished entry run", [12, 30], []],
  ])("while drilling with no plan, %s", (_title, depthsIn, expectedRodNumbers) => {
    const rods = createRodsAtDepths(depthsIn);

    expect(listFlaggedRodNumbers("minDepth", { project, rods })).toEqual(expectedRodNumbers);
  });

  test("names the minimum", () => {
    const rods = createRodsAtDepths([48, 30, 48]);

    expect(listMessages({ project, rods })).toEqual(["Shallower than the 3′ 0″ minimum"]);
  });
});

describe("pitch change", () => {
  test.each([
    [[2, -10], ["Pitch changed 12%, more than the 10% limit"]],
    [[0, 10.001], ["Pitch changed more than the 10% limit"]],
    [[-16.1, -6.1], []],
  ])("gives pitches %j the hints %j", (pitchesPct, expectedMessages) => {
    const rods = pitchesPct.map((pitchPct) => ({ pitchPct }));

    expect(listMessages({ project: { maxPitchChangePct: 10 }, rods })).toEqual(expectedMessages);
  });
});

describe("likely typo", () => {
  test.each([
    ["flags the typo and not the rod after it", [30, 53, 540, 55], [3]],
    ["flags a typo in the last rod", [30, 53, 540], [3]],
    ["flags a typo in the first rod", [540, 40, 50], [1]],
    ["flags a first rod that the second contradicts", [144, 30, 40], [1]],
    ["flags a repeated typo", [30, 53, 540, 540, 55], [3, 4]],
    ["flags two different typos in a row", [30, 53, 1100, 540, 55], [3, 4]],
    ["skips a correct rod between two typos", [53, 540, 54, 540, 55], [2, 4]],
    ["flags a typo that is too shallow", [50, 100, 140, 14, 142], [4]],
    ["flags a typo at the threshold, not the rod after it", [53, 110, 48, 50], [2]],
    ["flags a typo after a blank", [30, 53, null, 540], [4]],
    ["flags a lasting step once", [50, 50, 170, 170, 171, 172, 170, 170], [3]],
    ["accepts a launch from a pit", [72, 72, 73], []],
    ["accepts a steep entry", [45, 90, 130], []],
  ])("%s", (_title, depthsIn, expectedRodNumbers) => {
    const rods = createRodsAtDepths(depthsIn);

    expect(listFlaggedRodNumbers("likelyTypo", { rods })).toEqual(expectedRodNumbers);
  });

  test("accepts a change of depth that the pitch explains", () => {
    const rods = [85, 170, 255].map((depthIn) => ({ depthIn, pitchPct: -100 }));

    expect(listMessages({ rods })).toEqual([]);
  });

  test("names both depths", () => {
    const rods = createRodsAtDepths([53, 540]);

    expect(listMessages({ rods })).toEqual(["Check this depth: 45′ 0″ after 4′ 5″"]);
  });
});

describe("device overlap", () => {
  test.each([
    ["flags interleaved rods", ["a", "a", "b", "a", "b"], [0, 5, 6, 10, 11], [2, 3, 4, 5]],
    ["orders rods by capture time", ["a", "a", "b"], [0, 10, 5], [1, 2, 3]],
    ["accepts a handover", ["a", "a", "b", "b"], [0, 5, 6, 10], []],
    ["accepts a handover and a later return", ["a", "b", "b", "a"], [0, 5, 55, 60], []],
    ["accepts a rod inserted afterward", ["a", "b", "a"], [0, 20, 5], []],
    ["ignores rods with no device", ["a", null, "a"], [0, 1, 2], []],
  ])("%s", (_title, deviceIds, minutes, expectedRodNumbers) => {
    const rods = deviceIds.map((deviceId, index) => ({
      deviceId,
      capturedAt: new Date(Date.UTC(2027, 0, 8, 9, minutes[index])).toISOString(),
    }));

    expect(listFlaggedRodNumbers("deviceOverlap", { rods })).toEqual(expectedRodNumbers);
  });
});

test("a rod that another phone inserted is no device overlap", () => {
  const rods = [
    { deviceId: "a", capturedAt: "2027-01-08T09:00:00.000Z" },
    { deviceId: "b", capturedAt: "2027-01-08T09:05:00.000Z", isInserted: true },
    { deviceId: "a", capturedAt: "2027-01-08T09:05:00.000Z" },
  ];

  expect(listMessages({ rods })).toEqual([]);
});
