/** The colors of a drawing. The required ones have the names of the app's theme tokens. */
export interface DrawingPalette {
  /** The color behind the drawing, which paints no background of its own. */
  card: string;
  foreground: string;
  mutedForeground: string;
  border: string;
  primary: string;
  warning: string;
  /** Defaults to a brown that suits both the light and the dark theme. */
  ground?: string;
}

/** Grays only. Marking colors remain, each outlined and labeled for a black-and-white printer. */
export const PRINT_PALETTE: DrawingPalette = {
  card: "#FFFFFF",
  foreground: "#000000",
  mutedForeground: "#333333",
  border: "#D4D4D4",
  primary: "#000000",
  warning: "#000000",
  ground: "#808080",
};
