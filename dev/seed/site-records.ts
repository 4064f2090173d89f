import {
  SITE_PARENT_TYPES,
  SiteRecordRepository,
  type SiteEntity,
  type SiteRecordInput,
} from "@rodbook/client/site-records";
import type { WaypointPosition } from "@rodbook/client/waypoints";
import { MARKING_COLORS, toCalendarDate } from "@rodbook/domain";

import type { JobsiteSubject } from "../stand-ins/jobsite-images";
import { getRoutePosition } from "../stand-ins/sample-route";
import { addSeedPhotos } from "./photos";
import type { SeedContext } from "./seed-context";

const LATITUDE_DEGREES_PER_FOOT = 2.74e-6;

function createLocation(distanceFt: number, northOffsetFt = 0): WaypointPosition {
  const { lat, lng } = getRoutePosition(distanceFt);
  return { lat: lat + northOffsetFt * LATITUDE_DEGREES_PER_FOOT, lng, accuracyM: 4 };
}

async function seedRecord<E extends SiteEntity>(
  { account: { store }, projects }: SeedContext,
  entity: E,
  input: SiteRecordInput<E>,
  subjects: readonly JobsiteSubject[] = [],
): Promise<void> {
  const projectId = projects.mapleStreet.id;
  const parentId = new SiteRecordRepository(store).createRecord(entity, projectId, input);
  await addSeedPhotos(
    store,
    { projectId, parentType: SITE_PARENT_TYPES[entity], parentId },
    subjects.map((subject) => ({ subject, position: input.location ?? undefined })),
  );
}

async function seedUtilities(context: SeedContext): Promise<void> {
  const potholedCrossing = {
    alignment: "crossing",
    exists: true,
    affected: false,
    identified: true,
    potholed: true,
  } as const;
  await seedRecord(context, "utility", {
    ...potholedCrossing,
    type: "sewer",
    owner: "City Public Works",
    diameterIn: 8,
    potholed: false,
    notes: "Marked, but too deep for the vac truck.",
    location: createLocation(-380),
  });
  await seedRecord(
    context,
    "utility",
    {
      ...potholedCrossing,
      type: "telecom",
      owner: "Prairie Telecom",
      depthIn: 22,
      diameterIn: 1,
      alignment: "parallel",
      affected: true,
      notes: "Moved 1 ft north by hand to clear the pit.",
      location: createLocation(-320, 30),
    },
    ["conduit"],
  );
  await seedRecord(context, "utility", {
    ...potholedCrossing,
    type: "electric",
    owner: "Heartland Energy",
    depthIn: 42,
    diameterIn: 3,
    location: createLocation(-220),
  });
  await seedRecord(context, "utility", {
    ...potholedCrossing,
    type: "storm",
    owner: "City Public Works",
    depthIn: 48,
    diameterIn: 15,
    location: createLocation(-170),
  });
  await seedRecord(
    context,
    "utility",
    {
      ...potholedCrossing,
      type: "water",
      owner: "Lakeside Water",
      depthIn: 41,
      diameterIn: 6,
      location: createLocation(-28),
    },
    ["pothole"],
  );
  await seedRecord(
    context,
    "utility",
    {
      ...potholedCrossing,
      type: "gas",
      owner: "Heartland Energy",
      depthIn: 30,
      diameterIn: 2,
      notes: "Yellow poly service to 412 Maple.",
      location: createLocation(-75),
    },
    ["pothole", "rig"],
  );
}

async function seedTieIns(context: SeedContext): Promise<void> {
  await seedRecord(
    context,
    "tieIn",
    {
      label: "Cabinet feed",
      lengthIn: 174,
      color: MARKING_COLORS.orange.hex,
      notes: "Coupled to the existing duct.",
      location: createLocation(-430, -40),
    },
    ["conduit"],
  );
  await seedRecord(context, "tieIn", {
    label: "Power drop",
    lengthIn: 96,
    color: MARKING_COLORS.red.hex,
    location: createLocation(-120, -45),
  });
}

async function seedVaults(context: SeedContext): Promise<void> {
  const handhole = { size: "24 × 36 in", lidType: "Polymer concrete" };
  await seedRecord(
    context,
    "vaultInspection",
    {
      vaultId: "HH-1",
      size: "30 × 48 in",
      lidType: "Cast iron",
      condition: "fair",
      notes: "Standing water, 3 in. One lid bolt missing.",
      location: createLocation(-430),
    },
    ["vault"],
  );
  await seedRecord(context, "vaultInspection", {
    ...handhole,
    vaultId: "HH-2",
    condition: "good",
    location: createLocation(-270),
  });
  await seedRecord(
    context,
    "vaultInspection",
    { ...handhole, vaultId: "HH-3", condition: "good", location: createLocation(-120) },
    ["vault"],
  );
}

async function seedRestorations(context: SeedContext): Promise<void> {
  await seedRecord(
    context,
    "restoration",
    { surfaceType: "asphalt", lengthIn: 72, widthIn: 48, status: "complete" },
    ["pavementPatch"],
  );
  await seedRecord(context, "restoration", {
    surfaceType: "grass",
    lengthIn: 150,
    widthIn: 72,
    status: "pending",
    notes: "Entry pit at HH-3. Topsoil and seed.",
  });
}

/** Adds every type of site record to Maple Street, along its bores. */
export async function seedSiteRecords(context: SeedContext): Promise<void> {
  await seedUtilities(context);
  await seedTieIns(context);
  await seedVaults(context);
  await seedRecord(
    context,
    "trafficPlan",
    {
      planType: "Flagging",
      date: toCalendarDate(Date.now()),
      laneClosure: true,
      devices: ["Signs", "Cones", "Flaggers"],
      notes: "Eastbound lane closed 9 AM to 3 PM.",
    },
    ["laneClosure"],
  );
  await seedRestorations(context);
}
