/**
 * The fields that are fixed at creation, in each entity whose schema has them. The exceptions are a
 * time entry's `projectId`, and a file's, which can be set once.
 */
export const IMMUTABLE_FIELDS: readonly string[] = [
  "ownerId",
  "userId",
  "projectId",
  "boreLogId",
  "utilityId",
  "parentType",
  "parentId",
  "remoteKey",
  "sizeBytes",
  "clonedFromId",
];
