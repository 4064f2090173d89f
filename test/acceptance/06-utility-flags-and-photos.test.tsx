import { waitFor } from "@testing-library/react-native";

import { createSignedInPhone, findControl, getBadgeCount, pressControls } from "../support/app";
import { listPhotoBytes } from "../support/photo-fixture";

async function addPotholedUtilityOffline() {
  const { phone, user } = await createSignedInPhone();
  phone.projects.createProject({ name: "Maple Street", depthUnit: "ft_in" });
  await phone.syncNow();
  phone.network.setOnline(false);
  await phone.openApp();

  await pressControls(/^Maple Street/, "Add utility", "Gas", "Potholed", "Camera");
  await findControl(/^Photo 1,/);
  await pressControls("Camera");
  await findControl(/^Photo 2,/);
  await findControl("Camera");
  await pressControls("Save");
  return { phone, user };
}

test("the list shows a utility that was saved offline with Potholed on", async () => {
  await addPotholedUtilityOffline();

  await pressControls("Utilities, 1");

  expect(await findControl("Gas, Depth unknown, Potholed")).toBeOnTheScreen();
});

test("once online, the utility's two photos upload and reach a second phone", async () => {
  const { phone, user } = await addPotholedUtilityOffline();
  await waitFor(() => expect(getBadgeCount()).toBeGreaterThanOrEqual(3));

  phone.network.setOnline(true);

  await waitFor(() => expect(getBadgeCount()).toBe(0), { timeout: 60_000 });
  const { phone: secondPhone } = await createSignedInPhone(user);
  await secondPhone.syncWithMedia();
  const [utility] = secondPhone.store.records.listRecords("utility");
  expect(utility).toMatchObject({ type: "gas", potholed: true });
  expect(listPhotoBytes(secondPhone, { parentId: utility.id }).map(String)).toEqual([
    "image 1",
    "image 2",
  ]);
});
