import { groupBy, type DepthUnit, type Photo, type ProjectSnapshot } from "@rodbook/domain";

import { buildSiteMap, type SiteMap } from "../site-map";
import { getPageFormat, type PageFormat } from "./layout";
import type { PhotoDataUris } from "./photos";

export interface ProjectReportInput {
  companyName: string;
  snapshot: ProjectSnapshot;
  photoDataUris: PhotoDataUris;
}

/** What every section of a project's PDF reads. */
export interface ReportContext extends ProjectReportInput {
  unit: DepthUnit;
  pageFormat: PageFormat;
  widthPx: number;
  siteMap: SiteMap;
  photosByParentId: ReadonlyMap<string, Photo[]>;
}

/** `photos` are the ones to print, in order. */
export function createReportContext(
  input: ProjectReportInput,
  photos: readonly Photo[],
): ReportContext {
  const unit = input.snapshot.project.depthUnit;
  const pageFormat = getPageFormat(unit);
  return {
    ...input,
    unit,
    pageFormat,
    widthPx: pageFormat.contentWidthPx,
    siteMap: buildSiteMap(input.snapshot),
    photosByParentId: groupBy(photos, ({ parentId }) => parentId),
  };
}
