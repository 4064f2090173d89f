import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Leaves room between the focused field and the keyboard for the field's error. */
const KEYBOARD_OFFSET = 72;

/** A scrolling page that keeps the focused field above the keyboard. */
export function ScrollScreen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentInsetAdjustmentBehavior="automatic"
    >
      <View className="gap-3 px-4 pt-1" style={{ paddingBottom: insets.bottom + 24 }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
