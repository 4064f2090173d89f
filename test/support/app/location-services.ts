import { FakeLocationProvider } from "@rodbook/dev/stand-ins/fake-location-provider";

import type { TestDevice } from "../test-device";

export function createTestLocationServices(device: TestDevice) {
  return { locationProvider: new FakeLocationProvider(device.services.getDeviceTimeMs) };
}
