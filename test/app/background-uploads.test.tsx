import { startBackgroundSync } from "@rodbook/mobile/src/platform/core/background-sync";
import { defineTask } from "expo-task-manager";

import { addPhoto, createPhotoParent, listPhotoStates } from "../support/photo-fixture";
import { createTestUser, getTestServerUrl } from "../support/server";
import { createSignedInDevice } from "../support/test-device";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

test("the background task finishes only after its uploads", async () => {
  const device = await createSignedInDevice(getTestServerUrl(), await createTestUser());
  const parent = createPhotoParent(device);
  await addPhoto(device, parent);
  device.kill();
  await startBackgroundSync(device.session);
  const [, runTask] = defineTask.mock.lastCall;

  await runTask();

  expect(listPhotoStates(device, parent)).toEqual(["uploaded"]);
});
