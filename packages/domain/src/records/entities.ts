import type { z } from "zod";

import { photoSchema, waypointSchema } from "./attachments";
import { boreLogSchema, crossingSchema, rodSchema, signOffSchema } from "./bore";
import { fileItemSchema, folderSchema } from "./documents";
import { locateTicketSchema, projectMemberSchema, projectSchema } from "./project";
import {
  restorationSchema,
  tieInSchema,
  trafficPlanSchema,
  utilitySchema,
  vaultInspectionSchema,
} from "./site";
import { timeEntrySchema } from "./time-entry";

export const RECORD_SCHEMAS = {
  project: projectSchema,
  projectMember: projectMemberSchema,
  locateTicket: locateTicketSchema,
  boreLog: boreLogSchema,
  rod: rodSchema,
  crossing: crossingSchema,
  signOff: signOffSchema,
  utility: utilitySchema,
  tieIn: tieInSchema,
  vaultInspection: vaultInspectionSchema,
  trafficPlan: trafficPlanSchema,
  restoration: restorationSchema,
  waypoint: waypointSchema,
  photo: photoSchema,
  folder: folderSchema,
  fileItem: fileItemSchema,
  timeEntry: timeEntrySchema,
} as const;

export type Entity = keyof typeof RECORD_SCHEMAS;
export const ENTITIES = Object.keys(RECORD_SCHEMAS) as Entity[];

export function isEntity(name: string): name is Entity {
  return Object.hasOwn(RECORD_SCHEMAS, name);
}

/** A record as the app reads it, with every default applied. */
export type EntityRecord<E extends Entity> = z.output<(typeof RECORD_SCHEMAS)[E]>;

/** The fields that a writer supplies; optional ones may be omitted. */
export type EntityFields<E extends Entity> = Omit<
  z.input<(typeof RECORD_SCHEMAS)[E]>,
  "id" | "updatedAt" | "deleted"
>;

/** A record as it is stored and sent: no defaults applied, unknown fields kept. */
export interface RecordPayload {
  id: string;
  updatedAt: string;
  deleted: boolean;
  [field: string]: unknown;
}

/** `entity` is a string because a newer app version may define entities that this one lacks. */
export interface SyncRecord {
  entity: string;
  payload: RecordPayload;
}
