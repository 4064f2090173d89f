import path from "node:path";

import { calendarDateSchema } from "@rodbook/domain";
import {
  buildExportFiles,
  encodeTimesheetCsv,
  EXPORT_FORMATS,
  listTimesheetRows,
  type ExportFormat,
} from "@rodbook/reports";
import { InvalidArgumentError, type Command } from "commander";

import { resolveCompanyId } from "../accounts";
import type { Database } from "../database/connection";
import { loadProjectSnapshot } from "../exports/project-snapshot";
import { loadTimesheets } from "../exports/timesheets";
import { writeExportFiles } from "../exports/write-files";
import {
  createAction,
  createCompanyOption,
  createProjectOption,
  type CommandOutput,
} from "./command-helpers";

function parseFormat(text: string): ExportFormat {
  const format = EXPORT_FORMATS.find((name) => name === text.trim().toLowerCase());
  if (!format) throw new InvalidArgumentError(`Expected one of ${EXPORT_FORMATS.join(", ")}.`);
  return format;
}

function parseDate(text: string): string {
  const result = calendarDateSchema.safeParse(text.trim());
  if (!result.success) throw new InvalidArgumentError("Expected a calendar date as YYYY-MM-DD.");
  return result.data;
}

/** `npm run` changes to the repository's root, and passes the caller's directory as INIT_CWD. */
function parseDirectory(text: string): string {
  if (text.trim() === "") throw new InvalidArgumentError("Expected a path.");
  return path.resolve(process.env.INIT_CWD ?? "", text);
}

async function runExportProject(
  database: Database,
  {
    project,
    format,
    outputDirectory,
  }: { project: string; format: ExportFormat; outputDirectory: string },
): Promise<CommandOutput> {
  const files = buildExportFiles(await loadProjectSnapshot(database, project), format);
  const paths = await writeExportFiles(outputDirectory, files).catch((error: Error) => {
    throw new Error(`Cannot write to --output-directory ${outputDirectory}: ${error.message}`);
  });
  return { data: { files: paths }, text: paths.join("\n") };
}

async function runExportTimesheets(
  database: Database,
  { company, from, to }: { company: string; from: string; to: string },
): Promise<CommandOutput> {
  if (from > to) throw new Error(`--from ${from} is after --to ${to}`);
  const companyId = await resolveCompanyId(database, company);
  const timesheets = await loadTimesheets(database, companyId, { firstDate: from, lastDate: to });
  const rows = timesheets.flatMap(listTimesheetRows);
  return { data: rows, text: Buffer.from(encodeTimesheetCsv(rows)).toString() };
}

export function registerExportCommands(program: Command): void {
  program
    .command("export-project")
    .description("write a project's records to files")
    .addOption(createProjectOption())
    .requiredOption("--format <format>", EXPORT_FORMATS.join(", "), parseFormat)
    .requiredOption(
      "--output-directory <directory>",
      "created if missing; files of the same names are replaced",
      parseDirectory,
    )
    .action(createAction(runExportProject));
  program
    .command("export-timesheets")
    .description("print a company's time entries as CSV")
    .addOption(createCompanyOption())
    .requiredOption("--from <date>", "first date, as YYYY-MM-DD", parseDate)
    .requiredOption("--to <date>", "last date, as YYYY-MM-DD", parseDate)
    .action(createAction(runExportTimesheets));
}
