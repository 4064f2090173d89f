import type { DocumentServices } from "./document-services";
import { openFile, shareFile } from "./outgoing-files";

export function createDocumentServices(): DocumentServices {
  return { shareFile, openFile };
}
