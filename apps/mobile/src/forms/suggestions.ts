import { matchesSearchQuery, normalizeSearchText } from "@rodbook/domain";

const MAX_SUGGESTION_COUNT = 5;

/** Drops blank texts, and keeps the first of those that differ only in case, accents or spacing. */
export function listDistinctTexts(texts: readonly string[]): string[] {
  const textsByKey = new Map<string, string>();
  for (const text of texts) {
    const key = normalizeSearchText(text);
    if (key !== "" && !textsByKey.has(key)) textsByKey.set(key, text);
  }
  return [...textsByKey.values()];
}

/** Returns the first few `candidates` that match `typedText` without being equal to it. */
export function selectSuggestions(candidates: readonly string[], typedText: string): string[] {
  return listDistinctTexts(candidates)
    .filter((text) => text !== typedText.trim() && matchesSearchQuery(text, typedText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
