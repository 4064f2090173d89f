import type { DateRange, Photo, ProjectSnapshot } from "@rodbook/domain";

import { sortBy } from "./collections";
import { isDateInRange, isTimestampInRange } from "./date-range";

export type SiteRecords = Pick<
  ProjectSnapshot["records"],
  "utility" | "tieIn" | "vaultInspection" | "trafficPlan" | "restoration"
>;

export interface DatedRecord {
  id: string;
  createdAt: string | null;
  updatedAt: string;
}

export function getCreationTime({ createdAt, updatedAt }: DatedRecord): string {
  return createdAt ?? updatedAt;
}

/** Returns the site forms dated within `dateRange`, oldest first. */
export function selectSiteRecords(
  { records }: ProjectSnapshot,
  dateRange: DateRange | null = null,
): SiteRecords {
  function selectByCreationTime<Item extends DatedRecord>(items: readonly Item[]): Item[] {
    return sortBy(
      items.filter((item) => isTimestampInRange(getCreationTime(item), dateRange)),
      (item) => `${getCreationTime(item)} ${item.id}`,
    );
  }

  return {
    utility: selectByCreationTime(records.utility),
    tieIn: selectByCreationTime(records.tieIn),
    vaultInspection: selectByCreationTime(records.vaultInspection),
    trafficPlan: sortBy(
      records.trafficPlan.filter(({ date }) => isDateInRange(date, dateRange)),
      ({ date, id }) => `${date} ${id}`,
    ),
    restoration: selectByCreationTime(records.restoration),
  };
}

export function sortPhotos(photos: readonly Photo[]): Photo[] {
  return sortBy(photos, ({ takenAt, id }) => `${takenAt} ${id}`);
}
