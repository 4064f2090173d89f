import { act, screen, waitFor } from "@testing-library/react-native";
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
import { getTestServerUrl } from "../support/server";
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

  test("says when a share was already imported", async () => {
    const file = { ...createIncomingFile(phone, "plan.pdf"), idempotencyKey: "share-1" };
    services.shareReceiver.deliverShare([file]);
    await phone.openApp();
    await screen.findByText("plan.pdf added to Inbox");

    services.shareReceiver.deliverShare([file]);

    expect(await screen.findByText("Already in Documents")).toBeOnTheScreen();
  });

  test("imports a share that a full disk refused when the user returns", async () => {
    await phone.openApp("/documents/inbox");
    phone.isDiskFull = true;
    services.shareReceiver.deliverShare([createIncomingFile(phone, "plan.pdf")]);
    await screen.findByText(/^plan\.pdf wasn't added\. This phone is out of storage/);

    phone.isDiskFull = false;
    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
    });

    expect(await findControl("Options for plan.pdf")).toBeOnTheScreen();
    expect(screen.queryByText("1 file not added")).toBeNull();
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
