import type { SerializedRecord } from "../records/record-write";
import type { UserAccess } from "../records/scope";

/** What a reference expects of the record that it names. */
export interface ReferenceTarget {
  id: string;
  entity: string;
  /** The user id for a folder, and the project id for any other entity. */
  scopeId: string;
}

/** The stored data that a push is evaluated against. `decidePush` updates it after each item. */
export interface PushState extends UserAccess {
  nowMs: number;
  /** The records, of any company, that the items write or refer to. */
  recordsById: Map<string, SerializedRecord>;
  /** The targets that a stored child named before they existed. */
  reservationsById: Map<string, ReferenceTarget>;
  /** The first status of the user's completed items, by escaped item id. */
  statusesByItemId: Map<string, "applied" | "superseded">;
  /** The escaped ids of the user's rejected items that are already in the history. */
  rejectedItemIds: Set<string>;
}

/** Builds the item lookups of a `PushState` from the versions that its user wrote. */
export function indexItemStatuses(
  versions: readonly { itemId: string; status: "applied" | "superseded" | "rejected" }[],
): Pick<PushState, "statusesByItemId" | "rejectedItemIds"> {
  const statusesByItemId: PushState["statusesByItemId"] = new Map();
  const rejectedItemIds = new Set<string>();
  for (const { itemId, status } of versions) {
    if (status === "rejected") rejectedItemIds.add(itemId);
    else statusesByItemId.set(itemId, status);
  }
  return { statusesByItemId, rejectedItemIds };
}
