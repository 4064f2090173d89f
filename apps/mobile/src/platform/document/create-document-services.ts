import { pickFiles } from "./document-picker";
import type { DocumentServices } from "./document-services";
import { mirrorStorage, pickMirrorRoot } from "./mirror-storage";
import { openFile, shareFile } from "./outgoing-files";
import { createShareReceiver } from "./share-receiver";

export function createDocumentServices(): DocumentServices {
  return {
    pickFiles,
    shareReceiver: createShareReceiver(),
    mirrorStorage,
    pickMirrorRoot,
    shareFile,
    openFile,
  };
}
