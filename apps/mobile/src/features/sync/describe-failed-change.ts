import type { AccountStore, FailedChange } from "@rodbook/client";
import { FILE_DAMAGED_CODE } from "@rodbook/client/media";
import {
  DEFAULT_DEPTH_UNIT,
  DEPTH_RANGE,
  describeLengthRange,
  PITCH_RANGE_MESSAGE,
} from "@rodbook/domain";

import { getFieldLabel } from "../records/field-labels";

/** Returns why `change` was not sent, in the user's words. */
export function describeFailureReason(store: AccountStore, change: FailedChange): string {
  if (change.rejectionCode === null)
    return "It hasn't reached the office yet. Rodbook keeps trying.";
  if (change.rejectionCode === "forbidden") {
    return "You don't have access to this project. Ask your administrator to assign you to it.";
  }
  if (change.rejectionCode === FILE_DAMAGED_CODE) {
    return "Its file is missing or damaged on this phone, so it can't be sent. Add it again.";
  }
  if (change.rejectedField === "depthIn") {
    const project = store.records.getRecord("project", String(change.payload.projectId));
    return describeLengthRange(DEPTH_RANGE, project?.depthUnit ?? DEFAULT_DEPTH_UNIT);
  }
  if (change.rejectedField === "pitchPct") return PITCH_RANGE_MESSAGE;

  const fieldLabel = getFieldLabel(change.rejectedField ?? "");
  return `The office server didn't accept ${fieldLabel ? `this entry: ${fieldLabel}` : "this change"}.`;
}
