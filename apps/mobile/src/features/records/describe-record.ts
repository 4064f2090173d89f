import type { AccountStore } from "@rodbook/client";
import { RodRepository } from "@rodbook/client/bores";
import type { SiteEntity, SiteRecord } from "@rodbook/client/site-records";
import {
  DEFAULT_DEPTH_UNIT,
  formatCalendarDate,
  formatCoordinatePair,
  formatCount,
  formatStation,
  formatTimestamp,
  getLabel,
  getProjectId,
  isEntity,
  readRecord,
  SIGN_OFF_ROLE_LABELS,
  TIME_ENTRY_TYPE_LABELS,
  UTILITY_TYPE_LABELS,
  type Crossing,
  type DepthUnit,
  type Photo,
  type Project,
  type Rod,
  type SyncRecord,
  type Waypoint,
} from "@rodbook/domain";
import type { Href } from "expo-router";

import { formatFileSize } from "../documents/describe-documents";
import { RESTORATION_KIND } from "../restorations/restoration-kind";
import type { SiteRecordKind } from "../site-records/site-record-kind";
import { TIE_IN_KIND } from "../tie-ins/tie-in-kind";
import { TRAFFIC_PLAN_KIND } from "../traffic-plans/traffic-plan-kind";
import { UTILITY_KIND } from "../utilities/utility-kind";
import { VAULT_KIND } from "../vaults/vault-kind";
import { formatFieldValue } from "./field-values";

interface RecordDescription {
  title: string;
  /** Values that tell the record from others of its title. Blank and null ones are not shown. */
  details: (string | null)[];
  /** The screen that edits the record, or null if there is none. */
  route: Href | null;
}

export function findProject(store: AccountStore, record: SyncRecord): Project | null {
  const projectId = getProjectId(record);
  return projectId ? store.records.getRecord("project", projectId) : null;
}

export function findDepthUnit(store: AccountStore, record: SyncRecord): DepthUnit {
  return findProject(store, record)?.depthUnit ?? DEFAULT_DEPTH_UNIT;
}

/** Returns null if the record is not on this device. */
export function findRecordTitle(store: AccountStore, recordId: string): string | null {
  const record = store.recordTable.findRecord(recordId);
  return record && describeRecord(store, record).title;
}

/** Returns text such as `Rod 3 in Bore 1`, or `subject` alone if the parent is not on this device. */
function appendParentTitle(
  store: AccountStore,
  subject: string,
  preposition: string,
  parentId: string,
): string {
  const parentTitle = findRecordTitle(store, parentId);
  return parentTitle ? `${subject} ${preposition} ${parentTitle}` : subject;
}

function describeRod(store: AccountStore, rod: Rod, unit: DepthUnit): RecordDescription {
  const rodNumber = rod.deleted ? null : new RodRepository(store).getRodNumber(rod);
  return {
    title: appendParentTitle(store, rodNumber ? `Rod ${rodNumber}` : "Rod", "in", rod.boreLogId),
    details: [
      `Depth ${formatFieldValue("depthIn", rod.depthIn, unit)}`,
      `Pitch ${formatFieldValue("pitchPct", rod.pitchPct, unit)}`,
    ],
    route: `/bores/${rod.boreLogId}?rodId=${rod.id}`,
  };
}

function describeCrossing(
  store: AccountStore,
  crossing: Crossing,
  unit: DepthUnit,
): RecordDescription {
  const utility = store.records.getRecord("utility", crossing.utilityId);
  const boreLog = store.records.getRecord("boreLog", crossing.boreLogId);
  const subject = utility ? `${getLabel(UTILITY_TYPE_LABELS, utility.type)} crossing` : "Crossing";
  const stationFt = (boreLog?.startStationFt ?? 0) + crossing.distanceFt;
  return {
    title: appendParentTitle(store, subject, "on", crossing.boreLogId),
    details: [`Station ${formatStation(stationFt, unit)}`],
    route: `/crossings/${crossing.id}`,
  };
}

function describeSiteRecord<E extends SiteEntity>(
  kind: SiteRecordKind<E>,
  record: SiteRecord<E>,
  unit: DepthUnit,
): RecordDescription {
  const { title, details } = kind.summarizeRecord(record, unit);
  const isKindNamed = kind.noun.startsWith(title.toLowerCase());
  return {
    title: isKindNamed ? title : `${title} ${kind.noun}`,
    details,
    route: `/${kind.routeSegment}/${record.id}`,
  };
}

function findParentRoute(store: AccountStore, parentId: string): Href | null {
  const parent = store.recordTable.findRecord(parentId);
  return parent && describeRecord(store, parent).route;
}

function describeWaypoint(store: AccountStore, waypoint: Waypoint): RecordDescription {
  const { parentType, parentId } = waypoint;
  return {
    title: appendParentTitle(store, "GPS point", "of", parentId),
    details: [waypoint.label, formatCoordinatePair(waypoint)],
    route: parentType === "bore" ? `/bores/${parentId}/gps` : findParentRoute(store, parentId),
  };
}

function describePhoto(store: AccountStore, photo: Photo): RecordDescription {
  const { parentType, parentId } = photo;
  return {
    title: appendParentTitle(store, "Photo", "of", parentId),
    details: [photo.caption, `Taken ${formatTimestamp(photo.takenAt)}`],
    route: parentType === "bore" ? `/bores/${parentId}` : findParentRoute(store, parentId),
  };
}

/** Names a record in the user's words. */
export function describeRecord(store: AccountStore, record: SyncRecord): RecordDescription {
  const { entity, payload } = record;
  if (!isEntity(entity)) return { title: "Item", details: [], route: null };
  const { id } = payload;
  const unit = findDepthUnit(store, record);

  switch (entity) {
    case "project": {
      const { name, jobNumber, client } = readRecord(entity, payload);
      const details = [jobNumber && `Job ${jobNumber}`, client];
      return { title: name, details, route: `/project-settings/${id}` };
    }
    case "projectMember":
      return { title: "Project assignment", details: [], route: null };
    case "locateTicket": {
      const { ticketNumber, expiryDate } = readRecord(entity, payload);
      const details = [`Valid through ${formatCalendarDate(expiryDate)}`];
      return { title: `811 ticket ${ticketNumber}`, details, route: `/tickets/${id}` };
    }
    case "boreLog": {
      const { name, date } = readRecord(entity, payload);
      const rodCount = store.records.countByParent("rod", id);
      const details = [formatCount(rodCount, "rod"), formatCalendarDate(date)];
      return { title: name, details, route: `/bores/${id}/details` };
    }
    case "rod":
      return describeRod(store, readRecord(entity, payload), unit);
    case "crossing":
      return describeCrossing(store, readRecord(entity, payload), unit);
    case "signOff": {
      const { role, signerName, boreLogId } = readRecord(entity, payload);
      const subject = `${getLabel(SIGN_OFF_ROLE_LABELS, role)} signature`;
      const title = appendParentTitle(store, subject, "on", boreLogId);
      return { title, details: [signerName], route: `/bores/${boreLogId}` };
    }
    case "utility":
      return describeSiteRecord(UTILITY_KIND, readRecord(entity, payload), unit);
    case "tieIn":
      return describeSiteRecord(TIE_IN_KIND, readRecord(entity, payload), unit);
    case "vaultInspection":
      return describeSiteRecord(VAULT_KIND, readRecord(entity, payload), unit);
    case "trafficPlan":
      return describeSiteRecord(TRAFFIC_PLAN_KIND, readRecord(entity, payload), unit);
    case "restoration":
      return describeSiteRecord(RESTORATION_KIND, readRecord(entity, payload), unit);
    case "waypoint":
      return describeWaypoint(store, readRecord(entity, payload));
    case "photo":
      return describePhoto(store, readRecord(entity, payload));
    case "folder":
      return { title: readRecord(entity, payload).name, details: [], route: `/documents/${id}` };
    case "fileItem": {
      const { name, sizeBytes, projectId, folderId } = readRecord(entity, payload);
      const route: Href = projectId ? `/projects/${projectId}/files` : `/documents/${folderId}`;
      return { title: name, details: [formatFileSize(sizeBytes)], route };
    }
    case "timeEntry": {
      const { type, date } = readRecord(entity, payload);
      const title = `${getLabel(TIME_ENTRY_TYPE_LABELS, type)} on ${formatCalendarDate(date)}`;
      return { title, details: [], route: `/time-entries/${id}` };
    }
  }
}

/** Returns the line that says where a record belongs, or null if it is in no project. */
export function describeScope(store: AccountStore, record: SyncRecord): string | null {
  if (record.entity === "project") return "Project settings";
  return findProject(store, record)?.name ?? null;
}
