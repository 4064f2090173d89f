import type { ReportServices } from "./report-services";

export function createReportServices(): ReportServices {
  return {};
}
