import { OverlayProvider } from "@gluestack-ui/core/overlay/creator";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { OverlayStackContext } from "./overlay-stack";
import { ToastProvider } from "./toast";

/**
 * Renders overlays and toasts above `children`, which an open overlay hides from screen readers.
 * An overlay reads only the contexts above this host.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<readonly string[]>([]);
  return (
    <View className="flex-1">
      <ToastProvider>
        <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
          <OverlayProvider>
            {/* A collapsable view would reparent its native children when aria-hidden changes. */}
            <View collapsable={false} aria-hidden={overlayIds.length > 0} className="flex-1">
              {children}
            </View>
          </OverlayProvider>
        </OverlayStackContext>
      </ToastProvider>
    </View>
  );
}
