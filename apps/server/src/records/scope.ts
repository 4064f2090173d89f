import { getProjectId, type SyncRecord } from "@rodbook/domain";

/** The values that decide who may access a record. */
export interface RecordScope {
  projectId: string | null;
  ownerId: string | null;
  /** If true, only `ownerId` has access; otherwise the owner and members of `projectId` do. */
  isPrivate: boolean;
}

export type Role = "owner" | "member" | "formerMember";

export interface UserAccess {
  userId: string;
  rolesByProjectId: Map<string, Role>;
}

const OWNER_FIELDS = new Map([
  ["project", "ownerId"],
  ["projectMember", "userId"],
  ["folder", "userId"],
  ["fileItem", "userId"],
  ["timeEntry", "userId"],
]);

export function getRecordScope(record: SyncRecord): RecordScope {
  const { entity, payload } = record;
  const ownerField = OWNER_FIELDS.get(entity);
  // On a folder, `projectId` would be an unknown, unvalidated field.
  const projectId = entity === "folder" ? null : getProjectId(record);
  return {
    projectId,
    ownerId: ownerField ? (payload[ownerField] as string) : null,
    isPrivate: projectId === null || entity === "timeEntry" || entity === "projectMember",
  };
}

/** Returns the user's role in the project of `record`, or "owner" for their own private record. */
export function getRole(access: UserAccess, record: SyncRecord): Role | undefined {
  const { projectId, ownerId, isPrivate } = getRecordScope(record);
  if (projectId && !isPrivate) return access.rolesByProjectId.get(projectId);
  return ownerId === access.userId ? "owner" : undefined;
}

/** `buildVisibilityFilter` is the SQL form of this rule. */
export function isRecordVisible(access: UserAccess, record: SyncRecord): boolean {
  const role = getRole(access, record);
  return role === "owner" || role === "member";
}

/** Returns the role that a `project` or `projectMember` record gives to the user that it names. */
export function getGrantedRole(entity: string, isDeleted: boolean): Role {
  if (entity === "project") return "owner";
  return isDeleted ? "formerMember" : "member";
}
