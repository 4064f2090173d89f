import { ChoiceChips, Field, type Choice } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FormFieldProps } from "./form-field-props";

/** An initial value that `choices` lacks, such as a newer app version's, gets a chip of its own. */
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
  const [initialValue] = useState<string | null>(field.value);
  const allChoices =
    initialValue && !choices.some(({ value }) => value === initialValue)
      ? [...choices, { value: initialValue, label: initialValue }]
      : choices;
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChoiceChips
        label={label}
        choices={allChoices}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
