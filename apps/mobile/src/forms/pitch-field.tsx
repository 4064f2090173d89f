import { Field } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FormFieldProps } from "./form-field-props";
import { SignedNumberInput } from "./signed-number-input";

export function PitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output, string>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <SignedNumberInput
        ref={ref}
        label={label}
        suffix="%"
        value={value}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
