import { z } from "zod";

import {
  calendarDateSchema,
  depthInSchema,
  diameterInSchema,
  freeTextSchema,
  lengthInSchema,
  makeOptional,
  notesSchema,
  projectRecordSchema,
  shortTextSchema,
  timestampSchema,
} from "./fields";

export const UTILITY_TYPES = [
  "gas",
  "water",
  "sewer",
  "electric",
  "telecom",
  "fiber",
  "storm",
  "other",
] as const;
export type UtilityType = (typeof UTILITY_TYPES)[number];

export const UTILITY_ALIGNMENTS = ["parallel", "crossing", "unknown"] as const;
export type UtilityAlignment = (typeof UTILITY_ALIGNMENTS)[number];

export const VAULT_CONDITIONS = ["good", "fair", "poor", "damaged"] as const;
export type VaultCondition = (typeof VAULT_CONDITIONS)[number];

export const SURFACE_TYPES = ["asphalt", "concrete", "grass", "gravel", "other"] as const;
export type SurfaceType = (typeof SURFACE_TYPES)[number];

export const RESTORATION_STATUSES = ["pending", "complete"] as const;
export type RestorationStatus = (typeof RESTORATION_STATUSES)[number];

const siteRecordSchema = projectRecordSchema.extend({
  /** Dates the record in reports, which use `updatedAt` when this is null. */
  createdAt: makeOptional(timestampSchema),
});

export const utilitySchema = siteRecordSchema.extend({
  type: z.enum(UTILITY_TYPES),
  owner: freeTextSchema,
  depthIn: makeOptional(depthInSchema),
  diameterIn: makeOptional(diameterInSchema),
  alignment: z.enum(UTILITY_ALIGNMENTS),
  exists: z.boolean(),
  affected: z.boolean(),
  identified: z.boolean(),
  potholed: z.boolean(),
  /** When `potholed` became true. */
  potholedAt: makeOptional(timestampSchema),
  notes: notesSchema,
});
export type Utility = z.output<typeof utilitySchema>;

export const tieInSchema = siteRecordSchema.extend({
  label: freeTextSchema,
  lengthIn: lengthInSchema,
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/, "Expected a color as #RRGGBB"),
  notes: notesSchema,
});
export type TieIn = z.output<typeof tieInSchema>;

export const vaultInspectionSchema = siteRecordSchema.extend({
  vaultId: freeTextSchema,
  size: freeTextSchema,
  condition: z.enum(VAULT_CONDITIONS),
  lidType: freeTextSchema,
  notes: notesSchema,
});
export type VaultInspection = z.output<typeof vaultInspectionSchema>;

export const trafficPlanSchema = projectRecordSchema.extend({
  planType: freeTextSchema,
  date: calendarDateSchema,
  laneClosure: z.boolean(),
  devices: z.array(shortTextSchema).max(100),
  notes: notesSchema,
});
export type TrafficPlan = z.output<typeof trafficPlanSchema>;

export const restorationSchema = siteRecordSchema.extend({
  surfaceType: z.enum(SURFACE_TYPES),
  lengthIn: lengthInSchema,
  widthIn: lengthInSchema,
  status: z.enum(RESTORATION_STATUSES),
  /** When `status` became `complete`. */
  completedAt: makeOptional(timestampSchema),
  notes: notesSchema,
});
export type Restoration = z.output<typeof restorationSchema>;
