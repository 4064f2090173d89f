import type { TestDevice } from "../test-device";

export function createTestReportServices(device: TestDevice) {
  return {};
}
