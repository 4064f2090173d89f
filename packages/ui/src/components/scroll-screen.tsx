import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useScrollBottomInset } from "./use-scroll-bottom-inset";

/** Leaves room between the focused field and the keyboard for the field's error. */
const KEYBOARD_OFFSET = 72;

/** A scrolling page that keeps the focused field above the keyboard. */
export function ScrollScreen({ children }: { children: ReactNode }): ReactNode {
  const bottomInset = useScrollBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentInsetAdjustmentBehavior="automatic"
    >
      <View className="gap-3 px-4 pt-1" style={{ paddingBottom: bottomInset + 24 }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
