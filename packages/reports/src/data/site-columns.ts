import {
  getLabel,
  RESTORATION_STATUS_LABELS,
  SURFACE_TYPE_LABELS,
  UTILITY_ALIGNMENT_LABELS,
  UTILITY_TYPE_LABELS,
  VAULT_CONDITION_LABELS,
  type DepthUnit,
  type Restoration,
  type TieIn,
  type TrafficPlan,
  type Utility,
  type VaultInspection,
} from "@rodbook/domain";

import { computeArea, describeColor, getAreaUnit } from "../record-text";
import { getCreationTime, type DatedRecord } from "../site-records";
import type { DataColumn } from "./csv";
import { createLengthColumn, roundCellValue } from "./unit-columns";

const COMMON_COLUMNS: DataColumn<DatedRecord & { notes: string }>[] = [
  ["Notes", ({ notes }) => notes],
  ["Recorded at", getCreationTime],
  ["ID", ({ id }) => id],
];

export function listUtilityColumns(unit: DepthUnit): DataColumn<Utility>[] {
  return [
    ["Type", ({ type }) => getLabel(UTILITY_TYPE_LABELS, type)],
    ["Owner", ({ owner }) => owner],
    createLengthColumn("Depth", unit, ({ depthIn }) => depthIn),
    createLengthColumn("Diameter", unit, ({ diameterIn }) => diameterIn || null),
    ["Alignment", ({ alignment }) => getLabel(UTILITY_ALIGNMENT_LABELS, alignment)],
    ["Exists", ({ exists }) => exists],
    ["Affected", ({ affected }) => affected],
    ["Identified", ({ identified }) => identified],
    ["Potholed", ({ potholed }) => potholed],
    ...COMMON_COLUMNS,
  ];
}

export function listTieInColumns(unit: DepthUnit): DataColumn<TieIn>[] {
  return [
    ["Label", ({ label }) => label],
    createLengthColumn("Length", unit, ({ lengthIn }) => lengthIn),
    ["Color", ({ color }) => describeColor(color)],
    ...COMMON_COLUMNS,
  ];
}

export const VAULT_COLUMNS: DataColumn<VaultInspection>[] = [
  ["Vault", ({ vaultId }) => vaultId],
  ["Size", ({ size }) => size],
  ["Condition", ({ condition }) => getLabel(VAULT_CONDITION_LABELS, condition)],
  ["Lid type", ({ lidType }) => lidType],
  ...COMMON_COLUMNS,
];

export const TRAFFIC_PLAN_COLUMNS: DataColumn<TrafficPlan>[] = [
  ["Plan type", ({ planType }) => planType],
  ["Date", ({ date }) => date],
  ["Lane closure", ({ laneClosure }) => laneClosure],
  ["Devices", ({ devices }) => devices.join(", ")],
  ["Notes", ({ notes }) => notes],
  ["ID", ({ id }) => id],
];

export function listRestorationColumns(unit: DepthUnit): DataColumn<Restoration>[] {
  return [
    ["Surface", ({ surfaceType }) => getLabel(SURFACE_TYPE_LABELS, surfaceType)],
    createLengthColumn("Length", unit, ({ lengthIn }) => lengthIn),
    createLengthColumn("Width", unit, ({ widthIn }) => widthIn),
    [
      `Area (${getAreaUnit(unit)})`,
      (restoration) => roundCellValue(computeArea(restoration, unit)),
    ],
    ["Status", ({ status }) => getLabel(RESTORATION_STATUS_LABELS, status)],
    ...COMMON_COLUMNS,
  ];
}
