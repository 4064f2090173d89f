import { DEPTH_UNIT_LABELS, formatLength } from "@rodbook/domain";
import { listChoices } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";

import { ChoiceField } from "../../../forms/choice-field";
import { TextField } from "../../../forms/text-field";
import type { ProjectFormOutput, ProjectFormValues } from "../project-form";

const EXAMPLE_DEPTH_IN = 54;

export function ProjectFields({
  control,
}: {
  control: Control<ProjectFormValues, unknown, ProjectFormOutput>;
}): ReactNode {
  const depthUnit = useWatch({ control, name: "depthUnit" });
  return (
    <>
      <TextField control={control} name="name" label="Project name" autoCapitalize="words" />
      <TextField
        control={control}
        name="jobNumber"
        label="Job number"
        placeholder="Optional"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="client"
        label="Client"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="depthUnit"
        label="Depth unit"
        choices={listChoices(DEPTH_UNIT_LABELS)}
        hint={`Depths read like ${formatLength(EXAMPLE_DEPTH_IN, depthUnit)}. Changing the unit never changes a saved reading.`}
      />
    </>
  );
}
