import {
  formatCalendarDate,
  formatCoordinatePair,
  formatLength,
  formatNumber,
  formatTimestamp,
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

import {
  computeArea,
  describeColor,
  formatAccuracy,
  formatBoolean,
  formatDiameter,
  getAreaUnit,
} from "../record-text";
import { getCreationTime, type DatedRecord, type SiteRecords } from "../site-records";
import { createFieldGrid, createNotes, type Field, type Section } from "./layout";
import { createPhotoBlocks } from "./photos";
import type { ReportContext } from "./report-context";

/** Keeps a form's fields on the page of its first photos. */
const FORM_OPENING_HEIGHT_PX = 440;

/** What a form prints besides its position, notes and photos. */
interface FormContent {
  name: string;
  fields: Field[];
  /** Fields whose text can be longer than a name. */
  longFields?: Field[];
}

function createRecordedField(record: DatedRecord): Field {
  return ["Recorded", formatTimestamp(getCreationTime(record))];
}

function describeUtility(utility: Utility, unit: DepthUnit): FormContent {
  return {
    name: getLabel(UTILITY_TYPE_LABELS, utility.type),
    fields: [
      ["Owner", utility.owner],
      ["Depth", utility.depthIn === null ? "Unknown" : formatLength(utility.depthIn, unit)],
      ["Size", formatDiameter(utility.diameterIn, unit)],
      ["Alignment", getLabel(UTILITY_ALIGNMENT_LABELS, utility.alignment)],
      ["Exists", formatBoolean(utility.exists)],
      ["Affected", formatBoolean(utility.affected)],
      ["Identified", formatBoolean(utility.identified)],
      ["Potholed", formatBoolean(utility.potholed)],
      createRecordedField(utility),
    ],
  };
}

function describeTieIn(tieIn: TieIn, unit: DepthUnit): FormContent {
  return {
    name: tieIn.label,
    fields: [
      ["Length", formatLength(tieIn.lengthIn, unit)],
      ["Color", describeColor(tieIn.color)],
      createRecordedField(tieIn),
    ],
  };
}

function describeVault(vault: VaultInspection): FormContent {
  return {
    name: vault.vaultId,
    fields: [
      ["Condition", getLabel(VAULT_CONDITION_LABELS, vault.condition)],
      ["Size", vault.size],
      ["Lid type", vault.lidType],
      createRecordedField(vault),
    ],
  };
}

function describeTrafficPlan(plan: TrafficPlan): FormContent {
  return {
    name: plan.planType,
    fields: [
      ["Date", formatCalendarDate(plan.date)],
      ["Lane closure", formatBoolean(plan.laneClosure)],
    ],
    longFields: [["Devices", plan.devices.join(", ")]],
  };
}

function describeRestoration(restoration: Restoration, unit: DepthUnit): FormContent {
  const { surfaceType, lengthIn, widthIn, status } = restoration;
  return {
    name: getLabel(SURFACE_TYPE_LABELS, surfaceType),
    fields: [
      ["Size", `${formatLength(lengthIn, unit)} × ${formatLength(widthIn, unit)}`],
      ["Area", `${formatNumber(computeArea(restoration, unit))} ${getAreaUnit(unit)}`],
      ["Status", getLabel(RESTORATION_STATUS_LABELS, status)],
      createRecordedField(restoration),
    ],
  };
}

function listPositionFields(recordId: string, { siteMap }: ReportContext): Field[] {
  const feature = siteMap.features.find(({ id }) => id === recordId);
  if (!feature) return [];
  return [
    ["GPS (not survey grade)", formatCoordinatePair(feature)],
    ["Accuracy", formatAccuracy(feature.accuracyM)],
  ];
}

/** Returns a section for each form, numbered within its type. */
export function createSiteFormSections(site: SiteRecords, context: ReportContext): Section[] {
  const { unit, widthPx, photosByParentId, photoDataUris } = context;

  function createSections<Form extends { id: string; notes: string }>(
    typeLabel: string,
    forms: readonly Form[],
    describeForm: (form: Form, unit: DepthUnit) => FormContent,
  ): Section[] {
    return forms.map((form, index) => {
      const { name, fields, longFields = [] } = describeForm(form, unit);
      return {
        title: [`${typeLabel} ${index + 1}`, name.trim()].filter(Boolean).join(": "),
        minOpeningHeightPx: FORM_OPENING_HEIGHT_PX,
        blocks: [
          ...createFieldGrid([...fields, ...listPositionFields(form.id, context)], widthPx),
          ...createNotes([...longFields, ["Notes", form.notes]], widthPx),
          ...createPhotoBlocks(photosByParentId.get(form.id) ?? [], photoDataUris, widthPx),
        ],
      };
    });
  }

  return [
    ...createSections("Utility", site.utility, describeUtility),
    ...createSections("Tie-in", site.tieIn, describeTieIn),
    ...createSections("Vault inspection", site.vaultInspection, describeVault),
    ...createSections("Traffic control", site.trafficPlan, describeTrafficPlan),
    ...createSections("Restoration", site.restoration, describeRestoration),
  ];
}
