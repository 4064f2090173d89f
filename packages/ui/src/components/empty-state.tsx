import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description: string;
  /** The action buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-12">
      <View className="mb-2 size-20 items-center justify-center rounded-3xl bg-accent">
        <Icon name={icon} color="primary" size={40} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted-foreground" className="text-center">
        {description}
      </Text>
      {children ? <View className="mt-4 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}
