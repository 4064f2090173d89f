import {
  formatLength,
  getLabel,
  RESTORATION_STATUS_LABELS,
  SURFACE_TYPE_LABELS,
  type RestorationStatus,
} from "@rodbook/domain";

import type { SiteRecordKind, StatusBadge } from "../site-records/site-record-kind";
import { formatArea } from "./format-area";

const STATUS_TONES: Record<RestorationStatus, StatusBadge["tone"]> = {
  pending: "warning",
  complete: "success",
};

export const RESTORATION_KIND: SiteRecordKind<"restoration"> = {
  entity: "restoration",
  routeSegment: "restorations",
  icon: "shovel",
  noun: "restoration",
  formTitle: "Restoration",
  listTitle: "Restorations",
  emptyTitle: "No restorations yet",
  emptyDescription: "Record each surface to put back, with its size and photos.",
  summarizeRecord: ({ surfaceType, lengthIn, widthIn, status }, unit) => ({
    title: getLabel(SURFACE_TYPE_LABELS, surfaceType),
    details: [
      `${formatLength(lengthIn, unit)} × ${formatLength(widthIn, unit)}`,
      formatArea({ lengthIn, widthIn }, unit),
    ],
    badges: [{ label: getLabel(RESTORATION_STATUS_LABELS, status), tone: STATUS_TONES[status] }],
  }),
};
