import { BoreLogRepository } from "@rodbook/client/bores";
import { act, screen } from "@testing-library/react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { createSignedInPhone, expectRodRows, fillField, pressControls } from "../support/app";
import { createBoreFixture, listDepthsIn } from "../support/bore-fixture";

async function openBore(options = {}) {
  const { phone } = await createSignedInPhone();
  phone.network.setOnline(false);
  const bore = createBoreFixture(phone, options);
  const path = `/bores/${bore.boreLogId}`;
  await phone.openApp(path);
  return { phone, path, ...bore, listRods: () => phone.rods.listRods(bore.boreLogId) };
}

describe("adding", () => {
  test("4′ 6″ at −2% takes seven taps", async () => {
    await openBore();

    await pressControls("4", "Next", "6", "Next", "Plus or minus", "2", "Add rod");

    await expectRodRows(["Rod 1, depth 4′ 6″, pitch −2"]);
  });

  test.each([
    ["in", 1.5],
    ["ft", 18],
    ["m", 59.055118],
  ])("1.5 %s is stored as %d in", async (depthUnit, expectedDepthIn) => {
    const { listRods } = await openBore({ depthUnit });

    await pressControls("1", "Decimal point", "5", "Add rod");

    expect(listRods()).toMatchObject([{ depthIn: expectedDepthIn, pitchPct: null }]);
  });

  test('"Same" copies the previous reading without display rounding', async () => {
    const { phone, boreLogId } = await openBore({ depthsIn: [30], depthUnit: "m" });

    await pressControls("Same", "Add rod");

    expect(listDepthsIn(phone, boreLogId)).toEqual([30, 30]);
  });

  test("a double tap adds one rod, with one haptic and no question", async () => {
    const { phone, listRods } = await openBore();
    jest.spyOn(phone.platformServices, "getDeviceTimeMs").mockReturnValue(Date.now());

    await pressControls("4", "Add rod", "Add rod");

    expect(listRods()).toHaveLength(1);
    expect(phone.platformServices.playHaptic.mock.calls).toEqual([["success"]]);
    expect(screen.queryByText("No reading?")).toBeNull();
  });

  test("a blank reading is stored as none after a confirmation", async () => {
    await openBore();

    await pressControls("Add rod", "Add rod with no reading");

    await expectRodRows(["Rod 1, depth —, pitch —"]);
  });

  test("a depth past the limit names the range in the project's unit and stays typed", async () => {
    await openBore({ depthUnit: "m" });

    await pressControls("3", "1", "Add rod");

    expect(screen.getByText("Depth must be between 0 m and 30.48 m.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Depth (m)")).toHaveAccessibilityValue({ text: "31" });
  });

  test("a half-typed reading survives a kill", async () => {
    const { phone, path } = await openBore();
    await pressControls("4", "Next", "1");

    await phone.relaunchApp(path);
    await pressControls("0", "Add rod");

    await expectRodRows(["Rod 1, depth 4′ 10″, pitch —"]);
  });

  test("a half-typed reading keeps its unit when the project's unit changes", async () => {
    const { phone, path, projectId, boreLogId } = await openBore({ depthUnit: "in" });
    await pressControls("3", "0");
    phone.projects.updateProject(projectId, { depthUnit: "m" });

    await phone.relaunchApp(path);
    await pressControls("Add rod");

    expect(listDepthsIn(phone, boreLogId)).toEqual([30]);
  });

  test("on a full disk the reading stays typed and the error says why", async () => {
    const { phone } = await openBore();
    phone.isDiskFull = true;

    await pressControls("4", "Add rod");

    expect(screen.getByText(/^Not saved. This phone is out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Feet")).toHaveAccessibilityValue({ text: "4" });
  });

  test("the rows that are already shown do not render again", async () => {
    await openBore({ depthsIn: [48, 48, 48] });
    const expectedProps = (await screen.findByLabelText(/^Rod 2,/)).props;

    await pressControls("Same", "Add rod");
    await screen.findByLabelText(/^Rod 4,/);

    expect(screen.getByLabelText(/^Rod 2,/).props === expectedProps).toBe(true);
  });

  test("the row that loses the tint does not render again", async () => {
    await openBore({ depthsIn: [48] });
    const expectedProps = (await screen.findByLabelText(/^Rod 1,/)).props;

    await pressControls("Same", "Add rod");
    const newestRow = await screen.findByLabelText(/^Rod 2,/);

    expect(newestRow).toContainElement(screen.getByTestId("rod-highlight"));
    expect(screen.getByLabelText(/^Rod 1,/).props === expectedProps).toBe(true);
  });

  test("a key press renders no row", async () => {
    await openBore({ depthsIn: [48] });
    const expectedProps = (await screen.findByLabelText(/^Rod 1,/)).props;

    await pressControls("4", "Next", "6");

    expect(screen.getByLabelText(/^Rod 1,/).props === expectedProps).toBe(true);
  });

  test("a key press runs no analysis", async () => {
    await openBore({ depthsIn: [48] });
    await pressControls("4");
    const getBoreAnalysis = jest.spyOn(BoreLogRepository.prototype, "getBoreAnalysis");

    await pressControls("Next", "6");

    expect(getBoreAnalysis).not.toHaveBeenCalled();
  });
});

describe("editing", () => {
  test("changing the pitch of a 30 in rod shown in meters leaves exactly 30 in", async () => {
    const { listRods } = await openBore({ depthsIn: [30], depthUnit: "m" });

    await pressControls(/^Rod 1,/, "Plus or minus", "4", "Decimal point", "5", "Save");

    expect(listRods()).toMatchObject([{ depthIn: 30, pitchPct: -4.5 }]);
  });

  test("changing the note of a 30 in rod shown in meters leaves exactly 30 in", async () => {
    const { listRods } = await openBore({ depthsIn: [30], depthUnit: "m" });

    await pressControls(/^Rod 1,/, "Note");
    await fillField("Note", "Hit rock");
    await pressControls("Save note", "Save");

    expect(listRods()).toMatchObject([{ depthIn: 30, notes: "Hit rock" }]);
  });

  test("the next rod's half-typed reading returns after another rod is edited", async () => {
    const { phone, boreLogId } = await openBore({ depthsIn: [12] });

    await pressControls("5", /^Rod 1,/, "2", "Save", "Next", "Add rod");

    expect(listDepthsIn(phone, boreLogId)).toEqual([24, 60]);
  });

  test("touching another row does not discard a typed correction", async () => {
    const { phone, boreLogId } = await openBore({ depthsIn: [12, 24] });

    await pressControls(/^Rod 1,/, "5", /^Rod 2,/, "Save");

    expect(listDepthsIn(phone, boreLogId)).toEqual([60, 24]);
  });

  test('"Insert above" renumbers the later rods', async () => {
    await openBore({ depthsIn: [12, 36] });

    await pressControls(/^Rod 2,/, "Insert above", "2", "Insert rod");

    await expectRodRows([
      "Rod 1, depth 1′ 0″, pitch 0",
      "Rod 2, depth 2′ 0″, pitch —",
      "Rod 3, depth 3′ 0″, pitch 0",
    ]);
  });

  test("a swipe deletes the rod", async () => {
    const { listRods } = await openBore({ depthsIn: [12] });
    await screen.findByLabelText(/^Rod 1,/);

    act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen());

    expect(listRods()).toEqual([]);
  });

  test("a pull back deletes the later rods", async () => {
    const { phone, boreLogId } = await openBore({ depthsIn: [12, 24, 36, 48] });

    await pressControls(/^Rod 2,/, "Pull back to this rod");

    expect(listDepthsIn(phone, boreLogId)).toEqual([12, 24]);
  });

  test("one Undo reverses a pull back", async () => {
    const { phone, boreLogId } = await openBore({ depthsIn: [12, 24, 36, 48] });

    await pressControls(/^Rod 2,/, "Pull back to this rod", "Undo");

    expect(listDepthsIn(phone, boreLogId)).toEqual([12, 24, 36, 48]);
  });
});

test("the screen may sleep again once the keypad is hidden", async () => {
  const { phone } = await openBore();

  await pressControls("Hide keypad");

  const allowSleep = phone.platformServices.keepScreenAwake.mock.results[0].value;
  expect(allowSleep).toHaveBeenCalled();
});

test("the header's rod length accepts a decimal comma", async () => {
  const { phone, boreLogId } = await openBore();

  await pressControls("Details", "Edit details");
  await fillField("Rod length", "1,5");
  await pressControls("Save");

  expect(phone.boreLogs.getBoreLog(boreLogId).rodLengthFt).toBe(1.5);
});
