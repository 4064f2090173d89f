import { screen } from "@testing-library/react-native";

import { createSignedInPhone, fillField, findControl, pressControls } from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";

test("with location denied, GPS Capture shows a banner and accepts manual entry", async () => {
  const { phone } = await createSignedInPhone();
  phone.platformServices.locationProvider.access = "denied";
  createBoreFixture(phone);
  await phone.openApp();

  await pressControls(/^Maple Street/, /^Bores/, /^Bore 1/, "Continue to GPS");
  expect(await screen.findByText(/not allowed to use your location/)).toBeOnTheScreen();

  await pressControls("Enter by hand");
  await fillField("Latitude", "41.6");
  await fillField("Longitude", "-93.7");
  await pressControls("Save point");
  expect(await findControl(/^Point 1, 41.600000, −93.700000/)).toBeOnTheScreen();
});
