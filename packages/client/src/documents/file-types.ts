import type { FileItem } from "@rodbook/domain";
import mimeTypes from "mime";

import { splitFileName, toRecordName } from "./file-names";

const UNKNOWN_MIME_TYPE = "application/octet-stream";
const MIME_TYPE_PATTERN = /^[\w.+-]{1,127}\/[\w.+-]{1,127}/;

/**
 * Returns the name and type to store. The extension decides the type, because senders report
 * wildcards and wrong types. A name with none gets one, which the iOS viewer requires.
 */
export function resolveFileType(
  sourceName: string,
  reportedType: string | null,
): Pick<FileItem, "name" | "mime"> {
  const name = toRecordName(sourceName);
  const { extension } = splitFileName(name);
  const mime =
    mimeTypes.getType(extension) ??
    reportedType?.toLowerCase().match(MIME_TYPE_PATTERN)?.[0] ??
    UNKNOWN_MIME_TYPE;
  if (extension || mime === UNKNOWN_MIME_TYPE) return { name, mime };

  const typeExtension = mimeTypes.getExtension(mime);
  return { name: typeExtension ? toRecordName(`${name}.${typeExtension}`) : name, mime };
}
