import { Text, type TextProps } from "@rodbook/ui";
import type { ReactNode } from "react";

/** The table and the keypad share one screen that does not scroll, so their text scales less. */
export function DenseText(props: TextProps): ReactNode {
  return <Text isDense {...props} />;
}
