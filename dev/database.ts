import { randomBytes } from "node:crypto";

import { Client, DatabaseError, escapeIdentifier } from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/rodbook_dev";
const CONNECTION_TIMEOUT_MS = 10_000;

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function parseDatabaseUrl(databaseUrl: string): URL {
  // The error that `new URL` throws would quote the password.
  if (!URL.canParse(databaseUrl)) {
    throw new Error("DATABASE_URL must have the form postgres://user:password@host:port/database.");
  }
  return new URL(databaseUrl);
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = parseDatabaseUrl(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `operation` on the `postgres` database of the server that `databaseUrl` names. */
async function runMaintenance(
  databaseUrl: string,
  operation: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const address = `${client.host}:${client.port}`;
    throw new Error(
      error instanceof DatabaseError
        ? `PostgreSQL at ${address} refused the connection (${error.message}); check DATABASE_URL.`
        : `PostgreSQL does not answer at ${address}; start it, or set DATABASE_URL to its address.`,
    );
  }
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const databaseName = decodeURI(parseDatabaseUrl(databaseUrl).pathname.slice(1));
  await runMaintenance(databaseUrl, async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(databaseName)}`);
  });
}

/** Creates an empty database with a random name on the server that `getDatabaseUrl` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `rodbook_temporary_${randomBytes(8).toString("hex")}`;
  const url = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await ensureDatabase(url);
  return {
    url,
    drop: () =>
      runMaintenance(url, (client) =>
        client.query(`drop database if exists ${databaseName} with (force)`),
      ),
  };
}
