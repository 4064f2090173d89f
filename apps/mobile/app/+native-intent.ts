import { INBOX_ID } from "@rodbook/client/documents";

import { isIncomingShareUrl } from "../src/platform/document/incoming-share-url";

/** A share opens Inbox at launch. In a running app it returns null, which keeps the open screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isIncomingShareUrl(path)) return path;
  return initial ? `/documents/${INBOX_ID}` : null;
}
