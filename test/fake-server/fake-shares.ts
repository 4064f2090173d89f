import type { CreatedShare, Share, SharePreview } from "@rodbook/domain";
import {
  assertActiveShare,
  assertOwnedProject,
  buildShareLink,
  buildSharePreview,
  ClonePlan,
  createIdConflictError,
  createLinkInvalidError,
  createUnknownShareError,
  isOwnClone,
  selectActiveShares,
  type SharedProject,
  type ShareLink,
} from "@rodbook/server/protocol";

import type { TestUser } from "../support/server/test-user";
import type { FakeMedia } from "./fake-media";
import type { FakeRecords } from "./fake-records";

const PUBLIC_URL = "https://rodbook.test";

/** Share links, in memory. The link and clone rules are the real server's. */
export class FakeShares {
  private readonly linksByToken = new Map<string, ShareLink>();

  constructor(
    private readonly records: FakeRecords,
    private readonly media: FakeMedia,
  ) {}

  createShare(user: TestUser, projectId: string): CreatedShare {
    assertOwnedProject(user.id, this.records.findRecord(projectId));
    const { link, share } = buildShareLink(user, projectId, PUBLIC_URL);
    this.linksByToken.set(share.token, link);
    return share;
  }

  listShares(user: TestUser, projectId: string): Share[] {
    assertOwnedProject(user.id, this.records.findRecord(projectId));
    return selectActiveShares(
      [...this.linksByToken.values()].filter((link) => link.projectId === projectId),
    );
  }

  revokeShare(user: TestUser, shareId: string): void {
    const link = this.getLink(shareId);
    if (link.createdBy !== user.id) throw createUnknownShareError(shareId);
    link.isRevoked = true;
  }

  expireShare(shareId: string): void {
    this.getLink(shareId).expiresAt = new Date(Date.now() - 1_000);
  }

  previewShare(user: TestUser, token: string): SharePreview {
    const { link, project } = this.getSharedProject(user, token);
    assertActiveShare({ link, project });
    return buildSharePreview(project, this.records.listProjectRecords(link.projectId));
  }

  cloneShare(user: TestUser, token: string, projectId: string): void {
    const { link, project } = this.getSharedProject(user, token);
    const storedRecord = this.records.findRecord(projectId);
    if (storedRecord && isOwnClone(user.id, link, storedRecord)) return;
    assertActiveShare({ link, project });
    if (storedRecord || this.records.isReserved(projectId)) throw createIdConflictError(projectId);

    const sourceRecords = this.records.listProjectRecords(link.projectId);
    const plan = new ClonePlan(project, sourceRecords, { projectId, userId: user.id });
    this.records.applyWrites(user, [
      ...plan.buildFolderWrites(),
      ...plan.buildContentWrites(sourceRecords),
      plan.buildProjectWrite(),
    ]);
    for (const { recordId, sourceRecordId } of plan.listMediaReferences()) {
      this.media.addReference(recordId, sourceRecordId);
    }
  }

  private getLink(shareId: string): ShareLink {
    const link = [...this.linksByToken.values()].find(({ id }) => id === shareId);
    if (!link) throw createUnknownShareError(shareId);
    return link;
  }

  private getSharedProject(user: TestUser, token: string): SharedProject {
    const link = this.linksByToken.get(token);
    const project = link && this.records.findRecord(link.projectId);
    if (!project || link.companyId !== user.companyId) throw createLinkInvalidError();
    return { link, project };
  }
}
