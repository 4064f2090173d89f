import { listFieldChanges } from "@rodbook/client/history";
import type { RecordPayload } from "@rodbook/domain";

import { getFieldLabel } from "../records/field-labels";

export interface ChangeDescription {
  label: string;
  oldText: string;
  newText: string;
}

/** Returns the user-facing fields that differ. With no `oldPayload`, those are the ones that are set. */
export function describeChanges(
  entity: string,
  oldPayload: RecordPayload | null,
  newPayload: RecordPayload,
  formatValue: (field: string, value: unknown) => string,
): ChangeDescription[] {
  const { id, updatedAt, deleted } = newPayload;
  return listFieldChanges(entity, oldPayload ?? { id, updatedAt, deleted }, newPayload).flatMap(
    ({ field, oldValue, newValue }) => {
      const label = getFieldLabel(field);
      if (!label) return [];
      return {
        label,
        oldText: formatValue(field, oldValue),
        newText: formatValue(field, newValue),
      };
    },
  );
}
