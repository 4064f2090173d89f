import type { SharePreview, SyncRecord } from "@rodbook/domain";
import { eq } from "drizzle-orm";

import type { SessionUser } from "../auth/sessions";
import type { Database, Queryable } from "../database/connection";
import { isUniqueViolation } from "../database/errors";
import { reservedIds } from "../database/schema";
import { addMediaReferences } from "../media/media-references";
import { runWithCompanyLock, writeRecords, type CompanyLock } from "../records/write-records";
import { buildSharePreview, ClonePlan, toRecordOutline, type CloneTarget } from "./clone-rules";
import { listIdBatches, loadBatch } from "./project-batches";
import { loadSharedProject } from "./share-links";
import { assertActiveShare, createIdConflictError, isOwnClone } from "./share-rules";

async function loadOutlines(database: Queryable, idBatches: string[][]): Promise<SyncRecord[]> {
  const outlines: SyncRecord[] = [];
  for (const ids of idBatches) {
    for (const record of await loadBatch(database, ids)) outlines.push(toRecordOutline(record));
  }
  return outlines;
}

export async function previewShare(
  database: Database,
  user: SessionUser,
  token: string,
): Promise<SharePreview> {
  const { link, project } = await loadSharedProject(database, user, token);
  assertActiveShare({ link, project });
  const idBatches = await listIdBatches(database, link.projectId);
  return buildSharePreview(project, await loadOutlines(database, idBatches));
}

async function writeClone(
  lock: CompanyLock,
  sourceProject: SyncRecord,
  target: CloneTarget,
): Promise<void> {
  const { transaction } = lock;
  const idBatches = await listIdBatches(transaction, sourceProject.payload.id);
  const plan = new ClonePlan(sourceProject, await loadOutlines(transaction, idBatches), target);

  await writeRecords(lock, plan.buildFolderWrites());
  for (const ids of idBatches) {
    await writeRecords(lock, plan.buildContentWrites(await loadBatch(transaction, ids)));
  }
  await writeRecords(lock, [plan.buildProjectWrite()]);
  await addMediaReferences(transaction, plan.listMediaReferences());
}

/**
 * Copies the project of `token` to `projectId` in one transaction. The company's lock keeps the
 * source unchanged meanwhile, and makes a concurrent retry wait and then find the finished copy.
 */
export async function cloneShare(
  database: Database,
  user: SessionUser,
  token: string,
  projectId: string,
): Promise<void> {
  try {
    await runWithCompanyLock(database, user.companyId, async (lock) => {
      const { transaction } = lock;
      const { link, project } = await loadSharedProject(transaction, user, token);
      const [storedRecord] = await loadBatch(transaction, [projectId]);
      if (storedRecord && isOwnClone(user.id, link, storedRecord)) return;

      assertActiveShare({ link, project });
      const reservationCount = await transaction.$count(reservedIds, eq(reservedIds.id, projectId));
      if (storedRecord || reservationCount > 0) throw createIdConflictError(projectId);
      await writeClone(lock, project, { projectId, userId: user.id });
    });
  } catch (error) {
    // Another company, under its own lock, can commit `projectId` first.
    throw isUniqueViolation(error) ? createIdConflictError(projectId) : error;
  }
}
