import { Field } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { useServices } from "../state/app-context";
import type { FormFieldProps } from "./form-field-props";

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output, string>): ReactNode {
  const { DateTimeField } = useServices();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <DateTimeField mode="date" label={label} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
