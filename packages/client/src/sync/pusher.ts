import {
  MAX_PUSH_BYTES,
  MAX_PUSH_ITEM_COUNT,
  pushResponseSchema,
  type SyncPosition,
} from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import { ApiError } from "../api/api-error";
import type { AuthorizedApi } from "../api/authorized-api";
import { AdaptiveLimit, MIN_LIMIT_AFTER_TIMEOUT } from "./adaptive-limit";
import { applyPushResults, type ItemResult } from "./apply-push-results";
import { processInChunks } from "./chunks";
import type { OutboxItem } from "./outbox";
import { startRecovery } from "./restore-recovery";
import { getCursor, saveCursor } from "./sync-position";

/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_BATCH_CHARACTERS = MAX_PUSH_BYTES / 3;
const ITEM_ENVELOPE_CHARACTERS = 200;

const replySchema = pushResponseSchema.required({ position: true });

/** Returns the longest non-empty prefix of `items` that fits in one request. */
function limitBatchSize(items: OutboxItem[]): OutboxItem[] {
  let characterCount = 0;
  return items.filter((item, index) => {
    characterCount += item.payloadJson.length + ITEM_ENVELOPE_CHARACTERS;
    return index === 0 || characterCount <= MAX_BATCH_CHARACTERS;
  });
}

/** Embeds each stored payload as it is. The other fields are ids and names that need no escaping. */
function serializeBatch(items: OutboxItem[]): string {
  const serializedItems = items.map(({ id, entity, recordId, op, payloadJson, baseUpdatedAt }) => {
    const baseJson = baseUpdatedAt ? `,"baseUpdatedAt":"${baseUpdatedAt}"` : "";
    return `{"id":"${id}","entity":"${entity}","op":"${op}","recordId":"${recordId}","payload":${payloadJson}${baseJson}}`;
  });
  return `{"items":[${serializedItems.join(",")}]}`;
}

/** Sends the outbox to the server and applies the results. */
export class Pusher {
  private readonly batchLimit = new AdaptiveLimit(MAX_PUSH_ITEM_COUNT);

  constructor(
    private readonly store: AccountStore,
    private readonly api: AuthorizedApi,
  ) {}

  /**
   * Sends batches until no sendable item is left, and throws at the first failed attempt. Returns
   * whether the server said that there is nothing to pull.
   */
  async pushItems(): Promise<{ isUpToDate: boolean }> {
    const { outbox } = this.store;
    let isUpToDate = false;
    while (outbox.hasSendableItems()) {
      const items = limitBatchSize(outbox.listSendableItems(this.batchLimit.value));
      try {
        isUpToDate = !(await this.pushBatch(items)).hasMore;
        this.batchLimit.double();
      } catch (error) {
        this.handleBatchError(items, error);
      }
    }
    return { isUpToDate };
  }

  private async pushBatch(items: OutboxItem[]): Promise<SyncPosition> {
    const { store } = this;
    store.outbox.markSending(items.map((item) => item.id));
    const { results, position, serverTime } = await this.api.sendRequest(
      {
        method: "POST",
        path: "/sync/push",
        query: { since: getCursor(store) },
        compressedJson: serializeBatch(items),
      },
      replySchema,
    );

    const resultsById = new Map(results.map((result) => [result.id, result]));
    const itemResults = items.map((item): ItemResult => {
      const result = resultsById.get(item.id);
      if (!result)
        throw new ApiError("invalidReply", `Push reply has no result for item ${item.id}`);
      return { item, result };
    });
    store.clock.recordServerTime(serverTime);
    if (position.isReset) startRecovery(store);
    // The cursor passes this batch only, and after a kill its remaining items are sent again.
    saveCursor(store, position.cursor);
    await processInChunks(store.database, itemResults, (chunk) => applyPushResults(store, chunk));
    return position;
  }

  /** Narrows down a batch that was refused as a whole; otherwise counts the attempt and rethrows. */
  private handleBatchError(items: OutboxItem[], error: unknown): void {
    const { outbox } = this.store;
    outbox.requeueSendingItems();
    if (!(error instanceof ApiError) || error.kind === "sessionEnded") throw error;

    // A proxy may answer 413 for its own size limit. Only the server's verdict rejects an item.
    const isBatchRefused = error.status === 400 || error.status === 413;
    if (isBatchRefused && items.length > 1) {
      this.batchLimit.halve(items.length, 1);
    } else if (isBatchRefused && error.code) {
      outbox.rejectItem(items[0].id, { code: error.code, message: error.message });
    } else {
      if (error.kind === "timeout" && items.length > MIN_LIMIT_AFTER_TIMEOUT) {
        this.batchLimit.halve(items.length, MIN_LIMIT_AFTER_TIMEOUT);
      }
      outbox.recordFailedAttempt(
        items.map((item) => item.id),
        error.message,
      );
      throw error;
    }
  }
}
