import { createCoreServices } from "./core/create-core-services";
import { createPhotoServices } from "./photo/create-photo-services";
import { createLocationServices } from "./location/create-location-services";
import { createDocumentServices } from "./document/create-document-services";
import { createLinkServices } from "./link/create-link-services";
import { createReportServices } from "./report/create-report-services";
import type { PlatformServices } from "./platform-services";

export function createPlatformServices(): PlatformServices {
  return {
    ...createCoreServices(),
    ...createReportServices(),
    ...createLinkServices(),
    ...createDocumentServices(),
    ...createLocationServices(),
    ...createPhotoServices(),
  };
}
