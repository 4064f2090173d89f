import { splitIntoChunks, sumBy } from "../../collections";
import { renderDrawingSvg, type Drawing } from "../../drawings";
import { toSingleLine } from "../../printable-text";
import type { Block } from "./page";
import { renderLines, TEXT_STYLES, wrapParagraph, wrapText, type TextStyleName } from "./text";

export const COLUMN_GAP_PX = 16;
/** Long text is cut into blocks of this many lines, between which a page can break. */
const LINES_PER_BLOCK = 3;

export interface Cell extends Block {
  widthPx: number;
  isRightAligned?: boolean;
}

export interface RowOptions {
  paddingTopPx?: number;
  paddingBottomPx?: number;
  /** A line under the row. */
  rule?: "light" | "dark";
  /** Widens the gaps between the cells until they span the row. */
  isJustified?: boolean;
}

export function createSpacer(heightPx: number): Block {
  return { html: `<div style="height:${heightPx}px"></div>`, heightPx };
}

function createLinesBlock(lines: readonly string[], style: TextStyleName): Block {
  return {
    html: renderLines(lines, style),
    heightPx: lines.length * TEXT_STYLES[style].lineHeightPx,
  };
}

/** Wraps a name or other short `text` into one cell; its line breaks become spaces. */
export function createTextCell(text: string, style: TextStyleName, widthPx: number): Cell {
  const { html, heightPx } = createLinesBlock(
    wrapParagraph(toSingleLine(text), style, widthPx),
    style,
  );
  return { html, heightPx, widthPx };
}

/** Wraps `text` of any length into blocks that can continue on later pages. */
export function createParagraph(text: string, style: TextStyleName, widthPx: number): Block[] {
  const lineGroups = splitIntoChunks(wrapText(text, style, widthPx), LINES_PER_BLOCK);
  return lineGroups.map((lines) => createLinesBlock(lines, style));
}

/** Joins `blocks` vertically into one, which no page break divides. */
export function stackBlocks(blocks: readonly Block[]): Block {
  return {
    html: blocks.map(({ html }) => html).join(""),
    heightPx: sumBy(blocks, ({ heightPx }) => heightPx),
  };
}

/** Joins `cells` horizontally, `COLUMN_GAP_PX` apart. */
export function createRow(cells: readonly Cell[], options: RowOptions = {}): Block {
  const { paddingTopPx = 0, paddingBottomPx = 0, rule = "none", isJustified } = options;
  let cellsHtml = "";
  let maxCellHeightPx = 0;
  for (const { html, widthPx, heightPx, isRightAligned } of cells) {
    cellsHtml += `<div style="width:${widthPx}px${isRightAligned ? ";text-align:right" : ""}">${html}</div>`;
    maxCellHeightPx = Math.max(maxCellHeightPx, heightPx);
  }
  const heightPx = paddingTopPx + maxCellHeightPx + paddingBottomPx;
  const className = `row rule-${rule}${isJustified ? " justified" : ""}`;
  const style = `height:${heightPx}px;padding-top:${paddingTopPx}px`;
  return {
    html: `<div class="${className}" style="${style}">${cellsHtml}</div>\n`,
    heightPx,
  };
}

/** Returns the width of each of `columnCount` equal cells in a row of `widthPx`. */
export function computeColumnWidthPx(widthPx: number, columnCount: number): number {
  return Math.floor((widthPx - COLUMN_GAP_PX * (columnCount - 1)) / columnCount);
}

export function createDrawingBlock(drawing: Drawing): Block {
  return { html: renderDrawingSvg(drawing), heightPx: drawing.height };
}

/** Attaches small print to the last of `blocks`, so that it is never alone on a page. */
export function appendFootnote(blocks: readonly Block[], text: string, widthPx: number): Block[] {
  const lastBlock = blocks.at(-1);
  if (!lastBlock || text === "") return [...blocks];
  const footnote = createRow([createTextCell(text, "label", widthPx)], { paddingTopPx: 4 });
  return [...blocks.slice(0, -1), stackBlocks([lastBlock, footnote])];
}
