import { createdShareSchema, sharesResponseSchema, type Share } from "@rodbook/domain";
import { z } from "zod";

import { ApiError, isRefusal } from "../api/api-error";
import type { Account } from "../session/account";

/** The server cannot repeat a link's `url`, so it is null except on the device that created it. */
export type ShareLink = Share & { url: string | null };

/** The parts of a project that a copy made now would lack. */
export interface UnsentCounts {
  photoCount: number;
  fileCount: number;
  rejectedChangeCount: number;
}

export class UnsentChangesError extends Error {
  constructor(projectId: string) {
    super(`Project ${projectId} has outbox items that could not be pushed`);
    this.name = "UnsentChangesError";
  }
}

const CREATED_LINKS_KEY = "createdShareLinks";

/** The links of the user's own projects. Each request rejects with an `ApiError` if it fails. */
export class ShareLinks {
  constructor(private readonly account: Account) {}

  /** Returns the active links, newest first. */
  async listLinks(projectId: string): Promise<ShareLink[]> {
    try {
      const { shares } = await this.account.api.sendRequest(
        { method: "GET", path: `/projects/${projectId}/shares` },
        sharesResponseSchema,
      );
      const urlsById = new Map(this.listCreatedLinks().map(({ id, url }) => [id, url]));
      return shares.map((share) => ({ ...share, url: urlsById.get(share.id) ?? null }));
    } catch (error) {
      // The project has not been pushed yet.
      if (isRefusal(error, 404)) return [];
      throw error;
    }
  }

  /** Pushes the project's waiting changes first, and creates no link if some still wait. */
  async createLink(projectId: string): Promise<ShareLink> {
    const { api, store } = this.account;
    await this.pushChanges(projectId);
    const { id, expiresAt, url } = await api.sendRequest(
      { method: "POST", path: `/projects/${projectId}/shares` },
      createdShareSchema,
    );
    const link = { id, expiresAt, url };
    store.preferences.setValue(CREATED_LINKS_KEY, [...this.listCreatedLinks(), link]);
    return link;
  }

  revokeLink(linkId: string): Promise<void> {
    return this.account.api.sendRequest(
      { method: "DELETE", path: `/shares/${linkId}` },
      z.undefined(),
    );
  }

  /** Its change topic is `outbox`. */
  countUnsent(projectId: string): UnsentCounts {
    const [counts] = this.account.store.database.selectRows<UnsentCounts>(
      `SELECT count(*) FILTER (WHERE entity = 'photo') AS photoCount,
         count(*) FILTER (WHERE entity = 'fileItem') AS fileCount,
         (SELECT count(*) FROM outbox
          WHERE project_id = ? AND entity <> 'timeEntry' AND rejection_code IS NOT NULL
         ) AS rejectedChangeCount
       FROM media CROSS JOIN records ON records.id = media.record_id
       WHERE upload_state IN ('pending', 'failed') AND project_id = ? AND deleted = 0`,
      [projectId, projectId],
    );
    return counts;
  }

  private async pushChanges(projectId: string): Promise<void> {
    const { sync } = this.account;
    if (!this.hasWaitingChanges(projectId)) return;
    sync.clearBackoff();
    await sync.requestSync();
    if (!this.hasWaitingChanges(projectId)) return;

    const { isOnline, problem } = sync.getStatus();
    if (isOnline && problem !== "unreachable") throw new UnsentChangesError(projectId);
    throw new ApiError("network", "The push did not reach the server");
  }

  private hasWaitingChanges(projectId: string): boolean {
    const row = this.account.store.database.selectRow(
      `SELECT 1 FROM outbox
       WHERE project_id = ? AND entity <> 'timeEntry' AND rejection_code IS NULL LIMIT 1`,
      [projectId],
    );
    return row !== null;
  }

  private listCreatedLinks(): ShareLink[] {
    const { preferences, clock } = this.account.store;
    const links = preferences.getValue<ShareLink[]>(CREATED_LINKS_KEY) ?? [];
    return links.filter(({ expiresAt }) => expiresAt > clock.getTimestamp());
  }
}
