import { formatCalendarDate, toCalendarDate, type DateRange } from "@rodbook/domain";

/** Returns the date of an ISO `timestamp` in the local time zone. */
function toLocalDate(timestamp: string): string {
  return toCalendarDate(Date.parse(timestamp));
}

/** A null `dateRange` includes every date. */
export function isDateInRange(date: string, dateRange: DateRange | null): boolean {
  return dateRange === null || (dateRange.firstDate <= date && date <= dateRange.lastDate);
}

export function isTimestampInRange(timestamp: string, dateRange: DateRange | null): boolean {
  return dateRange === null || isDateInRange(toLocalDate(timestamp), dateRange);
}

export function isTimestampAfterRange(timestamp: string, dateRange: DateRange | null): boolean {
  return dateRange !== null && toLocalDate(timestamp) > dateRange.lastDate;
}

/** Formats `Jan 4, 2027 to Jan 8, 2027`, or one date for a range of one day. */
export function formatDateRange(
  { firstDate, lastDate }: DateRange,
  formatDate: (date: string) => string = formatCalendarDate,
): string {
  return firstDate === lastDate
    ? formatDate(firstDate)
    : `${formatDate(firstDate)} to ${formatDate(lastDate)}`;
}

/** Formats `2027-01-04 to 2027-01-08`, which sorts by date in a file name. */
export function formatIsoDateRange(dateRange: DateRange): string {
  return formatDateRange(dateRange, (date) => date);
}
