import type { TestDevice } from "../test-device";

export function createTestLinkServices(_device: TestDevice) {
  let clipboardText = "";
  return {
    copyText: async (text: string) => {
      clipboardText = text;
    },
    readClipboardText: async () => clipboardText,
    shareText: jest.fn(async () => {}),
  };
}
