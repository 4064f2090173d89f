import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Comments, psql commands and session settings, all of which depend on the version of pg_dump. */
const OMITTED_LINE_PATTERN = /^(--|\\|SET |$)/;

/** Returns SQL that recreates the database's schema and rows. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
  const { stdout } = await promisify(execFile)("pg_dump", [
    "--inserts",
    "--no-owner",
    "--no-privileges",
    databaseUrl,
  ]);
  const lines = stdout.split("\n").filter((line) => !OMITTED_LINE_PATTERN.test(line));
  return `${lines.join("\n")}\n`;
}
