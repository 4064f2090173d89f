import { Field, Input, type InputProps } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FormFieldProps } from "./form-field-props";

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FormFieldProps<Values, Output, string> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
