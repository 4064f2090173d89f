import { Chip, Field, Input, type InputProps } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import type { FormFieldProps } from "./form-field-props";
import { selectSuggestions } from "./suggestions";

interface TextFieldProps extends InputProps {
  /** Values to offer as chips, best first. Blank and repeated ones are dropped. */
  suggestions?: readonly string[];
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suggestions,
  ...inputProps
}: FormFieldProps<Values, Output, string> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const shownSuggestions = suggestions ? selectSuggestions(suggestions, value) : [];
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
      {shownSuggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {shownSuggestions.map((text) => (
            <Chip key={text} role="button" label={text} onPress={() => onChange(text)} />
          ))}
        </View>
      )}
    </Field>
  );
}
