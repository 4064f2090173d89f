import { ConflictRepository } from "@rodbook/client/history";
import { ENTITIES, RECORD_SCHEMAS } from "@rodbook/domain";
import { describeRecord } from "@rodbook/mobile/src/features/records/describe-record";
import { getFieldLabel } from "@rodbook/mobile/src/features/records/field-labels";
import { formatFieldValue } from "@rodbook/mobile/src/features/records/field-values";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFullProject } from "../acceptance/create-full-project";
import {
  createSignedInPhone,
  expectRodRows,
  expectText,
  fillField,
  findControl,
  pressControls,
} from "../support/app";
import { createBoreFixture, listDepthsIn } from "../support/bore-fixture";
import { createCrossing, createGasLine } from "../support/crossing-fixture";
import { assignTestProject, createTestUser, queryTestDatabase } from "../support/server";
import { buildRecord } from "../support/server/record-builders";
import { createSiteRecordFixture } from "../support/site-record-fixture";

const HOUR_MS = 3_600_000;

/** An owner and a member, each with the same synced bore of one rod, 30 in deep. */
async function createCrew() {
  const { phone: ownerPhone, user: owner } = await createSignedInPhone();
  const { projectId, boreLogId, rodIds } = createBoreFixture(ownerPhone, { depthsIn: [30] });
  await ownerPhone.syncNow();
  const member = await createTestUser({ companyId: owner.companyId, name: "Crew Locator" });
  await assignTestProject(projectId, member.id);
  const { phone: memberPhone } = await createSignedInPhone(member);
  return { ownerPhone, memberPhone, projectId, boreLogId, rodId: rodIds[0] };
}

async function syncInOrder(...phones) {
  for (const phone of phones) await act(() => phone.syncNow());
}

describe("History", () => {
  async function openEditedRodHistory() {
    const { ownerPhone, memberPhone, boreLogId, rodId } = await createCrew();
    memberPhone.rods.updateRod(rodId, { depthIn: 48 });
    await syncInOrder(memberPhone, ownerPhone);
    await ownerPhone.openApp(`/bores/${boreLogId}?rodId=${rodId}`);
    await pressControls("Note", "History");
  }

  test("says who changed a rod, and from what, in the project's unit", async () => {
    await openEditedRodHistory();

    await expectText("Crew Locator");
    await expectText("Depth: 4′ 0″ (was 2′ 6″)");
  });

  test("restores a rod's earlier reading", async () => {
    await openEditedRodHistory();

    await pressControls(/^Restore the version/);

    await expectRodRows(["Rod 1, depth 2′ 6″, pitch 0"]);
  });

  test("undoes a restore", async () => {
    await openEditedRodHistory();

    await pressControls(/^Restore the version/, "Undo");

    await expectRodRows(["Rod 1, depth 4′ 0″, pitch 0"]);
  });

  test("marks a version that lost", async () => {
    const { ownerPhone, memberPhone, boreLogId } = await createCrew();
    ownerPhone.boreLogs.updateBoreLog(boreLogId, { street: "Elm" });
    memberPhone.clockOffsetMs = 60_000;
    memberPhone.boreLogs.updateBoreLog(boreLogId, { street: "Oak" });
    await syncInOrder(ownerPhone, memberPhone, ownerPhone);
    await ownerPhone.openApp(`/bores/${boreLogId}`);

    await pressControls("Details", "History");

    await expectText("Lost to a later change");
  });

  test("shows an unsent change with no signal", async () => {
    const { ownerPhone, boreLogId } = await createCrew();
    ownerPhone.network.setOnline(false);
    ownerPhone.boreLogs.updateBoreLog(boreLogId, { street: "Elm" });
    await ownerPhone.openApp(`/bores/${boreLogId}`);

    await pressControls("Details", "History");

    await expectText(/^No signal. Earlier versions/);
    await expectText("Not sent yet");
    await expectText("Street: Elm (was blank)");
  });

  test("loads on a retry after a server error", async () => {
    const { memberPhone, boreLogId } = await createCrew();
    const data = JSON.stringify({ code: "internal", message: "Internal error" });
    memberPhone.interceptRequest = async (config) => ({
      status: 500,
      statusText: "",
      headers: {},
      config,
      data,
    });
    await memberPhone.openApp(`/bores/${boreLogId}`);
    await pressControls("Details", "History");
    await expectText(/so earlier versions aren't shown/);

    memberPhone.interceptRequest = null;
    await pressControls("Try again");

    await expectText("Crew Foreman");
  });

  test("loads a restored version into an open form, and keeps what was typed", async () => {
    const { ownerPhone, projectId } = await createCrew();
    const utilityId = createSiteRecordFixture(ownerPhone, projectId, "utility", { owner: "City" });
    await ownerPhone.syncNow();
    ownerPhone.store.records.updateRecord("utility", utilityId, { owner: "County" });
    await ownerPhone.openApp(`/utilities/${utilityId}`);
    await fillField("Notes", "By the curb");

    await pressControls("History", /^Restore the version/);

    expect(await screen.findByDisplayValue("City")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("By the curb")).toBeOnTheScreen();
  });

  test("loads a restored version into an 811 ticket's form", async () => {
    const { phone } = await createSignedInPhone();
    const { projectId } = createBoreFixture(phone);
    const { records, generateId } = phone.store;
    const fields = {
      projectId,
      ticketNumber: "111",
      startDate: "2027-01-08",
      expiryDate: "2027-01-28",
    };
    const { id } = records.createRecord("locateTicket", generateId(), fields);
    await phone.syncNow();
    records.updateRecord("locateTicket", id, { ticketNumber: "222" });
    await phone.openApp(`/tickets/${id}`);

    await pressControls("History", /^Restore the version/);

    expect(await screen.findByDisplayValue("111")).toBeOnTheScreen();
  });

  test("loads a restored version into a crossing's form", async () => {
    const { phone } = await createSignedInPhone();
    const { projectId, boreLogId } = createBoreFixture(phone);
    const utilityId = createGasLine(phone, projectId);
    const crossingId = createCrossing(phone, { projectId, boreLogId, utilityId }, 65);
    await phone.syncNow();
    phone.store.records.updateRecord("crossing", crossingId, { distanceFt: 80 });
    await phone.openApp(`/crossings/${crossingId}`);

    await pressControls("History", /^Restore the version/);

    expect(await screen.findByDisplayValue(/65$/)).toBeOnTheScreen();
  });
});

describe("a replaced change", () => {
  const setDepthTo = (depthIn) => (phone, rodId) => phone.rods.updateRod(rodId, { depthIn });
  const deleteRod = (phone, rodId) => phone.rods.deleteRods([rodId]);

  /** The member's write loses to the owner's. */
  async function createConflict(losingWrite, winningWrite) {
    const crew = await createCrew();
    const { ownerPhone, memberPhone, rodId } = crew;
    losingWrite(memberPhone, rodId);
    ownerPhone.clockOffsetMs = 60_000;
    winningWrite(ownerPhone, rodId);
    await syncInOrder(ownerPhone, memberPhone);
    return crew;
  }

  /** Opens the member's Projects screen with no signal. */
  async function openAfterConflict(losingWrite, winningWrite) {
    const crew = await createConflict(losingWrite, winningWrite);
    crew.memberPhone.network.setOnline(false);
    await crew.memberPhone.openApp();
    return crew;
  }

  test("is reported on Project Home", async () => {
    await openAfterConflict(setDepthTo(36), setDepthTo(48));

    await pressControls(/^Maple Street/);

    await findControl("Recently deleted");
    await expectText("Another phone replaced 1 of your changes.");
  });

  test("shows both versions", async () => {
    await openAfterConflict(setDepthTo(36), setDepthTo(48));

    await pressControls("Compare");

    await expectText("Depth: 3′ 0″");
    await expectText("Depth: 4′ 0″");
  });

  test("reaches the teammate after Keep mine", async () => {
    const { ownerPhone, memberPhone, boreLogId } = await openAfterConflict(
      setDepthTo(36),
      setDepthTo(48),
    );

    await pressControls("Compare", /^Keep mine/);
    await act(async () => memberPhone.network.setOnline(true));
    await syncInOrder(memberPhone, ownerPhone);

    expect(listDepthsIn(ownerPhone, boreLogId)).toEqual([36]);
  });

  test("is dismissed by Keep current", async () => {
    const { memberPhone, boreLogId } = await openAfterConflict(setDepthTo(36), setDepthTo(48));

    await pressControls("Compare", /^Keep current/);

    await expectText("Nothing to review");
    expect(listDepthsIn(memberPhone, boreLogId)).toEqual([48]);
  });

  test("returns after Undo", async () => {
    await openAfterConflict(setDepthTo(36), setDepthTo(48));
    await pressControls("Compare", /^Keep mine/);
    await expectText("Nothing to review");

    await pressControls("Undo");

    await expectText("Depth: 3′ 0″");
  });

  test("returns after Undo of its restore from History", async () => {
    const { memberPhone, boreLogId, rodId } = await createConflict(setDepthTo(36), setDepthTo(48));
    await memberPhone.openApp(`/bores/${boreLogId}?rodId=${rodId}`);
    await pressControls("Note", "History");
    await expectText("Lost to a later change");
    fireEvent.press(screen.getAllByLabelText(/^Restore the version/)[0]);
    await expectRodRows(["Rod 1, depth 3′ 0″, pitch 0"]);

    await pressControls("Undo");

    expect(new ConflictRepository(memberPhone.store).listConflicts()).toMatchObject([
      { ownPayload: { depthIn: 36 }, currentPayload: { depthIn: 48 } },
    ]);
  });

  test("that lost to a delete is restored with its values", async () => {
    const { memberPhone, boreLogId } = await openAfterConflict(setDepthTo(36), deleteRod);
    await pressControls("Compare");
    await expectText("You changed this rod, but it has since been deleted.");

    await pressControls(/^Restore mine/);

    expect(listDepthsIn(memberPhone, boreLogId)).toEqual([36]);
  });

  test("that was a delete can be repeated", async () => {
    const { memberPhone, boreLogId } = await openAfterConflict(deleteRod, setDepthTo(48));
    await pressControls("Compare");
    await expectText("You deleted this rod, but a later change on another phone brought it back.");

    await pressControls(/^Delete again/);

    expect(listDepthsIn(memberPhone, boreLogId)).toEqual([]);
  });
});

describe("A deletes a bore at 09:00, and B logs rods in it offline until 17:00", () => {
  const NOTICE =
    "Bore 1 in Maple Street was deleted on another phone. It still holds 2 rods that you logged.";

  /** The present is 17:00. Returns after B's first sync, with B's editor still open. */
  async function logRodsIntoDeletedBore() {
    const { phone: phoneA, user: userA } = await createSignedInPhone();
    phoneA.clockOffsetMs = -9 * HOUR_MS;
    const { projectId, boreLogId } = createBoreFixture(phoneA, { depthsIn: [30] });
    phoneA.clockOffsetMs = 0;
    await phoneA.syncNow();
    const userB = await createTestUser({ companyId: userA.companyId });
    await assignTestProject(projectId, userB.id);
    const { phone: phoneB } = await createSignedInPhone(userB);
    phoneB.network.setOnline(false);

    phoneA.clockOffsetMs = -8 * HOUR_MS;
    phoneA.boreLogs.deleteBoreLog(boreLogId);
    phoneA.clockOffsetMs = 0;
    await phoneA.syncNow();

    await phoneB.openApp();
    await pressControls(/^Maple Street/, /^Continue/, "3", "Add rod", "4", "Add rod");
    await act(async () => phoneB.network.setOnline(true));
    await syncInOrder(phoneB);
    return { phoneA, phoneB, boreLogId };
  }

  test("the server stores the rods", async () => {
    const { boreLogId } = await logRodsIntoDeletedBore();

    const rows = await queryTestDatabase(
      "select payload->>'depthIn' as depth from records where payload->>'boreLogId' = $1 order by 1",
      [boreLogId],
    );

    expect(rows.map(({ depth }) => depth)).toEqual(["30", "36", "48"]);
  });

  test("the open editor says so, and restores the bore", async () => {
    await logRodsIntoDeletedBore();
    await expectText("This bore was deleted");

    await pressControls("Restore bore");

    await expectRodRows([
      "Rod 1, depth 2′ 6″, pitch 0",
      "Rod 2, depth 3′ 0″, pitch —",
      "Rod 3, depth 4′ 0″, pitch —",
    ]);
  });

  test("B is told after a restart, and Restore brings every rod back for A", async () => {
    const { phoneA, phoneB, boreLogId } = await logRodsIntoDeletedBore();
    await phoneB.relaunchApp();
    await expectText(NOTICE);

    await pressControls("Restore");
    await syncInOrder(phoneB, phoneA);

    expect(listDepthsIn(phoneA, boreLogId)).toEqual([30, 36, 48]);
  });

  test("Leave deleted dismisses the notice", async () => {
    const { phoneB } = await logRodsIntoDeletedBore();
    await phoneB.relaunchApp();

    await pressControls("Leave deleted");

    await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
  });
});

test("a member whose work is in a deleted project is told who can restore it", async () => {
  const { ownerPhone, memberPhone, projectId } = await createCrew();
  createSiteRecordFixture(memberPhone, projectId, "utility");
  ownerPhone.projects.deleteProject(projectId);
  await syncInOrder(ownerPhone, memberPhone);

  await memberPhone.openApp();

  await expectText(/^Maple Street was deleted .* Only its owner, Crew Foreman, can restore it\.$/);
  expect(screen.queryByLabelText("Restore")).toBeNull();
});

test("a rod save runs no check for lost work behind the editor", async () => {
  const { ownerPhone } = await createCrew();
  await ownerPhone.openApp();
  await pressControls(/^Maple Street/, /^Continue/, "3");
  const selectRows = jest.spyOn(ownerPhone.store.database, "selectRows");

  await pressControls("Add rod");
  await findControl(/^Rod 2,/);

  expect(selectRows.mock.calls.filter(([sql]) => sql.includes("own_edits"))).toEqual([]);
});

describe("Recently deleted", () => {
  test("restores a rod to its position", async () => {
    const { phone } = await createSignedInPhone();
    const { projectId, boreLogId, rodIds } = createBoreFixture(phone, { depthsIn: [12, 24, 36] });
    phone.rods.deleteRods([rodIds[1]]);
    await phone.openApp(`/projects/${projectId}`);

    await pressControls("Recently deleted", "Restore Rod in Bore 1");

    await expectText("Nothing deleted");
    expect(listDepthsIn(phone, boreLogId)).toEqual([12, 24, 36]);
  });

  test("asks, then restores a rod together with its deleted bore", async () => {
    const { phone } = await createSignedInPhone();
    const { projectId, boreLogId, rodIds } = createBoreFixture(phone, { depthsIn: [12] });
    phone.rods.deleteRods(rodIds);
    phone.boreLogs.deleteBoreLog(boreLogId);
    await phone.openApp(`/projects/${projectId}/deleted`);

    await pressControls("Restore Rod in Bore 1", "Restore together");

    expect(phone.boreLogs.listBoreLogs(projectId)).toMatchObject([{ rodCount: 1 }]);
  });

  test("restores the owner's only project", async () => {
    const { phone } = await createSignedInPhone();
    phone.projects.deleteProject(createBoreFixture(phone).projectId);
    await phone.openApp();

    await pressControls("Recently deleted projects", "Restore Maple Street");

    expect(phone.projects.listProjects()).toMatchObject([{ name: "Maple Street" }]);
  });
});

describe("with a live and a deleted record of an unknown entity", () => {
  async function openProjects() {
    const { phone } = await createSignedInPhone();
    const { projectId } = createBoreFixture(phone);
    const { recordTable, generateId, clock } = phone.store;
    for (const deleted of [false, true]) {
      const payload = { id: generateId(), projectId, updatedAt: clock.getTimestamp(), deleted };
      recordTable.putRecord({ entity: "mudSample", payload });
    }
    await phone.openApp();
  }

  test("Projects renders", async () => {
    await openProjects();

    expect(await findControl(/^Maple Street/)).toBeOnTheScreen();
  });

  test("Project Home renders", async () => {
    await openProjects();

    await pressControls(/^Maple Street/);

    expect(await findControl("Recently deleted")).toBeOnTheScreen();
  });

  test("Recently deleted omits them", async () => {
    await openProjects();

    await pressControls(/^Maple Street/, "Recently deleted");

    await expectText("Nothing deleted");
  });
});

describe("record names", () => {
  test("every writable entity has a title and an edit route", async () => {
    const { phone } = await createSignedInPhone();
    const { store } = phone;
    await createFullProject(phone);
    const records = store.database
      .selectRows<{ id: string }>("SELECT id FROM records")
      .map(({ id }) => store.recordTable.findRecord(id));
    const timeEntry = buildRecord("timeEntry", { userId: store.userId });

    const namedEntities = [...records, timeEntry]
      .filter((record) => {
        const { title, route } = describeRecord(store, record);
        return route && !/^(Item)?$|undefined|null/.test(title);
      })
      .map(({ entity }) => entity);

    expect(ENTITIES.filter((entity) => !namedEntities.includes(entity))).toEqual(["projectMember"]);
  });

  test("only internal fields lack a label", () => {
    const fields = new Set(ENTITIES.flatMap((entity) => Object.keys(RECORD_SCHEMAS[entity].shape)));

    expect([...fields].filter((field) => !getFieldLabel(field)).sort()).toEqual([
      "clonedFromId",
      "contentHash",
      "createdAt",
      "deleted",
      "deviceId",
      "height",
      "id",
      "isAutomatic",
      "isInserted",
      "mime",
      "ownerId",
      "parentId",
      "parentType",
      "remoteKey",
      "sortKey",
      "updatedAt",
      "userId",
      "width",
    ]);
  });

  test.each([
    ["depthIn", 30, "m", "0.76 m"],
    ["depthIn", null, "in", "—"],
    ["pitchPct", -4.5, "in", "−4.5%"],
    ["offsetIn", -24, "ft_in", "2′ 0″ left"],
    ["startStationFt", 119, "ft_in", "1+19"],
    ["potholed", false, "in", "No"],
    ["status", null, "in", "Drilling"],
    ["groundType", "shale", "in", "shale"],
    ["devices", ["Cones", "Signs"], "in", "Cones, Signs"],
    ["date", "2027-01-08", "in", "Jan 8, 2027"],
  ] as const)("formats %s %j in unit %s as %s", (field, value, unit, expectedText) => {
    expect(formatFieldValue(field, value, unit)).toBe(expectedText);
  });
});
