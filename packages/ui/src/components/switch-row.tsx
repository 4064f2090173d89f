import { createSwitch } from "@gluestack-ui/core/switch/creator";
import type { ReactNode } from "react";
import { Pressable, Switch as NativeSwitch, View } from "react-native";

import { useThemeColor } from "../theme/colors";
import { Text } from "./text";

const Switch = createSwitch({ Root: NativeSwitch });

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target; the switch only shows the state. */
export function SwitchRow({ title, description, value, onChange }: SwitchRowProps): ReactNode {
  const onColor = useThemeColor("primary");
  const offColor = useThemeColor("border");
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 bg-card px-4 py-2.5 active:bg-accent"
    >
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        {description ? <Text color="muted-foreground">{description}</Text> : null}
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch value={value} trackColor={{ true: onColor, false: offColor }} thumbColor="white" />
      </View>
    </Pressable>
  );
}
