import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <Text variant="label" color="muted-foreground" className="px-1">
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" color="destructive" className="px-1">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text color="muted-foreground" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
