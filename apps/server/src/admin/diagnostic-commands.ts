import type { Command } from "commander";

import { resolveUser } from "../accounts";
import type { Database } from "../database/connection";
import { listDiagnostics } from "../diagnostics/diagnostics";
import { createAction, createUserOption, type CommandOutput } from "./command-helpers";
import { formatTable } from "./format-table";

const HEADINGS = ["LAST", "COUNT", "DEVICE", "APP", "SOURCE", "ERROR", "LOCATION"];

function joinValues(...values: (string | number | undefined)[]): string {
  return values.filter(Boolean).join(" ");
}

async function runListDiagnostics(
  database: Database,
  options: { user: string },
): Promise<CommandOutput> {
  const user = await resolveUser(database, options.user);
  const entries = await listDiagnostics(database, user.id);
  const rows = entries.map((entry) => [
    entry.lastOccurredAt,
    String(entry.occurrenceCount),
    entry.deviceId,
    joinValues(entry.appVersion, entry.platform),
    entry.source,
    joinValues(entry.errorName, entry.errorCode, entry.httpStatus),
    joinValues(entry.route, entry.stackFrames.at(0)),
  ]);
  return { data: entries, text: formatTable(HEADINGS, rows) };
}

export function registerDiagnosticCommands(program: Command): void {
  program
    .command("list-diagnostics")
    .description("list the errors that a user's phones reported, newest first")
    .addOption(createUserOption())
    .action(createAction(runListDiagnostics));
}
