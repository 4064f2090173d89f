import { randomUUID } from "node:crypto";

import { importFiles, INBOX_ID, ShareReceipts } from "@rodbook/client/documents";

import {
  addDocument,
  createIncomingFile,
  getFiles,
  getFolders,
  INBOX,
  listFileNames,
  listFolderNames,
  readDocumentText,
} from "../support/document-fixture";
import { listMediaFileNames } from "../support/photo-fixture";
import { assignTestProject, createTestUser, getTestServerUrl } from "../support/server";
import { createSignedInDevice } from "../support/test-device";

let user;
let phone;

beforeEach(async () => {
  user = await createTestUser();
  phone = await createSignedInDevice(getTestServerUrl(), user);
});

async function syncDevices(...devices) {
  for (const device of devices) device.network.setOnline(true);
  for (const device of [...devices, ...devices]) await device.syncWithMedia();
}

const createProjectId = () => phone.projects.createProject({ name: "Maple", depthUnit: "in" }).id;

describe("import", () => {
  test("numbers a clashing name and keeps both contents", async () => {
    await addDocument(phone, "plan.pdf", INBOX, "first");
    await addDocument(phone, "plan.pdf", INBOX, "second");

    const files = getFiles(phone).listFolderFiles(INBOX_ID);
    expect(files.map((file) => [file.name, readDocumentText(phone, file)])).toEqual([
      ["plan.pdf", "first"],
      ["plan (2).pdf", "second"],
    ]);
  });

  test("refuses a file over 50 MB without copying it", async () => {
    const copyFile = jest.spyOn(phone.services.fileStore, "copyFile");
    const file = { ...createIncomingFile(phone, "survey.mp4"), sizeBytes: 52_428_801 };

    const { failures } = await importFiles(phone.store, [file], INBOX);

    expect(failures).toMatchObject([{ fileName: "survey.mp4", error: { sizeBytes: 52_428_801 } }]);
    expect(copyFile).not.toHaveBeenCalled();
  });

  test.each([
    [52_428_800, 1],
    [52_428_801, 0],
  ])("an unreported size of %i bytes leaves %i stored files", async (sizeBytes, expectedCount) => {
    const file = createIncomingFile(phone, "survey.mp4", Buffer.alloc(sizeBytes));

    await importFiles(phone.store, [{ ...file, sizeBytes: null }], INBOX);

    expect(listFileNames(phone)).toHaveLength(expectedCount);
    expect(await listMediaFileNames(phone)).toHaveLength(expectedCount);
  });

  test("continues after an unreadable file", async () => {
    const missingFile = createIncomingFile(phone, "gone.pdf");
    missingFile.uri += "-missing";

    await importFiles(phone.store, [missingFile, createIncomingFile(phone, "plan.pdf")], INBOX);

    expect(listFileNames(phone)).toEqual(["plan.pdf"]);
  });

  test("refuses an empty copy of a file that has content", async () => {
    const file = { ...createIncomingFile(phone, "plan.pdf", ""), sizeBytes: 100 };

    await importFiles(phone.store, [file], INBOX);

    expect(listFileNames(phone)).toEqual([]);
  });
});

describe("share receipts", () => {
  const file = { sourceUri: "content://mail/1", sizeBytes: 4, deliveryId: "first" };
  const getReceipts = () => new ShareReceipts(phone.session.getDevicePreferences());

  test.each([
    ["a retry of the same delivery", {}, true],
    ["a redelivery at launch", { deliveryId: null }, true],
    ["a redelivery whose grant has ended", { deliveryId: null, sizeBytes: null }, true],
    ["new content under the same URI", { deliveryId: null, sizeBytes: 5 }, false],
    ["another URI", { sourceUri: "content://mail/2" }, false],
    ["a new share to the running app", { deliveryId: "second" }, false],
  ])("classifies %s", async (_caseName, changes, hasReceipt) => {
    getReceipts().addReceipt(file);
    await phone.restart();

    expect(getReceipts().hasReceipt({ ...file, ...changes })).toBe(hasReceipt);
  });
});

describe("folders", () => {
  test.each(["renameFolder", "deleteFolder"])("%s refuses Inbox and changes nothing", (method) => {
    getFolders(phone).createFolder(INBOX_ID, "Old");

    expect(() => getFolders(phone)[method](INBOX_ID, "Mail")).toThrow("no such record");
    expect(listFolderNames(phone, INBOX_ID)).toEqual(["Old"]);
  });

  test("numbers the clashing folders of cloned projects", () => {
    for (const name of ["Maple", "Maple", "inbox"]) {
      phone.store.records.createRecord("folder", randomUUID(), { userId: user.id, name });
    }

    expect(listFolderNames(phone)).toEqual(["Inbox", "inbox (2)", "Maple", "Maple (2)"]);
  });

  test("a delete removes nested private files and moves project files to Inbox", async () => {
    const plansId = getFolders(phone).createFolder(null, "Plans");
    const folderId = getFolders(phone).createFolder(plansId, "Old");
    await addDocument(phone, "private.pdf", { folderId });
    const permit = await addDocument(phone, "permit.pdf", { folderId });
    getFiles(phone).attachFiles([permit.id], createProjectId());

    getFolders(phone).deleteFolder(plansId);

    expect(getFolders(phone).searchFolders("")).toMatchObject([{ name: "Inbox" }]);
    expect(listFileNames(phone)).toEqual(["permit.pdf"]);
  });

  test("a move onto a taken name numbers the moved file", async () => {
    const folderId = getFolders(phone).createFolder(null, "Plans");
    await addDocument(phone, "plan.pdf", { folderId });
    const movedFile = await addDocument(phone, "Plan.pdf");

    getFiles(phone).moveFile(movedFile, folderId);

    expect(listFileNames(phone, folderId)).toEqual(["plan.pdf", "Plan (2).pdf"]);
  });
});

describe("two phones of one user", () => {
  let secondPhone;

  beforeEach(async () => {
    secondPhone = await createSignedInDevice(getTestServerUrl(), user);
    phone.network.setOnline(false);
    secondPhone.network.setOnline(false);
  });

  const readInbox = (device) =>
    getFiles(device)
      .listFolderFiles(INBOX_ID)
      .map((file) => [file.name, readDocumentText(device, file)]);

  test("plan.pdf imported on both gives one Inbox with two distinguishable files", async () => {
    await addDocument(phone, "plan.pdf", INBOX, "first");
    await addDocument(secondPhone, "plan.pdf", INBOX, "second");

    await syncDevices(phone, secondPhone);

    expect(listFolderNames(secondPhone)).toEqual(["Inbox"]);
    expect(listFileNames(secondPhone)).toEqual(["plan.pdf", "plan (2).pdf"]);
    expect(readInbox(secondPhone)).toEqual(readInbox(phone));
  });

  test("unusual names open on the second phone with the right bytes", async () => {
    const names = [
      "50% #2? a:b/[c].pdf",
      `${"a".repeat(296)}.pdf`,
      "Peña 🚧.pdf",
      "plan.pdf",
      "PLAN.pdf",
    ];
    for (const [index, name] of names.entries())
      await addDocument(phone, name, INBOX, `content ${index}`);

    await syncDevices(phone, secondPhone);

    expect(readInbox(secondPhone)).toEqual([
      ["50% #2? a:b/[c].pdf", "content 0"],
      [`${"a".repeat(116)}.pdf`, "content 1"],
      ["Peña 🚧.pdf", "content 2"],
      ["plan.pdf", "content 3"],
      ["PLAN (2).pdf", "content 4"],
    ]);
  });

  test("an empty file syncs", async () => {
    await addDocument(phone, "empty.txt", INBOX, "");

    await syncDevices(phone, secondPhone);

    expect(readInbox(secondPhone)).toEqual([["empty.txt", ""]]);
  });

  test("a folder inside Inbox syncs", async () => {
    getFolders(phone).createFolder(INBOX_ID, "Receipts");

    await syncDevices(phone, secondPhone);

    expect(listFolderNames(secondPhone, INBOX_ID)).toEqual(["Receipts"]);
  });

  test("what one adds to a folder that the other deleted shows in Inbox", async () => {
    const folderId = getFolders(phone).createFolder(null, "Plans");
    await syncDevices(phone, secondPhone);
    getFolders(phone).deleteFolder(folderId);
    getFolders(secondPhone).createFolder(folderId, "Revisions");
    await addDocument(secondPhone, "plan.pdf", { folderId });

    await syncDevices(phone, secondPhone);

    expect(listFileNames(phone)).toEqual(["plan.pdf"]);
    expect(listFolderNames(phone, INBOX_ID)).toEqual(["Revisions"]);
  });
});

describe("a project's member", () => {
  let projectId;
  let memberPhone;

  beforeEach(async () => {
    projectId = createProjectId();
    await addDocument(phone, "permit.pdf", { projectId });
    await phone.syncWithMedia();
    const member = await createTestUser({ companyId: user.companyId });
    await assignTestProject(projectId, member.id);
    memberPhone = await createSignedInDevice(getTestServerUrl(), member);
  });

  test("downloads a file that was attached after its upload", async () => {
    const plan = await addDocument(phone, "plan.pdf", INBOX, "sheet 1");
    await syncDevices(phone, memberPhone);

    getFiles(phone).attachFiles([plan.id], projectId);
    await syncDevices(phone, memberPhone);

    expect(readDocumentText(memberPhone, plan)).toBe("sheet 1");
  });

  test("sees a teammate's file in the project and not in Inbox", () => {
    expect(getFiles(memberPhone).listProjectFiles(projectId)).toMatchObject([
      { name: "permit.pdf" },
    ]);
    expect(listFileNames(memberPhone)).toEqual([]);
  });

  test("renames a teammate's file, which stays in the teammate's folder", async () => {
    const [permit] = getFiles(memberPhone).listProjectFiles(projectId);

    getFiles(memberPhone).renameFile(permit, "city permit.pdf");
    await syncDevices(memberPhone, phone);

    expect(getFiles(phone).listOwnFiles()).toMatchObject([
      { name: "city permit.pdf", path: [{ name: "Maple" }] },
    ]);
  });
});
