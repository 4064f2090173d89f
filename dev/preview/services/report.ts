import type { ReportServices } from "@rodbook/mobile/src/platform/report/report-services";

export function createPreviewReportServices(): ReportServices {
  return {};
}
