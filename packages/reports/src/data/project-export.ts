import type { ProjectSnapshot } from "@rodbook/domain";
import { strToU8, zipSync } from "fflate";

import { createExportFile, type ExportFile } from "../files";
import { formatGeoJson } from "./geojson";
import { formatKml } from "./kml";
import { buildCsvFiles } from "./project-csv";

export const EXPORT_FORMATS = ["csv", "kml", "geojson"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export function buildExportFiles(snapshot: ProjectSnapshot, format: ExportFormat): ExportFile[] {
  if (format === "csv") return buildCsvFiles(snapshot);
  const text = format === "kml" ? formatKml(snapshot) : formatGeoJson(snapshot);
  return [createExportFile([snapshot.project.name], format, strToU8(text))];
}

/** Returns the export as one file, as a share sheet requires: a ZIP if the format has several. */
export function buildSingleExportFile(snapshot: ProjectSnapshot, format: ExportFormat): ExportFile {
  const files = buildExportFiles(snapshot, format);
  if (files.length === 1) return files[0];
  const archive = zipSync(
    Object.fromEntries(files.map(({ fileName, bytes }) => [fileName, bytes])),
  );
  return createExportFile([snapshot.project.name, format.toUpperCase()], "zip", archive);
}
