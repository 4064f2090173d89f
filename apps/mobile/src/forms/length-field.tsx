import type { LengthInput } from "@rodbook/domain";
import { Field, Input } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import type { FormFieldProps } from "./form-field-props";

/** Edits a `LengthInput`: two inputs for feet and inches, otherwise one. */
export function LengthField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output, LengthInput>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const input: LengthInput = value;
  const hasInches = input.unit === "ft_in";
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Input
            ref={ref}
            label={hasInches ? `${label}, feet` : label}
            suffix={hasInches ? "ft" : input.unit}
            keyboardType={hasInches ? "number-pad" : "decimal-pad"}
            value={input.primary}
            onChangeText={(primary) => onChange({ ...input, primary })}
            isInvalid={fieldState.invalid}
          />
        </View>
        {hasInches && (
          <View className="flex-1">
            <Input
              label={`${label}, inches`}
              suffix="in"
              keyboardType="decimal-pad"
              value={input.inches}
              onChangeText={(inches) => onChange({ ...input, inches })}
              isInvalid={fieldState.invalid}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
