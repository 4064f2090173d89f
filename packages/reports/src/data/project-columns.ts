import type {
  DepthUnit,
  FileItem,
  LocateTicket,
  NumberedWaypoint,
  Photo,
  Project,
} from "@rodbook/domain";

import type { DataColumn } from "./csv";
import { createLengthColumn } from "./unit-columns";

export function listProjectColumns(unit: DepthUnit): DataColumn<Project>[] {
  return [
    ["Project", ({ name }) => name],
    ["Job number", ({ jobNumber }) => jobNumber],
    ["Client", ({ client }) => client],
    ["Permit", ({ permitNumber }) => permitNumber],
    createLengthColumn("Minimum depth", unit, ({ minDepthIn }) => minDepthIn),
    createLengthColumn("Minimum clearance", unit, ({ minClearanceIn }) => minClearanceIn),
    ["Maximum pitch change (%)", ({ maxPitchChangePct }) => maxPitchChangePct],
    ["ID", ({ id }) => id],
  ];
}

export const LOCATE_TICKET_COLUMNS: DataColumn<LocateTicket>[] = [
  ["Ticket", ({ ticketNumber }) => ticketNumber],
  ["Start date", ({ startDate }) => startDate],
  ["Expiry date", ({ expiryDate }) => expiryDate],
  ["Notes", ({ notes }) => notes],
  ["ID", ({ id }) => id],
];

export const WAYPOINT_COLUMNS: DataColumn<NumberedWaypoint>[] = [
  ["Point", ({ seq }) => seq],
  ["Latitude", ({ lat }) => lat],
  ["Longitude", ({ lng }) => lng],
  ["Accuracy (m)", ({ accuracyM }) => accuracyM],
  ["Label", ({ label }) => label],
  ["Rod", ({ rodNumber }) => rodNumber],
  ["Captured at", ({ capturedAt }) => capturedAt],
  ["Parent ID", ({ parentId }) => parentId],
  ["ID", ({ id }) => id],
];

export const PHOTO_COLUMNS: DataColumn<Photo>[] = [
  ["Caption", ({ caption }) => caption],
  ["Taken at", ({ takenAt }) => takenAt],
  ["Latitude", ({ lat }) => lat],
  ["Longitude", ({ lng }) => lng],
  ["Parent ID", ({ parentId }) => parentId],
  ["ID", ({ id }) => id],
];

export const FILE_COLUMNS: DataColumn<FileItem>[] = [
  ["Name", ({ name }) => name],
  ["Type", ({ mime }) => mime],
  ["Size (bytes)", ({ sizeBytes }) => sizeBytes],
  ["ID", ({ id }) => id],
];
