import { act, screen } from "@testing-library/react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { createSignedInPhone, findControl, pressControls } from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";
import { assignTestProject, createTestUser, unassignTestProject } from "../support/server";
import { createSiteRecordFixture } from "../support/site-record-fixture";

const LISTED_RECORDS = [
  ["utility", "Utilities, 1, 1 not potholed", "Gas, Depth unknown, Not potholed"],
  ["tieIn", "Tie-ins, 1", "Cabinet, 2′ 6″, Orange"],
  ["vaultInspection", "Vaults, 1, 1 damaged", "HH-1, Damaged"],
  ["trafficPlan", "Traffic Control, 1", "Flagging, Jan 8, 2027, 1 device type, Lane closure"],
  ["restoration", "Restorations, 1, 1 pending", "Asphalt, 6′ 0″ × 4′ 0″, 24 sq ft, Pending"],
];

const ROUTE_PREFIXES = [
  ["utility", "/utilities"],
  ["tieIn", "/tie-ins"],
  ["vaultInspection", "/vaults"],
  ["trafficPlan", "/traffic-plans"],
  ["restoration", "/restorations"],
];

async function createProjectWithRecord(entity) {
  const { phone, user } = await createSignedInPhone();
  const { projectId } = createBoreFixture(phone);
  const recordId = createSiteRecordFixture(phone, projectId, entity, { notes: "By the hydrant" });
  return { phone, user, projectId, recordId };
}

async function openUtilityList() {
  const { phone, projectId } = await createProjectWithRecord("utility");
  await phone.openApp(`/projects/${projectId}/utilities`);
  await findControl(/^Gas,/);
}

test.each(LISTED_RECORDS)(
  "counts a %s on Project Home and lists it",
  async (entity, expectedSection, expectedRow) => {
    const { phone, projectId } = await createProjectWithRecord(entity);
    await phone.openApp(`/projects/${projectId}`);

    await pressControls(expectedSection);

    expect(await findControl(expectedRow)).toBeOnTheScreen();
  },
);

describe("delete", () => {
  test("the form's button removes the record from the list", async () => {
    await openUtilityList();
    await pressControls(/^Gas,/, "Delete utility");
    expect(await screen.findByText("No utilities yet")).toBeOnTheScreen();
  });

  test("a swipe removes the record from the list", async () => {
    await openUtilityList();
    act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen());
    expect(await screen.findByText("No utilities yet")).toBeOnTheScreen();
  });

  test("Undo restores the record", async () => {
    await openUtilityList();
    await pressControls(/^Gas,/, "Delete utility");
    await screen.findByText("No utilities yet");

    await pressControls("Undo");

    expect(await findControl(/^Gas,/)).toBeOnTheScreen();
  });

  test("a deleted record's route says that it was deleted", async () => {
    const { phone, recordId } = await createProjectWithRecord("utility");
    phone.store.records.deleteRecords("utility", [recordId]);
    await phone.openApp(`/utilities/${recordId}`);
    expect(await screen.findByText("This utility was deleted")).toBeOnTheScreen();
  });
});

describe("in an unassigned project", () => {
  async function createFormerMember(entity) {
    const { phone: ownerPhone, user: owner, ...ids } = await createProjectWithRecord(entity);
    await ownerPhone.syncNow();
    const member = await createTestUser({ companyId: owner.companyId });
    await assignTestProject(ids.projectId, member.id);
    const { phone } = await createSignedInPhone(member);
    await unassignTestProject(ids.projectId, member.id);
    await phone.syncNow();
    return { phone, ...ids };
  }

  test.each(ROUTE_PREFIXES)("a %s is shown without its form", async (entity, routePrefix) => {
    const { phone, recordId } = await createFormerMember(entity);

    await phone.openApp(`${routePrefix}/${recordId}`);

    expect(await screen.findByText("By the hydrant")).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^(Save|Notes|Camera|Delete)/)).toEqual([]);
  });

  test("the list has no Add button", async () => {
    const { phone, projectId } = await createFormerMember("utility");
    await phone.openApp(`/projects/${projectId}/utilities`);
    await findControl(/^Gas,/);
    expect(screen.queryByLabelText("Add utility")).toBeNull();
  });
});
