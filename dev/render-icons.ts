import { join } from "node:path";

import { launchChromium } from "./chromium";

const OUTPUT_DIRECTORY = join(__dirname, "../apps/mobile/assets");
const SIZE_PX = 1024;
const BLUE = "#1B4798";
const LIGHT_BLUE = "#A3C2FF";
const GAS_YELLOW = "#FFD100";

interface IconStyle {
  color: string;
  utilityColor?: string;
  /** Omitted for a transparent background. */
  backgroundColor?: string;
  cornerRadius?: number;
  scale?: number;
}

/** Android masks an adaptive icon down to its central 61%. */
const ADAPTIVE_SCALE = 0.66;

const ICON_STYLES: Record<string, IconStyle> = {
  icon: { color: "white", backgroundColor: BLUE },
  "icon-dark": { color: LIGHT_BLUE },
  "icon-tinted": { color: "white", utilityColor: "white", backgroundColor: "black" },
  "adaptive-foreground": { color: "white", scale: ADAPTIVE_SCALE },
  "adaptive-monochrome": { color: "white", utilityColor: "white", scale: ADAPTIVE_SCALE },
  logo: { color: "white", backgroundColor: BLUE, cornerRadius: 240 },
};

/** The mark is a string of rods that passes under a utility. */
function buildIconSvg({
  color,
  utilityColor = GAS_YELLOW,
  backgroundColor = "none",
  cornerRadius = 0,
  scale = 1,
}: IconStyle): string {
  return `
    <svg viewBox="0 0 1024 1024" style="position: fixed; inset: 0">
      <rect width="1024" height="1024" rx="${cornerRadius}" fill="${backgroundColor}" />
      <g transform="scale(${scale})" transform-origin="512 512" fill="${color}">
        <path d="M170 330 H854" stroke="${color}" stroke-width="44" stroke-linecap="round" />
        <path d="M236 384 C290 570 410 672 600 672 H730" fill="none" stroke="${color}"
          stroke-width="76" pathLength="100" stroke-dasharray="22 3" />
        <path d="M730 606 L876 672 L730 738 Z" stroke="${color}" stroke-width="16"
          stroke-linejoin="round" />
        <circle cx="610" cy="490" r="66" fill="${utilityColor}" />
      </g>
    </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [name, style] of Object.entries(ICON_STYLES)) {
    await page.setContent(buildIconSvg(style));
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
