import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { SingleChoiceProps } from "./chips";
import { Text } from "./text";

export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-border p-0.5">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            className={`min-h-12 flex-1 items-center justify-center rounded-[10px] px-1 active:opacity-70 ${isSelected ? "bg-card" : ""}`}
          >
            <Text
              variant="heading"
              color={isSelected ? "primary" : "foreground"}
              numberOfLines={1}
              isDense
            >
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
