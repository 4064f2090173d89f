import { buildProjectSnapshot, idSchema, readRecord, type ProjectSnapshot } from "@rodbook/domain";
import { and, eq, not, or } from "drizzle-orm";
import { z } from "zod";

import { ApiError, parseInput } from "../api-error";
import type { Database } from "../database/connection";
import { records } from "../database/schema";

/** Reads a live project in one statement, so that a concurrent push is wholly in or out of it. */
export async function loadProjectSnapshot(
  database: Database,
  projectId: string,
): Promise<ProjectSnapshot> {
  parseInput(z.object({ projectId: idSchema }), { projectId });
  const projectRecords = await database
    .select({ entity: records.entity, payload: records.payload })
    .from(records)
    .where(
      and(
        eq(records.projectId, projectId),
        or(not(records.deleted), eq(records.entity, "project")),
      ),
    );

  const project = projectRecords.find(({ entity }) => entity === "project")?.payload;
  if (!project) throw new ApiError(404, "not_found", `No project has the id ${projectId}`);
  if (project.deleted) throw new ApiError(404, "not_found", `Project ${projectId} is deleted`);
  return buildProjectSnapshot(readRecord("project", project), projectRecords);
}
