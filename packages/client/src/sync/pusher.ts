import {
  MAX_PUSH_BYTES,
  MAX_PUSH_ITEM_COUNT,
  pushResponseSchema,
  type PushResult,
} from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import { ApiError } from "../api/api-error";
import type { AuthorizedApi } from "../api/authorized-api";
import { AdaptiveLimit, MIN_LIMIT_AFTER_TIMEOUT } from "./adaptive-limit";
import { applyServerRecords } from "./apply-server-records";
import { processInChunks } from "./chunks";
import type { OutboxItem } from "./outbox";

/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_BATCH_CHARACTERS = MAX_PUSH_BYTES / 3;
const ITEM_ENVELOPE_CHARACTERS = 200;

interface ItemResult {
  item: OutboxItem;
  result: PushResult;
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
  const serializedItems = items.map(
    ({ id, entity, recordId, op, payloadJson }) =>
      `{"id":"${id}","entity":"${entity}","op":"${op}","recordId":"${recordId}","payload":${payloadJson}}`,
  );
  return `{"items":[${serializedItems.join(",")}]}`;
}

/** Sends the outbox to the server and applies the results. */
export class Pusher {
  private readonly batchLimit = new AdaptiveLimit(MAX_PUSH_ITEM_COUNT);

  constructor(
    private readonly store: AccountStore,
    private readonly api: AuthorizedApi,
  ) {}

  /** Sends batches until no sendable item is left. Throws at the first failed attempt. */
  async pushItems(): Promise<void> {
    const { outbox } = this.store;
    while (outbox.hasSendableItems()) {
      const items = limitBatchSize(outbox.listSendableItems(this.batchLimit.value));
      try {
        await this.pushBatch(items);
        this.batchLimit.double();
      } catch (error) {
        this.handleBatchError(items, error);
      }
    }
  }

  private async pushBatch(items: OutboxItem[]): Promise<void> {
    this.store.outbox.markSending(items.map((item) => item.id));
    const { results, serverTime } = await this.api.sendRequest(
      { method: "POST", path: "/sync/push", compressedJson: serializeBatch(items) },
      pushResponseSchema,
    );

    const resultsById = new Map(results.map((result) => [result.id, result]));
    const itemResults = items.map((item): ItemResult => {
      const result = resultsById.get(item.id);
      if (!result)
        throw new ApiError("invalidReply", `Push reply has no result for item ${item.id}`);
      return { item, result };
    });
    this.store.clock.recordServerTime(serverTime);
    await processInChunks(itemResults, (chunk) => this.applyResults(chunk));
  }

  private applyResults(itemResults: ItemResult[]): void {
    const { database, outbox } = this.store;
    const acceptedItems = itemResults
      .filter(({ result }) => result.status !== "rejected")
      .map(({ item }) => item);

    database.runInTransaction(() => {
      outbox.removeItems(acceptedItems.map((item) => item.id));
      for (const { item, result } of itemResults) {
        if (result.status === "rejected") outbox.rejectItem(item.id, result.error);
        else if (item.entity === "project") outbox.requeueForbiddenItems(item.recordId);
      }
      applyServerRecords(
        this.store,
        itemResults.flatMap(({ item, result }) =>
          result.record ? [{ entity: item.entity, payload: result.record }] : [],
        ),
      );
    });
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
