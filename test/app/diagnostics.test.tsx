import { ProjectRepository } from "@rodbook/client/projects";
import { logUncaughtErrors } from "@rodbook/mobile/src/features/diagnostics/log-error";
import { screen } from "@testing-library/react-native";

import {
  createSignedInPhone,
  fillField,
  findControl,
  pressControls,
  submitSignIn,
} from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";

const ERROR_TITLE = "Something went wrong";

afterEach(() => jest.restoreAllMocks());

function listEntries(phone) {
  return phone.store.diagnostics.listUnsentEntries();
}

function throwParseError() {
  throw new SyntaxError('"Maple Street" is not valid JSON');
}

describe("after a render error", () => {
  /** Types a project name, then makes `methodName` throw until the boundary shows. */
  async function failWhileTyping(getTarget, methodName, topic) {
    // React logs each error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});
    const { phone } = await createSignedInPhone();
    createBoreFixture(phone);
    await phone.openApp();
    await pressControls(/^Maple Street/, "Project settings");
    await fillField("Project name", "Oak Avenue");
    const failingMethod = jest.spyOn(getTarget(phone), methodName);
    failingMethod.mockImplementation(throwParseError);
    phone.store.database.notifyChange(topic);
    await screen.findByText(ERROR_TITLE);
    failingMethod.mockRestore();
    return phone;
  }

  const failScreen = () =>
    failWhileTyping(() => ProjectRepository.prototype, "getProject", "project");
  const failLayout = () => failWhileTyping((phone) => phone.account.sync, "getStatus", "sync");

  test("Try again shows the form with its draft", async () => {
    await failScreen();

    await pressControls("Try again");

    expect(await findControl("Project name")).toHaveDisplayValue("Oak Avenue");
  });

  test("Go back leads to the working screens", async () => {
    await failScreen();

    await pressControls("Go back", /^Settings tab/);

    expect(await screen.findByText("Sync now")).toBeOnTheScreen();
  });

  test("the log has the route's pattern and no record contents", async () => {
    const entries = listEntries(await failScreen());

    expect(entries[0]).toMatchObject({
      source: "render",
      errorName: "SyntaxError",
      route: "/(account)/project-settings/[projectId]",
    });
    expect(JSON.stringify(entries)).not.toContain("Maple");
  });

  test("in a layout, Try again reopens the app and the draft is kept", async () => {
    await failLayout();

    await pressControls("Try again", /^Maple Street/, "Project settings");

    expect(await findControl("Project name")).toHaveDisplayValue("Oak Avenue");
  });
});

test("a failed save is logged", async () => {
  const { phone } = await createSignedInPhone();
  await phone.openApp("/projects/new");
  await fillField("Project name", "Oak Avenue");
  phone.isDiskFull = true;

  await pressControls("Create");
  await screen.findByText(/^Not saved/);

  expect(listEntries(phone).at(-1)).toMatchObject({ source: "write", errorCode: "storageFull" });
});

test("an uncaught error is logged before React Native handles it", async () => {
  const { phone } = await createSignedInPhone();
  const handleError = jest.fn(() => listEntries(phone));
  jest.spyOn(ErrorUtils, "getGlobalHandler").mockReturnValue(handleError);
  const setHandler = jest.spyOn(ErrorUtils, "setGlobalHandler").mockImplementation(() => {});
  logUncaughtErrors(phone.session);
  const [installedHandler] = setHandler.mock.lastCall;

  installedHandler(new RangeError("Invalid time value"), true);

  expect(handleError).toHaveReturnedWith([
    expect.objectContaining({ source: "uncaught", errorName: "RangeError" }),
  ]);
});

test("Settings lists each kind of collected data", async () => {
  const { phone } = await createSignedInPhone();
  await phone.openApp("/settings");

  await pressControls(/^Privacy/);

  for (const title of ["Location", "Contact info", "Your work", "Identifiers", "Diagnostics"]) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});

describe("with a database from a newer app", () => {
  const UPDATE_MESSAGE = /saved by a newer Rodbook\. Update the app/;

  test.each([
    ["the account's", (phone) => phone.store.database],
    ["the device's", (phone) => phone.session.getDeviceDatabase()],
  ])("the start screen asks for an update if it is %s", async (_owner, getDatabase) => {
    const { phone } = await createSignedInPhone();
    getDatabase(phone).runStatement("PRAGMA user_version = 999");
    phone.kill();

    await phone.openApp();

    expect(await screen.findByText(UPDATE_MESSAGE)).toBeOnTheScreen();
  });

  test("Sign-in asks for an update", async () => {
    const { phone, user } = await createSignedInPhone();
    phone.store.database.runStatement("PRAGMA user_version = 999");
    await phone.session.signOut();
    phone.kill();
    await phone.openApp();

    await submitSignIn(user.username, user.password);

    expect(await screen.findByText(UPDATE_MESSAGE)).toBeOnTheScreen();
  });
});
