import Mustache from "mustache";

import { toPrintableText } from "../../printable-text";
import { estimateWidthEm } from "../../text-width";

const BOLD_WIDTH_RATIO = 1.08;
/** Matches a character with the combining marks and joined emoji that must stay on its line. */
const GRAPHEME_PATTERN = /.(?:\p{M}|\u200D.)*/gu;

export const TEXT_STYLES = {
  title: { fontSizePx: 24, lineHeightPx: 30, isBold: true },
  total: { fontSizePx: 17, lineHeightPx: 22, isBold: true },
  heading: { fontSizePx: 14, lineHeightPx: 18, isBold: true },
  body: { fontSizePx: 12, lineHeightPx: 15, isBold: false },
  strong: { fontSizePx: 12, lineHeightPx: 15, isBold: true },
  label: { fontSizePx: 10, lineHeightPx: 13, isBold: false },
} as const;
export type TextStyleName = keyof typeof TEXT_STYLES;

export function estimateWidthPx(text: string, style: TextStyleName): number {
  const { fontSizePx, isBold } = TEXT_STYLES[style];
  return estimateWidthEm(text) * fontSizePx * (isBold ? BOLD_WIDTH_RATIO : 1);
}

/** Wraps printable text that has no line breaks. */
export function wrapParagraph(paragraph: string, style: TextStyleName, widthPx: number): string[] {
  if (estimateWidthPx(paragraph, style) <= widthPx) return [paragraph];

  const fragments = (paragraph.trimEnd().match(/ *[^ ]+/g) ?? []).flatMap((word) =>
    estimateWidthPx(word, style) <= widthPx ? [word] : (word.match(GRAPHEME_PATTERN) ?? []),
  );
  const lines = [""];
  let lineWidthPx = 0;
  for (const fragment of fragments) {
    lineWidthPx += estimateWidthPx(fragment, style);
    if (lineWidthPx <= widthPx) {
      lines[lines.length - 1] += fragment;
    } else {
      lines.push(fragment.trimStart());
      lineWidthPx = estimateWidthPx(fragment.trimStart(), style);
    }
  }
  return lines;
}

/** Breaks `text` into lines that fit `widthPx`, inside a word only if it is wider than a line. */
export function wrapText(text: string, style: TextStyleName, widthPx: number): string[] {
  return toPrintableText(text)
    .replaceAll("\t", " ")
    .trim()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap((paragraph) => wrapParagraph(paragraph, style, widthPx));
}

/** Returns escaped markup that the browser does not wrap again. */
export function renderLines(lines: readonly string[], style: TextStyleName): string {
  return `<p class="${style}">${Mustache.escape(lines.join("\n"))}</p>`;
}
