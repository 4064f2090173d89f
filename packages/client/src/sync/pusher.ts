import { MAX_PUSH_BYTES, MAX_PUSH_ITEM_COUNT, pushResponseSchema } from "@rodbook/domain";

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

interface SentBatch {
  itemResults: ItemResult[];
  /** Whether the server has records to pull. */
  hasMore: boolean;
  lastPosition: number;
}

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
   * Sends the outbox from start to end, and throws at the first failed attempt. Returns
   * whether the server said that there is nothing to pull.
   */
  async pushItems(): Promise<{ isUpToDate: boolean }> {
    const { store } = this;
    let isUpToDate = false;
    let batch = await this.sendNextBatch(0);
    while (batch) {
      isUpToDate = !batch.hasMore;
      // The server works on the next batch while this one's results are stored.
      const nextBatch = this.sendNextBatch(batch.lastPosition);
      const storedResults = processInChunks(store.database, batch.itemResults, (chunk) =>
        applyPushResults(store, chunk),
      );
      await Promise.allSettled([nextBatch, storedResults]);
      await storedResults;
      batch = await nextBatch;
    }
    return { isUpToDate };
  }

  /** Sends the first items after the outbox position `afterPosition`. Returns null if there are none. */
  private async sendNextBatch(afterPosition: number): Promise<SentBatch | null> {
    const items = limitBatchSize(
      this.store.outbox.listSendableItems(this.batchLimit.value, afterPosition),
    );
    if (items.length === 0) return null;
    try {
      const batch = await this.sendBatch(items);
      this.batchLimit.double();
      return batch;
    } catch (error) {
      this.handleBatchError(items, error);
      return this.sendNextBatch(afterPosition);
    }
  }

  private async sendBatch(items: OutboxItem[]): Promise<SentBatch> {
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
    return {
      itemResults,
      hasMore: position.hasMore,
      lastPosition: items[items.length - 1].position,
    };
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
