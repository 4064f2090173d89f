import type { TestDevice } from "../test-device";

export function createTestPhotoServices(device: TestDevice) {
  return {};
}
