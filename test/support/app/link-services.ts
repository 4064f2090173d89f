import type { TestDevice } from "../test-device";

export function createTestLinkServices(device: TestDevice) {
  return {};
}
