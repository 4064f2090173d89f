export function createTestLinkServices() {
  let clipboardText = "";
  return {
    copyText: async (text: string) => {
      clipboardText = text;
    },
    readClipboardText: async () => clipboardText,
    shareText: jest.fn(async () => {}),
  };
}
