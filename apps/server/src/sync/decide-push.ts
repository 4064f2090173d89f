import { isDeepStrictEqual } from "node:util";

import type { PushResult, RecordPayload } from "@rodbook/domain";

import type { RecordWrite, SerializedRecord } from "../records/record-write";
import { isRecordVisible } from "../records/scope";
import { evaluateCandidate } from "./evaluate-candidate";
import type { ParsedItem } from "./parse-push";
import { assertStoredSize } from "./push-limits";
import type { PushState, ReferenceTarget } from "./push-state";
import { listMissingTargets } from "./references";

/** The reply to a push, and the data to commit before sending it. */
export interface PushDecision {
  results: PushResult[];
  writes: Required<RecordWrite>[];
  reservations: ReferenceTarget[];
}

/** Makes `record` the stored record for the later items of the batch. */
function applyRecord(state: PushState, decision: PushDecision, record: SerializedRecord): void {
  for (const target of listMissingTargets(state, record)) {
    state.reservationsById.set(target.id, target);
    decision.reservations.push(target);
  }
  state.recordsById.set(record.payload.id, record);
  if (record.entity === "project") state.rolesByProjectId.set(record.payload.id, "owner");
}

function decideItem(
  state: PushState,
  decision: PushDecision,
  item: ParsedItem,
): Pick<PushResult, "status" | "error"> {
  const itemId = item.escapedId;
  const firstStatus = state.statusesByItemId.get(itemId);
  if (firstStatus) return { status: firstStatus };
  if ("error" in item.content) return { status: "rejected", error: item.content.error };

  const { status, error, version: record } = evaluateCandidate(state, item.content);
  const isInHistory = status === "rejected" && state.rejectedItemIds.has(itemId);
  if (!record || isInHistory) return { status, error };

  let action: RecordWrite["action"] = "none";
  if (status === "applied") {
    action = state.recordsById.has(record.payload.id) ? "update" : "insert";
    applyRecord(state, decision, record);
  }
  if (status === "rejected") state.rejectedItemIds.add(itemId);
  else state.statusesByItemId.set(itemId, status);
  decision.writes.push({ record, action, version: { userId: state.userId, itemId, status } });
  return { status, error };
}

function findStoredRecord(state: PushState, item: ParsedItem): SerializedRecord | undefined {
  return item.recordId ? state.recordsById.get(item.recordId) : undefined;
}

/** Returns the stored payload if the user may see it and it differs from the one that they sent. */
function findDifferingPayload(state: PushState, item: ParsedItem): RecordPayload | undefined {
  const stored = findStoredRecord(state, item);
  if (!stored || isDeepStrictEqual(stored.payload, item.sentPayload)) return undefined;
  return isRecordVisible(state, stored) ? stored.payload : undefined;
}

/** Decides `items` in order, as if each were pushed alone. It updates `state` and does no I/O. */
export function decidePush(state: PushState, items: readonly ParsedItem[]): PushDecision {
  const decision: PushDecision = { results: [], writes: [], reservations: [] };
  let storedBytes = 0;
  for (const item of items) {
    storedBytes += Buffer.byteLength(findStoredRecord(state, item)?.payloadJson ?? "");
    assertStoredSize(storedBytes);
    const { status, error } = decideItem(state, decision, item);
    decision.results.push({
      id: item.id,
      status,
      error,
      record: findDifferingPayload(state, item),
    });
  }
  return decision;
}
