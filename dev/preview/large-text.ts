import { addToggleControl } from "./controls";

const LARGE_FONT_SCALE = 2;

/** Scales the theme's text sizes, as a phone's font size setting does. Browsers have no such setting. */
export function addLargeTextControl(): void {
  addToggleControl("Large text", (isChecked) => {
    document.documentElement.style.setProperty(
      "--font-scale",
      String(isChecked ? LARGE_FONT_SCALE : 1),
    );
  });
}
