import { FieldGroup } from "@rodbook/ui";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { LengthField } from "../../../forms/length-field";
import { TextField } from "../../../forms/text-field";
import type { ProjectFormOutput, ProjectFormValues } from "../project-form";

export function LimitFields({
  control,
}: {
  control: Control<ProjectFormValues, unknown, ProjectFormOutput>;
}): ReactNode {
  return (
    <FieldGroup
      title="Permit and limits"
      description="Optional. A reading outside a limit is marked, and still saved."
    >
      <TextField
        control={control}
        name="permitNumber"
        label="Permit number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <LengthField
        control={control}
        name="minDepthIn"
        label="Minimum depth"
        hint="Not applied to the entry and exit runs."
      />
      <TextField
        control={control}
        name="maxPitchChangePct"
        label="Maximum pitch change per rod"
        suffix="%"
        keyboardType="decimal-pad"
      />
      <LengthField
        control={control}
        name="minClearanceIn"
        label="Minimum clearance"
        hint="From the edge of the hole to the edge of a utility."
      />
    </FieldGroup>
  );
}
