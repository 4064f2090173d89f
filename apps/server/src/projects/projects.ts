import { idSchema, readRecord } from "@rodbook/domain";
import { and, eq, sql } from "drizzle-orm";
import { z } from "zod";

import { resolveUser } from "../accounts/users";
import { ApiError, parseInput } from "../api-error";
import type { Database } from "../database/connection";
import { records, users } from "../database/schema";
import { serializeRecord } from "../records/record-write";
import { renumberProjectRecords, runWithCompanyLock, writeRecords } from "../records/write-records";
import { buildMemberRecord, type Assignment } from "./membership";

export interface ProjectSummary {
  id: string;
  name: string;
  jobNumber: string | null;
  /** `owner` and `members` hold usernames. */
  owner: string;
  members: string[];
  deleted: boolean;
}

const assignmentSchema = z.object({ projectId: idSchema, userId: idSchema });

export async function listProjects(
  database: Database,
  companyId: string,
): Promise<ProjectSummary[]> {
  const rows = await database
    .select({
      payload: records.payload,
      owner: users.username,
      members: sql<string[]>`array(
        select member.username
        from records as membership join users as member on member.id = membership.owner_id
        where membership.entity = 'projectMember' and membership.project_id = ${records.id}
          and not membership.deleted
        order by member.username)`,
    })
    .from(records)
    .innerJoin(users, eq(users.id, records.ownerId))
    .where(and(eq(users.companyId, companyId), eq(records.entity, "project")))
    .orderBy(sql`${records.payload} ->> 'name'`);
  return rows.map(({ payload, owner, members }) => {
    const { id, name, jobNumber, deleted } = readRecord("project", payload);
    return { id, name, jobNumber, owner, members, deleted };
  });
}

async function setAssignment(
  database: Database,
  assignment: Assignment,
  isAssigned: boolean,
): Promise<void> {
  const { projectId, userId } = parseInput(assignmentSchema, assignment);
  const { companyId, username } = await resolveUser(database, userId);
  const [project] = await database
    .select({ ownerId: records.ownerId })
    .from(records)
    .where(
      and(
        eq(records.id, projectId),
        eq(records.entity, "project"),
        eq(records.companyId, companyId),
      ),
    );
  if (!project) {
    throw new ApiError(
      404,
      "not_found",
      `The company of user "${username}" has no project ${projectId}`,
    );
  }
  if (project.ownerId === userId) {
    if (isAssigned) return;
    throw new ApiError(
      409,
      "conflict",
      `User "${username}" owns project ${projectId} and cannot be unassigned`,
    );
  }

  await runWithCompanyLock(database, companyId, async (lock) => {
    const [membership] = await lock.transaction
      .select({ payload: records.payload })
      .from(records)
      .where(
        and(
          eq(records.entity, "projectMember"),
          eq(records.ownerId, userId),
          eq(records.projectId, projectId),
        ),
      );
    const wasAssigned = membership !== undefined && !membership.payload.deleted;
    if (wasAssigned === isAssigned) return;

    const record = serializeRecord(buildMemberRecord(assignment, isAssigned, membership?.payload));
    await writeRecords(lock, [{ record, action: membership ? "update" : "insert" }]);
    // The member's cursor may already be past the project's records.
    if (isAssigned) await renumberProjectRecords(lock, projectId);
  });
}

/** Gives a user access to a project of their company. Repeating it changes nothing. */
export function assignProject(database: Database, assignment: Assignment): Promise<void> {
  return setAssignment(database, assignment, true);
}

export function unassignProject(database: Database, assignment: Assignment): Promise<void> {
  return setAssignment(database, assignment, false);
}
