import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { VaultScreen } from "../../../src/features/vaults/vault-screen";

export default function EditVaultRoute(): ReactNode {
  const { inspectionId } = useLocalSearchParams<{ inspectionId: string }>();
  return <VaultScreen recordId={inspectionId} />;
}
