import { getDistanceUnit, getStationExample } from "@rodbook/domain";
import { Field, IconButton, Input } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FormFieldProps } from "./form-field-props";
import type { StationInput } from "./station-input";

/** Edits a `StationInput`. It has a + button, because the number pads have no plus key. */
export function StationField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output, StationInput>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const { unit, text }: StationInput = value;
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        placeholder={`Such as ${getStationExample(unit)}`}
        suffix={getDistanceUnit(unit)}
        keyboardType="decimal-pad"
        value={text}
        onChangeText={(nextText) => onChange({ unit, text: nextText })}
        isInvalid={fieldState.invalid}
        trailing={
          <IconButton
            icon="plus"
            label={`${label}, type a plus sign`}
            onPress={() => onChange({ unit, text: text.includes("+") ? text : `${text || "0"}+` })}
          />
        }
      />
    </Field>
  );
}
