import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

/** The props of a field that edits the form value `name`, whose type is `Value`. */
export interface FormFieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}
