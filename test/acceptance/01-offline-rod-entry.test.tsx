import { waitFor } from "@testing-library/react-native";

import { expectRodRows, getBadgeCount } from "../support/app";
import { logThreeRodsOffline } from "./log-rods-offline";

test("three rods logged offline read 1 to 3 in feet and inches and count in the badge", async () => {
  await logThreeRodsOffline();

  await expectRodRows([
    "Rod 1, depth 2′ 6″, pitch −20",
    "Rod 2, depth 4′ 0″, pitch −12",
    "Rod 3, depth 4′ 6″, pitch +2",
  ]);
  // The project, the bore and three rods.
  await waitFor(() => expect(getBadgeCount()).toBe(5));
});
