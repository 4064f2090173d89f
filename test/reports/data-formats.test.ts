import { buildProjectSnapshot, readRecord, type ProjectSnapshot } from "@rodbook/domain";
import {
  buildExportFiles,
  buildSingleExportFile,
  buildTimesheetCsv,
  type ExportFile,
} from "@rodbook/reports";
import { kml } from "@tmcw/togeojson";
import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";
import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";

import { buildSampleRecords, buildSampleSnapshot } from "./sample-project";

function createEmptySnapshot() {
  return buildProjectSnapshot(buildSampleSnapshot({ rodCount: 0 }).project, []);
}

function findCsvFile(snapshot: ProjectSnapshot, name: string) {
  return buildExportFiles(snapshot, "csv").find(({ fileName }) => fileName === name)!;
}

function parseCsv({ bytes }: ExportFile): Record<string, string>[] {
  return parse(Buffer.from(bytes), { bom: true, columns: true });
}

function readCsv(snapshot: ProjectSnapshot, name: string) {
  return parseCsv(findCsvFile(snapshot, name));
}

function readFeatures(snapshot: ProjectSnapshot, format: "kml" | "geojson") {
  const text = Buffer.from(buildSingleExportFile(snapshot, format).bytes).toString();
  if (format === "geojson") return JSON.parse(text).features;
  return kml(new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, "text/xml"))
    .features;
}

function findFeature(snapshot: ProjectSnapshot, format: "kml" | "geojson", name: string) {
  return readFeatures(snapshot, format).find(({ properties }) => properties.name === name);
}

describe("CSV", () => {
  test("lists the live rods in order, whatever the order of the records", () => {
    const records = buildSampleRecords({ rodCount: 4 });
    records.filter(({ entity }) => entity === "rod")[1].payload.deleted = true;
    const snapshot = buildProjectSnapshot(
      readRecord("project", records[0].payload),
      records.reverse(),
    );

    expect(readCsv(snapshot, "rods.csv")).toMatchObject([
      { Rod: "1", "Depth (in)": "24", "Pitch (%)": "-18" },
      { Rod: "2", "Depth (in)": "26", "Pitch (%)": "18" },
      { Rod: "3", "Depth (in)": "2", "Pitch (%)": "22" },
    ]);
  });

  test.each([
    ["ft_in", { "Depth (in)": "24", "Offset (in)": "-30", "Length (ft)": "10" }],
    ["in", { "Depth (in)": "24", "Offset (in)": "-30", "Length (ft)": "10" }],
    ["ft", { "Depth (ft)": "2", "Offset (ft)": "-2.5", "Length (ft)": "10" }],
    ["m", { "Depth (m)": "0.6096", "Offset (m)": "-0.762", "Length (m)": "3.048" }],
  ] as const)("writes plain numbers under unit headers for %s", (depthUnit, expectedCells) => {
    expect(readCsv(buildSampleSnapshot({ rodCount: 5, depthUnit }), "rods.csv")[0]).toMatchObject(
      expectedCells,
    );
  });

  test("leaves a blank reading empty and keeps a zero", () => {
    const snapshot = buildSampleSnapshot({ rodCount: 1 });
    Object.assign(snapshot.records.rod[0], { depthIn: null, pitchPct: 0 });

    expect(readCsv(snapshot, "rods.csv")).toMatchObject([{ "Depth (in)": "", "Pitch (%)": "0" }]);
  });

  test.each([
    ["=1+1", "'=1+1"],
    ["+1", "'+1"],
    ["-12 at the curb", "'-12 at the curb"],
    ["@SUM(A1)", "'@SUM(A1)"],
    [" =1+1", "' =1+1"],
    ["=1+1\nsecond line", "'=1+1\nsecond line"],
    ['Peña, 2" 管\r\nrock', 'Peña, 2" 管\r\nrock'],
    ["a\u001bb", "a b"],
  ])("writes the note %j as %j", (notes, expectedCell) => {
    const snapshot = buildSampleSnapshot({ rodCount: 1 });
    snapshot.records.rod[0].notes = notes;

    expect(readCsv(snapshot, "rods.csv")).toMatchObject([{ Notes: expectedCell }]);
  });

  test("starts with the byte order mark by which Excel detects UTF-8", () => {
    expect([...findCsvFile(createEmptySnapshot(), "rods.csv").bytes.slice(0, 3)]).toEqual([
      0xef, 0xbb, 0xbf,
    ]);
  });

  test.each([
    [
      "project.csv",
      { Project: "Elm Street fiber", Permit: "ROW-2025-0418", "Minimum clearance (in)": "12" },
    ],
    ["bores.csv", { Bore: "Bore 1", Rods: "5", "Drilled (ft)": "50", Operator: "Crew Operator" }],
    [
      "crossings.csv",
      { Utility: "Gas", "Station (ft)": "22.5", "Depth (in)": "24", Potholed: "Yes" },
    ],
    ["sign-offs.csv", { Bore: "Bore 1", Role: "Inspector", Status: "Not signed" }],
    ["waypoints.csv", { Parent: "Bore 1", Point: "2", Rod: "5", "Accuracy (m)": "3.8" }],
    ["waypoints.csv", { "Parent type": "Utility", Parent: "Gas", Longitude: "-93.62495" }],
    ["utilities.csv", { Type: "Water", "Diameter (in)": "8", Potholed: "No" }],
    ["tie-ins.csv", { Label: "Pedestal 12", "Length (in)": "48", Color: "Orange" }],
    ["vaults.csv", { Vault: "HH-204", Condition: "Good" }],
    ["traffic-plans.csv", { "Lane closure": "Yes", Devices: "Cones, Signs" }],
    ["restorations.csv", { Surface: "Grass", "Area (sq ft)": "8" }],
    ["locate-tickets.csv", { Ticket: "251530042", "Expiry date": "2025-06-22" }],
    ["photos.csv", { Parent: "Bore 1", Caption: "Entry pit" }],
  ])("%s has the row %j", (fileName, expectedCells) => {
    const rows = readCsv(buildSampleSnapshot({ rodCount: 5, photoCount: 1 }), fileName);

    expect(rows).toContainEqual(expect.objectContaining(expectedCells));
  });

  test("gives an empty project rows in project.csv only", () => {
    const filesWithRows = buildExportFiles(createEmptySnapshot(), "csv").filter(
      (file) => parseCsv(file).length > 0,
    );

    expect(filesWithRows).toMatchObject([{ fileName: "project.csv" }]);
  });

  test("puts every file, byte for byte, in one ZIP", () => {
    const snapshot = buildSampleSnapshot({ rodCount: 5 });

    const archive = buildSingleExportFile(snapshot, "csv");

    expect(archive.fileName).toBe("Elm Street fiber - CSV.zip");
    expect(Object.entries(unzipSync(archive.bytes))).toEqual(
      buildExportFiles(snapshot, "csv").map(({ fileName, bytes }) => [fileName, bytes]),
    );
  });

  test("lists a timesheet's entries by date, with the hours that they count for", () => {
    const entries = [
      { date: "2027-01-05", type: "sick", allDay: true },
      { date: "2027-01-04", type: "work", start: "06:00", end: "14:30", projectId: "unassigned" },
    ].map((fields) =>
      readRecord("timeEntry", { id: "entry", updatedAt: "", deleted: false, ...fields }),
    );
    const user = { name: "Crew Member", email: "crew@example.com", companyName: "Prairie Boring" };

    const file = buildTimesheetCsv({
      user,
      entries,
      projects: [],
      dateRange: { firstDate: "2027-01-04", lastDate: "2027-01-10" },
    });

    expect(parseCsv(file)).toMatchObject([
      { Date: "2027-01-04", Type: "Work", Project: "Unavailable project", Hours: "8.5" },
      { Date: "2027-01-05", Type: "Sick", Project: "", Hours: "8" },
    ]);
  });
});

describe.each(["kml", "geojson"] as const)("%s", (format) => {
  test("makes a bore with two waypoints a line, longitude first", () => {
    expect(findFeature(buildSampleSnapshot({ rodCount: 2 }), format, "Bore 1").geometry).toEqual({
      type: "LineString",
      coordinates: [
        [-93.625, 41.5871],
        [expect.closeTo(-93.6249634, 8), 41.5871],
      ],
    });
  });

  test("makes a bore with one waypoint a point", () => {
    expect(findFeature(buildSampleSnapshot({ rodCount: 1 }), format, "Bore 1").geometry).toEqual({
      type: "Point",
      coordinates: [-93.625, 41.5871],
    });
  });

  test("omits records with no position", () => {
    const features = readFeatures(buildSampleSnapshot({ rodCount: 0 }), format);

    expect(features.map(({ properties }) => properties.name)).toEqual(["Gas", "Pedestal 12"]);
  });

  test("gives each point of a line its accuracy", () => {
    const { properties } = findFeature(
      buildSampleSnapshot({ rodCount: 2 }),
      format,
      "Bore 1, point 2",
    );

    expect(Number(properties["Accuracy (m)"])).toBe(3.8);
  });

  test("says that every feature is not survey grade", () => {
    const features = readFeatures(buildSampleSnapshot({ rodCount: 2 }), format);

    expect(features.map(({ properties }) => properties["Position quality"])).toEqual(
      Array(5).fill("GPS positions are not survey grade."),
    );
  });

  test("keeps markup characters in users' text", () => {
    const text = `<b>"Peña" & Söhne's</b> ]]> 🚧`;
    const snapshot = buildSampleSnapshot({ rodCount: 0 });
    Object.assign(snapshot.records.tieIn[0], { label: text, notes: text });

    expect(findFeature(snapshot, format, text).properties.Notes).toBe(text);
  });

  test("exports an empty project", () => {
    expect(readFeatures(createEmptySnapshot(), format)).toEqual([]);
  });
});

describe("KML", () => {
  test("colors a gas line's icon yellow", () => {
    expect(
      findFeature(buildSampleSnapshot({ rodCount: 0 }), "kml", "Gas").properties["icon-color"],
    ).toBe("#ffd100");
  });

  test("escapes users' text in the description, which viewers render as HTML", () => {
    const snapshot = buildSampleSnapshot({ rodCount: 0 });
    snapshot.records.utility[0].notes = "<img>";

    expect(findFeature(snapshot, "kml", "Gas").properties.description).toContain(
      "Notes: &lt;img&gt;<br>",
    );
  });

  test("replaces the characters that XML forbids", () => {
    const snapshot = buildSampleSnapshot({ rodCount: 0 });
    snapshot.records.utility[0].notes = "a\u000bb\uffffc";

    expect(findFeature(snapshot, "kml", "Gas").properties.Notes).toBe("a b c");
  });
});

test.each([
  ["a clearance", { depthIn: 24, diameterIn: 2 }, ["31", "", "No"]],
  ["an overlap", { depthIn: 58, diameterIn: 2 }, ["0", "", "Yes"]],
  ["an upper bound", { depthIn: 24, diameterIn: null }, ["", "33", ""]],
  ["an unknown clearance", { depthIn: null }, ["", "", ""]],
])("crossings.csv writes %s", (_title, utilityFields, expectedCells) => {
  const snapshot = buildSampleSnapshot({ rodCount: 5 });
  for (const rod of snapshot.records.rod) rod.depthIn = 60;
  for (const utility of snapshot.records.utility) Object.assign(utility, utilityFields);

  const [row] = readCsv(snapshot, "crossings.csv");

  expect([row["Clearance (in)"], row["Clearance at most (in)"], row.Violation]).toEqual(
    expectedCells,
  );
});
