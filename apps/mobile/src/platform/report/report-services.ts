export type ReportServices = object;
