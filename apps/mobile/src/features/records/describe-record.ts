import type { AccountStore } from "@rodbook/client";
import { RodRepository } from "@rodbook/client/bores";
import { getProjectId, readRecord, type Rod, type SyncRecord } from "@rodbook/domain";
import type { Href } from "expo-router";

export interface RecordDescription {
  title: string;
  /** The screen that edits the record, or null if there is none. */
  route: Href | null;
}

function describeRod(store: AccountStore, rod: Rod): RecordDescription {
  const boreName = store.records.getRecord("boreLog", rod.boreLogId)?.name ?? "a bore";
  const rodNumber = new RodRepository(store).getRodNumber(rod);
  return {
    title: `${rodNumber ? `Rod ${rodNumber}` : "Deleted rod"} in ${boreName}`,
    route: `/bores/${rod.boreLogId}?rodId=${rod.id}`,
  };
}

/** Names a record in the user's words. */
export function describeRecord(
  store: AccountStore,
  { entity, payload }: SyncRecord,
): RecordDescription {
  switch (entity) {
    case "project":
      return { title: "Project settings", route: `/project-settings/${payload.id}` };
    case "boreLog":
      return { title: readRecord(entity, payload).name, route: `/bores/${payload.id}/details` };
    case "rod":
      return describeRod(store, readRecord(entity, payload));
    default:
      return { title: "Item", route: null };
  }
}

export function findProjectName(store: AccountStore, record: SyncRecord): string | null {
  const projectId = getProjectId(record);
  return projectId && (store.records.getRecord("project", projectId)?.name ?? null);
}
