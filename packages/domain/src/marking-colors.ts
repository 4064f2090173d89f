import type { UtilityType } from "./records/site";

export interface MarkingColor {
  name: string;
  hex: string;
  meaning: string;
}

/** The APWA uniform color code for marking underground utilities. */
export const MARKING_COLORS = {
  red: { name: "Red", hex: "#E02020", meaning: "Electric" },
  yellow: { name: "Yellow", hex: "#FFD100", meaning: "Gas" },
  orange: { name: "Orange", hex: "#FF7900", meaning: "Telecom and fiber" },
  blue: { name: "Blue", hex: "#1668D9", meaning: "Water" },
  green: { name: "Green", hex: "#169B45", meaning: "Sewer and storm" },
  purple: { name: "Purple", hex: "#8E3FC7", meaning: "Reclaimed water" },
  pink: { name: "Pink", hex: "#FF5FA8", meaning: "Survey" },
  white: { name: "White", hex: "#FFFFFF", meaning: "Proposed excavation" },
} as const satisfies Record<string, MarkingColor>;

/** The color of anything that has no APWA color. */
export const UNMARKED_COLOR_HEX = "#85888E";

const UTILITY_COLORS: Partial<Record<UtilityType, MarkingColor>> = {
  gas: MARKING_COLORS.yellow,
  water: MARKING_COLORS.blue,
  sewer: MARKING_COLORS.green,
  electric: MARKING_COLORS.red,
  telecom: MARKING_COLORS.orange,
  fiber: MARKING_COLORS.orange,
  storm: MARKING_COLORS.green,
};

export function getUtilityColorHex(type: UtilityType): string {
  return UTILITY_COLORS[type]?.hex ?? UNMARKED_COLOR_HEX;
}

export function findMarkingColor(hex: string): MarkingColor | undefined {
  return Object.values(MARKING_COLORS).find((color) => color.hex === hex.toUpperCase());
}
