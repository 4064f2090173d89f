import {
  BORE_STATUS_LABELS,
  formatCalendarDate,
  formatDistance,
  formatPitch,
  formatStationInput,
  getLabel,
  NO_VALUE,
  type BoreLog,
  type DepthUnit,
} from "@rodbook/domain";
import { formatDiameter } from "@rodbook/reports";

export function describeStatus({ status }: BoreLog): string {
  const label = getLabel(BORE_STATUS_LABELS, status ?? "drilling");
  return status === "abandoned" ? `${label}, not in the totals` : label;
}

/** Returns the bore's details as label and text, without the optional ones that are blank. */
export function listBoreDetails(boreLog: BoreLog, unit: DepthUnit): [string, string][] {
  const { plannedLengthFt, entryPitchPct } = boreLog;
  const details: [string, string][] = [
    ["Bore name", boreLog.name],
    ["Status", describeStatus(boreLog)],
    ["Date", formatCalendarDate(boreLog.date)],
    ["Rod length", formatDistance(boreLog.rodLengthFt, unit)],
    ["Street", boreLog.street],
    ["Start station", formatStationInput(boreLog.startStationFt, unit)],
    ["Planned length", plannedLengthFt === null ? "" : formatDistance(plannedLengthFt, unit)],
    ["Entry pitch", entryPitchPct === null ? "" : `${formatPitch(entryPitchPct)}%`],
    ["Offsets from", boreLog.offsetReference],
    ["Hole diameter", formatDiameter(boreLog.holeDiameterIn, unit) ?? ""],
    ["Product", boreLog.product],
    ["Rig", boreLog.rig],
    ["Operator", boreLog.operatorName],
    ["Locator", boreLog.locatorName],
    ["Entry notes", boreLog.entryNotes || NO_VALUE],
    ["Exit notes", boreLog.exitNotes || NO_VALUE],
    ["Notes", boreLog.notes],
  ];
  return details.filter(([, text]) => text !== "");
}
