import type { DocumentServices } from "@rodbook/mobile/src/platform/document/document-services";

export function createPreviewDocumentServices(): DocumentServices {
  return {};
}
