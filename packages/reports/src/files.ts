import { strToU8 } from "fflate";
import sanitizeFilename from "sanitize-filename";

import { toSingleLine } from "./printable-text";

/** Three parts of this size, with separators and an extension, fit the common limit of 255 bytes. */
const MAX_NAME_PART_BYTES = 72;

const MIME_TYPES = {
  csv: "text/csv",
  geojson: "application/geo+json",
  kml: "application/vnd.google-earth.kml+xml",
  zip: "application/zip",
} as const;

/** Matches what is legal in a file name but breaks a `file://` URI or reverses the displayed name. */
const UNSAFE_CHARACTER_PATTERN = /[[\]{}#%^`\u202A-\u202E\u2066-\u2069]/g;

export interface ExportFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

function sanitizeNamePart(text: string): string {
  const safeText = sanitizeFilename(toSingleLine(text).replace(UNSAFE_CHARACTER_PATTERN, " "), {
    replacement: " ",
  });
  // A leading dot would hide the file.
  const characters = [...toSingleLine(safeText).replace(/^[. ]+/, "")];
  while (strToU8(characters.join("")).length > MAX_NAME_PART_BYTES) characters.pop();
  return characters.join("").trimEnd();
}

/** Joins up to three `nameParts` into a name that is valid on iOS, Android, Windows, macOS and Linux. */
export function buildFileName(nameParts: readonly string[], extension: string): string {
  const baseName = nameParts.map(sanitizeNamePart).filter(Boolean).join(" - ");
  return `${sanitizeFilename(baseName) || "Export"}.${extension}`;
}

export function createExportFile(
  nameParts: readonly string[],
  extension: keyof typeof MIME_TYPES,
  bytes: Uint8Array,
): ExportFile {
  return { fileName: buildFileName(nameParts, extension), mimeType: MIME_TYPES[extension], bytes };
}
