import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface FieldGroupProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** Groups related fields of a long form under a heading. */
export function FieldGroup({ title, description, children }: FieldGroupProps): ReactNode {
  return (
    <View className="gap-3 pt-4">
      <View className="px-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {description ? <Text color="muted-foreground">{description}</Text> : null}
      </View>
      {children}
    </View>
  );
}
