import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { VaultScreen } from "../../../src/features/vaults/vault-screen";

export default function NewVaultRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <VaultScreen projectId={projectId} />;
}
