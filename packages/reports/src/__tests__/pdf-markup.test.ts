import { DOMParser } from "@xmldom/xmldom";
import fc from "fast-check";

import {
  buildBoreLogPdf,
  buildCloseOutPdf,
  buildTimesheetPdf,
  CLOSE_OUT_SECTIONS,
  computeContentHash,
  computePhotoBudget,
  listBoreLogPhotos,
  listCloseOutPhotos,
} from "..";
import { wrapText } from "../pdf/layout/text";
import { createSnapshot } from "./fixtures";

const COMMON_INPUT = { companyName: "Prairie Boring", photoDataUris: new Map() };
const THURSDAY = { firstDate: "2027-01-07", lastDate: "2027-01-07" };
const FRIDAY = { firstDate: "2027-01-08", lastDate: "2027-01-08" };
/** One minute on either side of local midnight. */
const LATE_THURSDAY = new Date(2027, 0, 7, 23, 59).toISOString();
const EARLY_FRIDAY = new Date(2027, 0, 8, 0, 1).toISOString();

function buildLog(records, input = {}) {
  const snapshot = createSnapshot({ boreLog: [{}], ...records });
  return buildBoreLogPdf({ ...COMMON_INPUT, snapshot, boreLogId: "boreLog-1", ...input });
}

function buildCloseOut(records, selection = {}) {
  const snapshot = createSnapshot(records);
  return buildCloseOutPdf({
    ...COMMON_INPUT,
    snapshot,
    sections: CLOSE_OUT_SECTIONS,
    dateRange: null,
    ...selection,
  });
}

function listElements({ printOptions }, tagName) {
  return [
    ...new DOMParser()
      .parseFromString(printOptions.html, "text/html")
      .getElementsByTagName(tagName),
  ];
}

/** Returns the text of the document's non-empty cells, separated by `|`. */
function readText(document) {
  return listElements(document, "p")
    .map(({ textContent }) => textContent.replaceAll("\n", " "))
    .filter(Boolean)
    .join("|");
}

test("wrapText keeps every character other than white space, in order", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "grapheme", size: "large" }),
      fc.integer({ min: 30, max: 700 }),
      (text, widthPx) => {
        expect(wrapText(text, "body", widthPx).join("").replace(/\s/g, "")).toBe(
          text.replace(/\s/g, ""),
        );
      },
    ),
    { seed: 1 },
  );
});

describe("bore log", () => {
  test.each([
    ["ft_in", { width: 612, height: 792 }],
    ["m", { width: 595, height: 842 }],
  ])("gives a project in %s the page size %j", (depthUnit, expectedSize) => {
    expect(buildLog({ project: { depthUnit } }).printOptions).toMatchObject(expectedSize);
  });

  test("omits empty sections", () => {
    expect(readText(buildLog({}))).not.toMatch(
      /Profile|Plan view|crossings|waypoints|Photos|Permit|811/,
    );
  });

  test("omits empty columns", () => {
    expect(readText(buildLog({ rod: [{ depthIn: 30 }] }))).toContain(
      "|Rod|Drilled|Station|Depth|1|10 ft|0+10|2′ 6″|",
    );
  });

  test("prints a blank reading as a dash and a zero as a zero", () => {
    expect(readText(buildLog({ rod: [{ depthIn: 0 }, {}] }))).toContain(
      "|0+10|0′ 0″|2|20 ft|0+20|—|",
    );
  });

  test("prints a crossing's clearance", () => {
    const document = buildLog({
      boreLog: [{ holeDiameterIn: 6 }],
      rod: [{ depthIn: 60 }, { depthIn: 66 }],
      utility: [{ depthIn: 36, diameterIn: 4 }],
      crossing: [{ potholed: false }],
    });

    expect(readText(document)).toContain(
      "|0+15|Gas|4″|3′ 0″|No|Bore passes 1′ 8″ under · unverified|",
    );
  });

  test("says when a crossing utility has no station", () => {
    expect(readText(buildLog({ utility: [{}] }))).toContain("1 utility not placed on this bore");
  });

  test("rounds a waypoint's accuracy up", () => {
    expect(readText(buildLog({ waypoint: [{ accuracyM: 3.81 }] }))).toContain(
      "|41.587100|−93.625000|±3.9 m|",
    );
  });

  test("creates no element from users' text", () => {
    const text = '"><script>1</script>';
    const document = buildLog(
      {
        project: { name: text, client: text },
        boreLog: [{ name: text, notes: text }],
        rod: [{ notes: text }],
        waypoint: [{ label: text }, { lat: 41.588 }],
        photo: [{ caption: text }],
        signOff: [{ signerName: text, contentHash: text }],
      },
      { companyName: text, photoDataUris: new Map([["photo-1", `data:image/${text}`]]) },
    );

    expect(listElements(document, "script")).toEqual([]);
  });

  test("embeds a photo's data URI unchanged", () => {
    const photoDataUris = new Map([["photo-1", "data:image/jpeg;base64,/9j/4A=="]]);

    const [image] = listElements(buildLog({ photo: [{}] }, { photoDataUris }), "img");

    expect(image.getAttribute("src")).toBe("data:image/jpeg;base64,/9j/4A==");
  });

  test("prints a labeled gap for a photo with no data URI", () => {
    expect(readText(buildLog({ photo: [{ caption: "Exit pit" }] }))).toContain("Photo 1: Exit pit");
    expect(buildLog({ photo: [{}] }).printOptions.html).toContain("Photo not on this phone");
  });

  test("needs only the bore's own photos", () => {
    const snapshot = createSnapshot({ boreLog: [{}, {}], photo: [{ parentId: "boreLog-2" }, {}] });

    expect(listBoreLogPhotos(snapshot, "boreLog-1")).toMatchObject([{ id: "photo-2" }]);
  });

  test("rejects a bore that is not in the snapshot", () => {
    expect(() => buildLog({}, { boreLogId: "other" })).toThrow(
      "boreLogId other is not in the snapshot",
    );
  });

  describe("with a sign-off", () => {
    const [boreLog] = createSnapshot({ boreLog: [{}] }).records.boreLog;
    const signOff = [
      { contentHash: computeContentHash({ boreLog, rods: [], crossings: [], utilities: [] }) },
    ];

    test("draws the signature", () => {
      expect(buildLog({ signOff }).printOptions.html).toContain('d="M20 150L300 40"');
    });

    test("replaces the signature after an edit", () => {
      const { html } = buildLog({ signOff, rod: [{}] }).printOptions;

      expect(html).toContain("Changed after signing");
      expect(html).not.toContain("M20 150L300 40");
    });
  });

  test("never puts the signatures on a page without rods", () => {
    for (let rodCount = 1; rodCount <= 80; rodCount++) {
      const document = buildLog({ rod: Array(rodCount).fill({ depthIn: 30 }) });

      expect(listElements(document, "section").at(-1).textContent).toMatch(/2′ 6″.*Sign-off/s);
    }
  });
});

describe("close-out", () => {
  const withAbandonedBore = {
    boreLog: [{}, { name: "Bore 2", status: "abandoned" }],
    rod: [
      { lengthFt: 6 },
      { groundType: "rock" },
      {},
      { boreLogId: "boreLog-2", groundType: "rock" },
    ],
  };

  test("keeps an abandoned bore out of the total", () => {
    expect(readText(buildCloseOut(withAbandonedBore))).toContain(
      "Quantities|Total drilled|26 ft|Bores|1|",
    );
  });

  test("keeps an abandoned bore on record", () => {
    expect(readText(buildCloseOut(withAbandonedBore))).toMatch(
      /Bore 2\|Jan 8, 2027\|Abandoned\|1\|10 ft.*Bore log: Bore 2/,
    );
  });

  test("sums footage by the ground type that carries forward", () => {
    expect(readText(buildCloseOut(withAbandonedBore))).toContain(
      "|Not recorded|1|6 ft|Rock|2|20 ft|Total|3|26 ft|",
    );
  });

  test("counts potholes and tie-ins", () => {
    const document = buildCloseOut({ utility: [{ potholed: true }, {}], tieIn: [{}, {}] });

    expect(readText(document)).toContain("|Potholes|1|Tie-ins|2|Tie-in length|20′ 0″|");
  });

  test("counts a line that was dug up on three bores as three potholes", () => {
    const document = buildCloseOut({
      boreLog: [{}, {}, {}],
      utility: [{ potholed: true }],
      crossing: ["boreLog-1", "boreLog-2", "boreLog-3"].map((boreLogId) => ({ boreLogId })),
    });

    expect(readText(document)).toContain("|Potholes|3|");
  });

  test("sums restoration area by surface and status", () => {
    const document = buildCloseOut({
      restoration: [{}, { status: "pending" }, { surfaceType: "grass", widthIn: 12 }],
    });

    expect(readText(document)).toContain(
      "|Asphalt|12 sq ft|12 sq ft|24 sq ft|Grass|4 sq ft|—|4 sq ft|",
    );
  });

  test("gives a metric project's area in square meters", () => {
    expect(readText(buildCloseOut({ project: { depthUnit: "m" }, restoration: [{}] }))).toContain(
      "Restoration area|1.11 sq m",
    );
  });

  test.each([
    ["quantities", "Quantities"],
    ["bores", "Bore log"],
    ["utilities", "Utility 1"],
    ["tieIns", "Tie-in 1"],
    ["vaults", "Vault inspection 1"],
    ["trafficPlans", "Traffic control 1"],
    ["restorations", "Restoration 1"],
  ])("prints only the section %s when it alone is selected", (section, expectedHeading) => {
    const records = {
      boreLog: [{}],
      utility: [{}],
      tieIn: [{}],
      vaultInspection: [{}],
      trafficPlan: [{}],
      restoration: [{}],
    };

    const text = readText(buildCloseOut(records, { sections: [section] }));

    expect(
      text.match(
        /Quantities|Bore log|(Utility|Tie-in|Vault inspection|Traffic control|Restoration) 1/g,
      ),
    ).toEqual([expectedHeading]);
  });

  test("says so when a project is empty", () => {
    expect(readText(buildCloseOut({}))).toContain("No work recorded.");
  });

  test("prints an enum value from a newer app as it is", () => {
    expect(readText(buildCloseOut({ utility: [{ type: "steam" }] }))).toContain("Utility 1: steam");
  });

  test("needs no photos when that section is not selected", () => {
    const snapshot = createSnapshot({ boreLog: [{}], photo: [{}] });

    expect(listCloseOutPhotos(snapshot, { sections: ["bores"], dateRange: null })).toEqual([]);
  });

  test("stays under 15 MB with 200 photos that each use their whole budget", () => {
    const dataUri = `data:image/jpeg;base64,${Buffer.alloc(computePhotoBudget(200).maxSizeBytes, 255).toString("base64")}`;
    const photo = Array.from({ length: 200 }, (_, index) => ({ id: `photo-${index}` }));
    const photoDataUris = new Map(photo.map(({ id }) => [id, dataUri]));

    const { html } = buildCloseOut({ boreLog: [{}], photo }, { photoDataUris }).printOptions;

    expect(html.match(/<img/g)).toHaveLength(200);
    expect(Buffer.byteLength(html)).toBeLessThan(15_000_000);
  });

  test("rejects a reversed date range", () => {
    expect(() =>
      buildCloseOut({}, { dateRange: { firstDate: "2027-01-09", lastDate: "2027-01-08" } }),
    ).toThrow("is after");
  });
});

describe("daily report", () => {
  const twoDayBore = {
    boreLog: [{ date: "2027-01-07" }],
    rod: [
      { capturedAt: LATE_THURSDAY },
      { capturedAt: EARLY_FRIDAY },
      { capturedAt: EARLY_FRIDAY },
    ],
    photo: [{ takenAt: LATE_THURSDAY }, { takenAt: EARLY_FRIDAY }],
  };

  test("is named for its day", () => {
    expect(buildCloseOut({}, { dateRange: FRIDAY }).fileName).toBe(
      "Elm Street - Daily report - 2027-01-08.pdf",
    );
  });

  test("counts only the rods logged on that local date", () => {
    expect(readText(buildCloseOut(twoDayBore, { dateRange: FRIDAY }))).toContain(
      "Quantities|Total drilled|20 ft|",
    );
  });

  test("keeps those rods' numbers and stations", () => {
    expect(readText(buildCloseOut(twoDayBore, { dateRange: FRIDAY }))).toContain(
      "|Station|2|20 ft|0+20|3|30 ft|0+30|",
    );
  });

  test("needs only that day's photos of a two-day bore", () => {
    const photos = listCloseOutPhotos(createSnapshot(twoDayBore), {
      sections: CLOSE_OUT_SECTIONS,
      dateRange: FRIDAY,
    });

    expect(photos).toMatchObject([{ id: "photo-2" }]);
  });

  test.each([
    [THURSDAY, "|Potholes|0|"],
    [FRIDAY, "|Potholes|1|"],
  ])("dates a utility's pothole by potholedAt: %j has %s", (dateRange, expectedText) => {
    const utility = [{ createdAt: LATE_THURSDAY, potholed: true, potholedAt: EARLY_FRIDAY }];

    expect(readText(buildCloseOut({ utility }, { dateRange }))).toContain(expectedText);
  });

  test.each([
    ["counts a crossing potholed that day", {}, "|Potholes|1|"],
    ["does not count a utility's earlier pothole again", { potholed: true }, "|Potholes|0|"],
  ])("%s", (_title, utilityFields, expectedText) => {
    const records = {
      boreLog: [{}],
      utility: [{ createdAt: LATE_THURSDAY, ...utilityFields }],
      crossing: [{ potholedAt: EARLY_FRIDAY }],
    };

    expect(readText(buildCloseOut(records, { dateRange: FRIDAY }))).toContain(expectedText);
  });

  test.each([
    [THURSDAY, "|Status|Pending|"],
    [FRIDAY, "|Status|Complete|"],
  ])("dates a completion by completedAt: %j has %s", (dateRange, expectedText) => {
    const restoration = [{ createdAt: LATE_THURSDAY, completedAt: EARLY_FRIDAY }];

    expect(readText(buildCloseOut({ restoration }, { dateRange }))).toContain(expectedText);
  });

  test("dates a form by createdAt, or else by updatedAt", () => {
    const utility = [
      { type: "gas", createdAt: LATE_THURSDAY, updatedAt: EARLY_FRIDAY },
      { type: "water", updatedAt: EARLY_FRIDAY },
      { type: "sewer", updatedAt: LATE_THURSDAY },
    ];

    expect(
      readText(buildCloseOut({ utility }, { dateRange: FRIDAY })).match(/Utility \d: \w+/g),
    ).toEqual(["Utility 1: Water"]);
  });
});

test("a timesheet totals the hours within its dates by type", () => {
  const entry = {
    id: "entry",
    type: "work",
    projectId: null,
    start: null,
    end: null,
    hours: null,
    text: "",
  };
  const document = buildTimesheetPdf({
    user: { name: "Crew Member", email: "crew@example.com", companyName: "Prairie Boring" },
    dateRange: { firstDate: "2027-03-08", lastDate: "2027-03-14" },
    projects: [],
    entries: [
      { ...entry, date: "2027-03-14", start: "06:00", end: "14:30" },
      { ...entry, date: "2027-03-08", type: "sick", allDay: true },
      { ...entry, date: "2027-03-15", hours: 4 },
    ],
  });

  expect(readText(document)).toContain("|Total|16.50|Work|8.50|PTO|0.00|Sick|8.00|");
});
