import { fireEvent, screen, waitFor } from "@testing-library/react-native";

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

  test("deleting says what the project holds, then returns to Projects", async () => {
    await openProjects();

    await pressControls(/^Maple Street/, "Project settings", "Delete project");
    await screen.findByText(/^It holds 1 bore and 2 rods\./);
    await pressControls("Delete for everyone");

    expect(await screen.findByText(/^No projects yet/)).toBeOnTheScreen();
  });

  test("a member can neither edit nor delete", async () => {
    const { phone: ownerPhone, user } = await createSignedInPhone();
    const { projectId } = createBoreFixture(ownerPhone);
    await ownerPhone.syncNow();
    const member = await createTestUser({ companyId: user.companyId });
    await assignTestProject(projectId, member.id);
    const { phone } = await createSignedInPhone(member);

    await phone.openApp(`/project-settings/${projectId}`);

    await screen.findByText("Only the project's owner can change these settings.");
    expect(screen.queryByLabelText(/Save|Delete project/)).toBeNull();
  });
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
