import { Icon, type IconName } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

export function IconTile({
  icon,
  isTinted = false,
}: {
  icon: IconName;
  isTinted?: boolean;
}): ReactNode {
  return (
    <View
      className={`size-10 items-center justify-center rounded-lg ${isTinted ? "bg-accent" : "bg-background"}`}
    >
      <Icon name={icon} color={isTinted ? "primary" : "muted-foreground"} />
    </View>
  );
}
