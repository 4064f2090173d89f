import { VERSION_PAGE_SIZE, type RecordVersion } from "@rodbook/domain";
import { and, desc, eq } from "drizzle-orm";

import type { SessionUser } from "../auth/sessions";
import type { Database } from "../database/connection";
import { recordVersions, users } from "../database/schema";
import { buildVisibilityFilter } from "./access";

/**
 * Returns a page of the versions that `user` may see, newest first. Each has its own scope: a former
 * member's refused record has no row in `records`, and a file's private versions stay private.
 */
export async function listRecordVersions(
  database: Database,
  user: SessionUser,
  recordId: string,
  offset: number,
): Promise<{ versions: RecordVersion[]; hasMore: boolean }> {
  const { payload, receivedAt, status } = recordVersions;
  const rows = await database
    .select({ payload, userName: users.name, receivedAt, status })
    .from(recordVersions)
    .innerJoin(users, eq(users.id, recordVersions.userId))
    .where(and(eq(recordVersions.recordId, recordId), buildVisibilityFilter(recordVersions, user)))
    .orderBy(desc(recordVersions.sequence))
    .offset(offset)
    .limit(VERSION_PAGE_SIZE + 1);
  const versions = rows
    .slice(0, VERSION_PAGE_SIZE)
    .map((row) => ({ ...row, receivedAt: row.receivedAt.toISOString() }));
  return { versions, hasMore: rows.length > versions.length };
}
