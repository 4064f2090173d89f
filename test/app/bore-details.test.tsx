import { WaypointRepository } from "@rodbook/client/waypoints";
import { waitFor } from "@testing-library/react-native";

import { expectText, fillField, findControl, pressControls } from "../support/app";
import { createBore } from "../support/app/bore-editor";

test("a bore is renamed from the editor's header", async () => {
  const { phone, boreLogId, openEditor } = await createBore();
  await openEditor();

  await pressControls("Rename bore");
  await fillField("Name", "HH-1 to HH-2");
  await pressControls("Save name");

  expect(phone.boreLogs.getBoreLog(boreLogId).name).toBe("HH-1 to HH-2");
});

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
