// A surrogate pair matches first, so the second alternative sees unpaired surrogates only.
const PAIR_OR_INVALID_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Removes NUL characters and unpaired surrogates, which PostgreSQL's `jsonb` cannot store. */
export function cleanText(text: string): string {
  return text.replace(PAIR_OR_INVALID_PATTERN, "$1");
}

/** Returns `text` in lower case, without diacritics and with single spaces, for comparison. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns whether every word of `query` occurs in `text`, ignoring letter case and diacritics. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(" ")
    .every((word) => normalizedText.includes(word));
}
