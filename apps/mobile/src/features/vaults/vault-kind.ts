import { getLabel, VAULT_CONDITION_LABELS, type VaultCondition } from "@rodbook/domain";

import type { SiteRecordKind, StatusBadge } from "../site-records/site-record-kind";

const CONDITION_TONES: Record<VaultCondition, StatusBadge["tone"]> = {
  good: "success",
  fair: "info",
  poor: "warning",
  damaged: "error",
};

export const VAULT_KIND: SiteRecordKind<"vaultInspection"> = {
  entity: "vaultInspection",
  routeSegment: "vaults",
  icon: "cube-outline",
  noun: "vault inspection",
  formTitle: "Vault Inspection",
  listTitle: "Vaults",
  emptyTitle: "No vaults yet",
  emptyDescription: "Inspect each vault or handhole, and record its condition.",
  summarizeRecord: ({ vaultId, size, lidType, condition }) => ({
    title: vaultId || "Vault",
    details: [size, lidType],
    badges: [
      { label: getLabel(VAULT_CONDITION_LABELS, condition), tone: CONDITION_TONES[condition] },
    ],
  }),
};
