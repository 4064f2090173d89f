import path from "node:path";

import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { PoolClient } from "pg";

import type { Database } from "./connection";

const MIGRATION_CONFIG = { migrationsFolder: path.join(__dirname, "../../migrations") };

/** Returns the number of applied migrations. */
async function readSchemaVersion(client: PoolClient): Promise<number> {
  const journal = await client.query("select to_regclass('drizzle.__drizzle_migrations') as name");
  if (journal.rows[0].name === null) return 0;
  const migrations = await client.query("select from drizzle.__drizzle_migrations");
  return migrations.rows.length;
}

async function assertSupportedSchema(client: PoolClient): Promise<void> {
  const schemaVersion = await readSchemaVersion(client);
  const maxSchemaVersion = readMigrationFiles(MIGRATION_CONFIG).length;
  if (schemaVersion > maxSchemaVersion) {
    throw new Error(
      `The database at DATABASE_URL has schema version ${schemaVersion}; expected at most ${maxSchemaVersion}. Run a newer release of the server`,
    );
  }
}

/**
 * Applies pending migrations, or throws before any write if the schema is newer than they are. An
 * advisory lock serializes processes that start together.
 */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('rodbook migrations'))");
    await assertSupportedSchema(client);
    await migrate(drizzle(client), MIGRATION_CONFIG);
  } finally {
    // `true` closes the connection, which releases the lock.
    client.release(true);
  }
}
