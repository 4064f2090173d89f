import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";

/** The id of the selected rod, or else of the newest. */
export const HighlightedRodContext = createContext<string | undefined>(undefined);

/** The tint behind a row. It reads a context, so that moving the tint does not render the rows. */
export function RodHighlight({ rodId }: { rodId: string }): ReactNode {
  const isHighlighted = use(HighlightedRodContext) === rodId;
  return isHighlighted && <View testID="rod-highlight" className="absolute inset-0 bg-accent" />;
}
