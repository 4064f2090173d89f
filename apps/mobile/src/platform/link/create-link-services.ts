import type { LinkServices } from "./link-services";

export function createLinkServices(): LinkServices {
  return {};
}
