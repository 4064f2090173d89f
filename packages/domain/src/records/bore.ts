import { z } from "zod";

import { MAX_LENGTH_IN, MAX_ROD_LENGTH_FT, MAX_STATION_FT } from "../limits";
import {
  calendarDateSchema,
  depthInSchema,
  diameterInSchema,
  freeTextSchema,
  idSchema,
  makeOptional,
  nameSchema,
  notesSchema,
  pitchPctSchema,
  projectRecordSchema,
  shortTextSchema,
  sortKeySchema,
  timestampSchema,
} from "./fields";

export const BORE_STATUSES = ["drilling", "complete", "abandoned"] as const;
export type BoreStatus = (typeof BORE_STATUSES)[number];

export const GROUND_TYPES = ["dirt", "clay", "sand", "cobble", "rock"] as const;
export type GroundType = (typeof GROUND_TYPES)[number];

export const SIGN_OFF_ROLES = ["foreman", "inspector"] as const;
export type SignOffRole = (typeof SIGN_OFF_ROLES)[number];

const rodLengthFtSchema = z.number().positive().max(MAX_ROD_LENGTH_FT);
const distanceFtSchema = z.number().min(0).max(MAX_STATION_FT);

export const boreLogSchema = projectRecordSchema.extend({
  name: nameSchema,
  date: calendarDateSchema,
  rodLengthFt: rodLengthFtSchema,
  entryNotes: notesSchema,
  exitNotes: notesSchema,
  notes: notesSchema,
  /** Null reads as `drilling`. */
  status: makeOptional(z.enum(BORE_STATUSES)),
  street: freeTextSchema,
  startStationFt: makeOptional(distanceFtSchema),
  plannedLengthFt: makeOptional(distanceFtSchema),
  entryPitchPct: makeOptional(pitchPctSchema),
  offsetReference: freeTextSchema,
  holeDiameterIn: makeOptional(diameterInSchema),
  product: freeTextSchema,
  rig: freeTextSchema,
  operatorName: freeTextSchema,
  locatorName: freeTextSchema,
  /** Orders the bores of one date. */
  createdAt: makeOptional(timestampSchema),
});
export type BoreLog = z.output<typeof boreLogSchema>;

export const rodSchema = projectRecordSchema.extend({
  boreLogId: idSchema,
  sortKey: sortKeySchema,
  depthIn: makeOptional(depthInSchema),
  pitchPct: makeOptional(pitchPctSchema),
  capturedAt: timestampSchema,
  notes: notesSchema,
  lengthFt: makeOptional(rodLengthFtSchema),
  /** Negative is left of the bore's `offsetReference`, facing the exit. */
  offsetIn: makeOptional(z.number().min(-MAX_LENGTH_IN).max(MAX_LENGTH_IN)),
  groundType: makeOptional(z.enum(GROUND_TYPES)),
  /** A random tag of the installation that logged the rod. */
  deviceId: makeOptional(shortTextSchema),
  /** True if the rod was inserted before another, whose `capturedAt` it copies. */
  isInserted: makeOptional(z.boolean()),
});
export type Rod = z.output<typeof rodSchema>;
/** A rod with its 1-based rank among the live rods of its bore. */
export type NumberedRod = Rod & { number: number };

export const crossingSchema = projectRecordSchema.extend({
  boreLogId: idSchema,
  utilityId: idSchema,
  /** Measured from the bore's entry; its station is this plus the bore's `startStationFt`. */
  distanceFt: distanceFtSchema,
  depthIn: makeOptional(depthInSchema),
  potholed: z.boolean(),
  /** When `potholed` became true. */
  potholedAt: makeOptional(timestampSchema),
});
export type Crossing = z.output<typeof crossingSchema>;

export const signOffSchema = projectRecordSchema.extend({
  boreLogId: idSchema,
  role: z.enum(SIGN_OFF_ROLES),
  signerName: nameSchema,
  /** Each stroke is a list of `[x, y]` points. */
  strokes: z.array(z.array(z.tuple([z.number(), z.number()]))),
  signedAt: timestampSchema,
  contentHash: nameSchema,
});
export type SignOff = z.output<typeof signOffSchema>;
