import {
  listPotholeSites,
  selectCountedCrossings,
  type DateRange,
  type Photo,
  type PotholeSite,
  type ProjectSnapshot,
  type Restoration,
  type Utility,
} from "@rodbook/domain";

import { sortBy } from "./collections";
import { isDateInRange, isTimestampAfterRange, isTimestampInRange } from "./date-range";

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

/** Returns the potholes that were dug within `dateRange`. */
export function selectPotholes(
  { records }: ProjectSnapshot,
  dateRange: DateRange | null,
): PotholeSite[] {
  const crossings = selectCountedCrossings(records.boreLog, records.crossing);
  return listPotholeSites(records.utility, crossings).filter(({ potholedAt }) =>
    isDoneInRange(potholedAt, dateRange),
  );
}

function isDoneInRange(doneAt: string | null, dateRange: DateRange | null): boolean {
  return doneAt !== null && isTimestampInRange(doneAt, dateRange);
}

function omitLaterPothole(utility: Utility, dateRange: DateRange | null): Utility {
  const isLater = utility.potholedAt && isTimestampAfterRange(utility.potholedAt, dateRange);
  return isLater ? { ...utility, potholed: false } : utility;
}

function omitLaterCompletion(restoration: Restoration, dateRange: DateRange | null): Restoration {
  const { completedAt } = restoration;
  const isLater = completedAt && isTimestampAfterRange(completedAt, dateRange);
  return isLater ? { ...restoration, status: "pending" } : restoration;
}

/**
 * Returns the site forms that were recorded, potholed or completed within `dateRange`, oldest
 * first. Work that was done after the range reads as not done.
 */
export function selectSiteRecords(
  snapshot: ProjectSnapshot,
  dateRange: DateRange | null = null,
): SiteRecords {
  const { records } = snapshot;
  const potholedIds = new Set(
    selectPotholes(snapshot, dateRange).map(({ utilityId }) => utilityId),
  );

  function selectInRange<Item extends DatedRecord>(
    items: readonly Item[],
    hasWorkInRange?: (item: Item) => boolean,
  ): Item[] {
    return sortBy(
      items.filter(
        (item) => isTimestampInRange(getCreationTime(item), dateRange) || hasWorkInRange?.(item),
      ),
      (item) => `${getCreationTime(item)} ${item.id}`,
    );
  }

  const utilities = selectInRange(records.utility, ({ id }) => potholedIds.has(id));
  const restorations = selectInRange(
    records.restoration,
    ({ status, completedAt }) => status === "complete" && isDoneInRange(completedAt, dateRange),
  );
  return {
    utility: utilities.map((utility) => omitLaterPothole(utility, dateRange)),
    tieIn: selectInRange(records.tieIn),
    vaultInspection: selectInRange(records.vaultInspection),
    trafficPlan: sortBy(
      records.trafficPlan.filter(({ date }) => isDateInRange(date, dateRange)),
      ({ date, id }) => `${date} ${id}`,
    ),
    restoration: restorations.map((restoration) => omitLaterCompletion(restoration, dateRange)),
  };
}

export function sortPhotos(photos: readonly Photo[]): Photo[] {
  return sortBy(photos, ({ takenAt, id }) => `${takenAt} ${id}`);
}
