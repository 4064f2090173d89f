import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/**
 * Returns the padding that keeps the end of a scroll view's content clear of the system's bars.
 * On iOS, `contentInsetAdjustmentBehavior="automatic"` already adds that inset.
 */
export function useScrollBottomInset(): number {
  const insets = useSafeAreaInsets();
  return Platform.OS === "ios" ? 0 : insets.bottom;
}
