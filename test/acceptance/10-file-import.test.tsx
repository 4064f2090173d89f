import { createFileStore } from "@rodbook/mobile/src/platform/core/file-store";
import { getPrivateDirectory } from "@rodbook/mobile/src/platform/core/private-directory";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Directory, Paths } from "expo-file-system";
import { AppState, Platform } from "react-native";

import { findControl, pressControls, submitSignIn, TestPhone } from "../support/app";
import {
  createNativeDocumentServices,
  emitUrl,
  PICKED_DIRECTORY_URI,
  setLaunchUrl,
  SHARE_URL,
  storeSharedFiles,
} from "../support/app/native-document-modules";
import { createTestUser } from "../support/server";

const PLAN = { name: "Bore plan.pdf", mimeType: "application/pdf", text: "%PDF-1.4" };
const POINTS = { name: "points.csv", mimeType: "text/csv", text: "41.58,-93.62" };

let phone;
let user;

beforeEach(async () => {
  user = await createTestUser();
  phone = new TestPhone();
  Object.assign(phone.platformServices, createNativeDocumentServices());
  Object.assign(phone.services.fileStore, createFileStore(getPrivateDirectory()));
  // The Node transport cannot read the mocked file system.
  phone.interceptUpload = async () => ({ status: 503, body: "" });
});

async function launchWithShare(...files) {
  storeSharedFiles(...files);
  setLaunchUrl(SHARE_URL);
  // With no path, the router reads the launch URL.
  await phone.openApp(null);
}

/** Waits until the system's file browser shows `expectedFiles` in Inbox. */
async function expectMirroredFiles(...expectedFiles) {
  if (Platform.OS === "android") await pressControls("Choose folder");
  const root = Platform.OS === "android" ? PICKED_DIRECTORY_URI : Paths.document;
  await waitFor(() => {
    const files = new Directory(root, "Jobsite Files", "Inbox").list();
    expect(files.map((file) => [file.name, file.textSync()])).toEqual(
      expectedFiles.map(({ name, text }) => [name, text]),
    );
  });
}

test("a PDF shared on a cold start appears in Inbox and in the system's file browser", async () => {
  await phone.signIn(user);
  phone.kill();

  await launchWithShare(PLAN);

  expect(await findControl(/^Bore plan\.pdf, 1 KB/)).toBeOnTheScreen();
  await expectMirroredFiles(PLAN);
});

test("files shared to the running app appear once each", async () => {
  await phone.signIn(user);
  await phone.openApp();
  await screen.findByText("Start your first job");

  storeSharedFiles(PLAN, POINTS);
  await act(async () => {
    const urlDelivery = emitUrl(SHARE_URL);
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
    await urlDelivery;
  });

  await screen.findByText("2 files added to Inbox");
  expect(screen.getByText("Start your first job")).toBeOnTheScreen();
  await pressControls(/^Documents tab/, "Inbox, 2 files");
  expect(await findControl(/^points\.csv, 1 KB/)).toBeOnTheScreen();
  await expectMirroredFiles(PLAN, POINTS);
});

test("a PDF shared while nobody is signed in appears after sign-in", async () => {
  await launchWithShare(PLAN);

  await submitSignIn(user.username, user.password);

  await screen.findByText("Bore plan.pdf added to Inbox");
  await pressControls(/^Documents tab/, "Inbox, 1 file");
  expect(await findControl(/^Bore plan\.pdf, 1 KB/)).toBeOnTheScreen();
  await expectMirroredFiles(PLAN);
});
