import type { ReactNode } from "react";

import { FolderScreen } from "../../../../src/features/documents/folder-screen";

export default function DocumentsRoute(): ReactNode {
  return <FolderScreen folderId={null} />;
}
