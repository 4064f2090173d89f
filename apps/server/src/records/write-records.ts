import { getParentId } from "@rodbook/domain";
import { eq, sql } from "drizzle-orm";

import { runTransaction, type Database, type Queryable } from "../database/connection";
import { companies } from "../database/schema";
import { recordCommit } from "./commits";
import type { RecordWrite } from "./record-write";
import { getRecordScope } from "./scope";

/** A transaction that holds the lock on the counter row of `companyId`. */
export interface CompanyLock {
  transaction: Queryable;
  companyId: string;
}

/**
 * Runs `operation` as the company's only writer. Sequence order is therefore commit order, and a
 * pull cursor cannot pass a row that commits later.
 */
export function runWithCompanyLock<Result>(
  database: Database,
  companyId: string,
  operation: (lock: CompanyLock) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction
      .select({ id: companies.id })
      .from(companies)
      .where(eq(companies.id, companyId))
      .for("no key update");
    return operation({ transaction, companyId });
  });
}

/** A statement can change a row once, so a record's last change takes the action of its first. */
function collapseActions(writes: readonly RecordWrite[]): RecordWrite["action"][] {
  const actions = writes.map(({ action }) => action);
  const lastIndexesById = new Map<string, number>();
  writes.forEach(({ record, action }, index) => {
    if (action === "none") return;
    const previousIndex = lastIndexesById.get(record.payload.id);
    if (previousIndex !== undefined) {
      actions[index] = actions[previousIndex];
      actions[previousIndex] = "none";
    }
    lastIndexesById.set(record.payload.id, index);
  });
  return actions;
}

function serializeWrites(writes: readonly RecordWrite[]): string {
  const actions = collapseActions(writes);
  const rows = writes.map(({ record, version }, index) => {
    const scope = getRecordScope(record);
    const columnsJson = JSON.stringify({
      ordinal: index + 1,
      action: actions[index],
      id: record.payload.id,
      entity: record.entity,
      project_id: scope.projectId,
      owner_id: scope.ownerId,
      is_private: scope.isPrivate,
      parent_id: getParentId(record),
      updated_at: record.payload.updatedAt,
      deleted: record.payload.deleted,
      user_id: version?.userId,
      item_id: version?.itemId,
      status: version?.status,
    });
    // Appends the payload as the object's last key, without serializing it again.
    return `${columnsJson.slice(0, -1)},"payload":${record.payloadJson}}`;
  });
  return `[${rows.join(",")}]`;
}

/** Advances the company's counter and stores `writes`, numbered in order, with one statement. */
export async function writeRecords(
  { transaction, companyId }: CompanyLock,
  writes: readonly RecordWrite[],
): Promise<void> {
  if (writes.length === 0) return;
  await transaction.execute(sql`
    with counter as (
      update companies set last_sequence = last_sequence + ${writes.length}
      where id = ${companyId}
      returning id as company_id, last_sequence - ${writes.length} as previous_sequence
    ), writes as (
      select input.*, company_id, previous_sequence + ordinal as sequence,
        octet_length(payload::text) as payload_bytes
      from counter, json_to_recordset(${serializeWrites(writes)}::json) as input (
        ordinal integer, action text, id uuid, entity text, project_id uuid, owner_id uuid,
        is_private boolean, parent_id uuid, updated_at timestamptz, deleted boolean,
        user_id uuid, item_id text, status text, payload json
      )
    ), inserted as (
      insert into records (id, company_id, sequence, entity, project_id, owner_id, is_private,
        parent_id, updated_at, deleted, payload, payload_bytes)
      select id, company_id, sequence, entity, project_id, owner_id, is_private,
        parent_id, updated_at, deleted, payload, payload_bytes
      from writes where action = 'insert'
    ), updated as (
      update records set sequence = writes.sequence, project_id = writes.project_id,
        is_private = writes.is_private, parent_id = writes.parent_id,
        updated_at = writes.updated_at, deleted = writes.deleted,
        payload = writes.payload, payload_bytes = writes.payload_bytes
      from writes where action = 'update' and records.id = writes.id
    )
    insert into record_versions (record_id, company_id, sequence, entity, project_id, owner_id,
      is_private, payload, user_id, item_id, status)
    select id, company_id, sequence, entity, project_id, owner_id,
      is_private, payload, user_id, item_id, status
    from writes where status is not null`);
  await recordCommit(transaction, companyId);
}

/** Moves a project's shared records past every cursor, the `project` record first. */
export async function renumberProjectRecords(
  { transaction, companyId }: CompanyLock,
  projectId: string,
): Promise<void> {
  await transaction.execute(sql`
    with ranked as (
      select id, row_number() over (order by entity <> 'project', sequence) as ordinal
      from records where project_id = ${projectId} and not is_private
    ), counter as (
      update companies set last_sequence = last_sequence + (select count(*) from ranked)
      where id = ${companyId}
      returning last_sequence - (select count(*) from ranked) as previous_sequence
    )
    update records set sequence = previous_sequence + ordinal
    from ranked, counter where records.id = ranked.id`);
}
