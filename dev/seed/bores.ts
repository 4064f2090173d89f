import type { AccountStore } from "@rodbook/client";
import {
  BoreLogRepository,
  RodRepository,
  type BoreLogChanges,
  type RodFields,
} from "@rodbook/client/bores";
import { METERS_PER_FOOT, toCalendarDate, type Project } from "@rodbook/domain";
import { subDays } from "date-fns";

import type { SeedContext } from "./seed-context";

type SeedReading = readonly [depthIn: number, pitchPct: number | null];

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

// prettier-ignore
const SHALLOW_READINGS: readonly SeedReading[] = [
  [14, -9], [20, -2], [21, 0], [20, 0], [21, 0], [19, 3], [12, 8], [1, 11],
];

// prettier-ignore
const PITCHLESS_READINGS: readonly SeedReading[] = [
  [20, null], [34, null], [40, null], [42, null], [41, null], [43, null], [36, null], [22, null],
  [3, null],
];

/** The head runs level under a berm, so the depth follows the ground. */
// prettier-ignore
const HILLY_READINGS: readonly SeedReading[] = [
  [26, -18], [46, -11], [62, -4], [86, 0], [128, 0], [164, 0], [180, 0], [166, 0], [124, 0],
  [78, 0], [44, 0], [34, 1], [46, 4], [48, 10], [28, 16], [3, 20],
];

// prettier-ignore
const DEEP_READINGS: readonly SeedReading[] = [
  [40, -36], [81, -36], [122, -36], [162, -35], [201, -34], [238, -31], [271, -26], [298, -20],
  [318, -14], [326, -8], [318, -3], [296, 0], [284, 0], [294, 1], [316, 5], [322, 11], [308, 17],
  [284, 23], [254, 29], [218, 33], [180, 35], [139, 36], [98, 36], [56, 37], [14, 37],
];

interface SeedBore extends BoreLogChanges {
  daysAgo: number;
  readings: readonly SeedReading[];
  /** Further fields, by rod number. */
  rodFields?: Record<number, RodFields>;
}

function seedBore(
  store: AccountStore,
  project: Project,
  { daysAgo, readings, rodFields = {}, ...fields }: SeedBore,
): void {
  const captureTime = subDays(Date.now(), daysAgo);
  const boreLog = new BoreLogRepository(store).createBoreLog(project.id, {
    date: toCalendarDate(captureTime),
    status: "complete",
    ...fields,
  });
  readings.forEach(([depthIn, pitchPct], index) => {
    const rod = new RodRepository(store).appendRod(boreLog.id, {
      depthIn,
      pitchPct,
      ...rodFields[index + 1],
    });
    store.records.updateRecord("rod", rod.id, { capturedAt: captureTime.toISOString() });
  });
}

const NORTHGATE_BORES: readonly SeedBore[] = [
  {
    name: "Creek crossing",
    daysAgo: 25,
    readings: DEEP_READINGS,
    startStationFt: 1_200 / METERS_PER_FOOT,
  },
  {
    name: "Berm, first try",
    daysAgo: 24,
    readings: HILLY_READINGS.slice(0, 4),
    status: "abandoned",
    exitNotes: "Refusal on a boulder. Moved the rig 2 m east.",
  },
  { name: "Berm crossing", daysAgo: 24, readings: HILLY_READINGS },
  { name: "Lot 13 service", daysAgo: 22, readings: PITCHLESS_READINGS },
  { name: "Lot 14 service", daysAgo: 21, readings: SHALLOW_READINGS },
];

const COUNTY_ROAD_BORE: SeedBore = {
  name: "Road crossing",
  daysAgo: 1,
  readings: ROAD_READINGS,
  street: "County Road 12",
  startStationFt: 1_200,
  plannedLengthFt: 150,
  entryPitchPct: -26,
  offsetReference: "the staked centerline",
  holeDiameterIn: 12,
  product: "8 in HDPE water main",
  rig: "Rig 1",
  operatorName: "Demo Foreman",
  locatorName: "Demo Locator",
  entryNotes: "North ditch, 20 ft from the shoulder.",
  rodFields: {
    1: { groundType: "clay" },
    6: { groundType: "cobble", offsetIn: -8 },
    10: {
      groundType: "clay",
      offsetIn: 6,
      pitchPct: 9,
      notes: "Head kicked up leaving the cobble.",
    },
  },
};

const MAPLE_STREET_BORES: readonly SeedBore[] = [
  {
    name: "HH-1 to HH-2",
    daysAgo: 2,
    readings: STREET_READINGS,
    street: "Maple Street",
    holeDiameterIn: 4,
    product: "2 in HDPE conduit",
    rig: "Rig 2",
    operatorName: "Demo Foreman",
    locatorName: "Demo Locator",
    exitNotes: "Came up 2 ft short of the handhole.",
  },
  { name: "HH-2 to HH-3", daysAgo: 1, readings: ROAD_READINGS, street: "Maple Street" },
  {
    name: "HH-3 to HH-4",
    daysAgo: 0,
    readings: STREET_READINGS.slice(0, 12),
    status: "drilling",
    street: "Maple Street",
    plannedLengthFt: 200,
    entryPitchPct: -27,
    offsetReference: "back of curb",
    entryNotes: "Behind the curb at 4th Ave.",
    rodFields: { 1: { groundType: "dirt" }, 10: { groundType: "clay", offsetIn: 36 } },
  },
];

export function seedBores({ account: { store }, projects }: SeedContext): void {
  for (const bore of NORTHGATE_BORES) seedBore(store, projects.northgate, bore);
  seedBore(store, projects.countyRoad, COUNTY_ROAD_BORE);
  for (const bore of MAPLE_STREET_BORES) seedBore(store, projects.mapleStreet, bore);
}
