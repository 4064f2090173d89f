import { buildSignaturePath, computeContentHash, listSignOffStates } from "../sign-off";
import { createSnapshot } from "./fixtures";

const RODS = [
  { depthIn: 30, pitchPct: -12 },
  { depthIn: 42.5, notes: "Grès" },
];
const GAS = { depthIn: 24, diameterIn: 2, owner: "City Gas" };

function createContent(overrides = {}) {
  const { records } = createSnapshot({
    boreLog: [{}],
    rod: RODS,
    utility: [GAS],
    crossing: [{}],
    ...overrides,
  });
  return {
    boreLog: records.boreLog[0],
    rods: records.rod,
    crossings: records.crossing,
    utilities: records.utility,
  };
}

/** The output of `sha256sum` for the example in docs/exports.md. */
const GOLDEN_HASH = "v1:8e496b01ee60f4d7758a5dbfb3ea5a64ce9b89f3a1ed99067a43b76c04314276";

describe("computeContentHash", () => {
  test("matches the golden value, on which stored signatures depend", () => {
    expect(computeContentHash(createContent())).toBe(GOLDEN_HASH);
  });

  test.each([
    ["a unit change", { project: { depthUnit: "m" } }],
    ["a new updatedAt", { boreLog: [{ updatedAt: "2030-01-01T00:00:00.000Z" }] }],
    [
      "explicit defaults",
      { boreLog: [{ notes: "", holeDiameterIn: null, status: "drilling", startStationFt: 0 }] },
    ],
    ["a rod length equal to the bore's", { rod: [{ ...RODS[0], lengthFt: 10 }, RODS[1]] }],
    [
      "unknown fields",
      { boreLog: [{ mudWeight: 9 }], rod: RODS.map((rod) => ({ ...rod, roll: 3 })) },
    ],
    ["characters that the server removes", { boreLog: [{ name: "Bore\0 1\uD83D" }] }],
    ["a deleted rod", { rod: [...RODS, { depthIn: 50, deleted: true }] }],
    ["another bore's crossing", { boreLog: [{}, {}], crossing: [{}, { boreLogId: "boreLog-2" }] }],
    ["a utility that is not crossed", { utility: [GAS, { depthIn: 60 }] }],
    ["a crossed utility's notes", { utility: [{ ...GAS, notes: "Steel" }] }],
  ])("ignores %s", (_, overrides) => {
    expect(computeContentHash(createContent(overrides))).toBe(GOLDEN_HASH);
  });

  test("ignores the order in which records are read", () => {
    const content = createContent({ crossing: [{ depthIn: 20 }, { depthIn: 21 }] });
    const reversed = {
      ...content,
      rods: [...content.rods].reverse(),
      crossings: [...content.crossings].reverse(),
    };

    expect(computeContentHash(reversed)).toBe(computeContentHash(content));
  });

  test.each([
    { name: "Bore 2" },
    { date: "2027-01-09" },
    { status: "abandoned" },
    { street: "Oak" },
    { rodLengthFt: 15 },
    { startStationFt: 100 },
    { plannedLengthFt: 200 },
    { entryPitchPct: -20 },
    { offsetReference: "Curb" },
    { holeDiameterIn: 6 },
    { product: "HDPE" },
    { rig: "Rig 2" },
    { operatorName: "A" },
    { locatorName: "B" },
    { entryNotes: "Pit" },
    { exitNotes: "Pit" },
    { notes: "Wet" },
  ])("changes with the bore's %j", (fields) => {
    expect(computeContentHash(createContent({ boreLog: [fields] }))).not.toBe(GOLDEN_HASH);
  });

  test.each([
    { depthIn: 43 },
    { pitchPct: 0 },
    { lengthFt: 6 },
    { offsetIn: 0 },
    { groundType: "rock" },
    { notes: "" },
  ])("changes with a rod's %j", (fields) => {
    const content = createContent({ rod: [RODS[0], { ...RODS[1], ...fields }] });

    expect(computeContentHash(content)).not.toBe(GOLDEN_HASH);
  });

  test.each([
    { depthIn: 25 },
    { diameterIn: 4 },
    { type: "water" },
    { owner: "" },
    { deleted: true },
  ])("changes with a crossed utility's %j", (fields) => {
    expect(computeContentHash(createContent({ utility: [{ ...GAS, ...fields }] }))).not.toBe(
      GOLDEN_HASH,
    );
  });

  test.each([{ distanceFt: 16 }, { depthIn: 30 }, { potholed: false }])(
    "changes with a crossing's %j",
    (fields) => {
      expect(computeContentHash(createContent({ crossing: [fields] }))).not.toBe(GOLDEN_HASH);
    },
  );

  test.each([
    ["added", [...RODS, {}]],
    ["removed", [RODS[0]]],
    ["reordered", [RODS[1], RODS[0]]],
  ])("changes when rods are %s", (_, rod) => {
    expect(computeContentHash(createContent({ rod }))).not.toBe(GOLDEN_HASH);
  });
});

describe("listSignOffStates", () => {
  function listStates(...signOff) {
    return listSignOffStates(
      createContent(),
      createSnapshot({ boreLog: [{}], signOff }).records.signOff,
    );
  }

  test("reports each role separately", () => {
    expect(listStates({ contentHash: GOLDEN_HASH })).toMatchObject([
      { role: "foreman", status: "unsigned", signOff: null },
      { role: "inspector", status: "signed", signOff: { id: "signOff-1" } },
    ]);
  });

  test("reports the latest signature as changed when none matches", () => {
    const [, state] = listStates(
      { contentHash: "v1:aa", signedAt: "2027-01-09T15:00:00.000Z" },
      { contentHash: "v1:bb" },
    );

    expect(state).toMatchObject({ status: "changed", signOff: { id: "signOff-1" } });
  });

  test("prefers a matching signature to a later one", () => {
    const [, state] = listStates(
      { contentHash: GOLDEN_HASH },
      { contentHash: "v1:aa", signedAt: "2027-01-09T15:00:00.000Z" },
    );

    expect(state).toMatchObject({ status: "signed", signOff: { id: "signOff-1" } });
  });

  test("does not report a newer hash version as a change", () => {
    expect(listStates({ contentHash: "v2:aa" })[1].status).toBe("unverifiable");
  });
});

test("buildSignaturePath starts a subpath for each stroke and makes a single point a dot", () => {
  const strokes = [
    [
      [1, 2],
      [3.04, 4.56],
    ],
    [],
    [[7, 8]],
  ];

  expect(buildSignaturePath(strokes)).toBe("M1 2L3 4.6M7 8L7 8");
});
