import { eq, sql } from "drizzle-orm";

import type { SessionUser } from "../auth/sessions";
import type { Queryable } from "../database/connection";
import { companies, records } from "../database/schema";
import { buildVisibilityFilter } from "../records/access";
import { hasCommit } from "../records/commits";
import { parseCursor, type Cursor } from "./cursor";

export interface ResolvedCursor {
  /** The sequence after which the holder lacks records. */
  afterSequence: number;
  isReset: boolean;
  head: Cursor;
}

/** Returns the cursor of a holder that has everything. Every row up to it is committed. */
export async function readHeadCursor(database: Queryable, companyId: string): Promise<Cursor> {
  const [head] = await database
    .select({ sequence: companies.lastSequence, commitId: companies.lastCommitId })
    .from(companies)
    .where(eq(companies.id, companyId));
  return head;
}

/** After a restore, the counter issues its lost numbers again, so a cursor from before it starts over. */
export async function resolveCursor(
  database: Queryable,
  companyId: string,
  since: string | undefined,
): Promise<ResolvedCursor> {
  const { sequence, commitId } = parseCursor(since);
  const head = await readHeadCursor(database, companyId);
  const isKnown =
    commitId === "" || commitId === head.commitId || (await hasCommit(database, commitId));
  const isReset = !isKnown || sequence > head.sequence;
  return { afterSequence: isReset ? 0 : sequence, isReset, head };
}

export async function hasUnpulledRecords(
  database: Queryable,
  user: SessionUser,
  { afterSequence, head }: ResolvedCursor,
): Promise<boolean> {
  if (afterSequence === head.sequence) return false;
  const { rows } = await database.execute(sql`
    select from records where sequence > ${afterSequence} and sequence <= ${head.sequence}
      and ${buildVisibilityFilter(records, user)}
    order by sequence limit 1`);
  return rows.length > 0;
}
