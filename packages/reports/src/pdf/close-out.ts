import type { DateRange, Photo, ProjectSnapshot } from "@rodbook/domain";

import { listBoreReports } from "../bore-reports";
import { formatDateRange, formatIsoDateRange, isTimestampInRange } from "../date-range";
import { selectPotholes, selectSiteRecords, sortPhotos, type SiteRecords } from "../site-records";
import { isAbandoned, selectBoreExcerpt, type BoreExcerpt } from "./bore-excerpt";
import { createBoreChapter } from "./bore-log";
import { createPlanSection } from "./drawing-sections";
import {
  buildPdfDocument,
  createNotes,
  type Chapter,
  type PdfDocument,
  type Section,
} from "./layout";
import { createQuantitySections, type DatedWork } from "./quantities";
import { createReportContext, type ProjectReportInput, type ReportContext } from "./report-context";
import { createSiteFormSections } from "./site-forms";
import { createLetterhead, createProjectBlocks } from "./title-block";

const PLAN_HEIGHT_PX = 400;

export const CLOSE_OUT_SECTION_LABELS = {
  quantities: "Quantities",
  bores: "Bores",
  planView: "Plan view",
  utilities: "Utilities",
  tieIns: "Tie-ins",
  vaults: "Vaults",
  trafficPlans: "Traffic control",
  restorations: "Restorations",
  photos: "Photos",
} as const;
export type CloseOutSection = keyof typeof CLOSE_OUT_SECTION_LABELS;
export const CLOSE_OUT_SECTIONS = Object.keys(CLOSE_OUT_SECTION_LABELS) as CloseOutSection[];

export interface CloseOutSelection {
  sections: readonly CloseOutSection[];
  /** Null selects the whole project. A range of one day makes the daily report. */
  dateRange: DateRange | null;
}

export interface CloseOutPdfInput extends ProjectReportInput, CloseOutSelection {}

interface SelectedRecords {
  bores: BoreExcerpt[];
  site: SiteRecords;
}

function selectByDate(snapshot: ProjectSnapshot, dateRange: DateRange | null): DatedWork {
  if (dateRange && dateRange.firstDate > dateRange.lastDate) {
    throw new RangeError(
      `dateRange.firstDate ${dateRange.firstDate} is after dateRange.lastDate ${dateRange.lastDate}`,
    );
  }
  return {
    bores: listBoreReports(snapshot).flatMap((bore) => selectBoreExcerpt(bore, dateRange) ?? []),
    site: selectSiteRecords(snapshot, dateRange),
    potholeCount: selectPotholes(snapshot, dateRange).length,
  };
}

function selectBySection(
  { bores, site }: SelectedRecords,
  sections: readonly CloseOutSection[],
): SelectedRecords {
  return {
    bores: sections.includes("bores") ? bores : [],
    site: {
      utility: sections.includes("utilities") ? site.utility : [],
      tieIn: sections.includes("tieIns") ? site.tieIn : [],
      vaultInspection: sections.includes("vaults") ? site.vaultInspection : [],
      trafficPlan: sections.includes("trafficPlans") ? site.trafficPlan : [],
      restoration: sections.includes("restorations") ? site.restoration : [],
    },
  };
}

function collectRecordIds({ bores, site }: SelectedRecords): Set<string> {
  const records = [...bores.map(({ boreLog }) => boreLog), ...Object.values(site).flat()];
  return new Set(records.map(({ id }) => id));
}

/** Returns the photos of the printed records; of a bore that is printed in part, those of its dates. */
function selectPhotos(
  snapshot: ProjectSnapshot,
  datedRecords: SelectedRecords,
  sections: readonly CloseOutSection[],
): Photo[] {
  if (!sections.includes("photos")) return [];
  const parentIds = collectRecordIds(selectBySection(datedRecords, sections));
  const dateRangesByBoreId = new Map(
    datedRecords.bores.map(({ boreLog, dateRange }) => [boreLog.id, dateRange]),
  );
  return sortPhotos(snapshot.records.photo).filter(
    ({ parentId, takenAt }) =>
      parentIds.has(parentId) &&
      isTimestampInRange(takenAt, dateRangesByBoreId.get(parentId) ?? null),
  );
}

/** Returns the quantities, which cover every dated record, whether or not its section is printed. */
function createOverviewSections(
  datedRecords: DatedWork,
  sections: readonly CloseOutSection[],
  context: ReportContext,
): Section[] {
  if (collectRecordIds(datedRecords).size === 0) {
    return [{ blocks: createNotes([["Work", "No work recorded."]], context.widthPx) }];
  }
  if (!sections.includes("quantities")) return [];
  return createQuantitySections(datedRecords, context);
}

function createSitePlanSection(
  datedRecords: SelectedRecords,
  { siteMap, widthPx }: ReportContext,
): Section {
  const recordIds = collectRecordIds(datedRecords);
  const abandonedIds = datedRecords.bores.filter(isAbandoned).map(({ boreLog }) => boreLog.id);
  const paths = siteMap.paths
    .filter(({ id }) => recordIds.has(id))
    .map((path) =>
      abandonedIds.includes(path.id) ? { ...path, label: `Abandoned: ${path.label}` } : path,
    );
  const features = siteMap.features.filter(({ id }) => recordIds.has(id));
  return createPlanSection({ ...siteMap, paths, features }, widthPx, PLAN_HEIGHT_PX);
}

/** Returns the photos whose data URIs `buildCloseOutPdf` needs. */
export function listCloseOutPhotos(
  snapshot: ProjectSnapshot,
  { sections, dateRange }: CloseOutSelection,
): Photo[] {
  return selectPhotos(snapshot, selectByDate(snapshot, dateRange), sections);
}

export function getCloseOutName(dateRange: DateRange | null): string {
  return dateRange && dateRange.firstDate === dateRange.lastDate ? "Daily report" : "Close-out";
}

export function buildCloseOutPdf(input: CloseOutPdfInput): PdfDocument {
  const { companyName, snapshot, sections, dateRange } = input;
  const datedRecords = selectByDate(snapshot, dateRange);
  const { bores, site } = selectBySection(datedRecords, sections);
  const context = createReportContext(input, selectPhotos(snapshot, datedRecords, sections));

  const subject = snapshot.project.name;
  const documentName = getCloseOutName(dateRange);
  const dateText = dateRange ? formatDateRange(dateRange) : "Whole project";
  const letterhead = createLetterhead(
    { companyName, documentName, subject, dateText },
    context.widthPx,
  );
  const footerText = `${subject} · ${documentName}`;
  const openingSections = [
    { blocks: [letterhead, ...createProjectBlocks(context, dateRange)] },
    ...createOverviewSections(datedRecords, sections, context),
  ];
  const siteSections = [
    ...(sections.includes("planView") ? [createSitePlanSection(datedRecords, context)] : []),
    ...createSiteFormSections(site, context),
  ];
  const chapters: Chapter[] =
    bores.length === 0
      ? [{ footerText, sections: [...openingSections, ...siteSections] }]
      : [
          { footerText, sections: openingSections },
          ...bores.map((bore) => createBoreChapter(bore, context)),
          { footerText, sections: siteSections },
        ];
  const nameParts = [subject, documentName, ...(dateRange ? [formatIsoDateRange(dateRange)] : [])];
  return buildPdfDocument(nameParts, chapters, context.pageFormat);
}
