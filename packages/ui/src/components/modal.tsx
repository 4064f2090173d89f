import { createModal } from "@gluestack-ui/core/modal/creator";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOverlayStackEntry } from "./overlay-stack";

function ModalRoot(props: ViewProps): ReactNode {
  const { isCovered } = useOverlayStackEntry();
  return <View {...props} collapsable={false} aria-hidden={isCovered} />;
}

/** An unstyled overlay. Unlike a native modal, it does not cover later sheets and toasts. */
export const Modal = createModal({
  Root: ModalRoot,
  Backdrop: Pressable,
  Content: View,
  Body: ScrollView,
  CloseButton: Pressable,
  Footer: View,
  Header: View,
});

/** Fills a `Modal`. It renders inside the portal, where the insets are the window's and not a tab's. */
export function FullScreenContent({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal.Content
      aria-label={label}
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 16 }}
    >
      {children}
    </Modal.Content>
  );
}
