import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";

/** For native headers, tabs and SVG text, which take no classes. */
export const FONT_FAMILIES = {
  heading: "Montserrat_600SemiBold",
  body: "SourceSans3_400Regular",
  bodySemibold: "SourceSans3_600SemiBold",
} as const;

/** Loads the bundled fonts. Returns true once text can render, with system fonts if loading failed. */
export function useThemeFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Montserrat_600SemiBold,
    SourceSans3_400Regular,
    SourceSans3_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
