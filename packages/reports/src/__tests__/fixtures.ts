import { buildProjectSnapshot, readRecord } from "@rodbook/domain";

export const TIMESTAMP = "2027-01-08T15:00:00.000Z";

const DEFAULT_FIELDS = {
  boreLog: { name: "Bore 1", date: "2027-01-08", rodLengthFt: 10 },
  rod: { boreLogId: "boreLog-1", capturedAt: TIMESTAMP },
  crossing: { boreLogId: "boreLog-1", utilityId: "utility-1", distanceFt: 15, potholed: true },
  signOff: {
    boreLogId: "boreLog-1",
    role: "inspector",
    signerName: "City Inspector",
    strokes: [
      [
        [20, 150],
        [300, 40],
      ],
    ],
    signedAt: TIMESTAMP,
  },
  utility: {
    type: "gas",
    alignment: "crossing",
    exists: true,
    affected: false,
    identified: true,
    potholed: false,
  },
  tieIn: { lengthIn: 120, color: "#FF7900" },
  vaultInspection: { condition: "good" },
  trafficPlan: { date: "2027-01-08", laneClosure: false, devices: [] },
  restoration: { surfaceType: "asphalt", lengthIn: 48, widthIn: 36, status: "complete" },
  locateTicket: { ticketNumber: "270080123", startDate: "2027-01-04", expiryDate: "2027-01-24" },
  waypoint: {
    parentType: "bore",
    parentId: "boreLog-1",
    lat: 41.5871,
    lng: -93.625,
    capturedAt: TIMESTAMP,
  },
  photo: {
    parentType: "bore",
    parentId: "boreLog-1",
    width: 1920,
    height: 1440,
    sizeBytes: 400_000,
    takenAt: TIMESTAMP,
  },
};

/** Builds a snapshot from lists of fields by entity. Ids count from 1 in each list: `rod-1`. */
export function createSnapshot({ project = {}, ...fieldsByEntity } = {}) {
  const records = Object.entries(fieldsByEntity).flatMap(([entity, fieldSets]) =>
    fieldSets.map((fields, index) => ({
      entity,
      payload: {
        id: `${entity}-${index + 1}`,
        projectId: "project-1",
        updatedAt: TIMESTAMP,
        deleted: false,
        sortKey: String(index).padStart(6, "0"),
        ...DEFAULT_FIELDS[entity],
        ...fields,
      },
    })),
  );
  return buildProjectSnapshot(
    readRecord("project", { id: "project-1", name: "Elm Street", depthUnit: "ft_in", ...project }),
    records,
  );
}
