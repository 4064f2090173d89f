import { WaypointRepository } from "@rodbook/client/waypoints";
import { screen } from "@testing-library/react-native";

import { createSignedInPhone, findControl, pressControls } from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";

test("Capture point adds waypoint 1 with coordinates, which reaches a second phone", async () => {
  const { phone, user } = await createSignedInPhone();
  const { boreLogId } = createBoreFixture(phone);
  await phone.openApp();

  await pressControls(/^Maple Street/, /^Bores/, /^Bore 1/, "Continue to GPS");
  await screen.findByText("Within 4 m");
  await pressControls("Capture point");

  expect(await findControl(/^Point 1, 41.587100, −93.625000/)).toBeOnTheScreen();
  await phone.syncNow();
  const { phone: secondPhone } = await createSignedInPhone(user);
  expect(new WaypointRepository(secondPhone.store).listWaypoints(boreLogId)).toMatchObject([
    { seq: 1, lat: 41.5871, lng: -93.625, accuracyM: 4 },
  ]);
});
