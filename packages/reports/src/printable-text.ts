import { cleanText } from "@rodbook/domain";

const NON_ASCII_OR_CONTROL_PATTERN = /[^ -~]/;
/** Matches a surplus space, or any character but printable ASCII and the symbols in measurements. */
const IRREGULAR_LINE_PATTERN = /[^ -~′″−±]|^ | $| {2}/;
const UNPRINTABLE_PATTERN = /[^\t\n\r\u0020-\u007E\u00A0-\uFFFD]/g;

/**
 * Replaces noncharacters, and control characters other than tabs and line breaks, with spaces. XML
 * forbids most of them even when escaped, and a terminal would interpret them.
 */
export function toPrintableText(text: string): string {
  // Nearly every cell of a large export takes this path.
  if (!NON_ASCII_OR_CONTROL_PATTERN.test(text)) return text;
  return cleanText(text).replace(UNPRINTABLE_PATTERN, " ");
}

export function toSingleLine(text: string): string {
  if (!IRREGULAR_LINE_PATTERN.test(text)) return text;
  return toPrintableText(text).replace(/\s+/g, " ").trim();
}
