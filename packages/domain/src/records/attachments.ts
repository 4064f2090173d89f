import { z } from "zod";

import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  makeOptional,
  notesSchema,
  projectRecordSchema,
  shortTextSchema,
  sizeBytesSchema,
  sortKeySchema,
  timestampSchema,
} from "./fields";

export const WAYPOINT_PARENT_TYPES = ["bore", "utility", "tieIn", "vault"] as const;
export type WaypointParentType = (typeof WAYPOINT_PARENT_TYPES)[number];

export const PHOTO_PARENT_TYPES = [...WAYPOINT_PARENT_TYPES, "trafficPlan", "restoration"] as const;
export type PhotoParentType = (typeof PHOTO_PARENT_TYPES)[number];

export const waypointSchema = projectRecordSchema.extend({
  parentType: z.enum(WAYPOINT_PARENT_TYPES),
  parentId: idSchema,
  sortKey: sortKeySchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: makeOptional(z.number().min(0)),
  label: makeOptional(shortTextSchema),
  rodId: makeOptional(idSchema),
  capturedAt: timestampSchema,
  isAutomatic: z.boolean().default(false),
});
export type Waypoint = z.output<typeof waypointSchema>;
/** A waypoint with its 1-based rank among its siblings and the current number of its rod. */
export type NumberedWaypoint = Waypoint & { seq: number; rodNumber: number | null };

export const photoSchema = projectRecordSchema.extend({
  parentType: z.enum(PHOTO_PARENT_TYPES),
  parentId: idSchema,
  remoteKey: shortTextSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  sizeBytes: sizeBytesSchema,
  takenAt: timestampSchema,
  caption: notesSchema,
  lat: makeOptional(latitudeSchema),
  lng: makeOptional(longitudeSchema),
});
export type Photo = z.output<typeof photoSchema>;
