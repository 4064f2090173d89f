import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SiteRecordListScreen } from "../../../../../src/features/site-records/site-record-list-screen";
import { VAULT_KIND } from "../../../../../src/features/vaults/vault-kind";

export default function VaultListRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <SiteRecordListScreen kind={VAULT_KIND} projectId={projectId} />;
}
