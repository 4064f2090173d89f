import type { PhotoParentType } from "./attachments";
import type { Entity, SyncRecord } from "./entities";

/** The entity that each `parentType` of a waypoint or photo refers to. */
export const PARENT_ENTITIES = {
  bore: "boreLog",
  utility: "utility",
  tieIn: "tieIn",
  vault: "vaultInspection",
  trafficPlan: "trafficPlan",
  restoration: "restoration",
} as const satisfies Record<PhotoParentType, Entity>;

/** The fields that name a record's parents other than its project. The first one is indexed. */
const PARENT_FIELDS = new Map<string, readonly string[]>([
  ["rod", ["boreLogId"]],
  ["crossing", ["boreLogId", "utilityId"]],
  ["signOff", ["boreLogId"]],
  ["waypoint", ["parentId"]],
  ["photo", ["parentId"]],
  ["folder", ["parentId"]],
  ["fileItem", ["folderId"]],
]);

export function listParentFields(entity: string): readonly string[] {
  return PARENT_FIELDS.get(entity) ?? [];
}

function readId(value: unknown): string | null {
  return typeof value === "string" ? value : null;
}

/** Returns the value of the indexed parent column, or null for a record with no parent field. */
export function getParentId({ entity, payload }: SyncRecord): string | null {
  const [parentField] = listParentFields(entity);
  return parentField ? readId(payload[parentField]) : null;
}

/** Returns the value of the indexed project column; a project belongs to itself. */
export function getProjectId({ entity, payload }: SyncRecord): string | null {
  return entity === "project" ? payload.id : readId(payload.projectId);
}

/** `scopeId` is the record's project id, or its user id if it is created without a project. */
export function buildRemoteKey(scopeId: string, recordId: string): string {
  return `${scopeId}/${recordId}`;
}
