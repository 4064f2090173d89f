import { TicketRepository } from "@rodbook/client/tickets";
import { WaypointRepository } from "@rodbook/client/waypoints";
import { addCalendarDays, toCalendarDate } from "@rodbook/domain";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Circle } from "react-native-svg";

import { createSignedInPhone, fillField, findControl, pressControls } from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";
import { createCrossing, createGasLine } from "../support/crossing-fixture";

/** Creates a bore with a 6 in hole on an offline phone. The app is not open yet. */
async function createBore(options = {}) {
  const { phone } = await createSignedInPhone();
  phone.network.setOnline(false);
  const bore = createBoreFixture(phone, { depthsIn: [60, 66], ...options });
  phone.boreLogs.updateBoreLog(bore.boreLogId, { holeDiameterIn: 6 });
  return {
    phone,
    ...bore,
    openEditor: () => phone.openApp(`/bores/${bore.boreLogId}`),
    listRods: () => phone.rods.listRods(bore.boreLogId),
  };
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe("details", () => {
  async function saveDetail(label: string, text: string, options = {}) {
    const bore = await createBore(options);
    await bore.openEditor();
    await pressControls("Details", "Edit details");
    await fillField(label, text);
    await pressControls("Save", "Rods");
    return bore;
  }

  test.each(["1+50", "150"])("a start station of %s moves the stations", async (text) => {
    await saveDetail("Start station", text);

    expect(await findControl(/^Rod 2,.* station 1\+70/)).toBeOnTheScreen();
  });

  test("a planned length shows the distance to go, in meters in a metric project", async () => {
    await saveDetail("Planned length", "30", { depthUnit: "m" });

    await expectText("6 m drilled · 24 m to go");
  });

  test("the rod table's header shows the rod length", async () => {
    await saveDetail("Rod length", "15");

    await expectText("Station · 15 ft rods");
  });

  test("the entry pitch can be negative", async () => {
    const { phone, boreLogId } = await saveDetail("Entry pitch", "−26");

    expect(phone.boreLogs.getBoreLog(boreLogId).entryPitchPct).toBe(-26);
  });
});

describe("a rod's Note sheet", () => {
  async function openNote(rodFields = {}, options = {}) {
    const bore = await createBore(options);
    bore.phone.rods.updateRod(bore.rodIds[0], rodFields);
    await bore.openEditor();
    await pressControls(/^Rod 1,/, "Note");
    return bore;
  }

  test("a short rod shortens the footage", async () => {
    await openNote();

    await fillField("Length of this rod", "4");
    await pressControls("Save note");

    await expectText("14 ft drilled");
  });

  test("a ground type carries forward to the next rod", async () => {
    await openNote();

    await pressControls("Clay", "Save note");

    expect(await findControl(/^Rod 2,.*, Clay$/)).toBeOnTheScreen();
  });

  test("an offset to the left is stored as negative", async () => {
    const { listRods } = await openNote();

    await fillField("Offset, feet", "2");
    await pressControls("Left", "Save note");

    expect(listRods()[0].offsetIn).toBe(-24);
  });

  test("an offset needs a side", async () => {
    await openNote();

    await fillField("Offset, feet", "2");
    await pressControls("Save note");

    await expectText("Choose left or right.");
  });

  test("changing the side of a 30 in offset shown in meters leaves exactly 30 in", async () => {
    const { listRods } = await openNote({ offsetIn: -30 }, { depthUnit: "m" });

    await pressControls("Right", "Save note");

    expect(listRods()[0].offsetIn).toBe(30);
  });
});

describe("a likely typo", () => {
  async function addTypo() {
    const bore = await createBore({ depthsIn: [53] });
    await bore.openEditor();
    await pressControls("4", "5", "Add rod");
  }

  test("is saved, and named in its row's label", async () => {
    await addTypo();

    expect(await findControl(/^Rod 2, depth 45′ 0″,.* Check this depth/)).toBeOnTheScreen();
  });

  test("is explained when its row is selected", async () => {
    await addTypo();

    await pressControls(/^Rod 2,/);

    await expectText("Check this depth: 45′ 0″ after 4′ 5″");
  });
});

describe("the profile", () => {
  async function openProfile() {
    const bore = await createBore({ depthsIn: [60, 61, 62, 63, 64, 65, 66, 67] });
    await bore.openEditor();
    await pressControls("Profile");
    await fireEventAsync(screen.getByTestId("profile-chart"), "layout", {
      nativeEvent: { layout: { width: 358, height: 270 } },
    });
    return bore;
  }

  async function fireGesture(testId: string, events: object[]) {
    await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  }

  async function tapRodMarker(rodIndex: number) {
    const { cx, cy } = screen.UNSAFE_getAllByType(Circle)[rodIndex].props;
    await fireGesture("profile-tap", [
      { state: State.BEGAN },
      { state: State.ACTIVE, x: cx, y: cy },
    ]);
  }

  test("grows with a new rod", async () => {
    const { phone, boreLogId } = await openProfile();

    phone.rods.appendRod(boreLogId, { depthIn: 68 });

    expect(await findControl("Profile of 9 rods, showing 0+00 to 0+90")).toBeOnTheScreen();
  });

  test("a tap on a point reads its rod", async () => {
    await openProfile();

    await tapRodMarker(2);

    await expectText("Rod 3 at 0+30");
    await expectText("5′ 2″ deep · pitch 0%");
  });

  test("Edit loads the tapped rod into the keypad", async () => {
    await openProfile();
    await tapRodMarker(2);

    await pressControls("Edit rod 3");

    expect(await findControl("Inches")).toHaveAccessibilityValue({ text: "2" });
  });

  test("a pinch zooms around its focus", async () => {
    await openProfile();

    await fireGesture("profile-pinch", [{ scale: 1 }, { scale: 1 }, { scale: 2, focalX: 0 }]);

    expect(await findControl(/showing 0\+00 to 0\+40$/)).toBeOnTheScreen();
  });

  test("a drag pans a zoomed profile, up to the drill head", async () => {
    await openProfile();
    await pressControls("Zoom in");

    await fireGesture("profile-pan", [
      { translationX: 0 },
      { translationX: 0 },
      { translationX: -1000 },
    ]);

    expect(await findControl(/showing 0\+40 to 0\+80$/)).toBeOnTheScreen();
  });
});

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

describe("GPS with each rod", () => {
  async function enableGps({ hasSignal = true } = {}) {
    const bore = await createBore();
    const { locationProvider } = bore.phone.platformServices;
    Object.assign(locationProvider, { access: "undetermined", hasSignal });
    await bore.openEditor();
    await pressControls("Details", "GPS with each rod", "Rods");
    await waitFor(() => expect(locationProvider.watchCount).toBe(1));
    return {
      ...bore,
      listWaypoints: () => new WaypointRepository(bore.phone.store).listWaypoints(bore.boreLogId),
    };
  }

  test("is off by default", async () => {
    const { phone, boreLogId, openEditor } = await createBore();
    await openEditor();

    await pressControls("Same", "Add rod");

    expect(phone.platformServices.locationProvider.watchCount).toBe(0);
    expect(phone.boreLogs.countChildren(boreLogId, "waypoint")).toBe(0);
  });

  test("stores a waypoint for an appended rod", async () => {
    const { listWaypoints } = await enableGps();

    await pressControls("Same", "Add rod");

    expect(listWaypoints()).toMatchObject([{ rodNumber: 3, isAutomatic: true, accuracyM: 4 }]);
  });

  test("stores none for an inserted or edited rod", async () => {
    const { listWaypoints } = await enableGps();

    await pressControls(/^Rod 2,/, "Insert above", "5", "Insert rod", /^Rod 1,/, "4", "Save");

    expect(listWaypoints()).toEqual([]);
  });

  test("hides the waypoint of a deleted rod", async () => {
    const { listWaypoints } = await enableGps();

    await pressControls("Same", "Add rod", /^Rod 3,/, "Delete");

    expect(listWaypoints()).toEqual([]);
  });

  test("saves the rod alone when there is no fix", async () => {
    const { listRods, listWaypoints } = await enableGps({ hasSignal: false });

    await pressControls("Same", "Add rod");

    expect([listRods().length, listWaypoints().length]).toEqual([3, 0]);
  });

  test("keeps the rod when the waypoint cannot be written", async () => {
    const { listRods } = await enableGps();
    jest
      .spyOn(WaypointRepository.prototype, "appendAutomaticWaypoint")
      .mockImplementationOnce(() => {
        throw new Error("database or disk is full");
      });

    await pressControls("Same", "Add rod");

    await expectText("The rod is saved, but its GPS point is not.");
    expect(listRods()).toHaveLength(3);
  });

  test("shows on the keypad that location is denied", async () => {
    const { phone, boreLogId, openEditor } = await createBore();
    phone.platformServices.locationProvider.access = "denied";
    phone.boreLogs.setAutomaticGpsEnabled(boreLogId, true);

    await openEditor();

    expect(await findControl("GPS with each rod needs your location")).toBeOnTheScreen();
  });
});

describe("811 tickets", () => {
  async function createTicket(daysToExpiry: number) {
    const bore = await createBore();
    const expiryDate = addCalendarDays(toCalendarDate(Date.now()), daysToExpiry);
    const fields = { ticketNumber: "A1", startDate: "2020-01-01", expiryDate };
    new TicketRepository(bore.phone.store).createTicket(bore.projectId, fields);
    return { ...bore, openHome: () => bore.phone.openApp(`/projects/${bore.projectId}`) };
  }

  test("a project with none shows no warning", async () => {
    const { phone, projectId } = await createBore();

    await phone.openApp(`/projects/${projectId}`);

    await findControl("811 Tickets, 0");
    expect(screen.queryByText(/811 ticket /)).toBeNull();
  });

  test("Project Home warns two days before the last one expires", async () => {
    const { openHome } = await createTicket(2);

    await openHome();

    await expectText("811 ticket A1 expires in 2 days.");
  });

  test("the editor says when none is valid", async () => {
    const { openEditor } = await createTicket(-1);

    await openEditor();

    await expectText("No 811 ticket is valid today");
  });

  test("a new one replaces the warning", async () => {
    const { openHome } = await createTicket(-1);
    await openHome();

    await pressControls("Add 811 ticket");
    await fillField("Ticket number", "A2");
    await fillField("Valid through", "2099-03-15");
    await pressControls("Save");

    await expectText("Valid through Mar 15, 2099");
    expect(screen.queryByText(/^No 811 ticket/)).toBeNull();
  });

  test("an expiry before the start is refused", async () => {
    const { openHome } = await createTicket(10);
    await openHome();

    await pressControls(/^811 Tickets/, /^A1, Valid/);
    await fillField("Valid through", "2019-12-31");
    await pressControls("Save");

    await expectText("A ticket cannot expire before it starts.");
  });

  test("a deleted one leaves the list", async () => {
    const { openHome } = await createTicket(10);
    await openHome();

    await pressControls(/^811 Tickets/, /^A1, Valid/, "Delete ticket");

    await expectText("No 811 tickets yet");
  });
});
