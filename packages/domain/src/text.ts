// With the `u` flag, the surrogate range matches unpaired surrogates only.
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Removes NUL characters and unpaired surrogates, which PostgreSQL's `jsonb` cannot store. */
export function cleanText(text: string): string {
  return text.replace(UNPAIRED_SURROGATE_PATTERN, "").replaceAll("\0", "");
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
