import type { SyncRecord } from "@rodbook/domain";
import { and, eq, not, sql } from "drizzle-orm";

import type { Queryable } from "../database/connection";
import { records } from "../database/schema";

/** Bounds the payloads in memory, and the time for which one batch blocks the event loop. */
const MAX_BATCH_BYTES = 1024 * 1024;

/** Returns the ids of a project's live, shared records, in batches of at most `MAX_BATCH_BYTES`. */
export async function listIdBatches(database: Queryable, projectId: string): Promise<string[][]> {
  const rows = await database
    .select({ id: records.id, payloadBytes: records.payloadBytes })
    .from(records)
    .where(and(eq(records.projectId, projectId), not(records.deleted), not(records.isPrivate)))
    .orderBy(records.sequence);

  const batches: string[][] = [[]];
  let batchBytes = 0;
  for (const { id, payloadBytes } of rows) {
    if (batchBytes + payloadBytes > MAX_BATCH_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches[batches.length - 1].push(id);
    batchBytes += payloadBytes;
  }
  return batches;
}

export function loadBatch(database: Queryable, ids: readonly string[]): Promise<SyncRecord[]> {
  return database
    .select({ entity: records.entity, payload: records.payload })
    .from(records)
    .where(sql`${records.id} = any(${sql.param(ids)})`)
    .orderBy(records.sequence);
}
