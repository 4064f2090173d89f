import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FolderScreen } from "../../../../src/features/documents/folder-screen";

export default function FolderRoute(): ReactNode {
  const { folderId } = useLocalSearchParams<{ folderId: string }>();
  return <FolderScreen key={folderId} folderId={folderId} />;
}
