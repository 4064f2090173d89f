import { WaitingShareMessage } from "@rodbook/mobile/src/features/documents/components/waiting-share-message";
import { AppProvider } from "@rodbook/mobile/src/state/app-context";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createSignedInPhone, fillField, findControl, goBack, pressControls } from "../support/app";
import {
  addDocument,
  createIncomingFile,
  getFolders,
  INBOX,
  listFileNames,
  listFolderNames,
} from "../support/document-fixture";
import {
  assignTestProject,
  createTestUser,
  getTestServerUrl,
  unassignTestProject,
} from "../support/server";
import { createSignedInDevice } from "../support/test-device";

let phone;
let user;
let services;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  ({ phone, user } = await createSignedInPhone());
  phone.network.setOnline(false);
  services = phone.platformServices;
});

async function openInboxWithFile(name, content = name) {
  await addDocument(phone, name, INBOX, content);
  await phone.openApp("/documents/inbox");
}

async function returnToForeground() {
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  });
}

describe("folders", () => {
  test("a new user sees No files. and an Inbox with no menu", async () => {
    await phone.openApp();
    await pressControls(/^Documents tab/);

    expect(await screen.findByText("No files.")).toBeOnTheScreen();
    expect(await findControl("Inbox, 0 files")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Options for Inbox")).toBeNull();
  });

  test("creates a folder", async () => {
    await phone.openApp("/documents");

    await pressControls("Add files or a folder", "New folder");
    await fillField("Name", " Permits ");
    await pressControls("Create folder");

    expect(await findControl("Permits, 0 files")).toBeOnTheScreen();
  });

  test("refuses a blank name", async () => {
    await phone.openApp("/documents");

    await pressControls("Add files or a folder", "New folder", "Create folder");

    expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
  });

  describe("with a file two levels down", () => {
    beforeEach(async () => {
      const plansId = getFolders(phone).createFolder(null, "Plans");
      const folderId = getFolders(phone).createFolder(plansId, "Revisions");
      await addDocument(phone, "Peña Road.pdf", { folderId });
      await phone.openApp("/documents");
    });

    test("renames a folder", async () => {
      await pressControls("Options for Plans", "Rename");
      await fillField("Name", "Prints");
      await pressControls("Save name");

      expect(await findControl("Prints, 1 file")).toBeOnTheScreen();
    });

    test("says what a folder holds before deleting it", async () => {
      await pressControls("Options for Plans", "Delete");
      await screen.findByText(
        "This also deletes the 1 folder and 1 file in it, on all your phones.",
      );
      await pressControls("Delete folder");

      expect(listFolderNames(phone)).toEqual(["Inbox"]);
    });

    test("Back leads to the parent folder after a breadcrumb", async () => {
      await pressControls(/^Plans, /, /^Revisions, /, "Up to Plans");
      await findControl("Revisions, 1 file");

      await goBack();

      expect(await findControl("Plans, 1 file")).toBeOnTheScreen();
    });

    test("search finds a nested file and names its folder", async () => {
      await fillField("Search all files", "road PENA");

      expect(await findControl(/^Peña Road\.pdf, .*In Plans › Revisions/s)).toBeOnTheScreen();
    });
  });
});

describe("files", () => {
  test.each(["permit", "permit.PDF"])("renaming to %s keeps one extension", async (text) => {
    await openInboxWithFile("plan.pdf");

    await pressControls("Options for plan.pdf", "Rename");
    await fillField("Name", text);
    await pressControls("Save name");

    expect(await findControl("Options for permit.pdf")).toBeOnTheScreen();
  });

  test("marks a restored name as unsaved", async () => {
    await openInboxWithFile("plan.pdf");
    await pressControls("Options for plan.pdf", "Rename");
    await fillField("Name", "permit");

    await pressControls("Close", "Options for plan.pdf", "Rename");

    expect(await screen.findByText("These changes are not saved yet.")).toBeOnTheScreen();
  });

  test("moves a file", async () => {
    const plansId = getFolders(phone).createFolder(null, "Plans");
    await openInboxWithFile("plan.pdf");

    await pressControls("Options for plan.pdf", "Move", /^Plans, /, "Move to Plans");

    expect(listFileNames(phone, plansId)).toEqual(["plan.pdf"]);
  });

  test("Undo restores a deleted file", async () => {
    await openInboxWithFile("plan.pdf");
    await pressControls("Options for plan.pdf", "Delete");
    await screen.findByText("No files.");

    await pressControls("Undo");

    expect(await findControl("Options for plan.pdf")).toBeOnTheScreen();
  });

  test("sends a file through the share sheet", async () => {
    await openInboxWithFile("plan.pdf", "%PDF");

    await pressControls("Options for plan.pdf", "Send");

    await waitFor(() =>
      expect(services.sharedFiles).toEqual([
        { fileName: "plan.pdf", mimeType: "application/pdf", bytes: Buffer.from("%PDF") },
      ]),
    );
  });

  test.each(["plan.pdf", "plan.dwg"])("opens %s in the system's viewer", async (fileName) => {
    await openInboxWithFile(fileName);

    await pressControls(/^plan\./);

    await waitFor(() => expect(services.openedFiles).toMatchObject([{ fileName }]));
  });

  test("previews text in the app", async () => {
    await openInboxWithFile("notes.txt", "Gas at 0+45\r\nWater at 0+92");

    await pressControls(/^notes\.txt/);

    expect(await screen.findByText("Water at 0+92")).toBeOnTheScreen();
  });

  test("previews an image in the app", async () => {
    await openInboxWithFile("pit.JPG");

    await pressControls(/^pit\.JPG/);

    expect(await findControl("Image preview")).toBeOnTheScreen();
  });
});

describe("imports", () => {
  test("names an oversized file with its size, and adds the rest", async () => {
    services.pickFiles.mockResolvedValue([
      { ...createIncomingFile(phone, "survey.mp4"), sizeBytes: 52_428_801 },
      createIncomingFile(phone, "plan.pdf"),
    ]);
    await phone.openApp("/documents");

    await pressControls("Add files");

    expect(await screen.findByText("survey.mp4 is 50.1 MB. The limit is 50 MB.")).toBeOnTheScreen();
    expect(listFileNames(phone)).toEqual(["plan.pdf"]);
  });

  test("shows the progress of a slow import", async () => {
    jest.spyOn(phone.services.fileStore, "copyFile").mockReturnValue(new Promise(() => {}));
    services.pickFiles.mockResolvedValue(
      ["a.pdf", "b.pdf"].map((name) => createIncomingFile(phone, name)),
    );
    await phone.openApp("/documents");

    await pressControls("Add files");

    expect(await findControl("Adding file 1 of 2")).toBeOnTheScreen();
  });

  test("says when a share held no file", async () => {
    services.shareReceiver.deliverShare([]);

    await phone.openApp();

    expect(await screen.findByText("No file came through")).toBeOnTheScreen();
  });

  describe("a share that is redelivered at launch", () => {
    let file;

    async function redeliverShare() {
      services.shareReceiver.deliverShare([{ ...file, deliveryId: null }]);
      await screen.findByText(/^That share was already added on this phone/);
    }

    beforeEach(async () => {
      file = createIncomingFile(phone, "plan.pdf");
      services.shareReceiver.deliverShare([file]);
      await phone.openApp("/documents/inbox");
      await screen.findByText("plan.pdf added to Inbox");
    });

    test("does not restore a deleted file", async () => {
      await pressControls("Options for plan.pdf", "Delete");

      await redeliverShare();

      expect(listFileNames(phone)).toEqual([]);
    });

    test("is not imported for the next user", async () => {
      await act(() => phone.session.signOut());
      phone.network.setOnline(true);
      await phone.signIn(await createTestUser());
      await phone.relaunchApp();

      await redeliverShare();

      expect(listFileNames(phone)).toEqual([]);
    });
  });

  describe("a share that could not be read", () => {
    beforeEach(async () => {
      jest.spyOn(phone.services.fileStore, "copyFile").mockRejectedValueOnce(new Error("EIO"));
      services.shareReceiver.deliverShare([createIncomingFile(phone, "plan.pdf")]);
      await phone.openApp("/documents/inbox");
    });

    test("is imported by Try again", async () => {
      await pressControls("Try again");

      expect(await findControl("Options for plan.pdf")).toBeOnTheScreen();
    });

    test("is cleared by Don't add", async () => {
      await pressControls("Don't add");

      expect(await services.shareReceiver.readShare()).toBeNull();
    });
  });

  test("counts the waiting shared files with no account", async () => {
    await phone.session.signOut();
    services.shareReceiver.deliverShare([createIncomingFile(phone, "plan.pdf")]);
    render(
      <AppProvider services={services} session={phone.session}>
        <WaitingShareMessage />
      </AppProvider>,
    );
    await screen.findByText(/^A shared file is waiting/);

    services.shareReceiver.deliverShare([createIncomingFile(phone, "permit.pdf")]);

    expect(await screen.findByText(/^2 shared files are waiting/)).toBeOnTheScreen();
  });

  test("imports a share that a full disk refused when the user returns", async () => {
    await phone.openApp("/documents/inbox");
    phone.isDiskFull = true;
    services.shareReceiver.deliverShare([createIncomingFile(phone, "plan.pdf")]);
    await screen.findByText(/^plan\.pdf wasn't added\. This phone is out of storage/);

    phone.isDiskFull = false;
    await returnToForeground();

    expect(await findControl("Options for plan.pdf")).toBeOnTheScreen();
    expect(screen.queryByText("1 file not added")).toBeNull();
  });
});

describe("a copy that was deleted in the file browser", () => {
  const COPY_PATH = "Phone/Jobsite Files/Inbox/plan.pdf";
  const expectCopy = () =>
    waitFor(() => expect(services.mirrorStorage.listPaths()).toContain(COPY_PATH));

  beforeEach(async () => {
    await openInboxWithFile("plan.pdf");
    await expectCopy();
    services.mirrorStorage.deletePath(COPY_PATH);
  });

  test("is restored on a return to Documents from another app", async () => {
    await returnToForeground();

    await expectCopy();
  });

  test("is not looked for until Documents has focus", async () => {
    await pressControls(/^Settings tab/);
    const openRoot = jest.spyOn(services.mirrorStorage, "openRoot");
    await returnToForeground();
    expect(openRoot).not.toHaveBeenCalled();

    await pressControls(/^Documents tab/);

    await expectCopy();
  });
});

test("signing out removes the copies from the file browser", async () => {
  await openInboxWithFile("plan.pdf");
  await waitFor(() =>
    expect(services.mirrorStorage.listPaths()).toContain("Phone/Jobsite Files/Inbox/plan.pdf"),
  );

  await act(() => phone.session.signOut());

  await waitFor(() => expect(services.mirrorStorage.listPaths()).toEqual(["Phone/"]));
});

describe("project files", () => {
  let projectId;

  beforeEach(() => {
    projectId = phone.projects.createProject({ name: "Maple", depthUnit: "in" }).id;
  });

  async function pullFileWithoutBytes() {
    phone.network.setOnline(true);
    await phone.syncNow();
    const otherDevice = await createSignedInDevice(getTestServerUrl(), user);
    await addDocument(otherDevice, "plan.pdf", { projectId }, "1234");
    await otherDevice.syncNow();
    await phone.syncNow();
  }

  test("adds a picked file from Project Home", async () => {
    services.pickFiles.mockResolvedValue([createIncomingFile(phone, "permit.pdf")]);
    await phone.openApp(`/projects/${projectId}`);

    await pressControls("Add file", "Pick from this phone", "Files, 1");

    expect(await findControl("permit.pdf, 1 KB · Waiting to upload")).toBeOnTheScreen();
  });

  test("attaches a file from Documents", async () => {
    await addDocument(phone, "plan.pdf");
    await phone.openApp(`/projects/${projectId}`);

    await pressControls("Add file", "Attach from Documents", /^plan\.pdf/, "Attach 1");

    expect(await findControl("Files, 1")).toBeOnTheScreen();
  });

  test("an unassigned member's own file offers no changes and says why", async () => {
    phone.network.setOnline(true);
    await phone.syncNow();
    const member = await createTestUser({ companyId: user.companyId });
    await assignTestProject(projectId, member.id);
    const { phone: memberPhone } = await createSignedInPhone(member);
    await memberPhone.syncNow();
    await addDocument(memberPhone, "plan.pdf", { projectId });
    await memberPhone.syncWithMedia();
    await unassignTestProject(projectId, member.id);
    await memberPhone.syncNow();
    await memberPhone.openApp("/documents");

    await pressControls("Maple, 1 file", "Options for plan.pdf");

    await screen.findByText(/^You are no longer assigned to this file's project/);
    expect(screen.queryAllByLabelText(/^(Rename|Move|Delete)$/)).toEqual([]);
  });

  test("a file that has not downloaded says so and does not open", async () => {
    phone.interceptDownload = async () => ({ status: 404 });
    await pullFileWithoutBytes();
    await phone.openApp(`/projects/${projectId}`);

    await pressControls(
      "Files, 1, 1 not on this phone yet",
      "plan.pdf, 1 KB · Not on this phone yet",
    );

    expect(await screen.findByText(/^plan\.pdf is not on this phone yet/)).toBeOnTheScreen();
    expect(services.openFile).not.toHaveBeenCalled();
  });

  test("shows a download's progress", async () => {
    phone.interceptDownload = (request) => new Promise(() => request.onProgress(1));
    await pullFileWithoutBytes();

    await phone.openApp(`/projects/${projectId}/files`);

    expect(await findControl("Downloading")).toHaveAccessibilityValue({ now: 25 });
  });
});
