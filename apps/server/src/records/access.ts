import type { SyncRecord } from "@rodbook/domain";
import { and, eq, sql, type SQL } from "drizzle-orm";

import type { SessionUser } from "../auth/sessions";
import type { Queryable } from "../database/connection";
import { records, type recordVersions } from "../database/schema";
import { getGrantedRole, type UserAccess } from "./scope";

/** Selects the records that give `userId` a role in a project, through `records_role_index`. */
function buildGrantsQuery(userId: string): SQL {
  return sql`
    select project_id, entity, deleted from records
    where owner_id = ${userId} and entity in ('project', 'projectMember')`;
}

export async function loadUserAccess(database: Queryable, userId: string): Promise<UserAccess> {
  const { rows } = await database.execute<{ project_id: string; entity: string; deleted: boolean }>(
    buildGrantsQuery(userId),
  );
  return {
    userId,
    rolesByProjectId: new Map(
      rows.map((row) => [row.project_id, getGrantedRole(row.entity, row.deleted)]),
    ),
  };
}

/** Matches the rows of `table` that `user` may see. This is the SQL form of `isRecordVisible`. */
export function buildVisibilityFilter(
  table: typeof records | typeof recordVersions,
  user: SessionUser,
): SQL {
  return sql`
    ${table.companyId} = ${user.companyId} and case
      when ${table.isPrivate} then ${table.ownerId} = ${user.id}
      else ${table.projectId} in (
        select project_id from (${buildGrantsQuery(user.id)}) as grants
        where entity = 'project' or not deleted
      )
    end`;
}

export async function findVisibleRecord(
  database: Queryable,
  user: SessionUser,
  recordId: string,
): Promise<SyncRecord | undefined> {
  const [record] = await database
    .select({ entity: records.entity, payload: records.payload })
    .from(records)
    .where(and(eq(records.id, recordId), buildVisibilityFilter(records, user)));
  return record;
}
