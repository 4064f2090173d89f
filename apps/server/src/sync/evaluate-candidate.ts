import {
  computeTimestampAfter,
  findRecordIssue,
  listOverwrittenVersions,
  MAX_CLOCK_LEAD_MS,
  type SyncRecord,
} from "@rodbook/domain";

import { serializeRecord, type SerializedRecord } from "../records/record-write";
import { getRecordScope, getRole, type Role } from "../records/scope";
import { createForbiddenError, toItemError, type ItemError } from "./item-errors";
import type { Candidate } from "./parse-push";
import type { PushState } from "./push-state";
import { findFixedFieldError, findSizeError, mergeStoredFields } from "./record-rules";
import { findReferenceError } from "./references";

/** `version` is added to the history; if the status is "applied", it also becomes the record. */
export type Evaluation =
  | { status: "applied" | "superseded"; version: SerializedRecord; error?: undefined }
  | { status: "rejected"; version?: SerializedRecord; error: ItemError };

const MAX_OVERWRITTEN_VERSION_COUNT = 20;

// One message for unknown and inaccessible projects, so that it does not reveal which ids exist.
const NO_ACCESS_ERROR = createForbiddenError(
  "The user has no access to this record or its project",
);
const UNASSIGNED_ERROR = createForbiddenError("The user is no longer assigned to the project");
const NOT_OWNER_ERROR = createForbiddenError("Only the project's owner writes the project record");

function rejectItem(error: ItemError): Evaluation {
  return { status: "rejected", error };
}

function findStoredAccessError(state: PushState, stored: SyncRecord | undefined): ItemError | null {
  if (!stored) return null;
  const role = getRole(state, stored);
  if (!role) return NO_ACCESS_ERROR;
  return stored.entity === "project" && role !== "owner" ? NOT_OWNER_ERROR : null;
}

/** Returns the role under which the user writes `record`, or undefined if they have none. */
function getWriterRole(
  state: PushState,
  record: SyncRecord,
  stored: SyncRecord | undefined,
): Role | undefined {
  const { ownerId, projectId, isPrivate } = getRecordScope(record);
  if (!stored && ownerId !== null && ownerId !== state.userId) return undefined;
  if (!stored && record.entity === "project") return "owner";
  // A time entry may name any project in which its user has, or once had, a role.
  const hasNewProject = isPrivate && projectId !== null && projectId !== stored?.payload.projectId;
  if (hasNewProject && !state.rolesByProjectId.has(projectId)) return undefined;
  return getRole(state, record);
}

function limitClockLead(
  nowMs: number,
  record: SerializedRecord,
  stored: SyncRecord | undefined,
): SerializedRecord {
  if (Date.parse(record.payload.updatedAt) <= nowMs + MAX_CLOCK_LEAD_MS) return record;
  const updatedAt = computeTimestampAfter(nowMs, stored?.payload.updatedAt);
  return serializeRecord({ entity: record.entity, payload: { ...record.payload, updatedAt } });
}

/** Adds the interval of versions that the writer had not seen, so that their authors can be told. */
function trackOverwrittenVersions(
  record: SerializedRecord,
  stored: SyncRecord,
  baseUpdatedAt: string | undefined,
): SerializedRecord {
  const { updatedAt } = stored.payload;
  const isUnseen = baseUpdatedAt !== undefined && baseUpdatedAt !== updatedAt;
  const overwrittenVersions = [
    ...listOverwrittenVersions(stored.payload),
    ...(isUnseen ? [`${baseUpdatedAt}/${updatedAt}`] : []),
  ].slice(-MAX_OVERWRITTEN_VERSION_COUNT);
  if (overwrittenVersions.length === 0) return record;
  return serializeRecord({
    entity: record.entity,
    payload: { ...record.payload, overwrittenVersions },
  });
}

/** Applies the access, validity and conflict rules to one record. It does not change `state`. */
export function evaluateCandidate(
  state: PushState,
  { entity, record, baseUpdatedAt, issue }: Candidate,
): Evaluation {
  const stored = state.recordsById.get(record.payload.id);
  // Access comes first: the later errors depend on stored values.
  const error =
    findStoredAccessError(state, stored) ??
    toItemError(
      issue && stored ? findRecordIssue(entity, record.payload, stored.payload) : issue,
    ) ??
    findFixedFieldError(record, stored);
  if (error) return rejectItem(error);

  const pushed = limitClockLead(state.nowMs, record, stored);
  const merged = stored ? mergeStoredFields(pushed, stored.payload) : pushed;
  const role = getWriterRole(state, merged, stored);
  if (!role) return rejectItem(NO_ACCESS_ERROR);
  const referenceError = findReferenceError(state, merged);
  if (referenceError) return rejectItem(referenceError);

  if (role === "formerMember")
    return { status: "rejected", error: UNASSIGNED_ERROR, version: pushed };
  if (stored && Date.parse(stored.payload.updatedAt) >= Date.parse(pushed.payload.updatedAt)) {
    return { status: "superseded", version: pushed };
  }
  if (merged !== pushed) {
    const mergeError =
      findSizeError(merged) ??
      toItemError(findRecordIssue(entity, merged.payload, stored?.payload));
    if (mergeError) return rejectItem(mergeError);
  }
  return {
    status: "applied",
    version: stored ? trackOverwrittenVersions(merged, stored, baseUpdatedAt) : merged,
  };
}
