import { idSchema, type PushResult } from "@rodbook/domain";
import { and, eq, sql, type Param } from "drizzle-orm";

import type { SessionUser } from "../auth/sessions";
import type { Database, Queryable } from "../database/connection";
import { isUniqueViolation } from "../database/errors";
import { records, recordVersions, reservedIds } from "../database/schema";
import { loadUserAccess } from "../records/access";
import type { SerializedRecord } from "../records/record-write";
import { runWithCompanyLock, writeRecords } from "../records/write-records";
import { decidePush } from "./decide-push";
import type { ParsedItem } from "./parse-push";
import { assertStoredSize, assertValueCount, MAX_STORED_BYTES } from "./push-limits";
import { indexItemStatuses, type PushState } from "./push-state";
import { listReferenceFields } from "./references";

/** Returns the well-formed ids of the records that `items` write or refer to. */
function listRecordIds(items: readonly ParsedItem[]): unknown[] {
  const ids = new Set<unknown>();
  for (const { recordId, content } of items) {
    if (recordId) ids.add(recordId);
    if ("error" in content) continue;
    for (const field of listReferenceFields(content.entity)) {
      const id = content.record.payload[field];
      if (id && !ids.has(id) && idSchema.safeParse(id).success) ids.add(id);
    }
  }
  return [...ids];
}

/** Throws a 413, before it parses them, if the records are too large for one push. */
async function loadStoredRecords(
  transaction: Queryable,
  recordIds: Param,
): Promise<SerializedRecord[]> {
  const totalBytes = sql`sum(${records.payloadBytes}) over ()`.mapWith(Number);
  const rows = await transaction
    .select({
      entity: records.entity,
      totalBytes,
      payloadJson: sql<string>`
        case when ${totalBytes} <= ${MAX_STORED_BYTES} then ${records.payload}::text end`,
    })
    .from(records)
    .where(sql`${records.id} = any(${recordIds})`);
  assertStoredSize(rows[0]?.totalBytes ?? 0);
  assertValueCount(
    rows.map((row) => row.payloadJson).join(),
    "the stored records that the items name",
  );
  return rows.map(({ entity, payloadJson }) => ({
    entity,
    payloadJson,
    payload: JSON.parse(payloadJson),
  }));
}

async function loadPushState(
  transaction: Queryable,
  userId: string,
  items: readonly ParsedItem[],
): Promise<PushState> {
  const recordIds = sql.param(listRecordIds(items));
  const itemIds = sql.param(items.map((item) => item.escapedId));

  const storedRecords = await loadStoredRecords(transaction, recordIds);
  const reservations = await transaction
    .select()
    .from(reservedIds)
    .where(sql`${reservedIds.id} = any(${recordIds})`);
  const versions = await transaction
    .select({ itemId: recordVersions.itemId, status: recordVersions.status })
    .from(recordVersions)
    .where(and(eq(recordVersions.userId, userId), sql`${recordVersions.itemId} = any(${itemIds})`));

  return {
    ...(await loadUserAccess(transaction, userId)),
    ...indexItemStatuses(versions),
    recordsById: new Map(storedRecords.map((record) => [record.payload.id, record])),
    reservationsById: new Map(reservations.map((reservation) => [reservation.id, reservation])),
    nowMs: Date.now(),
  };
}

function commitPush(
  database: Database,
  user: SessionUser,
  items: readonly ParsedItem[],
): Promise<PushResult[]> {
  return runWithCompanyLock(database, user.companyId, async (lock) => {
    const state = await loadPushState(lock.transaction, user.id, items);
    const { results, writes, reservations } = decidePush(state, items);
    await writeRecords(lock, writes);
    if (reservations.length > 0) await lock.transaction.insert(reservedIds).values(reservations);
    return results;
  });
}

/** Applies `items` in one transaction and returns one result for each, in order. */
export async function pushItems(
  database: Database,
  user: SessionUser,
  items: readonly ParsedItem[],
): Promise<PushResult[]> {
  try {
    return await commitPush(database, user, items);
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    // Another company, under its own lock, committed one of the ids first. The retry reads it.
    return commitPush(database, user, items);
  }
}
