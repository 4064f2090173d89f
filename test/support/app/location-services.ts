import type { TestDevice } from "../test-device";

export function createTestLocationServices(device: TestDevice) {
  return {};
}
