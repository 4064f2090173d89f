import { assert, integer, property } from "fast-check";

import {
  computeBreakMinutes,
  computeEntryHours,
  computePaidHours,
  hasTimeOverlap,
  splitAtMidnight,
  sumHoursByType,
} from "../hours";

function buildShift(start, end, fields = {}) {
  return { type: "work", date: "2027-01-08", allDay: false, start, end, hours: null, ...fields };
}

function buildAllDayEntry(type, hours = null) {
  return buildShift(null, null, { type, allDay: true, hours });
}

function formatMinuteOfDay(minuteOfDay) {
  return new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);
}

test.each([
  ["a shift", 8.5, buildShift("06:00", "14:30")],
  ["a shift with lowered hours", 8, buildShift("06:00", "14:30", { hours: 8 })],
  ["a shift that ends at midnight", 2, buildShift("22:00", "24:00")],
  ["20 minutes", 0.33, buildShift("06:00", "06:20")],
  ["all-day PTO", 8, buildAllDayEntry("pto")],
  ["an all-day sick entry with other stored hours", 8, buildAllDayEntry("sick", 3)],
  ["all-day work", 10, buildAllDayEntry("work", 10)],
  ["a note with times", 0, buildShift("06:00", "14:30", { type: "note" })],
])("%s counts %d hours", (_name, expectedHours, entry) => {
  expect(computeEntryHours(entry)).toBe(expectedHours);
});

test("sums hours separately for work, PTO and sick", () => {
  const entries = [
    buildShift("06:00", "14:30"),
    buildShift("15:00", "16:00"),
    buildShift("08:00", "12:00", { type: "pto" }),
    buildAllDayEntry("sick"),
    buildAllDayEntry("note"),
  ];

  expect(sumHoursByType(entries)).toEqual({ work: 9.5, pto: 4, sick: 8 });
});

test.each([
  ["06:00", "14:30", 30, 8],
  ["22:00", "06:00", 45, 7.25],
  ["06:00", "06:15", 30, 0],
])(
  "%s to %s with a break of %i minutes pays %d hours",
  (start, end, breakMinutes, expectedHours) => {
    expect(computePaidHours(start, end, breakMinutes)).toBe(expectedHours);
  },
);

test.each([
  ["06:00", "14:30", 8, 30],
  ["06:00", "06:20", 0.33, 0],
  ["06:00", "14:30", 9, -30],
])("%s to %s paid as %d hours has a break of %i minutes", (start, end, hours, expectedMinutes) => {
  expect(computeBreakMinutes(start, end, hours)).toBe(expectedMinutes);
});

describe("a shift from 06:00 to 14:30", () => {
  const shift = buildShift("06:00", "14:30");

  test.each([
    ["a shift that starts before it ends", buildShift("14:00", "16:00")],
    ["a shift inside it", buildShift("08:00", "09:00")],
    ["all-day leave", buildAllDayEntry("sick")],
  ])("overlaps %s", (_name, entry) => {
    expect(hasTimeOverlap(shift, entry)).toBe(true);
  });

  test.each([
    ["a shift that starts as it ends", buildShift("14:30", "16:00")],
    ["a shift that ends as it starts", buildShift("00:00", "06:00")],
    ["a note", buildAllDayEntry("note")],
    ["hours with no times", buildShift(null, null, { hours: 2 })],
  ])("does not overlap %s", (_name, entry) => {
    expect(hasTimeOverlap(shift, entry)).toBe(false);
  });
});

describe("splitAtMidnight", () => {
  test("leaves a shift that ends at midnight whole", () => {
    const shift = buildShift("22:00", "24:00");

    expect(splitAtMidnight(shift)).toEqual([shift]);
  });

  test("moves the part after midnight to the next date", () => {
    expect(
      splitAtMidnight(buildShift("22:00", "06:00", { date: "2026-12-31", hours: 8 })),
    ).toMatchObject([
      { date: "2026-12-31", start: "22:00", end: "24:00", hours: 2 },
      { date: "2027-01-01", start: "00:00", end: "06:00", hours: 6 },
    ]);
  });

  test.each([
    ["22:00", "06:00", 7.5, [2, 5.5]],
    ["18:00", "02:00", 7.5, [5.5, 2]],
    ["22:00", "06:00", 1, [1, 0]],
  ])(
    "deducts the break of %s to %s, paid as %d hours, from the longer part first",
    (start, end, hours, expectedHours) => {
      const parts = splitAtMidnight(buildShift(start, end, { hours }));

      expect(parts.map((part) => part.hours)).toEqual(expectedHours);
    },
  );

  test("never creates a break or an excess through rounding", () => {
    const startTimes = integer({ min: 721, max: 1439 }).map(formatMinuteOfDay);
    const endTimes = integer({ min: 1, max: 720 }).map(formatMinuteOfDay);
    assert(
      property(startTimes, endTimes, (start, end) => {
        const parts = splitAtMidnight(
          buildShift(start, end, { hours: computePaidHours(start, end, 0) }),
        );

        expect(parts.map((part) => computeBreakMinutes(part.start, part.end, part.hours))).toEqual([
          0, 0,
        ]);
      }),
      { seed: 1 },
    );
  });
});
