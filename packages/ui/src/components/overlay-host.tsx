import { OverlayProvider } from "@gluestack-ui/core/overlay/creator";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ToastProvider } from "./toast";

/** Renders sheets and toasts above `children`. A sheet reads only the contexts above this host. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1">
      <ToastProvider>
        <OverlayProvider>{children}</OverlayProvider>
      </ToastProvider>
    </View>
  );
}
