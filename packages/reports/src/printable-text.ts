import { cleanText } from "@rodbook/domain";

const UNPRINTABLE_PATTERN = /[^\t\n\r\u0020-\u007E\u00A0-\uFFFD]/g;

/**
 * Replaces noncharacters, and control characters other than tabs and line breaks, with spaces. XML
 * forbids most of them even when escaped, and a terminal would interpret them.
 */
export function toPrintableText(text: string): string {
  return cleanText(text).replace(UNPRINTABLE_PATTERN, " ");
}

export function toSingleLine(text: string): string {
  return toPrintableText(text).replace(/\s+/g, " ").trim();
}
