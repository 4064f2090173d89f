import type { TestDevice } from "../test-device";

export function createTestDocumentServices(device: TestDevice) {
  return {};
}
