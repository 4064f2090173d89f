import {
  describeClearance,
  getLabel,
  GROUND_TYPE_LABELS,
  SIGN_OFF_ROLE_LABELS,
  UTILITY_TYPE_LABELS,
  type AnalyzedCrossing,
  type AnalyzedRod,
  type BoreLog,
  type DepthUnit,
} from "@rodbook/domain";

import type { BoreReport } from "../bore-reports";
import { describeBoreStatus } from "../record-text";
import { SIGN_OFF_STATUS_LABELS, type SignOffState } from "../sign-off";
import type { DataColumn } from "./csv";
import { createDistanceColumn, createLengthColumn } from "./unit-columns";

export type BoreChild<Child> = Child & { boreLog: BoreLog };

export function listBoreColumns(unit: DepthUnit): DataColumn<BoreReport>[] {
  return [
    ["Bore", ({ boreLog }) => boreLog.name],
    ["Date", ({ boreLog }) => boreLog.date],
    ["Status", ({ boreLog }) => describeBoreStatus(boreLog)],
    ["Street", ({ boreLog }) => boreLog.street],
    ["Rods", ({ analysis }) => analysis.rods.length],
    createDistanceColumn("Drilled", unit, ({ analysis }) => analysis.summary.drilledFt),
    createDistanceColumn("Planned length", unit, ({ boreLog }) => boreLog.plannedLengthFt),
    createDistanceColumn("Rod length", unit, ({ boreLog }) => boreLog.rodLengthFt),
    createDistanceColumn("Start station", unit, ({ analysis }) => analysis.startStationFt),
    createLengthColumn("Deepest", unit, ({ analysis }) => analysis.summary.maxDepthIn),
    ["Entry pitch (%)", ({ boreLog }) => boreLog.entryPitchPct],
    createLengthColumn("Hole diameter", unit, ({ boreLog }) => boreLog.holeDiameterIn || null),
    ["Offset reference", ({ boreLog }) => boreLog.offsetReference],
    ["Product", ({ boreLog }) => boreLog.product],
    ["Rig", ({ boreLog }) => boreLog.rig],
    ["Operator", ({ boreLog }) => boreLog.operatorName],
    ["Locator", ({ boreLog }) => boreLog.locatorName],
    ["Entry notes", ({ boreLog }) => boreLog.entryNotes],
    ["Exit notes", ({ boreLog }) => boreLog.exitNotes],
    ["Notes", ({ boreLog }) => boreLog.notes],
    ["ID", ({ boreLog }) => boreLog.id],
  ];
}

export function listRodColumns(unit: DepthUnit): DataColumn<BoreChild<AnalyzedRod>>[] {
  return [
    ["Bore", ({ boreLog }) => boreLog.name],
    ["Rod", ({ rod }) => rod.number],
    createDistanceColumn("Length", unit, ({ rod, boreLog }) => rod.lengthFt ?? boreLog.rodLengthFt),
    createDistanceColumn("Station", unit, ({ point }) => point.stationFt),
    createLengthColumn("Depth", unit, ({ rod }) => rod.depthIn),
    ["Pitch (%)", ({ rod }) => rod.pitchPct],
    createLengthColumn("Offset", unit, ({ rod }) => rod.offsetIn),
    ["Ground", ({ groundType }) => groundType && getLabel(GROUND_TYPE_LABELS, groundType)],
    ["Notes", ({ rod }) => rod.notes],
    ["Logged at", ({ rod }) => rod.capturedAt],
    ["Bore status", ({ boreLog }) => describeBoreStatus(boreLog)],
    ["Bore ID", ({ boreLog }) => boreLog.id],
    ["ID", ({ rod }) => rod.id],
  ];
}

function getExactClearanceIn({ clearance }: AnalyzedCrossing): number | null {
  if (clearance.kind === "overlap") return 0;
  return "clearanceIn" in clearance && !clearance.isUpperBound ? clearance.clearanceIn : null;
}

function getClearanceUpperBoundIn({ clearance }: AnalyzedCrossing): number | null {
  return "clearanceIn" in clearance && clearance.isUpperBound ? clearance.clearanceIn : null;
}

/** Returns null if the readings can neither show a violation nor exclude one. */
function getViolationFlag(crossing: AnalyzedCrossing): boolean | null {
  if (crossing.isViolation) return true;
  return getExactClearanceIn(crossing) === null ? null : false;
}

export function listCrossingColumns(unit: DepthUnit): DataColumn<BoreChild<AnalyzedCrossing>>[] {
  return [
    ["Bore", ({ boreLog }) => boreLog.name],
    ["Utility", ({ utility }) => getLabel(UTILITY_TYPE_LABELS, utility.type)],
    ["Owner", ({ utility }) => utility.owner],
    createDistanceColumn("Station", unit, ({ stationFt }) => stationFt),
    createLengthColumn("Depth", unit, ({ depthIn }) => depthIn),
    createLengthColumn("Clearance", unit, getExactClearanceIn),
    createLengthColumn("Clearance at most", unit, getClearanceUpperBoundIn),
    ["Violation", getViolationFlag],
    ["Result", (crossing) => describeClearance(crossing, unit)],
    ["Potholed", ({ crossing }) => crossing.potholed],
    ["Bore ID", ({ boreLog }) => boreLog.id],
    ["Utility ID", ({ utility }) => utility.id],
    ["ID", ({ crossing }) => crossing.id],
  ];
}

export const SIGN_OFF_COLUMNS: DataColumn<BoreChild<SignOffState>>[] = [
  ["Bore", ({ boreLog }) => boreLog.name],
  ["Role", ({ role }) => SIGN_OFF_ROLE_LABELS[role]],
  ["Status", ({ status }) => SIGN_OFF_STATUS_LABELS[status]],
  ["Signed by", ({ signOff }) => signOff && signOff.signerName],
  ["Signed at", ({ signOff }) => signOff && signOff.signedAt],
  ["Content hash", ({ signOff }) => signOff && signOff.contentHash],
  ["Bore ID", ({ boreLog }) => boreLog.id],
];
