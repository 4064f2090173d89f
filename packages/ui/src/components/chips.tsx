import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { ColorDot } from "./color-dot";
import { Icon } from "./icon";
import { Text } from "./text";

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  colorHex?: string;
}

/** Converts a map of values to labels into choices, in the map's order. */
export function listChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ChipProps {
  label: string;
  role: "radio" | "checkbox" | "button";
  isSelected?: boolean;
  colorHex?: string;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, colorHex, onPress }: ChipProps): ReactNode {
  const stateClasses = isSelected ? "border-primary bg-accent" : "border-card bg-card";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-12 max-w-full flex-row items-center gap-2 rounded-3xl border-2 px-3.5 py-1.5 active:opacity-70 ${stateClasses}`}
    >
      {colorHex ? <ColorDot colorHex={colorHex} /> : null}
      {role === "checkbox" && isSelected && <Icon name="check" color="primary" size={18} />}
      <Text variant="strong" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

export interface SingleChoiceProps<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          role="radio"
          label={choice.label}
          colorHex={choice.colorHex}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}
