import { addCalendarDays, getWeekRange, type DateRange } from "@rodbook/domain";
import type { CloseOutSection, CloseOutSelection } from "@rodbook/reports";

export const PERIOD_LABELS = {
  project: "Whole project",
  today: "Today",
  yesterday: "Yesterday",
  week: "This week",
  custom: "Pick dates",
};

export interface CloseOutOptions {
  period: keyof typeof PERIOD_LABELS;
  /** Applies when `period` is `custom`. */
  customRange: DateRange;
  sections: readonly CloseOutSection[];
}

/** Returns null for the whole project. */
export function getDateRange(
  { period, customRange }: CloseOutOptions,
  today: string,
): DateRange | null {
  const yesterday = addCalendarDays(today, -1);
  const rangesByPeriod = {
    project: null,
    today: { firstDate: today, lastDate: today },
    yesterday: { firstDate: yesterday, lastDate: yesterday },
    week: getWeekRange(today),
    custom: customRange,
  };
  return rangesByPeriod[period];
}

export function hasReversedDates({ period, customRange }: CloseOutOptions): boolean {
  return period === "custom" && customRange.firstDate > customRange.lastDate;
}

/** Photos print under their records, so alone they select nothing. */
export function hasContent({ sections }: CloseOutOptions): boolean {
  return sections.some((section) => section !== "photos");
}

/** Returns null if `options` are invalid. */
export function getSelection(options: CloseOutOptions, today: string): CloseOutSelection | null {
  if (hasReversedDates(options) || !hasContent(options)) return null;
  return { sections: options.sections, dateRange: getDateRange(options, today) };
}
