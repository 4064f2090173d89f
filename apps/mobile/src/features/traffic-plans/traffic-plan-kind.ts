import { formatCalendarDate, formatCount } from "@rodbook/domain";

import type { SiteRecordKind } from "../site-records/site-record-kind";

export const TRAFFIC_PLAN_KIND: SiteRecordKind<"trafficPlan"> = {
  entity: "trafficPlan",
  routeSegment: "traffic-plans",
  icon: "traffic-cone",
  noun: "traffic control plan",
  formTitle: "Traffic Control",
  listTitle: "Traffic Control",
  emptyTitle: "No traffic control yet",
  emptyDescription: "Record each day's setup, with the devices used and photos.",
  summarizeRecord: ({ planType, date, devices, laneClosure }) => ({
    title: planType || "Traffic control plan",
    details: [
      formatCalendarDate(date),
      devices.length > 0 ? formatCount(devices.length, "device type") : null,
    ],
    badges: [
      laneClosure ? { label: "Lane closure", tone: "warning" } : { label: "No lane closure" },
    ],
  }),
};
