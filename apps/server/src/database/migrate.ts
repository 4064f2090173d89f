import path from "node:path";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";

import type { Database } from "./connection";

const MIGRATIONS_DIRECTORY = path.join(__dirname, "../../migrations");

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('rodbook migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // `true` closes the connection, which releases the lock.
    client.release(true);
  }
}
