import type { LinkServices } from "@rodbook/mobile/src/platform/link/link-services";

export function createPreviewLinkServices(): LinkServices {
  return {
    copyText: (text) => navigator.clipboard.writeText(text),
    readClipboardText: () => navigator.clipboard.readText().catch(() => ""),
    shareText: async ({ message }) =>
      window.alert(`A phone opens its share sheet here, with:\n\n${message}`),
  };
}
