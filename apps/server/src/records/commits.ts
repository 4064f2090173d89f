import { eq, sql } from "drizzle-orm";
import { nanoid } from "nanoid";

import type { Queryable } from "../database/connection";
import { commits } from "../database/schema";

/** Gives the company's current state a new random id, which every later cursor carries. */
export async function recordCommit(database: Queryable, companyId: string): Promise<void> {
  await database.execute(sql`
    with company as (
      update companies set last_commit_id = ${nanoid()} where id = ${companyId}
      returning last_commit_id
    )
    insert into commits select last_commit_id from company`);
}

export async function hasCommit(database: Queryable, commitId: string): Promise<boolean> {
  const rows = await database.select().from(commits).where(eq(commits.id, commitId));
  return rows.length > 0;
}
