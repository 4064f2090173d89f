import { WaypointRepository } from "@rodbook/client/waypoints";
import { useFreshFix } from "@rodbook/mobile/src/features/location/use-fresh-fix";
import { AccountProvider } from "@rodbook/mobile/src/state/account-context";
import { AppProvider } from "@rodbook/mobile/src/state/app-context";
import { act, renderHookAsync, screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone, fillField, findControl, pressControls } from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";
import { createUtilityFixture, SURVEYED_POSITION } from "../support/waypoint-fixture";

const POSITION_10_KM_NORTH = { lat: 41.6771, lng: -93.625 };

function createWrapper(phone) {
  return function Providers({ children }) {
    return (
      <AppProvider services={phone.platformServices} session={phone.session}>
        <AccountProvider account={phone.account}>{children} </AccountProvider>
      </AppProvider>
    );
  };
}

/** Opens the form of a utility at `storedPosition`, on a phone that is 10 km from it. */
async function openForm(storedPosition, access = "granted") {
  const { phone } = await createSignedInPhone();
  Object.assign(phone.platformServices.locationProvider, {
    access,
    position: POSITION_10_KM_NORTH,
  });
  const { projectId } = createBoreFixture(phone);
  const utilityId = createUtilityFixture(phone, projectId, storedPosition);
  const listPath = `/projects/${projectId}/utilities`;
  await phone.openApp(listPath);
  await pressControls(/^Gas,/);
  return {
    phone,
    utilityId,
    getLocation: () => new WaypointRepository(phone.store).getLocation(utilityId),
    relaunchForm: async () => {
      await phone.relaunchApp(listPath);
      await pressControls(/^Gas,/);
    },
  };
}

async function captureLocation() {
  await screen.findByText("Within 4 m");
  await pressControls("Capture location");
}

describe("LocationField", () => {
  test("stores a captured position on save, and not before", async () => {
    const { getLocation } = await openForm(null);
    await captureLocation();
    expect(getLocation()).toBeNull();

    await pressControls("Save");

    expect(getLocation()).toMatchObject({ lat: 41.6771, lng: -93.625, accuracyM: 4 });
  });

  test("a new capture replaces the stored position", async () => {
    const { getLocation } = await openForm(SURVEYED_POSITION);
    await pressControls("Edit location");
    await captureLocation();
    await pressControls("Save");
    expect(getLocation()).toMatchObject(POSITION_10_KM_NORTH);
  });

  test("editing the notes 10 km away does not move the point", async () => {
    const { phone, utilityId, getLocation } = await openForm(SURVEYED_POSITION);

    await fillField("Notes", "Steel main");
    await pressControls("Save");

    expect(phone.store.records.getRecord("utility", utilityId).notes).toBe("Steel main");
    expect(getLocation()).toMatchObject(SURVEYED_POSITION);
  });

  test("typed coordinates clear the accuracy", async () => {
    const { getLocation } = await openForm(SURVEYED_POSITION);
    await pressControls("Edit location");

    await fillField("Latitude", "41.6");
    await pressControls("Save");

    expect(getLocation()).toMatchObject({ lat: 41.6, lng: -93.62501149, accuracyM: null });
  });

  test("an opened but unchanged editor keeps a teammate's newer position", async () => {
    const { phone, utilityId, getLocation } = await openForm(SURVEYED_POSITION);
    await pressControls("Edit location");
    new WaypointRepository(phone.store).saveLocation("utility", utilityId, {
      ...SURVEYED_POSITION,
      lat: 42,
    });

    await pressControls("Save");

    expect(getLocation().lat).toBe(42);
  });

  test("takes a western longitude from a keypad with no minus key", async () => {
    const { getLocation } = await openForm(null);
    await pressControls("Enter by hand");
    await fillField("Latitude", "30.27");
    await fillField("Longitude", "97.74");

    await pressControls("Longitude, change sign", "Save");

    expect(getLocation()).toMatchObject({ lat: 30.27, lng: -97.74 });
  });

  test("says that the live readout is not captured yet", async () => {
    await openForm(null);
    await screen.findByText("Within 4 m");
    expect(screen.getByText("Location · not captured yet")).toBeOnTheScreen();
  });

  test("Cancel drops the typed coordinates", async () => {
    const { getLocation } = await openForm(SURVEYED_POSITION);
    await pressControls("Edit location");
    await fillField("Latitude", "41.6");

    await pressControls("Cancel location edit", "Save");

    expect(getLocation()).toMatchObject(SURVEYED_POSITION);
  });

  test("removes the location", async () => {
    const { getLocation } = await openForm(SURVEYED_POSITION);
    await pressControls("Edit location", "Remove location", "Save");
    expect(getLocation()).toBeNull();
  });

  test("a blank editor does not block the save", async () => {
    const { phone, utilityId } = await openForm(null);
    await fillField("Notes", "Steel main");
    await pressControls("Enter by hand", "Save");
    expect(phone.store.records.getRecord("utility", utilityId).notes).toBe("Steel main");
  });

  test("a latitude with no longitude gets an error", async () => {
    await openForm(null, "denied");
    await pressControls("Enter by hand");
    await fillField("Latitude", "41.6");
    await pressControls("Save");
    expect(await screen.findByText("Enter a longitude, such as −93.6250.")).toBeOnTheScreen();
  });

  test("asks for the permission on request", async () => {
    await openForm(null, "undetermined");
    await pressControls("Allow location");
    expect(await findControl("Capture location")).toBeOnTheScreen();
  });

  test("a captured position survives a kill", async () => {
    const { getLocation, relaunchForm } = await openForm(null);
    await captureLocation();

    await relaunchForm();
    await pressControls("Save");

    expect(getLocation()).toMatchObject(POSITION_10_KM_NORTH);
  });

  test("half-typed coordinates survive a kill", async () => {
    const { relaunchForm } = await openForm(null);
    await pressControls("Enter by hand");
    await fillField("Latitude", "41.5");

    await relaunchForm();

    expect(await findControl("Latitude")).toHaveDisplayValue("41.5");
  });
});

describe("useFreshFix", () => {
  async function renderFreshFix() {
    const { phone } = await createSignedInPhone();
    const { locationProvider } = phone.platformServices;
    const useCountedFreshFix = jest.fn(useFreshFix);
    const hook = await renderHookAsync(useCountedFreshFix, {
      initialProps: { isEnabled: true },
      wrapper: createWrapper(phone),
    });
    return { ...hook, locationProvider, useCountedFreshFix };
  }

  test("gives each new fix without a render", async () => {
    const { result, locationProvider, useCountedFreshFix } = await renderFreshFix();
    await waitFor(() => expect(locationProvider.watchCount).toBe(1));
    useCountedFreshFix.mockClear();

    locationProvider.position = POSITION_10_KM_NORTH;
    await act(async () => locationProvider.emitFix());

    expect(result.current()).toMatchObject(POSITION_10_KM_NORTH);
    expect(useCountedFreshFix).not.toHaveBeenCalled();
  });

  test("gives null once it is disabled", async () => {
    const { result, rerenderAsync } = await renderFreshFix();
    await waitFor(() => expect(result.current()).not.toBeNull());
    await rerenderAsync({ isEnabled: false });
    expect(result.current()).toBeNull();
  });

  test("gives null once the permission becomes approximate", async () => {
    const { result, locationProvider } = await renderFreshFix();
    await waitFor(() => expect(result.current()).not.toBeNull());
    locationProvider.access = "approximate";
    await waitFor(() => expect(result.current()).toBeNull());
  });
});
