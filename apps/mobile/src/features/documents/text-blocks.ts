const MAX_BLOCK_LENGTH = 2_000;
const BLOCK_PATTERN = new RegExp(`[^]{1,${MAX_BLOCK_LENGTH}}[\\uDC00-\\uDFFF]?`, "g");

/** Returns the lines of `text`. A very long line becomes several, never split inside a character. */
export function splitTextBlocks(text: string): string[] {
  return text.split(/\r\n|\r|\n/).flatMap((line) => line.match(BLOCK_PATTERN) ?? [""]);
}
