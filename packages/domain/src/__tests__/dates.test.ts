import {
  addCalendarDays,
  formatCalendarDate,
  formatClockTime,
  formatRelativeTimestamp,
  formatTimestamp,
  formatWeekdayDate,
  getMonthRange,
  getWeekRange,
  parseCalendarDate,
  parseClockTime,
  toCalendarDate,
  toClockTime,
} from "../dates";

test("takes the calendar date from local time", () => {
  expect(toCalendarDate(new Date(2027, 0, 8, 23, 59))).toBe("2027-01-08");
});

test("parses a calendar date as local midnight", () => {
  expect(parseCalendarDate("2027-01-08")).toEqual(new Date(2027, 0, 8));
});

test("formats a calendar date with its year", () => {
  expect(formatCalendarDate("2027-01-08")).toBe("Jan 8, 2027");
});

test("formats a calendar date with its weekday", () => {
  expect(formatWeekdayDate("2027-01-08")).toBe("Friday, January 8");
});

test.each([
  ["2026-12-31", 1, "2027-01-01"],
  ["2028-03-01", -1, "2028-02-29"],
])("%s plus %i days is %s", (date, dayCount, expectedDate) => {
  expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ["2027-01-03", "2027-01-03", "2027-01-09"],
  ["2027-01-09", "2027-01-03", "2027-01-09"],
  ["2027-01-01", "2026-12-27", "2027-01-02"],
])("the week of %s runs from Sunday %s to Saturday %s", (date, firstDate, lastDate) => {
  expect(getWeekRange(date)).toEqual({ firstDate, lastDate });
});

test("a month range includes a leap day", () => {
  expect(getMonthRange("2028-02-10")).toEqual({ firstDate: "2028-02-01", lastDate: "2028-02-29" });
});

test.each(["00:00", "02:30", "23:59"])("the clock time %s survives a round trip", (time) => {
  expect(toClockTime(parseClockTime(time))).toBe(time);
});

test.each([
  ["00:00", "12:00 AM"],
  ["12:00", "12:00 PM"],
  ["14:30", "2:30 PM"],
  ["24:00", "12:00 AM"],
])("formats the clock time %s as %s", (time, expectedText) => {
  expect(formatClockTime(time)).toBe(expectedText);
});

test.each([
  ["today, 10:42 AM", new Date(2027, 0, 8, 10, 42)],
  ["yesterday", new Date(2027, 0, 7, 23, 59)],
  ["Dec 18", new Date(2026, 11, 18)],
  ["Jan 8, 2026", new Date(2026, 0, 8)],
])("formats a relative timestamp as %s", (expectedText, instant) => {
  expect(formatRelativeTimestamp(instant.toISOString(), "2027-01-08")).toBe(expectedText);
});

test("formats a timestamp in local time", () => {
  expect(formatTimestamp(new Date(2027, 0, 8, 14, 30).toISOString())).toBe("Jan 8, 2027, 2:30 PM");
});
