import { joinName, splitFileName } from "./file-names";
import { foldName } from "./name-search";

const SORTED_DIGIT_COUNT = 12;

interface NamedItem {
  id: string;
  name: string;
}

/** Returns `plan (2).pdf` for `plan.pdf` and 2. */
function numberName(name: string, copyNumber: number): string {
  const { stem, extension } = splitFileName(name);
  return copyNumber === 1 ? name : joinName(stem, ` (${copyNumber})${extension}`);
}

/** The names in one list. Names that differ only in letter case count as equal. */
export class NameSet {
  /** Maps each name to the last number tried for it, so that n equal names cost O(n). */
  private readonly copyNumbersByKey = new Map<string, number>();

  constructor(names: readonly string[] = []) {
    for (const name of names) this.addName(name);
  }

  /** Returns false if `name` is already taken. */
  addName(name: string): boolean {
    const key = name.toLowerCase();
    if (this.copyNumbersByKey.has(key)) return false;
    this.copyNumbersByKey.set(key, 1);
    return true;
  }

  /** Adds and returns `name`, with the lowest free number if it is taken. */
  addUniqueName(name: string): string {
    const key = name.toLowerCase();
    let copyNumber = this.copyNumbersByKey.get(key) ?? 1;
    while (!this.addName(numberName(name, copyNumber))) copyNumber += 1;
    this.copyNumbersByKey.set(key, copyNumber);
    return numberName(name, copyNumber);
  }
}

/** Returns `name`, numbered if one of `siblings` other than `ownId` has it. */
export function findUniqueName(
  name: string,
  siblings: readonly NamedItem[],
  ownId?: string,
): string {
  const otherNames = siblings.filter(({ id }) => id !== ownId).map((sibling) => sibling.name);
  return new NameSet(otherNames).addUniqueName(name);
}

function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Sorts `Sheet 2` before `Sheet 10`. It avoids `localeCompare`, a platform call on Hermes. */
export function sortByName<Item extends NamedItem>(items: readonly Item[]): Item[] {
  const padDigits = (digits: string): string => digits.padStart(SORTED_DIGIT_COUNT, "0");
  return items
    .map((item) => ({
      item,
      sortKey: foldName(splitFileName(item.name).stem).replace(/\d+/g, padDigits),
    }))
    .sort(
      (left, right) =>
        compareText(left.sortKey, right.sortKey) || compareText(left.item.id, right.item.id),
    )
    .map(({ item }) => item);
}

/**
 * Returns `items` sorted, with a number on each name that a merge has duplicated. The lowest id
 * keeps the plain name, so every device shows the same names without a write.
 */
export function sortWithUniqueNames<Item extends NamedItem>(
  items: readonly Item[],
  reservedNames: readonly string[] = [],
): Item[] {
  const names = new NameSet(reservedNames);
  const uniqueItems: Item[] = [];
  const duplicateItems: Item[] = [];
  for (const item of sortByName(items)) {
    if (names.addName(item.name)) uniqueItems.push(item);
    else duplicateItems.push(item);
  }
  if (duplicateItems.length === 0) return uniqueItems;
  return sortByName([
    ...uniqueItems,
    ...duplicateItems.map((item) => ({ ...item, name: names.addUniqueName(item.name) })),
  ]);
}
