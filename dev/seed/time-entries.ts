import { TimeEntryRepository, type TimeEntryFields } from "@rodbook/client/time-entries";
import { ALL_DAY_HOURS, computePaidHours, toCalendarDate, type Project } from "@rodbook/domain";
import { subBusinessDays } from "date-fns";

import type { SeedContext } from "./seed-context";

type SeedEntry = Omit<TimeEntryFields, "date">;

function buildShift(project: Project, start: string, end: string, breakMinutes = 0): SeedEntry {
  return {
    type: "work",
    projectId: project.id,
    start,
    end,
    hours: computePaidHours(start, end, breakMinutes),
  };
}

function buildNote(text: string): SeedEntry {
  return { type: "note", allDay: true, text };
}

export function seedTimeEntries({ account, projects }: SeedContext): void {
  const { northgate, countyRoad, mapleStreet } = projects;
  // One list for each business day; the last is today's.
  const days: SeedEntry[][] = [
    [buildShift(northgate, "07:00", "16:00", 30)],
    [buildShift(northgate, "07:00", "17:30", 30)],
    [buildShift(northgate, "07:00", "15:30", 30)],
    [buildShift(northgate, "07:00", "11:00"), buildNote("Weather shut us down at 11")],
    [buildShift(northgate, "07:00", "16:30", 30)],
    [
      buildShift(northgate, "07:00", "11:00"),
      { type: "pto", start: "11:00", end: "15:00", hours: 4 },
    ],
    [{ type: "pto", allDay: true, hours: ALL_DAY_HOURS }],
    [buildShift(countyRoad, "06:30", "16:00", 30)],
    [buildShift(countyRoad, "06:30", "17:00", 30), buildNote("Potholed the water main")],
    [buildShift(countyRoad, "06:30", "15:00", 30)],
    [buildShift(mapleStreet, "06:00", "14:30", 30)],
    [{ type: "pto", allDay: true, hours: ALL_DAY_HOURS }],
    [buildShift(mapleStreet, "06:00", "15:30", 30)],
    [{ type: "sick", allDay: true, hours: ALL_DAY_HOURS }],
    [buildShift(mapleStreet, "06:00", "15:30", 30)],
    [buildShift(countyRoad, "06:00", "10:30"), buildShift(mapleStreet, "11:00", "15:30")],
    [buildShift(mapleStreet, "06:00", "14:30"), buildNote("Waited on gas locate")],
  ];

  const repository = new TimeEntryRepository(account.store);
  days.forEach((entries, dayIndex) => {
    const date = toCalendarDate(subBusinessDays(Date.now(), days.length - 1 - dayIndex));
    for (const entry of entries) repository.createEntry({ ...entry, date });
  });
}
