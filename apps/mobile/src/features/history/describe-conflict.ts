import type { AccountStore } from "@rodbook/client";
import type { Conflict } from "@rodbook/client/history";
import { NO_VALUE } from "@rodbook/domain";

import {
  describeRecord,
  describeScope,
  findDepthUnit,
  findRecordTitle,
} from "../records/describe-record";
import { getEntityName } from "../records/entity-names";
import { formatFieldValue } from "../records/field-values";
import { describeChanges, type ChangeDescription } from "./describe-changes";

/** The fields that hold another record's id and can change. */
const REFERENCE_FIELDS = ["rodId", "folderId", "projectId"];

interface ConflictWording {
  explanation: string;
  keepOwnLabel: string;
  keepCurrentLabel: string;
}

interface ConflictDescription extends ConflictWording {
  title: string;
  scope: string | null;
  /** From this device's version to the current one. */
  changes: ChangeDescription[];
}

function getWording({ entity, ownPayload, currentPayload }: Conflict): ConflictWording {
  const { noun } = getEntityName(entity);
  if (currentPayload.deleted) {
    return {
      explanation: `You changed this ${noun}, but it has since been deleted.`,
      keepOwnLabel: "Restore mine",
      keepCurrentLabel: "Leave deleted",
    };
  }
  if (ownPayload.deleted) {
    return {
      explanation: `You deleted this ${noun}, but a later change on another phone brought it back.`,
      keepOwnLabel: "Delete again",
      keepCurrentLabel: "Keep it",
    };
  }
  return {
    explanation: "A later change on another phone replaced yours.",
    keepOwnLabel: "Keep mine",
    keepCurrentLabel: "Keep current",
  };
}

export function describeConflict(store: AccountStore, conflict: Conflict): ConflictDescription {
  const { entity, ownPayload, currentPayload } = conflict;
  const record = { entity, payload: currentPayload };
  const unit = findDepthUnit(store, record);

  function formatValue(field: string, value: unknown): string {
    return REFERENCE_FIELDS.includes(field) && typeof value === "string"
      ? (findRecordTitle(store, value) ?? NO_VALUE)
      : formatFieldValue(field, value, unit);
  }

  return {
    ...getWording(conflict),
    title: describeRecord(store, record).title,
    scope: describeScope(store, record),
    changes: describeChanges(entity, ownPayload, currentPayload, formatValue),
  };
}
