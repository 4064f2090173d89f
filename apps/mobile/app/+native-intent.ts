import { INBOX_ID } from "@rodbook/client/documents";

import { isIncomingShareUrl } from "../src/platform/document/incoming-share-url";

export function redirectSystemPath({ path }: { path: string }): string {
  return isIncomingShareUrl(path) ? `/documents/${INBOX_ID}` : path;
}
