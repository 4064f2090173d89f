import { BoreLogRepository, RodRepository, type BoreLogChanges } from "@rodbook/client/bores";
import { toCalendarDate, type Project } from "@rodbook/domain";
import { subDays } from "date-fns";

import type { SeedContext } from "./seed-context";

type SeedReading = readonly [depthIn: number, pitchPct: number];

// prettier-ignore
const STREET_READINGS: readonly SeedReading[] = [
  [26, -20], [46, -14], [59, -8], [66, -3], [68, -1], [68, 0], [68, 0], [67, 1], [66, 1],
  [64, 2], [61, 1], [58, 3], [52, 7], [41, 12], [24, 17], [2, 20],
];

// prettier-ignore
const ROAD_READINGS: readonly SeedReading[] = [
  [30, -26], [58, -20], [80, -14], [98, -8], [110, -3], [116, 0], [118, 0], [117, 0], [112, 1],
  [103, 5], [90, 10], [72, 15], [50, 19], [26, 21], [1, 22],
];

export function seedBores({ account: { store }, projects }: SeedContext): void {
  function seedBore(
    project: Project,
    daysAgo: number,
    fields: BoreLogChanges,
    readings: readonly SeedReading[],
  ): void {
    const date = toCalendarDate(subDays(Date.now(), daysAgo));
    const boreLog = new BoreLogRepository(store).createBoreLog(project.id, { date, ...fields });
    for (const [depthIn, pitchPct] of readings)
      new RodRepository(store).appendRod(boreLog.id, { depthIn, pitchPct });
  }

  seedBore(projects.northgate, 21, { name: "Lot 14 service" }, STREET_READINGS);
  seedBore(
    projects.countyRoad,
    1,
    { name: "Road crossing", entryNotes: "North ditch, 20 ft from the shoulder." },
    ROAD_READINGS,
  );
  seedBore(
    projects.mapleStreet,
    2,
    { name: "HH-1 to HH-2", exitNotes: "Came up 2 ft short of the handhole." },
    STREET_READINGS,
  );
  seedBore(projects.mapleStreet, 1, { name: "HH-2 to HH-3" }, ROAD_READINGS);
  seedBore(
    projects.mapleStreet,
    0,
    { name: "HH-3 to HH-4", entryNotes: "Behind the curb at 4th Ave." },
    STREET_READINGS.slice(0, 12),
  );
}
