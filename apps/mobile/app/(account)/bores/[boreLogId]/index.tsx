import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BoreEditorScreen } from "../../../../src/features/bores/bore-editor-screen";

export default function BoreEditorRoute(): ReactNode {
  const { boreLogId, rodId } = useLocalSearchParams<{ boreLogId: string; rodId?: string }>();
  return <BoreEditorScreen boreLogId={boreLogId} initialRodId={rodId} />;
}
