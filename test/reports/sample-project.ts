import {
  buildProjectSnapshot,
  readRecord,
  type DepthUnit,
  type ProjectSnapshot,
  type SyncRecord,
} from "@rodbook/domain";

import { buildRecord, type WritableEntity } from "../support/server/record-builders";

const START_TIME_MS = Date.UTC(2025, 5, 2, 14);
const ROD_INTERVAL_MS = 60_000;
/** About 10 ft of longitude at the project's latitude. */
const DEGREES_PER_ROD = 0.0000366;

export interface SampleProjectOptions {
  ownerId?: string;
  depthUnit?: DepthUnit;
  boreCount?: number;
  /** The counts below are for each bore. */
  rodCount: number;
  rodsPerWaypoint?: number;
  photoCount?: number;
}

/** Adds a record to the project and returns its id. */
type RecordAdder = (entity: WritableEntity, fields: Record<string, unknown>) => string;

/** Returns the readings of a bore that descends, runs level and climbs out. */
function computeReading(rodIndex: number, rodCount: number) {
  const remainingCount = rodCount - 1 - rodIndex;
  if (remainingCount < 3)
    return { depthIn: [2, 26, 44][remainingCount], pitchPct: [22, 18, 10][remainingCount] };
  if (rodIndex < 3) return { depthIn: [24, 41, 50][rodIndex], pitchPct: [-18, -10, -4][rodIndex] };
  return {
    depthIn: 52 + Math.round(4 * Math.sin(rodIndex / 9)),
    pitchPct: [0, -1, 0, 1][rodIndex % 4],
  };
}

function addBore(addRecord: RecordAdder, boreIndex: number, options: SampleProjectOptions) {
  const { rodCount, rodsPerWaypoint = 10, photoCount = 0 } = options;
  const boreLogId = addRecord("boreLog", {
    name: `Bore ${boreIndex + 1}`,
    createdAt: new Date(START_TIME_MS + boreIndex).toISOString(),
    status: "complete",
    street: "Elm Street at 4th Avenue",
    entryPitchPct: -22,
    holeDiameterIn: 6,
    offsetReference: "Back of curb",
    product: "2 in HDPE conduit",
    rig: "Rig 3",
    operatorName: "Crew Operator",
    locatorName: "Crew Locator",
    entryNotes: "Pit in the terrace, 6 ft north of the hydrant.",
  });
  for (let rodIndex = 0; rodIndex < rodCount; rodIndex++) {
    const sortKey = String(rodIndex).padStart(6, "0");
    const capturedAt = new Date(START_TIME_MS + rodIndex * ROD_INTERVAL_MS).toISOString();
    const groundType = rodIndex < rodCount / 2 ? "clay" : "cobble";
    const reading = computeReading(rodIndex, rodCount);
    const rodId = addRecord("rod", {
      boreLogId,
      sortKey,
      capturedAt,
      groundType,
      offsetIn: -30,
      ...reading,
    });
    if (rodIndex % rodsPerWaypoint === 0 || rodIndex === rodCount - 1) {
      const position = {
        lat: 41.5871 + boreIndex * 0.0002,
        lng: -93.625 + rodIndex * DEGREES_PER_ROD,
      };
      addRecord("waypoint", {
        parentId: boreLogId,
        rodId,
        sortKey,
        capturedAt,
        accuracyM: 3.8,
        ...position,
      });
    }
  }
  for (let photoIndex = 0; photoIndex < photoCount; photoIndex++) {
    addRecord("photo", {
      parentType: "bore",
      parentId: boreLogId,
      height: 1440,
      caption: "Entry pit",
    });
  }
  return boreLogId;
}

/** Returns a project's records, the project first: its bores, and one or more of each site form. */
export function buildSampleRecords(options: SampleProjectOptions): SyncRecord[] {
  const { ownerId, depthUnit = "ft_in", boreCount = 1, rodCount } = options;
  const project = buildRecord("project", {
    ownerId,
    depthUnit,
    jobNumber: "25-114",
    client: "Heartland Fiber",
    permitNumber: "ROW-2025-0418",
    minClearanceIn: 12,
  });
  const records = [project];

  function addRecord(entity: WritableEntity, fields: Record<string, unknown>) {
    const record = buildRecord(entity, { projectId: project.payload.id, ...fields });
    records.push(record);
    return record.payload.id;
  }

  addRecord("locateTicket", {});
  const gasId = addRecord("utility", {
    owner: "City Gas",
    depthIn: 24,
    diameterIn: 2,
    potholed: true,
  });
  const waterId = addRecord("utility", {
    type: "water",
    owner: "Water Works",
    depthIn: 66,
    diameterIn: 8,
  });
  const tieInId = addRecord("tieIn", { label: "Pedestal 12", color: "#FF7900" });
  addRecord("waypoint", {
    parentType: "utility",
    parentId: gasId,
    lat: 41.58712,
    lng: -93.62495,
    accuracyM: 4.2,
  });
  addRecord("waypoint", { parentType: "tieIn", parentId: tieInId, lat: 41.58708, lng: -93.62505 });
  addRecord("vaultInspection", { vaultId: "HH-204", size: "24 × 36", lidType: "Polymer concrete" });
  addRecord("trafficPlan", { planType: "Shoulder closure", devices: ["Cones", "Signs"] });
  addRecord("restoration", { notes: "Seed and straw over the entry pit." });

  for (let boreIndex = 0; boreIndex < boreCount; boreIndex++) {
    const boreLogId = addBore(addRecord, boreIndex, options);
    addRecord("crossing", { boreLogId, utilityId: gasId, distanceFt: rodCount * 4.5 });
    addRecord("crossing", {
      boreLogId,
      utilityId: waterId,
      distanceFt: rodCount * 6,
      potholed: false,
    });
  }
  return records;
}

export function buildSampleSnapshot(options: SampleProjectOptions): ProjectSnapshot {
  const records = buildSampleRecords(options);
  return buildProjectSnapshot(readRecord("project", records[0].payload), records);
}
