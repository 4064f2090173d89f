import { Option, type Command } from "commander";

import { parseInput } from "../api-error";
import { closeDatabase, openDatabase, type Database } from "../database/connection";
import { migrateDatabase } from "../database/migrate";
import { databaseSettingsSchema } from "../settings";

export interface CommandOutput {
  /** Printed with `--json`. */
  data: unknown;
  text: string;
}

export function createUserOption(): Option {
  return new Option("--user <user>", "id, email or username").makeOptionMandatory();
}

export function createCompanyOption(): Option {
  return new Option("--company <company>", "id or name").makeOptionMandatory();
}

export function createProjectOption(): Option {
  return new Option("--project <id>", "project id, from list-projects")
    .argParser((id) => id.trim().toLowerCase())
    .makeOptionMandatory();
}

/** `JSON.stringify` leaves U+007F to U+009F unescaped, and a terminal would interpret them. */
function formatJson(data: unknown): string {
  return JSON.stringify(data).replace(
    /\p{Cc}/gu,
    (character) => `\\u00${character.charCodeAt(0).toString(16)}`,
  );
}

/** Returns a commander action that runs `operation` on the migrated database and prints its output. */
export function createAction<Options>(
  operation: (database: Database, options: Options) => Promise<CommandOutput>,
): (options: Options, command: Command) => Promise<void> {
  return async (options, command) => {
    const database = openDatabase(parseInput(databaseSettingsSchema, process.env).DATABASE_URL);
    try {
      await migrateDatabase(database);
      const { data, text } = await operation(database, options);
      const output = command.optsWithGlobals().json ? formatJson(data) : text;
      // console.log appends a line feed, which after CSV's own would be an empty record.
      console.log(output.replace(/\n$/, ""));
    } finally {
      await closeDatabase(database);
    }
  };
}
