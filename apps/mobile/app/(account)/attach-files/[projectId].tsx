import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AttachFilesScreen } from "../../../src/features/documents/attach-files-screen";

export default function AttachFilesRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <AttachFilesScreen key={projectId} projectId={projectId} />;
}
