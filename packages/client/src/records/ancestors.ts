import { listParentFields, type SyncRecord } from "@rodbook/domain";

/** Returns the ids of the records whose deletion hides this one, its project first. */
export function listAncestorIds({ entity, payload }: SyncRecord): string[] {
  // A time entry outlives its project, and a file or folder without a live folder shows in Inbox.
  if (entity === "timeEntry" || entity === "folder") return [];
  const parentFields = entity === "fileItem" ? [] : listParentFields(entity);
  return ["projectId", ...parentFields]
    .map((field) => payload[field])
    .filter((id) => typeof id === "string");
}
