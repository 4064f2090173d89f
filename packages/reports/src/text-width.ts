/** Upper bounds, in em, for Helvetica, Arial, Roboto and their fallback fonts. The first match applies. */
const WIDTH_CLASSES: readonly [pattern: RegExp, widthEm: number][] = [
  // Combining marks, joiners and the second half of a surrogate pair.
  [/[\u0300-\u036F\u200B-\u200F\uFE0F\uDC00-\uDFFF]/, 0],
  [/[ .,:;!'’′·|ijlI]/, 0.28],
  [/[frt()[\]"″-]/, 0.35],
  [/[mw%]/, 0.88],
  [/[MW@ÆæŒœ¼-¾]/, 1],
  [/[A-Z&#~À-Þ]/, 0.76],
  [/[!-ÿ−–]/, 0.57],
  // Extended Latin, Greek, Cyrillic, Hebrew and Arabic.
  [/[\u0100-\u08FF]/, 0.8],
  // Symbols and emoji.
  [/[\u2600-\u2BFF\uD800-\uDBFF]/, 1.4],
];
const DEFAULT_WIDTH_EM = 1.05;

const characterWidthsEm = new Map<number, number>();

function getCharacterWidthEm(codeUnit: number): number {
  let widthEm = characterWidthsEm.get(codeUnit);
  if (widthEm === undefined) {
    const character = String.fromCharCode(codeUnit);
    widthEm = WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
    characterWidthsEm.set(codeUnit, widthEm);
  }
  return widthEm;
}

/** Estimates the width of one line of `text`, erring wide: pure code has no font metrics. */
export function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (let index = 0; index < text.length; index++) {
    widthEm += getCharacterWidthEm(text.charCodeAt(index));
  }
  return widthEm;
}
