import { createModal } from "@gluestack-ui/core/modal/creator";
import { Pressable, ScrollView, View } from "react-native";

/** An unstyled overlay. Unlike a native modal, it does not cover later sheets and toasts. */
export const Modal = createModal({
  Root: View,
  Backdrop: Pressable,
  Content: View,
  Body: ScrollView,
  CloseButton: Pressable,
  Footer: View,
  Header: View,
});
