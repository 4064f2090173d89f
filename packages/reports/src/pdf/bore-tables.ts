import {
  convertFromInches,
  describeClearance,
  describeUnplacedUtilities,
  formatCoordinate,
  formatDistance,
  formatLength,
  formatNumber,
  formatPitch,
  formatStation,
  formatTimestamp,
  getLabel,
  GROUND_TYPE_LABELS,
  INCHES_PER_FOOT,
  roundTo,
  UTILITY_TYPE_LABELS,
  type AnalyzedCrossing,
  type AnalyzedRod,
  type BoreAnalysis,
  type BoreLog,
  type DepthUnit,
  type NumberedWaypoint,
} from "@rodbook/domain";

import { formatAccuracy, formatBoolean, formatDiameter } from "../record-text";
import { GPS_DISCLAIMER } from "../site-map";
import { appendFootnote, createNotes, createTable, type Section, type TableColumn } from "./layout";
import type { ReportContext } from "./report-context";

/** Keeps the trailing zeros of a decimal unit, so that a column's decimal points line up. */
function formatColumnLength(lengthIn: number | null, unit: DepthUnit): string | null {
  if (lengthIn === null) return null;
  if (unit === "in" || unit === "ft_in") return formatLength(lengthIn, unit);
  return `${roundTo(convertFromInches(lengthIn, unit), 2).toFixed(2)} ${unit}`;
}

function formatColumnDistance(distanceFt: number, unit: DepthUnit): string | null {
  return unit === "m"
    ? formatColumnLength(distanceFt * INCHES_PER_FOOT, unit)
    : formatDistance(distanceFt, unit);
}

function formatOffset(offsetIn: number | null, unit: DepthUnit): string | null {
  if (offsetIn === null) return null;
  const lengthText = formatColumnLength(Math.abs(offsetIn), unit);
  return offsetIn === 0 ? lengthText : `${lengthText} ${offsetIn < 0 ? "L" : "R"}`;
}

function formatRemarks({ rod, hints }: AnalyzedRod): string {
  return [...hints.map(({ message }) => `▲ ${message}.`), rod.notes].join(" ");
}

function listRodColumns(
  boreLog: BoreLog,
  rods: readonly AnalyzedRod[],
  unit: DepthUnit,
): TableColumn<AnalyzedRod>[] {
  const hasOwnLengths = rods.some(({ rod }) => rod.lengthFt !== null);
  return [
    { heading: "Rod", getText: ({ rod }) => String(rod.number) },
    {
      heading: "Length",
      isNumeric: true,
      getText: ({ rod }) =>
        hasOwnLengths ? formatColumnDistance(rod.lengthFt ?? boreLog.rodLengthFt, unit) : null,
    },
    {
      heading: "Drilled",
      isNumeric: true,
      getText: ({ point }) => formatColumnDistance(point.drilledFt, unit),
    },
    {
      heading: "Station",
      isNumeric: true,
      getText: ({ point }) => formatStation(point.stationFt, unit),
    },
    {
      heading: "Depth",
      isNumeric: true,
      getText: ({ rod }) => formatColumnLength(rod.depthIn, unit),
    },
    {
      heading: "Pitch %",
      isNumeric: true,
      getText: ({ rod }) => (rod.pitchPct === null ? null : formatPitch(rod.pitchPct)),
    },
    { heading: "Offset", isNumeric: true, getText: ({ rod }) => formatOffset(rod.offsetIn, unit) },
    {
      heading: "Ground",
      getText: ({ groundType }) => groundType && getLabel(GROUND_TYPE_LABELS, groundType),
    },
    { heading: "Remarks", getText: formatRemarks },
  ];
}

export function createRodSection(
  boreLog: BoreLog,
  rods: readonly AnalyzedRod[],
  { snapshot, unit, widthPx }: ReportContext,
): Section {
  const { minDepthIn, maxPitchChangePct } = snapshot.project;
  const { header, blocks } = createTable(
    { rows: rods, columns: listRodColumns(boreLog, rods, unit) },
    widthPx,
  );
  const footnotes = [
    "Readings are at the end of each rod.",
    rods.some(({ rod }) => rod.pitchPct !== null) && "Negative pitch is downward.",
    rods.some(({ rod }) => rod.offsetIn !== null) &&
      "Offsets are left (L) or right (R), facing the exit.",
    minDepthIn !== null && `Minimum depth: ${formatLength(minDepthIn, unit)}.`,
    maxPitchChangePct !== null &&
      `Maximum pitch change: ${formatNumber(maxPitchChangePct)}% a rod.`,
  ];
  return {
    title: "Rods",
    header,
    blocks: appendFootnote(blocks, footnotes.filter(Boolean).join(" "), widthPx),
  };
}

export function createCrossingSection(
  { crossings, omittedUtilities }: BoreAnalysis,
  { snapshot, unit, widthPx }: ReportContext,
): Section {
  const { minClearanceIn } = snapshot.project;
  const columns: TableColumn<AnalyzedCrossing>[] = [
    { heading: "Station", getText: ({ stationFt }) => formatStation(stationFt, unit) },
    { heading: "Utility", getText: ({ utility }) => getLabel(UTILITY_TYPE_LABELS, utility.type) },
    { heading: "Owner", getText: ({ utility }) => utility.owner },
    {
      heading: "Size",
      isNumeric: true,
      getText: ({ utility }) => formatDiameter(utility.diameterIn, unit),
    },
    {
      heading: "Depth",
      isNumeric: true,
      getText: ({ depthIn }) => formatColumnLength(depthIn, unit),
    },
    { heading: "Potholed", getText: ({ crossing }) => formatBoolean(crossing.potholed) },
    { heading: "Clearance", getText: (crossing) => describeClearance(crossing, unit) },
  ];
  const { header, blocks } = createTable(
    { rows: crossings, columns, isEmphasized: ({ isViolation }) => isViolation },
    widthPx,
  );
  const footnotes = [
    "Depth is to the top of the utility. Clearance is edge to edge, calculated from the readings.",
    minClearanceIn !== null && `Minimum clearance: ${formatLength(minClearanceIn, unit)}.`,
  ];
  return {
    title: "Utility crossings",
    header,
    blocks: [
      ...appendFootnote(blocks, footnotes.filter(Boolean).join(" "), widthPx),
      ...createNotes([["Not shown", describeUnplacedUtilities(omittedUtilities.length)]], widthPx),
    ],
  };
}

export function createWaypointSection(
  waypoints: readonly NumberedWaypoint[],
  widthPx: number,
): Section {
  const columns: TableColumn<NumberedWaypoint>[] = [
    { heading: "Point", getText: ({ seq }) => String(seq) },
    { heading: "At rod", getText: ({ rodNumber }) => rodNumber?.toString() ?? null },
    { heading: "Latitude", isNumeric: true, getText: ({ lat }) => formatCoordinate(lat) },
    { heading: "Longitude", isNumeric: true, getText: ({ lng }) => formatCoordinate(lng) },
    {
      heading: "Accuracy",
      isNumeric: true,
      getText: ({ accuracyM }) => formatAccuracy(accuracyM),
    },
    { heading: "Captured", getText: ({ capturedAt }) => formatTimestamp(capturedAt) },
    { heading: "Label", getText: ({ label }) => label },
  ];
  const { header, blocks } = createTable({ rows: waypoints, columns }, widthPx);
  return {
    title: "GPS waypoints",
    header,
    blocks: appendFootnote(blocks, GPS_DISCLAIMER, widthPx),
  };
}
