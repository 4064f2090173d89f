import { screen } from "@testing-library/react-native";

import { createSignedInPhone, pressControls } from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";
import { createTestUser } from "../support/server";
import { copyShareLink } from "./copy-share-link";

test("a revoked link shows that it is no longer valid", async () => {
  const { phone: phoneA, user } = await createSignedInPhone();
  const path = await copyShareLink(phoneA, createBoreFixture(phoneA).projectId);
  await pressControls("Revoke", "Revoke link");
  await screen.findByText("No active links.");
  screen.unmount();
  const { phone: phoneB } = await createSignedInPhone(
    await createTestUser({ companyId: user.companyId }),
  );

  await phoneB.openApp(path);

  expect(await screen.findByText("This link is no longer valid.")).toBeOnTheScreen();
});
