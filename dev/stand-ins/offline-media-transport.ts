import type { MediaTransport } from "@rodbook/client/media";

import type { FakeNetwork } from "./fake-network";

/** Returns a transport that fails each request while `network` is offline. */
export function addOfflineFailures(
  transport: MediaTransport,
  network: FakeNetwork,
): MediaTransport {
  const failRequest = (): Promise<never> => Promise.reject(new Error("The network is offline"));
  return {
    uploadFile: (request) => (network.isOnline ? transport.uploadFile(request) : failRequest()),
    downloadFile: (request) => (network.isOnline ? transport.downloadFile(request) : failRequest()),
  };
}
