import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The height that the header, segments, notices, two rows, GPS button and full keypad need. */
const MIN_FULL_LAYOUT_HEIGHT = 745;

export function useIsShortScreen(): boolean {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < MIN_FULL_LAYOUT_HEIGHT;
}
