import type { FileItem } from "@rodbook/domain";
import type { IconName } from "@rodbook/ui";

const MAX_TEXT_PREVIEW_BYTES = 1024 * 1024;
/** The formats that both platforms decode. CAD drawings and TIFF scans also have `image/` types. */
const IMAGE_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp|heic|heif|bmp)$/;
const TEXT_TYPE_PATTERN =
  /^text\/(plain|csv|tab-separated-values|markdown|xml)$|^application\/(json|xml)$/;

const ICONS_BY_TYPE: readonly [pattern: RegExp, icon: IconName][] = [
  [/pdf$/, "file-pdf-box"],
  [/dwg|dxf/, "file-cad"],
  [/^image\//, "file-image-outline"],
  [/^video\//, "file-video-outline"],
  [/csv|spreadsheet|excel/, "file-table-outline"],
  [/google-earth|geo\+json|gpx/, "file-marker-outline"],
  [/zip/, "zip-box-outline"],
  [/^text\/|word/, "file-document-outline"],
];

export function getFileIcon({ mime }: FileItem): IconName {
  return ICONS_BY_TYPE.find(([pattern]) => pattern.test(mime))?.[1] ?? "file-outline";
}

/** Returns null for a file that the system's viewer shows. */
export function getPreviewKind({ mime, sizeBytes }: FileItem): "image" | "text" | null {
  if (IMAGE_TYPE_PATTERN.test(mime)) return "image";
  return TEXT_TYPE_PATTERN.test(mime) && sizeBytes <= MAX_TEXT_PREVIEW_BYTES ? "text" : null;
}
