import { getParentId } from "@rodbook/domain";
import { eq, sql, type SQL } from "drizzle-orm";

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

/** Returns `writes` as a table expression named `input`, with one parameter for each column. */
function buildInputTable(writes: readonly RecordWrite[]): SQL {
  const records = writes.map(({ record }) => record);
  const scopes = records.map(getRecordScope);
  // Serialized JSON has no line break, so the payloads are joined without escaping.
  const payloadLines = records.map(({ payloadJson }) => payloadJson).join("\n");
  return sql`
    unnest(
      ${sql.param(collapseActions(writes))}::text[],
      ${sql.param(records.map(({ payload }) => payload.id))}::uuid[],
      ${sql.param(records.map(({ entity }) => entity))}::text[],
      ${sql.param(scopes.map(({ projectId }) => projectId))}::uuid[],
      ${sql.param(scopes.map(({ ownerId }) => ownerId))}::uuid[],
      ${sql.param(scopes.map(({ isPrivate }) => isPrivate))}::boolean[],
      ${sql.param(records.map(getParentId))}::uuid[],
      ${sql.param(records.map(({ payload }) => payload.updatedAt))}::timestamptz[],
      ${sql.param(records.map(({ payload }) => payload.deleted))}::boolean[],
      ${sql.param(writes.map(({ version }) => version?.userId))}::uuid[],
      ${sql.param(writes.map(({ version }) => version?.itemId))}::text[],
      ${sql.param(writes.map(({ version }) => version?.status))}::text[],
      string_to_array(${payloadLines}, chr(10))
    ) with ordinality as input (action, id, entity, project_id, owner_id, is_private, parent_id,
      updated_at, deleted, user_id, item_id, status, payload_text, ordinal)`;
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
        payload_text::json as payload, octet_length(payload_text) as payload_bytes
      from counter, ${buildInputTable(writes)}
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
