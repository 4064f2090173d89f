import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

/** Sets the native header's title. `children` are its trailing buttons. */
export function ScreenHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  const renderButtons = (): ReactNode => <View className="flex-row items-center">{children}</View>;
  return <Stack.Screen options={{ title, headerRight: children ? renderButtons : undefined }} />;
}
