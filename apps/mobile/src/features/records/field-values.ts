import {
  BORE_STATUS_LABELS,
  DAY_END_TIME,
  DEPTH_UNIT_LABELS,
  formatCalendarDate,
  formatClockTime,
  formatCoordinate,
  formatDistance,
  formatHours,
  formatLength,
  formatNumber,
  formatPitch,
  formatStationInput,
  formatTimestamp,
  getLabel,
  GROUND_TYPE_LABELS,
  NO_VALUE,
  RESTORATION_STATUS_LABELS,
  SURFACE_TYPE_LABELS,
  TIME_ENTRY_TYPE_LABELS,
  UTILITY_ALIGNMENT_LABELS,
  UTILITY_TYPE_LABELS,
  VAULT_CONDITION_LABELS,
  type DepthUnit,
} from "@rodbook/domain";
import { describeColor, formatBoolean, formatDiameter } from "@rodbook/reports";

import { describeOffset } from "../rods/describe-rod";

/** By field name, which some entities share. */
const ENUM_LABELS: Partial<Record<string, Record<string, string>>> = {
  depthUnit: DEPTH_UNIT_LABELS,
  status: { ...BORE_STATUS_LABELS, ...RESTORATION_STATUS_LABELS },
  groundType: GROUND_TYPE_LABELS,
  type: { ...UTILITY_TYPE_LABELS, ...TIME_ENTRY_TYPE_LABELS },
  alignment: UTILITY_ALIGNMENT_LABELS,
  condition: VAULT_CONDITION_LABELS,
  surfaceType: SURFACE_TYPE_LABELS,
};

function formatNumberField(field: string, value: number, unit: DepthUnit): string {
  switch (field) {
    case "depthIn":
    case "lengthIn":
    case "widthIn":
    case "minDepthIn":
    case "minClearanceIn":
      return formatLength(value, unit);
    case "rodLengthFt":
    case "plannedLengthFt":
    case "lengthFt":
    case "distanceFt":
      return formatDistance(value, unit);
    case "diameterIn":
    case "holeDiameterIn":
      return formatDiameter(value, unit) ?? NO_VALUE;
    case "pitchPct":
    case "entryPitchPct":
      return `${formatPitch(value)}%`;
    case "maxPitchChangePct":
      return `${formatNumber(value)}%`;
    case "offsetIn":
      return describeOffset(value, unit);
    case "startStationFt":
      return formatStationInput(value, unit);
    case "lat":
    case "lng":
      return formatCoordinate(value);
    case "accuracyM":
      return `${formatNumber(value, 1)} m`;
    case "hours":
      return formatHours(value);
    default:
      return formatNumber(value);
  }
}

function formatStringField(field: string, value: string): string {
  switch (field) {
    case "date":
    case "startDate":
    case "expiryDate":
      return formatCalendarDate(value);
    case "capturedAt":
    case "potholedAt":
    case "completedAt":
    case "takenAt":
      return formatTimestamp(value);
    case "start":
    case "end":
      return value === DAY_END_TIME ? "Midnight" : formatClockTime(value);
    case "color":
      return describeColor(value);
    default: {
      const labels = ENUM_LABELS[field];
      return labels ? getLabel(labels, value) : value;
    }
  }
}

/** Formats a stored value as the record's own screens show it. */
export function formatFieldValue(field: string, value: unknown, unit: DepthUnit): string {
  if (typeof value === "number") return formatNumberField(field, value, unit);
  if (typeof value === "boolean") return formatBoolean(value);
  if (typeof value === "string" && value !== "") return formatStringField(field, value);
  if (Array.isArray(value) && value.length > 0) return value.join(", ");
  // Only a bore's status can be null.
  return field === "status" && value === null ? BORE_STATUS_LABELS.drilling : NO_VALUE;
}
