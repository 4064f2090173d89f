import { Icon, Text } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useFormState, type Control, type FieldValues, type FormState } from "react-hook-form";
import { View } from "react-native";

// Takes the whole state, because react-hook-form mutates `errors` and a memoized call would miss it.
function findErrorMessage<Values extends FieldValues>({
  errors,
  defaultValues,
}: FormState<Values>): string | undefined {
  return Object.keys(defaultValues ?? {})
    .map((field) => errors[field]?.message)
    .find((message) => typeof message === "string");
}

/** Repeats a form's first error, in the order of its values: the field may be out of view. */
export function ErrorBanner<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const message = findErrorMessage(useFormState({ control }));
  if (!message) return null;
  return (
    <View className="flex-row items-center gap-2.5 bg-destructive-tint px-4 py-2.5">
      <Icon name="alert-circle-outline" color="destructive" size={22} />
      {/* The banner cannot scroll, so it must leave room for a field above the keyboard. */}
      <Text isDense numberOfLines={2} className="flex-1">{`Not saved. ${message}`}</Text>
    </View>
  );
}
