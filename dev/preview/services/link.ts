import type { LinkServices } from "@rodbook/mobile/src/platform/link/link-services";

export function createPreviewLinkServices(): LinkServices {
  return {};
}
