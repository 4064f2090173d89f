import type { DepthUnit } from "@rodbook/domain";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import {
  listReadingFields,
  type ReadingError,
  type ReadingField,
  type ReadingInput,
} from "../reading-input";
import { DenseText } from "./dense-text";

const PRIMARY_FIELD_LABELS: Record<DepthUnit, string> = {
  ft_in: "Feet",
  in: "Depth (in)",
  ft: "Depth (ft)",
  m: "Depth (m)",
};

interface ReadingFieldsProps {
  input: ReadingInput;
  error: ReadingError | null;
  onFocusField: (field: ReadingField) => void;
}

function ReadingFieldBox({
  field,
  input,
  error,
  onFocusField,
}: ReadingFieldsProps & { field: ReadingField }): ReactNode {
  const label = { primary: PRIMARY_FIELD_LABELS[input.unit], inches: "Inches", pitch: "Pitch %" }[
    field
  ];
  const text = field === "pitch" && Number(input.pitch) > 0 ? `+${input.pitch}` : input[field];
  const isActive = field === input.activeField;
  const isTextSelected = isActive && input.replacementPrefix !== null && /\d/.test(text);
  const isInvalid = error?.quantity === (field === "pitch" ? "pitch" : "depth");
  const focusBorderClass = isActive ? "border-primary" : "border-border";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text || "Blank"}
      aria-selected={isActive}
      onPress={() => onFocusField(field)}
      className={`flex-1 items-start rounded-lg border-2 px-2.5 py-0.5 active:bg-accent ${isInvalid ? "border-destructive" : focusBorderClass}`}
    >
      <DenseText
        color={isActive ? "primary" : "muted-foreground"}
        numberOfLines={1}
        className="text-sm"
      >
        {label}
      </DenseText>
      <DenseText
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={`min-h-8 text-2xl ${isTextSelected ? "bg-accent" : ""}`}
      >
        {text}
      </DenseText>
    </Pressable>
  );
}

export function ReadingFields(props: ReadingFieldsProps): ReactNode {
  const { input, error } = props;
  return (
    <View>
      <View className="flex-row gap-1.5">
        {listReadingFields(input.unit).map((field) => (
          <ReadingFieldBox key={field} field={field} {...props} />
        ))}
      </View>
      {error && (
        <DenseText
          role="alert"
          aria-live="polite"
          variant="strong"
          color="destructive"
          className={`text-sm ${error.quantity === "pitch" ? "text-right" : ""}`}
        >
          {error.message}
        </DenseText>
      )}
    </View>
  );
}
