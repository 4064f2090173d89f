import { SwitchRow } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FormFieldProps } from "./form-field-props";

/** A row for a `RowGroup`. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output, boolean>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <SwitchRow title={label} description={hint} value={field.value} onChange={field.onChange} />
  );
}
