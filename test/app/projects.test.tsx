import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState } from "react-native";

import {
  createSignedInPhone,
  expectRodRows,
  fillField,
  findControl,
  goBack,
  pressControls,
} from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";
import { assignTestProject, createTestUser } from "../support/server";
import { writeUnvalidated } from "../support/unvalidated-write";

async function openProjects() {
  const { phone, user } = await createSignedInPhone();
  const bore = createBoreFixture(phone, { depthsIn: [12, 24] });
  await phone.openApp();
  return { phone, user, ...bore };
}

test("search matches the client, ignoring letter case and accents", async () => {
  const { phone } = await openProjects();
  phone.projects.createProject({ name: "Elm Court", client: "Peña Water", depthUnit: "in" });
  await screen.findByText("Elm Court");

  await fillField("Search name, job number or client", " PENA ");

  await waitFor(() => expect(screen.queryByText("Maple Street")).toBeNull());
  expect(screen.getByText("Elm Court")).toBeOnTheScreen();
});

describe("New project", () => {
  test.each([
    ["blank", "   ", "Enter a project name."],
    ["too long", "x".repeat(121), "Use 120 characters or fewer."],
  ])(
    "a name that is %s gets a message and stays typed",
    async (_problem, name, expectedMessage) => {
      await openProjects();

      await pressControls("New project");
      await fillField("Project name", name);
      await pressControls("Create");

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(await findControl("Project name")).toHaveProp("value", name);
    },
  );

  test("a double tap creates one project", async () => {
    const { phone } = await openProjects();
    await pressControls("New project");
    await fillField("Project name", "Elm Court");
    const createButton = await findControl("Create");

    fireEvent.press(createButton);
    fireEvent.press(createButton);

    await findControl("Add bore");
    expect(phone.projects.listProjects()).toHaveLength(2);
  });
});

describe("Project Settings", () => {
  async function editClient() {
    const fixture = await openProjects();
    await pressControls(/^Maple Street/, "Project settings");
    await fillField("Client", "Prairie Telecom");
    return fixture;
  }

  test("a draft returns after a kill", async () => {
    const { phone } = await editClient();

    await phone.relaunchApp();
    await pressControls(/^Maple Street/, "Project settings");

    expect(await findControl("Client")).toHaveDisplayValue("Prairie Telecom");
  });

  test("a draft does not appear in another record's form", async () => {
    const { phone } = await editClient();

    await phone.relaunchApp();
    await pressControls("New project");

    expect(await findControl("Client")).toHaveDisplayValue("");
  });

  test("going back offers to save", async () => {
    const { phone, projectId } = await editClient();

    await goBack();
    await pressControls("Save changes");

    await findControl("Add bore");
    expect(phone.projects.getProject(projectId).client).toBe("Prairie Telecom");
  });

  test("discarded changes do not return", async () => {
    await editClient();

    await goBack();
    await pressControls("Discard changes", "Project settings");

    expect(await findControl("Client")).toHaveDisplayValue("");
  });

  test("a save keeps a field that changed while the form was open", async () => {
    const { phone, projectId } = await editClient();
    phone.projects.updateProject(projectId, { name: "Renamed elsewhere" });

    await pressControls("Save");

    expect(phone.projects.getProject(projectId)).toMatchObject({
      name: "Renamed elsewhere",
      client: "Prairie Telecom",
    });
  });

  test("saves the permit number and the limits", async () => {
    const { phone, projectId } = await editClient();

    await fillField("Permit number", "ROW-31");
    await fillField("Minimum depth, feet", "3");
    await fillField("Maximum pitch change per rod", "7,5");
    await fillField("Minimum clearance, inches", "6");
    await pressControls("Save");

    expect(phone.projects.getProject(projectId)).toMatchObject({
      permitNumber: "ROW-31",
      minDepthIn: 36,
      maxPitchChangePct: 7.5,
      minClearanceIn: 6,
    });
  });

  test("a change of unit leaves a limit unchanged", async () => {
    const { phone, projectId } = await openProjects();
    phone.projects.updateProject(projectId, { minDepthIn: 36 });

    await pressControls(/^Maple Street/, "Project settings", "Meters", "Save");

    expect(phone.projects.getProject(projectId)).toMatchObject({ depthUnit: "m", minDepthIn: 36 });
  });

  test("deleting says what the project holds, then returns to Projects", async () => {
    await openProjects();

    await pressControls(/^Maple Street/, "Project settings", "Delete project");
    await screen.findByText(/^It holds 1 bore and 2 rods\./);
    await pressControls("Delete for everyone");

    expect(await screen.findByText(/^No projects yet/)).toBeOnTheScreen();
  });

  test.each([
    ["no edits", []],
    ["unsaved edits", ["Meters"]],
  ])("deleting with %s leaves no screen to go back to", async (_title, editControls) => {
    await openProjects();
    await pressControls(/^Maple Street/, "Project settings", ...editControls);

    await pressControls("Delete project", "Delete for everyone");

    await screen.findByText(/^No projects yet/);
    expect(router.canGoBack()).toBe(false);
  });

  test("a member reads the limits, and can neither edit nor delete", async () => {
    const { phone: ownerPhone, user } = await createSignedInPhone();
    const { projectId } = createBoreFixture(ownerPhone);
    ownerPhone.projects.updateProject(projectId, { minClearanceIn: 24 });
    await ownerPhone.syncNow();
    const member = await createTestUser({ companyId: user.companyId });
    await assignTestProject(projectId, member.id);
    const { phone } = await createSignedInPhone(member);

    await phone.openApp(`/project-settings/${projectId}`);

    await screen.findByText("Only the project's owner can change these settings.");
    expect(screen.getByText("2′ 0″")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Save|Delete project/)).toBeNull();
  });
});

describe("Project Home", () => {
  test("shows the footage of a rod added since it was last in view", async () => {
    await openProjects();
    await pressControls(/^Maple Street/, "Continue Bore 1", "Same", "Add rod");

    await goBack();

    expect(await findControl("Drilled: 30 ft")).toBeOnTheScreen();
    expect(await findControl("Today: 30 ft")).toBeOnTheScreen();
  });

  test("and the bore list read no footage while the editor covers them", async () => {
    const { phone } = await openProjects();
    await pressControls(/^Maple Street/, /^Bores/, /^Bore 1/, "Same");
    const selectRows = jest.spyOn(phone.store.database, "selectRows");

    await pressControls("Add rod");
    await findControl(/^Rod 3,/);

    expect(selectRows.mock.calls.filter(([sql]) => sql.includes("FROM bore"))).toEqual([]);
  });
});

test("the bore list shows each bore's footage and status", async () => {
  const { phone, boreLogId } = await openProjects();
  phone.boreLogs.updateBoreLog(boreLogId, { status: "complete", date: "2027-01-08" });

  await pressControls(/^Maple Street/, /^Bores/);

  expect(await screen.findByText("20 ft · 2 rods · Jan 8, 2027 Complete")).toBeOnTheScreen();
});

test("a bore is deleted from the list after a confirmation", async () => {
  await openProjects();

  await pressControls(/^Maple Street/, /^Bores/, "Delete Bore 1");
  await screen.findByText(/^It holds 2 rods\./);
  await pressControls("Delete bore");

  expect(await screen.findByText("No bores yet")).toBeOnTheScreen();
});

test("a project with a newer app's unit still shows its rods", async () => {
  const { phone, projectId } = await openProjects();
  writeUnvalidated(phone, "project", projectId, { depthUnit: "cm" });

  await pressControls(/^Maple Street/, /^Bores/, /^Bore 1/);

  await expectRodRows(["Rod 1, depth 1′ 0″, pitch 0", "Rod 2, depth 2′ 0″, pitch 0"]);
});

test("a project that was updated today reads yesterday on the next day", async () => {
  AppState.addEventListener.mockClear();
  const { phone } = await createSignedInPhone();
  phone.network.setOnline(false);
  phone.clockOffsetMs = new Date(2031, 0, 8, 12).getTime() - Date.now();
  createBoreFixture(phone);
  await phone.openApp();
  await screen.findByText(/^Updated today/);

  phone.clockOffsetMs += 24 * 60 * 60_000;
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  });

  expect(await screen.findByText("Updated yesterday")).toBeOnTheScreen();
});
