import { readFileSync } from "node:fs";
import { join } from "node:path";

const themeCss = readFileSync(join(__dirname, "../theme.css"), "utf8");

/** Each text token with the background tokens that it is drawn on. */
const TEXT_BACKGROUNDS = {
  foreground: [
    "background",
    "card",
    "accent",
    "border",
    "destructive-tint",
    "warning-tint",
    "success-tint",
  ],
  "muted-foreground": ["background", "card", "accent"],
  primary: ["background", "card", "accent", "destructive-tint", "warning-tint", "success-tint"],
  "primary-foreground": ["primary", "destructive"],
  destructive: ["background", "card", "destructive-tint"],
  warning: ["background", "card", "accent", "warning-tint"],
  success: ["background", "card", "success-tint"],
};

/** Returns the WCAG relative luminance of a token. */
function getLuminance(theme, token) {
  const [, hex] = new RegExp(`@variant ${theme} {[^}]*--color-${token}: #(\\w{6});`).exec(themeCss);
  const [red, green, blue] = [...Buffer.from(hex, "hex")]
    .map((byte) => byte / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const tokenPairs = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each(["light", "dark"])("the %s theme", (theme) => {
  test.each(tokenPairs)("gives %s on %s a contrast of 7:1", (text, background) => {
    const luminances = [getLuminance(theme, text), getLuminance(theme, background)];

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(7);
  });
});
