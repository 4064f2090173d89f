import type { CreatedShare, Share } from "@rodbook/domain";
import { and, eq } from "drizzle-orm";

import type { SessionUser } from "../auth/sessions";
import { hashToken } from "../auth/tokens";
import type { Queryable } from "../database/connection";
import { records, shareLinks } from "../database/schema";
import { findVisibleRecord } from "../records/access";
import {
  assertOwnedProject,
  buildShareLink,
  createLinkInvalidError,
  createUnknownShareError,
  selectActiveShares,
  type SharedProject,
} from "./share-rules";

export async function createShare(
  database: Queryable,
  user: SessionUser,
  projectId: string,
  publicUrl: string,
): Promise<CreatedShare> {
  assertOwnedProject(user.id, await findVisibleRecord(database, user, projectId));
  const { link, share } = buildShareLink(user, projectId, publicUrl);
  await database.insert(shareLinks).values(link);
  return share;
}

export async function listShares(
  database: Queryable,
  user: SessionUser,
  projectId: string,
): Promise<Share[]> {
  assertOwnedProject(user.id, await findVisibleRecord(database, user, projectId));
  return selectActiveShares(
    await database.select().from(shareLinks).where(eq(shareLinks.projectId, projectId)),
  );
}

export async function revokeShare(
  database: Queryable,
  user: SessionUser,
  shareId: string,
): Promise<void> {
  const { rowCount } = await database
    .update(shareLinks)
    .set({ isRevoked: true })
    .where(and(eq(shareLinks.id, shareId), eq(shareLinks.createdBy, user.id)));
  if (rowCount === 0) throw createUnknownShareError(shareId);
}

/** Throws a 410 unless `token` names a link, active or not, of the user's company. */
export async function loadSharedProject(
  database: Queryable,
  user: SessionUser,
  token: string,
): Promise<SharedProject> {
  const [sharedProject] = await database
    .select({ link: shareLinks, project: { entity: records.entity, payload: records.payload } })
    .from(shareLinks)
    .innerJoin(records, eq(records.id, shareLinks.projectId))
    .where(
      and(eq(shareLinks.tokenHash, hashToken(token)), eq(shareLinks.companyId, user.companyId)),
    );
  if (!sharedProject) throw createLinkInvalidError();
  return sharedProject;
}
