import { FakeLocationProvider } from "@rodbook/dev/stand-ins/fake-location-provider";
import type { LocationServices } from "@rodbook/mobile/src/platform/location/location-services";

export function createPreviewLocationServices(): LocationServices {
  return { locationProvider: new FakeLocationProvider(Date.now) };
}
