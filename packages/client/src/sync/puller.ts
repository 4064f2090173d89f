import { MAX_PULL_RECORD_COUNT, pullResponseSchema, type PullResponse } from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import { ApiError } from "../api/api-error";
import type { AuthorizedApi } from "../api/authorized-api";
import { AdaptiveLimit, MIN_LIMIT_AFTER_TIMEOUT } from "./adaptive-limit";
import { applyServerRecords } from "./apply-server-records";
import { processInChunks } from "./chunks";
import { resumeAccessibleWork } from "./regained-access";
import { requeueDifferingRecords, startRecovery } from "./restore-recovery";
import { getCursor, saveCursor } from "./sync-position";

/** Fetches the server's changes and stores them. */
export class Puller {
  private readonly pageLimit = new AdaptiveLimit(MAX_PULL_RECORD_COUNT);

  constructor(
    private readonly store: AccountStore,
    private readonly api: AuthorizedApi,
  ) {}

  /** Pulls every page, and downloads the next one while it stores the current one. */
  async pullRecords(): Promise<void> {
    let nextPage: Promise<PullResponse> | null = this.fetchPage(getCursor(this.store));
    while (nextPage) {
      const page: PullResponse = await nextPage;
      nextPage = page.hasMore ? this.fetchPage(page.cursor) : null;
      // The next iteration reports a rejection; until then it must not count as unhandled.
      nextPage?.catch(() => undefined);
      await this.storePage(page);
    }
  }

  /** Saves the cursor in the transaction of the page's last record. */
  private async storePage({ records, cursor, isReset }: PullResponse): Promise<void> {
    const { store } = this;
    if (isReset) startRecovery(store);
    if (records.length === 0) saveCursor(store, cursor);
    await processInChunks(store.database, records, (chunk) => {
      requeueDifferingRecords(store, chunk);
      applyServerRecords(store, chunk);
      store.ownEdits.removeResolvedConflicts(chunk);
      resumeAccessibleWork(store, chunk);
      if (chunk.at(-1) === records.at(-1)) saveCursor(store, cursor);
    });
  }

  private async fetchPage(cursor: string): Promise<PullResponse> {
    const query = { since: cursor || undefined, limit: this.pageLimit.value };
    try {
      const page = await this.api.sendRequest(
        { method: "GET", path: "/sync/pull", query },
        pullResponseSchema,
      );
      this.store.clock.recordServerTime(page.serverTime);
      this.pageLimit.double();
      return page;
    } catch (error) {
      if (error instanceof ApiError && error.kind === "timeout") {
        this.pageLimit.halve(query.limit, MIN_LIMIT_AFTER_TIMEOUT);
      }
      throw error;
    }
  }
}
