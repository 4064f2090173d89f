import { eq, sql } from "drizzle-orm";

import type { Queryable } from "../database/connection";
import { mediaReferences } from "../database/schema";

export type MediaReference = typeof mediaReferences.$inferInsert;

/**
 * Points each `recordId` at the bytes of its `sourceRecordId`, with one statement. A source that is
 * itself a reference is resolved here, so a read follows one reference at most.
 */
export async function addMediaReferences(
  transaction: Queryable,
  references: readonly MediaReference[],
): Promise<void> {
  const recordIds = sql.param(references.map(({ recordId }) => recordId));
  const sourceRecordIds = sql.param(references.map(({ sourceRecordId }) => sourceRecordId));
  await transaction.execute(sql`
    insert into media_references (record_id, source_record_id)
    select input.record_id, coalesce(source.source_record_id, input.source_record_id)
    from unnest(${recordIds}::uuid[], ${sourceRecordIds}::uuid[])
      as input (record_id, source_record_id)
    left join media_references as source on source.record_id = input.source_record_id`);
}

export async function findSourceRecordId(
  database: Queryable,
  recordId: string,
): Promise<string | undefined> {
  const [reference] = await database
    .select()
    .from(mediaReferences)
    .where(eq(mediaReferences.recordId, recordId));
  return reference?.sourceRecordId;
}
