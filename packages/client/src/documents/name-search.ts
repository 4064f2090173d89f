import { normalizeSearchText } from "@rodbook/domain";

const NON_ASCII_PATTERN = /[^ -~]/;

/** `normalizeSearchText` with a fast path for ASCII, since a listing runs it on every name. */
export function foldName(name: string): string {
  return NON_ASCII_PATTERN.test(name) ? normalizeSearchText(name) : name.toLowerCase();
}

/** Returns the items whose name contains every word of `query`, ignoring case and diacritics. */
export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const words = normalizeSearchText(query).split(" ");
  return items.filter(({ name }) => {
    const foldedName = foldName(name);
    return words.every((word) => foldedName.includes(word));
  });
}
