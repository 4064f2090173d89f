import { ChoiceChips, Field, type Choice } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FormFieldProps } from "./form-field-props";

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  choices,
}: FormFieldProps<Values, Output, string | null> & {
  choices: readonly Choice<string>[];
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChoiceChips label={label} choices={choices} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
