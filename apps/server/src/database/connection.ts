import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { Pool, type PoolConfig } from "pg";

export type Database = NodePgDatabase & { $client: Pool };
/** A database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const DRIZZLE_CONFIG = { casing: "snake_case" } as const;

const DEFAULT_POOL_CONFIG: PoolConfig = {
  max: 8,
  keepAlive: true,
  // Also limits the wait for a free connection.
  connectionTimeoutMillis: 20_000,
  // Releases the locks of a server process that hangs or loses its network.
  idle_in_transaction_session_timeout: 60_000,
};

/** Without a listener, a lost connection ends the process. Its query rejects in any case. */
function ignoreConnectionError(): void {}

/** Returns a pool that connects on first use and replaces lost connections. */
export function openDatabase(databaseUrl: string, poolConfig: PoolConfig = {}): Database {
  const pool = new Pool({ ...DEFAULT_POOL_CONFIG, ...poolConfig, connectionString: databaseUrl });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  return drizzle(pool, DRIZZLE_CONFIG);
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/** Runs `operation` in a transaction, and releases the connection even if BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_CONFIG).transaction(operation);
  } finally {
    client.release();
  }
}
