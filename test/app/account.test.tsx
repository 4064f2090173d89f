import { screen, waitFor } from "@testing-library/react-native";

import {
  createSignedInPhone,
  expectRodRows,
  findControl,
  getBadgeCount,
  pressControls,
  submitSignIn,
  TestPhone,
} from "../support/app";
import { createBoreFixture, listDepthsIn } from "../support/bore-fixture";
import {
  createTestUser,
  disableTestUser,
  expireRefreshTokens,
  expireSessionTokens,
} from "../support/server";
import { writeUnvalidated } from "../support/unvalidated-write";

describe("sign-in", () => {
  async function openSignIn() {
    const phone = new TestPhone();
    await phone.openApp();
    return { phone, user: await createTestUser() };
  }

  test("accepts a username in any letter case, with spaces around it", async () => {
    const { user } = await openSignIn();

    await submitSignIn(` ${user.username.toUpperCase()} `, user.password);

    expect(
      await screen.findByText("No projects yet — create one or open a share link."),
    ).toBeOnTheScreen();
  });

  test("reports a wrong password", async () => {
    const { user } = await openSignIn();

    await submitSignIn(user.email, "incorrect");

    expect(await screen.findByText("Invalid credentials")).toBeOnTheScreen();
  });

  test("reports a disabled account", async () => {
    const { user } = await openSignIn();
    await disableTestUser(user.id);

    await submitSignIn(user.email, user.password);

    expect(
      await screen.findByText("Account disabled — contact your administrator"),
    ).toBeOnTheScreen();
  });

  test("reports a missing connection", async () => {
    const { phone, user } = await openSignIn();
    phone.network.setOnline(false);

    await submitSignIn(user.email, user.password);

    expect(await screen.findByText("No connection. Signing in needs signal.")).toBeOnTheScreen();
  });

  test("can show the password", async () => {
    await openSignIn();

    await pressControls("Show password");

    expect(await findControl("Password")).toHaveProp("secureTextEntry", false);
  });
});

test("a cached sign-in opens Projects with no network", async () => {
  const { phone } = await createSignedInPhone();
  phone.network.setOnline(false);
  createBoreFixture(phone, { depthsIn: [12, 24] });
  phone.kill();

  await phone.openApp();

  expect(await screen.findByText("No signal. 4 changes saved on this phone.")).toBeOnTheScreen();
  expect(await screen.findByText("Maple Street")).toBeOnTheScreen();
});

test("after a refused refresh the crew can keep logging offline", async () => {
  const { phone, user } = await createSignedInPhone();
  createBoreFixture(phone);
  await phone.openApp();
  await expireSessionTokens(user.id);
  await expireRefreshTokens(user.id);
  await phone.syncNow();

  await pressControls("Keep working offline", /^Maple Street/, "Add bore", "4", "Add rod");

  await expectRodRows(["Rod 1, depth 4′ 0″, pitch —"]);
});

test("an account that is disabled while signed in gets no offer to keep working", async () => {
  const { phone, user } = await createSignedInPhone();
  await phone.openApp();

  await disableTestUser(user.id);
  await phone.syncNow();

  await screen.findByText("Account disabled — contact your administrator");
  expect(screen.queryByText("Keep working offline")).toBeNull();
});

describe("Settings", () => {
  test("warns about unsent changes before signing out", async () => {
    const { phone } = await createSignedInPhone();
    phone.network.setOnline(false);
    createBoreFixture(phone);
    await phone.openApp("/settings");

    await pressControls("Sign out");

    expect(
      await screen.findByText(/^2 changes have not been sent.*Signing back in needs signal.$/),
    ).toBeOnTheScreen();
  });

  test("signing out returns to Sign-in", async () => {
    const { phone } = await createSignedInPhone();
    await phone.openApp("/settings");

    await pressControls("Sign out", "Yes, sign out");

    expect(await findControl("Email or username")).toBeOnTheScreen();
  });

  test('"Sync now" sends the waiting changes', async () => {
    const { phone } = await createSignedInPhone();
    jest.spyOn(phone.network, "isConnected").mockResolvedValue(false);
    createBoreFixture(phone);
    await phone.openApp("/settings");

    await pressControls("Sync now");

    expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  });

  test("the appearance survives a restart", async () => {
    const { phone } = await createSignedInPhone();
    await phone.openApp("/settings");
    await pressControls("Dark");

    await phone.relaunchApp("/settings");

    expect(await findControl("Dark")).toBeChecked();
  });
});

describe("a rejected change", () => {
  async function openRejectedRod() {
    const { phone } = await createSignedInPhone();
    const { boreLogId, rodIds } = createBoreFixture(phone, { depthsIn: [30] });
    await phone.syncNow();
    writeUnvalidated(phone, "rod", rodIds[0], { depthIn: 1201 });
    await phone.syncNow();
    await phone.openApp("/settings");
    await pressControls("Review");
    return { phone, boreLogId };
  }

  test("is explained in the crew's words", async () => {
    await openRejectedRod();

    expect(await screen.findByText("Rod 1 in Bore 1")).toBeOnTheScreen();
    expect(screen.getByText("Depth must be between 0′ 0″ and 100′ 0″.")).toBeOnTheScreen();
  });

  test("is sent once corrected", async () => {
    await openRejectedRod();

    await pressControls("Correct", "3", "Save");

    await waitFor(() => expect(getBadgeCount()).toBe(0));
  });

  test("returns to the server's value when discarded", async () => {
    const { phone, boreLogId } = await openRejectedRod();

    await pressControls("Discard", "Discard change");

    expect(listDepthsIn(phone, boreLogId)).toEqual([30]);
  });
});
