import { createCoreServices } from "./core/create-core-services";
import { createPhotoServices } from "./photo/create-photo-services";
import { createLocationServices } from "./location/create-location-services";
import type { PlatformServices } from "./platform-services";

export function createPlatformServices(): PlatformServices {
  return { ...createCoreServices(), ...createLocationServices(), ...createPhotoServices() };
}
