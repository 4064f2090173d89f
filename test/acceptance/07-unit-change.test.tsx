import { createSignedInPhone, expectRodRows, pressControls } from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";

test("switching from inches to feet and inches shows 30 in as 2′ 6″ without rewriting the rod", async () => {
  const { phone } = await createSignedInPhone();
  const { boreLogId } = createBoreFixture(phone, { depthsIn: [30], depthUnit: "in" });
  const storedRods = phone.rods.listRods(boreLogId);
  await phone.openApp();

  await pressControls(
    /^Maple Street/,
    "Project settings",
    "Feet & inches",
    "Save",
    /^Bores/,
    /^Bore 1/,
  );

  await expectRodRows(["Rod 1, depth 2′ 6″, pitch 0"]);
  expect(phone.rods.listRods(boreLogId)).toEqual(storedRods);
});
