import { formatLength } from "@rodbook/domain";
import { describeColor } from "@rodbook/reports";

import type { SiteRecordKind } from "../site-records/site-record-kind";

export const TIE_IN_KIND: SiteRecordKind<"tieIn"> = {
  entity: "tieIn",
  routeSegment: "tie-ins",
  icon: "connection",
  noun: "tie-in",
  formTitle: "Tie-in",
  listTitle: "Tie-ins",
  emptyTitle: "No tie-ins yet",
  emptyDescription: "Record where the new line connects, with its length and color.",
  summarizeRecord: ({ label, lengthIn, color }, unit) => ({
    title: label || "Tie-in",
    colorHex: color,
    details: [formatLength(lengthIn, unit), describeColor(color)],
    badges: [],
  }),
};
