import { createSignedInPhone, expectRodRows, pressControls } from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";

test("deleting rod 2 of 5 leaves rods 1 to 4", async () => {
  const { phone } = await createSignedInPhone();
  createBoreFixture(phone, { depthsIn: [12, 24, 36, 48, 60] });
  await phone.openApp();

  await pressControls(/^Maple Street/, /^Bores/, /^Bore 1/, /^Rod 2,/, "Delete");

  await expectRodRows([
    "Rod 1, depth 1′ 0″, pitch 0",
    "Rod 2, depth 3′ 0″, pitch 0",
    "Rod 3, depth 4′ 0″, pitch 0",
    "Rod 4, depth 5′ 0″, pitch 0",
  ]);
});
