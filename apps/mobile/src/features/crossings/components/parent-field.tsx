import { ChoiceChips, Field, type Choice } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";

import type { CrossingFormOutput, CrossingFormValues } from "../crossing-form";

interface ParentFieldProps {
  control: Control<CrossingFormValues, unknown, CrossingFormOutput>;
  name: "boreLogId" | "utilityId";
  label: string;
  choices: readonly Choice<string>[];
}

/** Unlike `ChoiceField`, adds no chip for an unknown value: a draft can name a deleted record. */
export function ParentField({ control, name, label, choices }: ParentFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <ChoiceChips label={label} choices={choices} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
