import type { LocationServices } from "@rodbook/mobile/src/platform/location/location-services";

export function createPreviewLocationServices(): LocationServices {
  return {};
}
