import { ProjectRepository } from "@rodbook/client/projects";
import { TimeEntryRepository } from "@rodbook/client/time-entries";
import type { DateRange, Photo, ProjectSnapshot } from "@rodbook/domain";
import {
  buildBoreLogPdf,
  buildCloseOutPdf,
  buildSingleExportFile,
  buildTimesheetCsv,
  buildTimesheetPdf,
  listBoreLogPhotos,
  listCloseOutPhotos,
  MAX_MARKUP_BYTES,
  type CloseOutSelection,
  type ExportFile,
  type ExportFormat,
  type PdfDocument,
  type PhotoDataUris,
  type Timesheet,
} from "@rodbook/reports";

import type { OutgoingFile } from "../../platform/document/document-services";
import { encodePhotos } from "./encode-photos";
import type { ExportContext } from "./export-context";
import { assertNotAborted, MarkupTooLargeError, runStep } from "./export-errors";

/** The part of the progress bar that is full when rendering starts. */
const RENDER_START_FRACTION = 0.8;

function readSnapshot(projectId: string, { account }: ExportContext): ProjectSnapshot {
  const snapshot = new ProjectRepository(account.store).getProjectSnapshot(projectId);
  if (!snapshot) throw new Error(`Project ${projectId} is deleted or absent`);
  return snapshot;
}

function readTimesheet(
  dateRange: DateRange,
  { account: { user, store } }: ExportContext,
): Timesheet {
  const entries = new TimeEntryRepository(store).listEntries(dateRange);
  // An entry outlives its project, which `listProjects` then omits.
  const entryProjects = entries.flatMap(({ projectId }) =>
    projectId ? (store.records.getRecord("project", projectId) ?? []) : [],
  );
  const projects = [...new ProjectRepository(store).listProjects(), ...entryProjects];
  return { user, dateRange, entries, projects };
}

function preparePhotos(photos: readonly Photo[], context: ExportContext): Promise<PhotoDataUris> {
  return encodePhotos(photos, {
    ...context,
    onProgress: ({ label, fraction }) =>
      context.onProgress({ label, fraction: fraction * RENDER_START_FRACTION }),
  });
}

async function writePdf(
  { fileName, printOptions }: PdfDocument,
  { services, signal, onProgress }: ExportContext,
): Promise<OutgoingFile> {
  assertNotAborted(signal);
  const sizeBytes = new TextEncoder().encode(printOptions.html).length;
  if (sizeBytes > MAX_MARKUP_BYTES) throw new MarkupTooLargeError(sizeBytes);
  onProgress({ label: "Making the PDF", fraction: RENDER_START_FRACTION });
  const uri = await runStep("render", () => services.renderPdf(printOptions));
  return { uri, fileName, mimeType: "application/pdf" };
}

async function writeDataFile(
  { fileName, mimeType, bytes }: ExportFile,
  { services }: ExportContext,
): Promise<OutgoingFile> {
  const uri = await runStep("write", () => services.temporaryFiles.createFile(bytes));
  return { uri, fileName, mimeType };
}

export async function exportBoreLog(
  projectId: string,
  boreLogId: string,
  context: ExportContext,
): Promise<OutgoingFile> {
  const { companyName } = context.account.user;
  const snapshot = readSnapshot(projectId, context);
  const photoDataUris = await preparePhotos(listBoreLogPhotos(snapshot, boreLogId), context);
  return writePdf(buildBoreLogPdf({ companyName, snapshot, photoDataUris, boreLogId }), context);
}

export async function exportCloseOut(
  projectId: string,
  selection: CloseOutSelection,
  context: ExportContext,
): Promise<OutgoingFile> {
  const { companyName } = context.account.user;
  const snapshot = readSnapshot(projectId, context);
  const photoDataUris = await preparePhotos(listCloseOutPhotos(snapshot, selection), context);
  return writePdf(
    buildCloseOutPdf({ companyName, snapshot, photoDataUris, ...selection }),
    context,
  );
}

export function exportProjectData(
  projectId: string,
  format: ExportFormat,
  context: ExportContext,
): Promise<OutgoingFile> {
  return writeDataFile(buildSingleExportFile(readSnapshot(projectId, context), format), context);
}

export function exportTimesheetPdf(
  dateRange: DateRange,
  context: ExportContext,
): Promise<OutgoingFile> {
  return writePdf(buildTimesheetPdf(readTimesheet(dateRange, context)), context);
}

export function exportTimesheetCsv(
  dateRange: DateRange,
  context: ExportContext,
): Promise<OutgoingFile> {
  return writeDataFile(buildTimesheetCsv(readTimesheet(dateRange, context)), context);
}
