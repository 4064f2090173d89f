import type { ReactNode } from "react";
import { View } from "react-native";

/** A color swatch. It carries no meaning alone, so always show it beside a label. */
export function ColorDot({ colorHex }: { colorHex: string }): ReactNode {
  return (
    <View
      className="size-4 rounded-full border border-black/25"
      style={{ backgroundColor: colorHex }}
    />
  );
}
