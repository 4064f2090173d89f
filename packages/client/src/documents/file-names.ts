import { cleanText, MAX_NAME_LENGTH } from "@rodbook/domain";
import { strToU8 } from "fflate";
import sanitizeFilename from "sanitize-filename";

const FALLBACK_NAME = "Untitled";
/** Leaves room for a number and an extension within the common limit of 255 bytes. */
const MAX_DISK_STEM_BYTES = 230;
const EXTENSION_PATTERN = /\.(?=\d*[a-z])[a-z\d]{1,10}$/i;
/** These characters reverse the displayed text, which disguises the extension. */
const BIDI_CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;
/** Matches what is legal in a file name but breaks a `file://` URI or hides the file. */
const URI_UNSAFE_PATTERN = /^\.|[[\]{}#%^`]/g;

/** `extension` includes its dot, and is empty for names such as `README` and `Rev 1.2`. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const dotIndex = name.search(EXTENSION_PATTERN);
  return dotIndex > 0
    ? { stem: name.slice(0, dotIndex), extension: name.slice(dotIndex) }
    : { stem: name, extension: "" };
}

/** Returns `text` as one trimmed line in composed Unicode form. */
export function normalizeName(text: string): string {
  return cleanText(text)
    .replace(BIDI_CONTROL_PATTERN, "")
    .replace(/\s+/g, " ")
    .normalize("NFC")
    .trim();
}

/** Joins `stem` and `suffix`, truncating `stem` to keep within `MAX_NAME_LENGTH`. */
export function joinName(stem: string, suffix: string): string {
  return cleanText(stem.slice(0, MAX_NAME_LENGTH - suffix.length)) + suffix;
}

/** Returns a valid record name for any `sourceName`, keeping its extension. */
export function toRecordName(sourceName: string): string {
  const { stem, extension } = splitFileName(normalizeName(sourceName) || FALLBACK_NAME);
  return joinName(stem, extension);
}

/** Returns `name` as one path segment that iOS, Android and Windows accept. */
export function toDiskName(name: string): string {
  const { stem, extension } = splitFileName(normalizeName(name));
  const characters = [...stem.replace(URI_UNSAFE_PATTERN, "_")].slice(0, MAX_DISK_STEM_BYTES);
  while (strToU8(characters.join("")).length > MAX_DISK_STEM_BYTES) characters.pop();
  return sanitizeFilename(characters.join("") + extension, { replacement: "_" }) || FALLBACK_NAME;
}
