import type { DepthUnit } from "@rodbook/domain";

export const PAGE_MARGIN_PX = 48;
const FOOTER_MARGIN_PX = 32;
const PIXELS_PER_POINT = 96 / 72;

/** Points are whole numbers, which expo-print requires on Android. */
export interface PageFormat {
  widthPt: number;
  heightPt: number;
  /** The area inside the margins. */
  contentWidthPx: number;
  contentHeightPx: number;
}

function createPageFormat(widthPt: number, heightPt: number): PageFormat {
  return {
    widthPt,
    heightPt,
    contentWidthPx: Math.floor(widthPt * PIXELS_PER_POINT) - 2 * PAGE_MARGIN_PX,
    contentHeightPx: Math.floor(heightPt * PIXELS_PER_POINT) - PAGE_MARGIN_PX - FOOTER_MARGIN_PX,
  };
}

const LETTER = createPageFormat(612, 792);
const A4 = createPageFormat(595, 842);

export function getPageFormat(unit: DepthUnit): PageFormat {
  return unit === "m" ? A4 : LETTER;
}

/** Markup of a known height. A page breaks only between blocks. */
export interface Block {
  html: string;
  heightPx: number;
}

/** A section with no blocks is omitted. `title` and `header` repeat on each page that it spans. */
export interface Section {
  title?: string;
  header?: Block;
  blocks: Block[];
  /** The section starts on the next page unless this much of it, or all of it, fits on the current one. */
  minOpeningHeightPx?: number;
  /** Takes the previous section's last blocks along, so that it never opens a page. It must fit on one. */
  isKeptWithPrevious?: boolean;
}

/** Sections that start on a new page and share a footer. */
export interface Chapter {
  footerText: string;
  sections: Section[];
}
