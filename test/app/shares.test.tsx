import { ReceivedShares } from "@rodbook/client/shares";
import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  createSignedInPhone,
  fillField,
  findControl,
  goBack,
  pressControls,
  submitSignIn,
  TestPhone,
} from "../support/app";
import { addPhotos, createPhotoParent } from "../support/photo-fixture";
import { expireRefreshTokens, expireSessionTokens } from "../support/server";
import { createShareFixture, dropNextCloneReply } from "../support/share-fixture";

/** Delivers `url` to the running app, as the system does when a link is tapped. */
async function receiveUrl(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, handleUrl]) => handleUrl({ url })));
}

beforeEach(() => {
  jest.mocked(Linking.addEventListener).mockClear();
});

describe("Share", () => {
  async function openShare({ isOnline = true, photoCount = 0 } = {}) {
    const { phone } = await createSignedInPhone();
    phone.network.setOnline(isOnline);
    phone.interceptUpload = async () => ({ status: 503 });
    const parent = createPhotoParent(phone);
    await addPhotos(phone, parent, photoCount);
    await phone.openApp(`/project-share/${parent.projectId}`);
    return phone;
  }

  test("sends the link through the share sheet", async () => {
    const phone = await openShare();

    await pressControls("Create link", "Send");

    expect(phone.platformServices.shareText).toHaveBeenCalledWith({
      subject: "Maple Street",
      message: expect.stringMatching(/\nhttps:\/\/rodbook\.test\/s\/\w{21}$/),
    });
  });

  test("says that a connection is needed when offline", async () => {
    await openShare({ isOnline: false });

    await pressControls("Create link");

    expect(await screen.findByText(/^A connection is needed to create a link/)).toBeOnTheScreen();
  });

  test("says how many photos are still uploading", async () => {
    await openShare({ photoCount: 2 });

    await pressControls("Create link");

    await findControl("Copy");
    expect(screen.getByText(/^2 photos are still uploading/)).toBeOnTheScreen();
  });

  test("keeps a link whose revocation failed", async () => {
    const phone = await openShare();
    await pressControls("Create link", "Revoke");
    phone.network.setOnline(false);

    await pressControls("Revoke link");

    expect(await screen.findByText(/^A connection is needed to revoke the link/)).toBeOnTheScreen();
    expect(screen.getByText(/^Expires /)).toBeOnTheScreen();
  });
});

describe("a link opened while signed out", () => {
  test("continues after sign-in", async () => {
    const { token, recipient } = await createShareFixture();
    await new TestPhone().openApp(`/s/${token}`);

    await submitSignIn(recipient.username, recipient.password);

    expect(await screen.findByText("2 rods")).toBeOnTheScreen();
  });

  test("survives a kill on Sign-in", async () => {
    const { url, recipient } = await createShareFixture();
    const phone = new TestPhone();
    await phone.openApp();
    await findControl("Password");
    await receiveUrl(url);
    await findControl("Password");
    await phone.relaunchApp();

    await submitSignIn(recipient.username, recipient.password);

    expect(await screen.findByText("2 rods")).toBeOnTheScreen();
  });
});

describe("Accept Share", () => {
  async function createFixture() {
    const fixture = await createShareFixture();
    return { ...fixture, ...(await createSignedInPhone(fixture.recipient)) };
  }

  test.each(["https://rodbook.test/s/", "rodbook://s/"])(
    "opens over the current screen from %s<token>",
    async (prefix) => {
      const { phone, token } = await createFixture();
      await phone.openApp("/projects/new");
      await findControl("Project name");

      await receiveUrl(prefix + token);
      await findControl("Add copy");
      await goBack();

      expect(await findControl("Project name")).toBeOnTheScreen();
    },
  );

  test("continues after an expired session's sign-in", async () => {
    const { phone, url, recipient } = await createFixture();
    await phone.openApp();
    await pressControls("Open a share link");
    await fillField("Link", url);
    await expireRefreshTokens(recipient.id);
    await expireSessionTokens(recipient.id);
    await pressControls("Open link");

    await submitSignIn(recipient.username, recipient.password);

    expect(await screen.findByText("2 rods")).toBeOnTheScreen();
  });

  test.each([
    ["closed", goBack],
    ["accepted", () => pressControls("Add copy").then(() => findControl("Share project"))],
  ])("does not reopen at the next start once %s", async (_name, leaveScreen) => {
    const { phone, token } = await createFixture();
    await phone.openApp(`/s/${token}`);
    await findControl("Add copy");
    await leaveScreen();

    await phone.relaunchApp();

    await pressControls("New project");
    expect(await findControl("Project name")).toBeOnTheScreen();
    expect(phone.session.getDevicePreferences().getValue("pendingShareToken")).toBeNull();
  });

  test("puts Projects behind a copy added from another tab", async () => {
    const { phone, url } = await createFixture();
    await phone.openApp("/settings");
    await receiveUrl(url);
    await pressControls("Add copy");
    await findControl("Share project");

    await goBack();

    expect(await findControl(/^Maple Street/)).toBeOnTheScreen();
  });

  test("opens the copy when another project was open", async () => {
    const { phone, url } = await createFixture();
    const { id } = phone.projects.createProject({ name: "Oak Avenue", depthUnit: "in" });
    await phone.openApp(`/projects/${id}`);
    await receiveUrl(url);

    await pressControls("Add copy", "Project settings");

    expect(await findControl("Project name")).toHaveDisplayValue("Maple Street");
  });

  test("leads back to Projects from a truncated link that started the app", async () => {
    const { phone } = await createSignedInPhone();
    await phone.openApp("/s/V1StGXR8aZ5j");
    await screen.findByText("This link is no longer valid.");

    await pressControls("Go back");

    expect(await findControl("New project")).toBeOnTheScreen();
  });

  test("offers Retry with no connection", async () => {
    const { phone, token } = await createFixture();
    phone.network.setOnline(false);
    await phone.openApp(`/s/${token}`);
    await screen.findByText(/^A connection is needed to open this link/);
    phone.network.setOnline(true);

    await pressControls("Try again");

    expect(await screen.findByText("2 rods")).toBeOnTheScreen();
  });

  test("reports a link that is revoked after its preview", async () => {
    const { phone, token, revokeLink } = await createFixture();
    await phone.openApp(`/s/${token}`);
    await findControl("Add copy");
    await revokeLink();

    await pressControls("Add copy");

    expect(await screen.findByText("This link is no longer valid.")).toBeOnTheScreen();
  });

  test("makes one copy when Add copy is repeated after a lost reply", async () => {
    const { phone, token } = await createFixture();
    await phone.openApp(`/s/${token}`);
    dropNextCloneReply(phone);
    await pressControls("Add copy");
    await screen.findByText(/^A connection is needed to add the copy/);

    await pressControls("Add copy");

    await findControl("Share project");
    expect(phone.projects.listProjects()).toHaveLength(1);
  });

  test.each([
    ["Open copy", 1],
    ["Add another copy", 2],
  ])("%s on a link that was already used leaves %i in the list", async (label, expectedCount) => {
    const { phone, token } = await createFixture();
    await new ReceivedShares(phone.account).addCopy(token);
    await phone.openApp(`/s/${token}`);

    await pressControls(label);

    await findControl("Share project");
    expect(phone.projects.listProjects()).toHaveLength(expectedCount);
  });

  test("opens from a whole message on the clipboard", async () => {
    const { phone, url } = await createFixture();
    createPhotoParent(phone);
    await phone.platformServices.copyText(`Here's the job:\n${url}. See you at 6`);
    await phone.openApp();

    await pressControls("Open a share link", "Paste");

    expect(await screen.findByText("2 rods")).toBeOnTheScreen();
  });
});

test("Open a share link says when the text holds no link", async () => {
  const { phone } = await createSignedInPhone();
  await phone.openApp();
  await pressControls("Open a share link");
  await fillField("Link", "See you at 6");

  await pressControls("Open link");

  expect(await screen.findByText(/^No share link found/)).toBeOnTheScreen();
});
