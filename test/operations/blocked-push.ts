import type { Database } from "@rodbook/server/database";

/**
 * Blocks each push after it has written its rows: before its COMMIT with an `immediate` trigger,
 * and inside its COMMIT, which then no longer needs the client, with a `deferred` one.
 */
export async function blockPushes({ $client: pool }: Database, timing: "immediate" | "deferred") {
  await pool.query(`
    create function wait_for_lock() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock(1); return null; end';
    create constraint trigger block_push after insert on record_versions
      deferrable initially ${timing} for each row execute function wait_for_lock()`);
  const lockHolder = await pool.connect();
  await lockHolder.query("select pg_advisory_lock(1)");

  return {
    async waitUntilBlocked() {
      const blockedSql =
        "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
      let isBlocked = false;
      while (!isBlocked) isBlocked = (await pool.query(blockedSql)).rowCount === 1;
    },
    async unblock() {
      lockHolder.release(true);
      await pool.query("drop function wait_for_lock cascade");
    },
  };
}
