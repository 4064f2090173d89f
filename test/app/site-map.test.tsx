import { WaypointRepository } from "@rodbook/client/waypoints";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createSignedInPhone, findControl, pressControls } from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";
import { createUtilityFixture, SURVEYED_POSITION } from "../support/waypoint-fixture";

/** Creates a project whose one bore runs about 80 m east between two waypoints. */
async function createSiteFixture() {
  const { phone } = await createSignedInPhone();
  const { projectId, boreLogId } = createBoreFixture(phone);
  for (const lng of [-93.625, -93.624]) {
    new WaypointRepository(phone.store).appendWaypoint(boreLogId, {
      lat: 41.5871,
      lng,
      accuracyM: 4,
    });
  }
  return { phone, projectId, boreLogId };
}

async function findMapProps() {
  return (await screen.findByTestId("waypoint-map")).props;
}

test("the map joins a bore's waypoints in order", async () => {
  const { phone, boreLogId } = await createSiteFixture();
  await phone.openApp(`/bores/${boreLogId}/gps`);
  expect((await findMapProps()).lines).toMatchObject([
    { positions: [{ lng: -93.625 }, { lng: -93.624 }] },
  ]);
});

test("Satellite switches the map's imagery", async () => {
  const { phone, boreLogId } = await createSiteFixture();
  await phone.openApp(`/bores/${boreLogId}/gps`);
  await pressControls("Satellite");
  expect((await findMapProps()).isSatellite).toBe(true);
});

test("a tap on a waypoint's marker opens it for editing", async () => {
  const { phone, boreLogId } = await createSiteFixture();
  await phone.openApp(`/bores/${boreLogId}/gps`);
  const { markers } = await findMapProps();

  await act(async () => markers[1].onPress());

  expect(await findControl("Longitude")).toHaveDisplayValue("−93.624000");
});

test("the plan view is the default with no signal", async () => {
  const { phone, boreLogId } = await createSiteFixture();
  phone.network.setOnline(false);
  await phone.account.sync.requestSync();
  await phone.openApp(`/bores/${boreLogId}/gps`);
  expect(await findControl("Plan")).toBeChecked();
});

test("a build with no map shows only the plan view", async () => {
  const { phone, boreLogId } = await createSiteFixture();
  phone.platformServices.WaypointMap = null;
  await phone.openApp(`/bores/${boreLogId}/gps`);
  expect(await screen.findByTestId("plan-view")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Satellite")).toBeNull();
});

describe("project map", () => {
  test("shows a utility in its marking color", async () => {
    const { phone, projectId } = await createSiteFixture();
    createUtilityFixture(phone, projectId, SURVEYED_POSITION);
    await phone.openApp();

    await pressControls(/^Maple Street/, "Project map");

    expect((await findMapProps()).markers.at(-1)).toMatchObject({
      label: "Gas",
      colorHex: "#FFD100",
    });
  });

  test("a tap on a utility's marker navigates to it", async () => {
    const { phone, projectId } = await createSiteFixture();
    const utilityId = createUtilityFixture(phone, projectId, SURVEYED_POSITION);
    await phone.openApp(`/project-map/${projectId}`);
    const navigate = jest.spyOn(router, "navigate").mockImplementationOnce(() => {});

    (await findMapProps()).markers.at(-1).onPress();

    expect(navigate).toHaveBeenCalledWith(`/utilities/${utilityId}`);
  });

  test("a tap on a path in the plan view opens the bore", async () => {
    const { phone, projectId } = await createSiteFixture();
    await phone.openApp(`/project-map/${projectId}`);
    await pressControls("Plan");
    await fireEventAsync(screen.getByTestId("plan-view"), "layout", {
      nativeEvent: { layout: { width: 360, height: 300 } },
    });

    await fireEventAsync(await findControl("Plan view"), "responderRelease", {
      nativeEvent: { locationX: 180, locationY: 155 },
    });

    expect(await findControl("Add rod")).toBeOnTheScreen();
  });

  test("never prompts for location", async () => {
    const { phone, projectId } = await createSiteFixture();
    phone.platformServices.locationProvider.access = "undetermined";
    await phone.openApp(`/project-map/${projectId}`);
    await pressControls("Satellite");
    expect(phone.platformServices.locationProvider.promptCount).toBe(0);
  });

  test("omits a deleted bore's path", async () => {
    const { phone, projectId, boreLogId } = await createSiteFixture();
    await phone.openApp(`/project-map/${projectId}`);
    await findMapProps();

    phone.boreLogs.deleteBoreLog(boreLogId);

    expect(await screen.findByText("Nothing on the map yet")).toBeOnTheScreen();
  });
});
