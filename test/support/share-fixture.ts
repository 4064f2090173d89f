import { ShareLinks } from "@rodbook/client/shares";
import { findShareToken } from "@rodbook/domain";

import { createBoreFixture } from "./bore-fixture";
import { createTestUser, getTestServerUrl } from "./server";
import { createSignedInDevice, type TestDevice } from "./test-device";

/** Shares a project of one bore and two rods on the real server, and adds a colleague. */
export async function createShareFixture() {
  const owner = await createTestUser();
  const ownerDevice = await createSignedInDevice(getTestServerUrl(), owner);
  const { projectId } = createBoreFixture(ownerDevice, { depthsIn: [30, 48] });
  const shareLinks = new ShareLinks(ownerDevice.account);
  const { id, url } = await shareLinks.createLink(projectId);
  return {
    url,
    token: findShareToken(url),
    recipient: await createTestUser({ companyId: owner.companyId }),
    revokeLink: () => shareLinks.revokeLink(id),
  };
}

/** Lets the next clone request reach the server, and drops its reply. */
export function dropNextCloneReply(device: TestDevice) {
  device.interceptRequest = async (config, sendRequest) => {
    const response = await sendRequest(config);
    if (!config.url.endsWith("/clone")) return response;
    device.interceptRequest = null;
    throw new Error("Connection reset");
  };
}
