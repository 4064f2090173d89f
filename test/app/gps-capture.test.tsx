import { WaypointRepository } from "@rodbook/client/waypoints";
import { screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone, fillField, findControl, goBack, pressControls } from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";
import { SURVEYED_POSITION } from "../support/waypoint-fixture";

/** Opens GPS Capture offline for a bore with three rods. `receiver` configures the fake GPS. */
async function openGpsCapture({ receiver = {}, positions = [] } = {}) {
  const { phone } = await createSignedInPhone();
  phone.network.setOnline(false);
  const locationProvider = Object.assign(phone.platformServices.locationProvider, receiver);
  const { boreLogId } = createBoreFixture(phone, { depthsIn: [12, 24, 36] });
  const waypointRepository = new WaypointRepository(phone.store);
  for (const position of positions) waypointRepository.appendWaypoint(boreLogId, position);
  await phone.openApp(`/bores/${boreLogId}`);
  await pressControls("Continue to GPS");
  if (locationProvider.access === "granted") {
    await waitFor(() => expect(locationProvider.watchCount).toBe(1));
  }
  const listWaypoints = () => waypointRepository.listWaypoints(boreLogId);
  return { phone, locationProvider, boreLogId, listWaypoints };
}

describe("capture", () => {
  test("defaults to the latest rod", async () => {
    await openGpsCapture();
    await pressControls("Capture point");
    expect(await screen.findByText(/Rod 3 · Within 4 m/)).toBeOnTheScreen();
  });

  test("plays a haptic", async () => {
    const { phone } = await openGpsCapture();
    await pressControls("Capture point");
    expect(phone.platformServices.playHaptic.mock.calls).toEqual([["success"]]);
  });

  test("applies a typed label and rod to one point only", async () => {
    const { phone, listWaypoints } = await openGpsCapture();
    await fillField("Point label", " Curb ");
    await fillField("Rod number", "2");

    await pressControls("Capture point");
    phone.clockOffsetMs = 1000;
    await pressControls("Capture point");

    expect(listWaypoints()).toMatchObject([
      { label: "Curb", rodNumber: 2 },
      { label: null, rodNumber: 3 },
    ]);
  });

  test("adds one point on a double tap", async () => {
    const { phone, listWaypoints } = await openGpsCapture();
    jest.spyOn(phone.platformServices, "getDeviceTimeMs").mockReturnValue(Date.now());
    await pressControls("Capture point", "Capture point");
    expect(listWaypoints()).toHaveLength(1);
  });

  test("names the range for a rod that does not exist", async () => {
    await openGpsCapture();
    await fillField("Rod number", "4");
    await pressControls("Capture point");
    expect(
      await screen.findByText("Enter a rod from 1 to 3, or leave it blank."),
    ).toBeOnTheScreen();
  });

  test("refuses a two-minute-old accurate fix that arrives first", async () => {
    const { locationProvider, listWaypoints } = await openGpsCapture({
      receiver: { hasSignal: false },
    });
    locationProvider.emitFix({ ageMs: 120_000 });

    await pressControls("Capture point");

    expect(await screen.findByText(/^No GPS position yet/)).toBeOnTheScreen();
    expect(listWaypoints()).toEqual([]);
  });

  test.each([
    ["the device's clock", 0],
    ["a clock one hour ahead", -3_600_000],
  ])("a fix stamped by %s expires after the signal is lost", async (_clock, ageMs) => {
    const { phone, locationProvider } = await openGpsCapture({ receiver: { hasSignal: false } });
    locationProvider.emitFix({ ageMs });
    await screen.findByText("Within 4 m");

    phone.clockOffsetMs = 11_000;

    expect(await screen.findByText("Waiting for GPS")).toBeOnTheScreen();
  });

  test("warns past 10 m", async () => {
    await openGpsCapture({ receiver: { accuracyM: 10.1 } });
    expect(await screen.findByText("Accuracy is worse than 10 m.")).toBeOnTheScreen();
  });

  test("does not warn at exactly 10 m", async () => {
    await openGpsCapture({ receiver: { accuracyM: 10 } });
    await screen.findByText("Within 10 m");
    expect(screen.queryByText("Accuracy is worse than 10 m.")).toBeNull();
  });

  test("reports a full disk and keeps the label", async () => {
    const { phone } = await openGpsCapture();
    await fillField("Point label", "Curb");
    phone.isDiskFull = true;

    await pressControls("Capture point");

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(await findControl("Point label")).toHaveDisplayValue("Curb");
  });

  test("stops the receiver when the screen closes", async () => {
    const { locationProvider } = await openGpsCapture();
    await goBack();
    await waitFor(() => expect(locationProvider.watchCount).toBe(0));
  });
});

describe("location access", () => {
  test("prompts on the first visit, then shows the position", async () => {
    await openGpsCapture({ receiver: { access: "undetermined" } });
    expect(await screen.findByText("Within 4 m")).toBeOnTheScreen();
  });

  test("prompts once when Android would allow another prompt", async () => {
    const { locationProvider } = await openGpsCapture({
      receiver: { access: "undetermined", promptResult: "undetermined" },
    });
    await findControl("Allow location");
    expect(locationProvider.promptCount).toBe(1);
  });

  test.each([
    ["denied", /not allowed to use your location/],
    ["approximate", /approximate location/],
    ["servicesOff", /Location is turned off/],
  ])("%s shows its banner, the settings link and manual entry", async (access, expectedText) => {
    const { locationProvider } = await openGpsCapture({ receiver: { access } });

    await pressControls("Open Settings");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(locationProvider.settingsOpenCount).toBe(1);
    expect(screen.getByLabelText("Enter by hand")).toBeOnTheScreen();
  });

  test("resumes when location services are turned on", async () => {
    const { locationProvider } = await openGpsCapture({ receiver: { access: "servicesOff" } });
    await findControl("Open Settings");
    locationProvider.access = "granted";
    expect(await screen.findByText("Within 4 m")).toBeOnTheScreen();
  });
});

describe("manual entry", () => {
  test("takes longitude −97.74 and a decimal comma from a keypad with no minus", async () => {
    const { listWaypoints } = await openGpsCapture();
    await pressControls("Enter a point by hand");

    await fillField("Latitude", "1,5");
    await fillField("Longitude", "97.74");
    await pressControls("Longitude, change sign", "Save point");

    expect(listWaypoints()).toMatchObject([{ lat: 1.5, lng: -97.74, accuracyM: null }]);
  });

  test.each([
    ["Two fields", "Latitude", "41.5871, -93.6250"],
    ["One line", "Coordinates", "n41.5871 w93 37.500"],
  ])("in %s, %s takes %s", async (format, field, text) => {
    const { listWaypoints } = await openGpsCapture();
    await pressControls("Enter a point by hand", format);

    await fillField(field, text);
    await pressControls("Save point");

    expect(listWaypoints()).toMatchObject([{ lat: 41.5871, lng: -93.625 }]);
  });

  test("names the range of each axis", async () => {
    await openGpsCapture();
    await pressControls("Enter a point by hand");

    await fillField("Latitude", "91");
    await fillField("Longitude", "181");
    await pressControls("Save point");

    expect(await screen.findByText("Latitude must be between −90 and 90.")).toBeOnTheScreen();
    expect(screen.getByText("Longitude must be between −180 and 180.")).toBeOnTheScreen();
  });

  test("restores typed text after a kill", async () => {
    const { phone, boreLogId } = await openGpsCapture();
    await pressControls("Enter a point by hand");
    await fillField("Latitude", "41.58");

    await phone.relaunchApp(`/bores/${boreLogId}/gps`);
    await pressControls("Enter a point by hand");

    expect(await findControl("Latitude")).toHaveDisplayValue("41.58");
  });
});

describe("editing", () => {
  test("a new label leaves the position exactly as it was", async () => {
    const { listWaypoints } = await openGpsCapture({ positions: [SURVEYED_POSITION] });
    await pressControls(/^Point 1,/);

    await fillField("Label", "Entry pit");
    await pressControls("One line", "Save point");

    expect(listWaypoints()).toMatchObject([{ ...SURVEYED_POSITION, label: "Entry pit" }]);
  });

  test("a typed latitude clears the accuracy and does not round the longitude", async () => {
    const { listWaypoints } = await openGpsCapture({ positions: [SURVEYED_POSITION] });
    await pressControls(/^Point 1,/);

    await fillField("Latitude", "41.6");
    await pressControls("Save point");

    expect(listWaypoints()).toMatchObject([{ lat: 41.6, lng: -93.62501149, accuracyM: null }]);
  });

  test("Undo restores a deleted point", async () => {
    const { listWaypoints } = await openGpsCapture({ positions: [SURVEYED_POSITION] });
    await pressControls(/^Point 1,/, "Delete point");
    expect(listWaypoints()).toEqual([]);

    await pressControls("Undo");

    expect(listWaypoints()).toMatchObject([SURVEYED_POSITION]);
  });
});
