import { randomUUID } from "node:crypto";

import type { SyncRecord } from "@rodbook/domain";

import { GAS_UTILITY_FIELDS } from "../gas-utility";

const CREATED_AT = "2025-06-02T14:00:00.000Z";
const DATE = "2025-06-02";

/** The required fields of each entity, except for its project and its owner. */
function buildRequiredFields() {
  return {
    project: { name: "Elm Street fiber", depthUnit: "ft_in", createdAt: CREATED_AT },
    locateTicket: { ticketNumber: "251530042", startDate: DATE, expiryDate: "2025-06-22" },
    boreLog: { name: "Bore 1", date: DATE, rodLengthFt: 10 },
    rod: { boreLogId: randomUUID(), sortKey: "a0", depthIn: 30, capturedAt: CREATED_AT },
    crossing: { boreLogId: randomUUID(), utilityId: randomUUID(), distanceFt: 65, potholed: true },
    signOff: {
      boreLogId: randomUUID(),
      role: "foreman",
      signerName: "Crew Foreman",
      strokes: [[[0, 0]]],
      signedAt: CREATED_AT,
      contentHash: "9f86d081",
    },
    utility: GAS_UTILITY_FIELDS,
    tieIn: { lengthIn: 48, color: "#FF8800" },
    vaultInspection: { condition: "good" },
    trafficPlan: { date: DATE, laneClosure: true, devices: ["Cones"] },
    restoration: { surfaceType: "grass", lengthIn: 48, widthIn: 24, status: "pending" },
    waypoint: {
      parentType: "bore",
      parentId: randomUUID(),
      sortKey: "a0",
      lat: 41.5871,
      lng: -93.625,
      capturedAt: CREATED_AT,
    },
    photo: {
      parentType: "utility",
      parentId: randomUUID(),
      width: 1920,
      height: 1080,
      sizeBytes: 2048,
      takenAt: CREATED_AT,
    },
    folder: { name: "Permits" },
    fileItem: { folderId: randomUUID(), name: "plan.pdf", mime: "application/pdf", sizeBytes: 0 },
    timeEntry: { type: "work", date: DATE },
  };
}

export type WritableEntity = keyof ReturnType<typeof buildRequiredFields>;

/** Returns a valid new record. `fields` must give its `projectId`, `userId` or `ownerId`. */
export function buildRecord(entity: WritableEntity, fields: Record<string, unknown>): SyncRecord {
  const id = randomUUID();
  const hasMedia = entity === "photo" || entity === "fileItem";
  return {
    entity,
    payload: {
      id,
      updatedAt: CREATED_AT,
      deleted: false,
      ...buildRequiredFields()[entity],
      ...(hasMedia && { remoteKey: `${fields.projectId ?? fields.userId}/${id}` }),
      ...fields,
    },
  };
}

/** Returns `record` with `fields` changed and an `updatedAt` one second later. */
export function editRecord(
  { entity, payload }: SyncRecord,
  fields: Record<string, unknown>,
): SyncRecord {
  const updatedAt = new Date(Date.parse(payload.updatedAt) + 1_000).toISOString();
  return { entity, payload: { ...payload, updatedAt, ...fields } };
}
