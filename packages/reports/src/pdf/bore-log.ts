import {
  formatCalendarDate,
  formatCount,
  formatDistance,
  formatLength,
  formatNumber,
  formatPitch,
  formatStation,
  type Photo,
  type ProjectSnapshot,
} from "@rodbook/domain";

import { listBoreReports } from "../bore-reports";
import { formatDateRange } from "../date-range";
import { describeBoreStatus, formatDiameter } from "../record-text";
import { selectBoreMap } from "../site-map";
import { sortPhotos } from "../site-records";
import { selectWholeBore, sumDrilledFt, type BoreExcerpt } from "./bore-excerpt";
import { createCrossingSection, createRodSection, createWaypointSection } from "./bore-tables";
import { createPlanSection, createProfileSection } from "./drawing-sections";
import {
  buildPdfDocument,
  createFieldGrid,
  createNotes,
  createRow,
  createSpacer,
  type Chapter,
  type Field,
  type PdfDocument,
} from "./layout";
import { createPhotoBlocks } from "./photos";
import { createReportContext, type ProjectReportInput, type ReportContext } from "./report-context";
import { createSignatureSection } from "./signatures";
import { createLetterhead, createProjectBlocks } from "./title-block";

const DOCUMENT_NAME = "Bore log";
const PLAN_HEIGHT_PX = 240;

export interface BoreLogPdfInput extends ProjectReportInput {
  boreLogId: string;
}

function listTotals({ boreLog, analysis: { summary, rods, unit } }: BoreExcerpt): Field[] {
  return [
    ["Total drilled", formatDistance(summary.drilledFt, unit)],
    ["Rods", formatNumber(rods.length)],
    ["Deepest", summary.maxDepthIn === null ? null : formatLength(summary.maxDepthIn, unit)],
    ["Status", describeBoreStatus(boreLog)],
  ];
}

function listDetails({ boreLog, analysis: { startStationFt, rods, unit } }: BoreExcerpt): Field[] {
  const { plannedLengthFt, entryPitchPct } = boreLog;
  const stationsFt = [startStationFt, ...rods.slice(-1).map(({ point }) => point.stationFt)];
  return [
    ["Street", boreLog.street],
    ["Stations", stationsFt.map((stationFt) => formatStation(stationFt, unit)).join(" to ")],
    ["Planned length", plannedLengthFt === null ? null : formatDistance(plannedLengthFt, unit)],
    ["Rod length", formatDistance(boreLog.rodLengthFt, unit)],
    ["Product", boreLog.product],
    ["Hole diameter", formatDiameter(boreLog.holeDiameterIn, unit)],
    ["Entry pitch", entryPitchPct === null ? null : `${formatPitch(entryPitchPct)}%`],
    ["Offsets from", boreLog.offsetReference],
    ["Rig", boreLog.rig],
    ["Operator", boreLog.operatorName],
    ["Locator", boreLog.locatorName],
  ];
}

function describeExcerpt(bore: BoreExcerpt): string | null {
  const { dateRange, rods, analysis } = bore;
  if (dateRange === null) return null;
  const footage = formatDistance(sumDrilledFt(bore), analysis.unit);
  return `${formatCount(rods.length, "rod")} (${footage}) logged ${formatDateRange(dateRange)}. The totals above, the drawings, the crossings and the sign-off are for the whole bore.`;
}

export function createBoreChapter(bore: BoreExcerpt, context: ReportContext): Chapter {
  const { boreLog, analysis } = bore;
  const { companyName, snapshot, siteMap, photosByParentId, photoDataUris, widthPx } = context;
  const letterhead = {
    companyName,
    documentName: DOCUMENT_NAME,
    subject: boreLog.name,
    dateText: formatCalendarDate(boreLog.date),
  };
  const notes: Field[] = [
    ["This report", describeExcerpt(bore)],
    ["Entry", boreLog.entryNotes],
    ["Exit", boreLog.exitNotes],
    ["Notes", boreLog.notes],
  ];
  const photos = photosByParentId.get(boreLog.id) ?? [];

  return {
    footerText: `${snapshot.project.name} · ${boreLog.name}`,
    sections: [
      {
        blocks: [
          createLetterhead(letterhead, widthPx),
          ...createProjectBlocks(context, bore.dateRange),
          createRow([{ ...createSpacer(7), widthPx }], { rule: "light" }),
          ...createFieldGrid(listTotals(bore), widthPx, "total"),
          ...createFieldGrid(listDetails(bore), widthPx),
          ...createNotes(notes, widthPx),
        ],
      },
      createProfileSection(analysis, widthPx),
      createCrossingSection(analysis, context),
      createRodSection(boreLog, bore.rods, context),
      // The signatures follow what they cover; GPS points and photos are not signed.
      createSignatureSection(bore.signOffStates, widthPx),
      createPlanSection(selectBoreMap(siteMap, snapshot, boreLog.id), widthPx, PLAN_HEIGHT_PX),
      createWaypointSection(bore.waypoints, widthPx),
      { title: "Photos", blocks: createPhotoBlocks(photos, photoDataUris, widthPx) },
    ],
  };
}

/** Returns the photos whose data URIs `buildBoreLogPdf` needs. */
export function listBoreLogPhotos(snapshot: ProjectSnapshot, boreLogId: string): Photo[] {
  return sortPhotos(snapshot.records.photo.filter(({ parentId }) => parentId === boreLogId));
}

export function buildBoreLogPdf(input: BoreLogPdfInput): PdfDocument {
  const { snapshot, boreLogId } = input;
  const boreLog = snapshot.records.boreLog.find(({ id }) => id === boreLogId);
  if (!boreLog)
    throw new Error(
      `boreLogId ${boreLogId} is not in the snapshot of project ${snapshot.project.id}`,
    );

  const [bore] = listBoreReports(snapshot, [boreLog]);
  const context = createReportContext(input, listBoreLogPhotos(snapshot, boreLogId));
  const chapter = createBoreChapter(selectWholeBore(bore), context);
  return buildPdfDocument(
    [snapshot.project.name, boreLog.name, DOCUMENT_NAME],
    [chapter],
    context.pageFormat,
  );
}
