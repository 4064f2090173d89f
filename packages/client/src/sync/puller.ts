import { MAX_PULL_RECORD_COUNT, pullResponseSchema, type PullResponse } from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import { ApiError } from "../api/api-error";
import type { AuthorizedApi } from "../api/authorized-api";
import { AdaptiveLimit, MIN_LIMIT_AFTER_TIMEOUT } from "./adaptive-limit";
import { applyServerRecords } from "./apply-server-records";
import { processInChunks } from "./chunks";

const CURSOR_KEY = "cursor";

/** Fetches the server's changes and stores them. */
export class Puller {
  private readonly pageLimit = new AdaptiveLimit(MAX_PULL_RECORD_COUNT);

  constructor(
    private readonly store: AccountStore,
    private readonly api: AuthorizedApi,
  ) {}

  /** Pulls every page. A page's cursor is saved after its records, so a kill repeats the page. */
  async pullRecords(): Promise<void> {
    const { clock, syncState } = this.store;
    let page: PullResponse;
    do {
      const cursor = syncState.getValue<string>(CURSOR_KEY);
      page = await this.fetchPage(cursor);
      clock.recordServerTime(page.serverTime);
      await processInChunks(page.records, (records) => applyServerRecords(this.store, records));
      if (page.cursor !== cursor) syncState.setValue(CURSOR_KEY, page.cursor);
    } while (page.hasMore);
  }

  private async fetchPage(cursor: string | null): Promise<PullResponse> {
    const query = { since: cursor ?? undefined, limit: this.pageLimit.value };
    try {
      const page = await this.api.sendRequest(
        { method: "GET", path: "/sync/pull", query },
        pullResponseSchema,
      );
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
