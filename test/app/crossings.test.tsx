import { screen } from "@testing-library/react-native";

import { expectText, fillField, pressControls } from "../support/app";
import { createBore } from "../support/app/bore-editor";
import { createCrossing, createGasLine } from "../support/crossing-fixture";

describe("crossings", () => {
  async function createBoreWithGas(options = {}) {
    const bore = await createBore(options);
    return {
      ...bore,
      utilityId: createGasLine(bore.phone, bore.projectId),
      listCrossings: () => bore.phone.store.records.listByParent("crossing", bore.boreLogId),
    };
  }

  async function submitStation(text: string) {
    await fillField("Station", text);
    await pressControls("Save");
  }

  test("an empty profile counts the utilities that have no station", async () => {
    const { openEditor } = await createBoreWithGas({ depthsIn: [] });
    await openEditor();

    await pressControls("Profile");

    await expectText("1 utility not placed on this bore");
  });

  test("one added from the bore shows its clearance as unverified", async () => {
    const { openEditor } = await createBoreWithGas();
    await openEditor();

    await pressControls("Profile", "Place a utility");
    await submitStation("0+15");

    await expectText("Bore passes 1′ 8″ under · unverified");
  });

  test("a second one on the same bore is added from the utility", async () => {
    const bore = await createBoreWithGas();
    createCrossing(bore.phone, bore, 15);
    await bore.phone.openApp(`/utilities/${bore.utilityId}`);

    await pressControls("Place on a bore");
    await submitStation("90");

    await expectText("Bore 1 at 0+15");
    await expectText("Bore 1 at 0+90");
  });

  test("the utility must be chosen when there are several", async () => {
    const { phone, projectId, openEditor } = await createBoreWithGas();
    createGasLine(phone, projectId);
    await openEditor();

    await pressControls("Profile", "Place a utility");
    await submitStation("15");

    await expectText("Choose a utility.");
  });

  test("a station is stored as the distance from the entry", async () => {
    const { phone, boreLogId, openEditor, listCrossings } = await createBoreWithGas();
    phone.boreLogs.updateBoreLog(boreLogId, { startStationFt: 150 });
    await openEditor();

    await pressControls("Profile", "Place a utility");
    await submitStation("1+65");

    expect(listCrossings()).toMatchObject([{ distanceFt: 15 }]);
  });

  test("a station before the entry is refused", async () => {
    const { phone, boreLogId, openEditor } = await createBoreWithGas();
    phone.boreLogs.updateBoreLog(boreLogId, { startStationFt: 150 });
    await openEditor();

    await pressControls("Profile", "Place a utility");
    await submitStation("15");

    await expectText("This bore starts at 1+50. Enter a station at or past that.");
  });

  test("the keypad counts down to the next one", async () => {
    const bore = await createBoreWithGas();
    createCrossing(bore.phone, bore, 50);
    await bore.openEditor();

    await pressControls("Same", "Add rod");

    await expectText("Gas in 20 ft, 3′ 0″ deep, not potholed");
  });

  test("the nearest one hides neither the next nor the unplaced utilities", async () => {
    const bore = await createBoreWithGas();
    const waterId = createGasLine(bore.phone, bore.projectId, { type: "water" });
    createGasLine(bore.phone, bore.projectId, { type: "sewer" });
    createCrossing(bore.phone, { ...bore, utilityId: waterId }, 22);
    createCrossing(bore.phone, bore, 25);

    await bore.openEditor();

    await expectText("Gas in 5 ft, not potholed · 1 utility not placed");
  });

  test("the keypad shows a violation by the rod just added", async () => {
    const bore = await createBoreWithGas({ depthsIn: [38] });
    createCrossing(bore.phone, bore, 15);
    await bore.openEditor();

    await pressControls("Same", "Add rod");

    await expectText("Gas at 0+15: No clearance");
  });

  test("a draft does not show the id of a deleted utility", async () => {
    const { phone, projectId, boreLogId, openEditor } = await createBoreWithGas();
    const utilityId = createGasLine(phone, projectId);
    phone.store.drafts.setValue(`newCrossing:${boreLogId}`, { utilityId });
    phone.store.records.deleteRecords("utility", [utilityId]);
    await openEditor();

    await pressControls("Profile", "Place a utility");

    await expectText("Your unsaved changes are back.");
    expect(screen.queryByText(utilityId)).toBeNull();
  });

  describe("a new start station, with gas at 0+45", () => {
    async function saveStartStation(text: string, ...choiceLabels: string[]) {
      const bore = await createBoreWithGas();
      createCrossing(bore.phone, bore, 45);
      await bore.openEditor();
      await pressControls("Details", "Edit details");
      await fillField("Start station", text);
      await pressControls(...choiceLabels, "Save");
    }

    test.each([
      ["Keep their stations", "Gas at 0+45"],
      ["Keep their distances from entry", "Gas at 0+75"],
    ])("%j gives %j", async (choiceLabel, expectedText) => {
      await saveStartStation("30", choiceLabel);

      await pressControls("Profile");

      await expectText(expectedText);
    });

    test("needs a choice", async () => {
      await saveStartStation("30");

      expect(await screen.findAllByText(/Choose what the crossings keep/)).not.toHaveLength(0);
    });

    test("cannot keep a station that is before it", async () => {
      await saveStartStation("150", "Keep their stations");

      expect(await screen.findAllByText(/Gas at 0\+45 would be before the start/)).not.toHaveLength(
        0,
      );
    });
  });

  test("marking one as potholed in a metric project does not move it", async () => {
    const bore = await createBoreWithGas({ depthUnit: "m" });
    createCrossing(bore.phone, bore, 15);
    await bore.openEditor();

    await pressControls("Profile", /^Gas at/, "Potholed here", "Save");

    expect(bore.listCrossings()).toMatchObject([{ distanceFt: 15, potholed: true }]);
  });

  test("Undo restores a deleted one", async () => {
    const bore = await createBoreWithGas();
    createCrossing(bore.phone, bore, 15);
    await bore.openEditor();
    await pressControls("Profile", /^Gas at/, "Delete crossing");
    await expectText("1 utility not placed on this bore");

    await pressControls("Undo");

    await expectText("Gas at 0+15");
  });
});
