import { cleanText } from "@rodbook/domain";

/** `JSON.stringify` escapes NUL and unpaired surrogates, and writes paired surrogates as they are. */
const UNCLEAN_JSON_PATTERN = /\\u0000|\\ud[89a-f]|"__proto__"/;

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Recurses at most `maxDepth` levels, so it is safe on input of any depth. */
export function isNestedDeeperThan(value: unknown, maxDepth: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  if (maxDepth === 0) return true;
  return Object.values(value).some((child) => isNestedDeeperThan(child, maxDepth - 1));
}

/** Returns false if `cleanJsonValue` would not change the value that was serialized as `json`. */
export function mayNeedCleaning(json: string): boolean {
  return UNCLEAN_JSON_PATTERN.test(json);
}

/** Returns a copy of `value` with `cleanText` applied to keys and strings, and no `__proto__` keys. */
export function cleanJsonValue(value: unknown): unknown {
  if (typeof value === "string") return cleanText(value);
  if (Array.isArray(value)) return value.map(cleanJsonValue);
  if (!isJsonObject(value)) return value;

  const cleanedObject: Record<string, unknown> = {};
  for (const [key, child] of Object.entries(value)) {
    const cleanedKey = cleanText(key);
    const isDuplicateKey = cleanedKey !== key && Object.hasOwn(value, cleanedKey);
    if (cleanedKey !== "__proto__" && !isDuplicateKey) {
      cleanedObject[cleanedKey] = cleanJsonValue(child);
    }
  }
  return cleanedObject;
}
