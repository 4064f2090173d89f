import type { BoreStatus, GroundType, SignOffRole } from "./records/bore";
import type { DepthUnit } from "./records/project";
import type {
  RestorationStatus,
  SurfaceType,
  UtilityAlignment,
  UtilityType,
  VaultCondition,
} from "./records/site";
import type { TimeEntryType } from "./records/time-entry";

/** Returns the label of `value`, or `value` itself if a newer app version wrote an unknown one. */
export function getLabel<Value extends string>(
  labels: Record<Value, string>,
  value: Value,
): string {
  return labels[value] ?? value;
}

export const DEPTH_UNIT_LABELS: Record<DepthUnit, string> = {
  ft_in: "Feet & inches",
  in: "Inches",
  ft: "Feet (decimal)",
  m: "Meters",
};

export const BORE_STATUS_LABELS: Record<BoreStatus, string> = {
  drilling: "Drilling",
  complete: "Complete",
  abandoned: "Abandoned",
};

export const GROUND_TYPE_LABELS: Record<GroundType, string> = {
  dirt: "Dirt",
  clay: "Clay",
  sand: "Sand",
  cobble: "Cobble",
  rock: "Rock",
};

export const SIGN_OFF_ROLE_LABELS: Record<SignOffRole, string> = {
  foreman: "Foreman",
  inspector: "Inspector",
};

export const UTILITY_TYPE_LABELS: Record<UtilityType, string> = {
  gas: "Gas",
  water: "Water",
  sewer: "Sewer",
  electric: "Electric",
  telecom: "Telecom",
  fiber: "Fiber",
  storm: "Storm",
  other: "Other",
};

export const UTILITY_ALIGNMENT_LABELS: Record<UtilityAlignment, string> = {
  parallel: "Parallel",
  crossing: "Crossing",
  unknown: "Unknown",
};

export const VAULT_CONDITION_LABELS: Record<VaultCondition, string> = {
  good: "Good",
  fair: "Fair",
  poor: "Poor",
  damaged: "Damaged",
};

export const SURFACE_TYPE_LABELS: Record<SurfaceType, string> = {
  asphalt: "Asphalt",
  concrete: "Concrete",
  grass: "Grass",
  gravel: "Gravel",
  other: "Other",
};

export const RESTORATION_STATUS_LABELS: Record<RestorationStatus, string> = {
  pending: "Pending",
  complete: "Complete",
};

export const TIME_ENTRY_TYPE_LABELS: Record<TimeEntryType, string> = {
  work: "Work",
  pto: "PTO",
  sick: "Sick",
  note: "Note",
};
