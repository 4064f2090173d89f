import type { CoreServices } from "./core/core-services";
import type { PhotoServices } from "./photo/photo-services";
import type { LocationServices } from "./location/location-services";
import type { DocumentServices } from "./document/document-services";
import type { LinkServices } from "./link/link-services";
import type { ReportServices } from "./report/report-services";

/** Every device capability that the app uses. Each entry point passes its own to `App`. */
export type PlatformServices = CoreServices &
  ReportServices &
  LinkServices &
  DocumentServices &
  LocationServices &
  PhotoServices;
