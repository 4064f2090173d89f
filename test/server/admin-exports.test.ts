import { randomUUID } from "node:crypto";
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { parse } from "csv-parse/sync";

import { buildSampleRecords } from "../reports/sample-project";
import {
  createTestUser,
  getTestDatabaseUrl,
  getTestServerUrl,
  type TestUserOptions,
} from "../support/server";
import { openApiSession } from "../support/server/api-session";
import { buildRecord, editRecord } from "../support/server/record-builders";
import { runEntryPoint } from "./run-entry-point";

let directory: string;
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "rodbook-export-"));
});
afterEach(() => rm(directory, { recursive: true }));

/** Runs the CLI as `npm run` does when it is called from `directory`. */
function runAdmin(...args: string[]) {
  const env = { DATABASE_URL: getTestDatabaseUrl(), INIT_CWD: directory };
  return runEntryPoint("admin/main.ts", { args, env });
}

function createFailureMatcher(expectedText: string) {
  return { exitCode: 1, stdout: "", stderr: expect.stringContaining(expectedText) };
}

async function openSession(options?: TestUserOptions) {
  return openApiSession(getTestServerUrl(), await createTestUser(options));
}

async function createProject() {
  const session = await openSession();
  const records = buildSampleRecords({ ownerId: session.id, rodCount: 3 });
  await session.pushRecords(...records);
  return { session, records, projectId: records[0].payload.id };
}

describe("export-project", () => {
  function runExport(projectId: string, format: string, outputDirectory = ".", ...args: string[]) {
    return runAdmin(
      "export-project",
      "--project",
      projectId,
      "--format",
      format,
      "--output-directory",
      outputDirectory,
      ...args,
    );
  }

  test("writes the live rods into a new directory, relative to the caller's", async () => {
    const { session, records, projectId } = await createProject();
    await session.pushRecord(
      editRecord(
        records.find(({ entity }) => entity === "rod")!,
        { deleted: true },
      ),
    );

    await runExport(projectId, "csv", "job 114/data");

    const text = await readFile(path.join(directory, "job 114/data/rods.csv"));
    expect(parse(text, { bom: true, columns: true })).toMatchObject([
      { Rod: "1", "Depth (in)": "26" },
      { Rod: "2", "Depth (in)": "2" },
    ]);
  });

  test("accepts any letter case and leaves only the exported file", async () => {
    const { projectId } = await createProject();

    await runExport(projectId.toUpperCase(), "GeoJSON");

    expect(await readdir(directory)).toEqual(["Elm Street fiber.geojson"]);
  });

  test("prints the paths as JSON", async () => {
    const { projectId } = await createProject();

    const { stdout } = await runExport(projectId, "kml", ".", "--json");

    expect(JSON.parse(stdout)).toEqual({ files: [path.join(directory, "Elm Street fiber.kml")] });
  });

  test("changes no file when one of them cannot be written", async () => {
    const { projectId } = await createProject();
    await writeFile(path.join(directory, "bores.csv"), "previous export");
    await mkdir(path.join(directory, "rods.csv"));

    expect(await runExport(projectId, "csv")).toEqual(
      createFailureMatcher("rods.csv is a directory"),
    );
    expect(await readdir(directory)).toEqual(["bores.csv", "rods.csv"]);
    expect(await readFile(path.join(directory, "bores.csv"), "utf8")).toBe("previous export");
  });

  test("refuses a deleted project", async () => {
    const { session, records, projectId } = await createProject();
    await session.pushRecord(editRecord(records[0], { deleted: true }));

    expect(await runExport(projectId, "csv")).toEqual(createFailureMatcher("is deleted"));
  });

  test.each([
    ["No project has the id", randomUUID(), "csv"],
    ["projectId: Expected", "Elm Street", "csv"],
    ["Expected one of csv, kml, geojson", randomUUID(), "xlsx"],
  ])("fails with %j and creates no directory", async (expectedText, projectId, format) => {
    expect(await runExport(projectId, format, "output")).toEqual(
      createFailureMatcher(expectedText),
    );
    expect(await readdir(directory)).toEqual([]);
  });
});

describe("export-timesheets", () => {
  function runExport(companyId: string, from = "2025-06-02", ...args: string[]) {
    return runAdmin(
      "export-timesheets",
      "--company",
      companyId,
      "--from",
      from,
      "--to",
      "2025-06-08",
      ...args,
    );
  }

  async function readRows(companyId: string) {
    return parse((await runExport(companyId)).stdout, { bom: true, columns: true });
  }

  async function createUserWithEntries(entries: object[], options?: TestUserOptions) {
    const session = await openSession(options);
    await session.pushRecords(
      ...entries.map((fields) => buildRecord("timeEntry", { userId: session.id, ...fields })),
    );
    return session;
  }

  test("prints the live entries from the first date through the last", async () => {
    const { companyId } = await createUserWithEntries([
      { date: "2025-06-01" },
      { date: "2025-06-08", type: "sick", allDay: true },
      { date: "2025-06-02", start: "06:00", end: "14:30" },
      { date: "2025-06-03", deleted: true },
      { date: "2025-06-09" },
    ]);

    expect(await readRows(companyId)).toMatchObject([
      { Date: "2025-06-02", Hours: "8.5" },
      { Date: "2025-06-08", Hours: "8" },
    ]);
  });

  test("lists the company's own users by name", async () => {
    const { companyId } = await createUserWithEntries([{}], { name: "Operator" });
    await createUserWithEntries([{}], { name: "Locator", companyId });
    await createUserWithEntries([{}], { name: "Other company" });

    expect(await readRows(companyId)).toMatchObject([
      { Employee: "Locator" },
      { Employee: "Operator" },
    ]);
  });

  test("names an entry's project after it is deleted", async () => {
    const { session, records, projectId } = await createProject();
    await session.pushRecords(
      buildRecord("timeEntry", { userId: session.id, projectId }),
      editRecord(records[0], { deleted: true }),
    );

    expect(await readRows(session.companyId)).toMatchObject([
      { Project: "Elm Street fiber", "Job number": "25-114" },
    ]);
  });

  test("prints only the header when there are no entries", async () => {
    const { companyId } = await createTestUser();

    expect((await runExport(companyId)).stdout).toBe(
      "Employee,Email,Date,Type,Project,Job number,Start,End,All day,Hours,Notes,ID\r\n",
    );
  });

  test("prints the rows as JSON", async () => {
    const { companyId, email } = await createUserWithEntries([{ hours: 4, text: "=shop" }]);

    const { stdout } = await runExport(companyId, "2025-06-02", "--json");

    expect(JSON.parse(stdout)).toMatchObject([
      { userEmail: email, type: "work", hours: 4, text: "=shop" },
    ]);
  });

  test.each([
    ["6/2/2025", "YYYY-MM-DD"],
    ["2025-02-30", "YYYY-MM-DD"],
    ["2025-06-09", "--from 2025-06-09 is after --to 2025-06-08"],
  ])("refuses --from %s", async (from, expectedText) => {
    expect(await runExport(randomUUID(), from)).toEqual(createFailureMatcher(expectedText));
  });
});
