import type { SiteEntity, SiteRecord } from "@rodbook/client/site-records";
import type { DepthUnit } from "@rodbook/domain";
import type { Badge, IconName } from "@rodbook/ui";
import type { Href } from "expo-router";
import type { ComponentProps } from "react";

export type StatusBadge = ComponentProps<typeof Badge>;

/** The content of a record's list row. */
export interface SiteRecordSummary {
  title: string;
  colorHex?: string;
  /** Joined on one line, without the blank and null ones. */
  details: (string | null)[];
  badges: StatusBadge[];
}

/** How one site entity is named and listed. Its form is JSX in its own feature directory. */
export interface SiteRecordKind<E extends SiteEntity> {
  entity: E;
  routeSegment: "utilities" | "tie-ins" | "vaults" | "traffic-plans" | "restorations";
  icon: IconName;
  /** In lower case, as in "Add utility". */
  noun: string;
  formTitle: string;
  listTitle: string;
  emptyTitle: string;
  emptyDescription: string;
  summarizeRecord(record: SiteRecord<E>, unit: DepthUnit): SiteRecordSummary;
}

export function getNewRecordRoute<E extends SiteEntity>(
  kind: SiteRecordKind<E>,
  projectId: string,
): Href {
  return `/${kind.routeSegment}/new?projectId=${projectId}`;
}
