import { waitFor } from "@testing-library/react-native";

import { getBadgeCount } from "../support/app";
import { getTestServerUrl } from "../support/server";
import { createSignedInDevice } from "../support/test-device";
import { logThreeRodsOffline } from "./log-rods-offline";

test("after reconnecting, the badge clears and the rods reach a second device", async () => {
  const { phone, user } = await logThreeRodsOffline();
  await waitFor(() => expect(getBadgeCount()).toBe(5));

  phone.network.setOnline(true);

  await waitFor(() => expect(getBadgeCount()).toBe(0), { timeout: 60_000 });
  const secondDevice = await createSignedInDevice(getTestServerUrl(), user);
  const [project] = secondDevice.projects.listProjects();
  const [boreLog] = secondDevice.boreLogs.listBoreLogs(project.id);
  expect(secondDevice.rods.listRods(boreLog.id)).toMatchObject([
    { number: 1, depthIn: 30, pitchPct: -20 },
    { number: 2, depthIn: 48, pitchPct: -12 },
    { number: 3, depthIn: 54, pitchPct: 2 },
  ]);
});
