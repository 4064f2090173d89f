import {
  formatLength,
  getLabel,
  getUtilityColorHex,
  UTILITY_TYPE_LABELS,
  type DepthUnit,
  type Utility,
} from "@rodbook/domain";

import type {
  SiteRecordKind,
  SiteRecordSummary,
  StatusBadge,
} from "../site-records/site-record-kind";

function summarizeUtility(
  { type, owner, depthIn, potholed, affected }: Utility,
  unit: DepthUnit,
): SiteRecordSummary {
  const potholeBadge: StatusBadge = potholed
    ? { label: "Potholed", tone: "success" }
    : { label: "Not potholed", tone: "warning" };
  return {
    title: getLabel(UTILITY_TYPE_LABELS, type),
    colorHex: getUtilityColorHex(type),
    details: [depthIn === null ? "Depth unknown" : `${formatLength(depthIn, unit)} deep`, owner],
    badges: affected ? [potholeBadge, { label: "Affected" }] : [potholeBadge],
  };
}

export const UTILITY_KIND: SiteRecordKind<"utility"> = {
  entity: "utility",
  routeSegment: "utilities",
  icon: "pipe",
  noun: "utility",
  formTitle: "Utility",
  listTitle: "Utilities",
  emptyTitle: "No utilities yet",
  emptyDescription: "Record each buried line near the bore, with its depth and photos.",
  summarizeRecord: summarizeUtility,
};
