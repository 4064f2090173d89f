import type { DocumentServices } from "./document-services";

export function createDocumentServices(): DocumentServices {
  return {};
}
