import { DocumentMirror } from "@rodbook/client/documents";

import {
  addDocument,
  createMirrorStorage,
  getFiles,
  getFolders,
  INBOX,
} from "../support/document-fixture";
import { createTestUser, getTestServerUrl } from "../support/server";
import { createSignedInDevice } from "../support/test-device";

const INBOX_PATH = "Phone/Jobsite Files/Inbox";
const PLAN_PATH = `${INBOX_PATH}/plan.pdf`;

let phone;
let storage;
let mirror;
let plan;

const createMirror = () => new DocumentMirror(phone.session, storage, phone.services.fileStore);

/** Returns the text of each file by its path under Jobsite Files. */
function readCopies() {
  return Object.fromEntries(
    storage
      .listPaths()
      .filter((path) => !path.endsWith("/"))
      .map((path) => [path.replace("Phone/Jobsite Files/", ""), String(storage.readFile(path))]),
  );
}

async function signOut() {
  await phone.session.signOut();
  await mirror.updateCopies();
}

beforeEach(async () => {
  phone = await createSignedInDevice(getTestServerUrl(), await createTestUser());
  phone.network.setOnline(false);
  storage = createMirrorStorage();
  mirror = createMirror();
  plan = await addDocument(phone, "plan.pdf", INBOX, "original");
});

describe("with a mirrored file", () => {
  beforeEach(() => mirror.updateCopies());

  test("verification yields to the event loop", async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await mirror.verifyCopies();

    expect(onTimeout).toHaveBeenCalled();
  });

  test("an unchanged mirror costs no writes, also after a restart", async () => {
    const { writeCount } = storage;
    await phone.restart();

    await createMirror().verifyCopies();

    expect(storage.writeCount).toBe(writeCount);
  });

  test("follows a rename", async () => {
    getFiles(phone).renameFile(plan, "PLAN.pdf");
    await mirror.updateCopies();

    expect(readCopies()).toEqual({ "Inbox/PLAN.pdf": "original" });
  });

  test("follows a folder's rename and removes the old directory", async () => {
    const folderId = getFolders(phone).createFolder(null, "Plans");
    getFiles(phone).moveFile(plan, folderId);
    await mirror.updateCopies();

    getFolders(phone).renameFolder(folderId, "Prints");
    await mirror.updateCopies();

    expect(readCopies()).toEqual({ "Prints/plan.pdf": "original" });
    expect(storage.listPaths()).not.toContain("Phone/Jobsite Files/Plans/");
  });

  test("restores the copies that the user deleted", async () => {
    storage.deletePath("Phone/Jobsite Files");
    await mirror.verifyCopies();

    expect(readCopies()).toEqual({ "Inbox/plan.pdf": "original" });
  });

  test("does not overwrite a copy that the user changed", async () => {
    storage.writeFile(PLAN_PATH, Buffer.from("redlined"));
    await mirror.verifyCopies();

    expect(readCopies()).toEqual({ "Inbox/plan.pdf": "redlined" });
  });

  test.each(["redlined", "orig", "original, signed"])(
    "keeps a copy changed to %j when its file is deleted",
    async (text) => {
      storage.writeFile(PLAN_PATH, Buffer.from(text));

      getFiles(phone).deleteFile(plan.id);
      await mirror.updateCopies();

      expect(readCopies()).toEqual({ "Inbox/plan.pdf": text });
    },
  );

  test("sign-out removes every copy and directory", async () => {
    await signOut();

    expect(storage.listPaths()).toEqual(["Phone/"]);
  });

  test("sign-out removes a copy whose time alone has changed", async () => {
    storage.writeFile(PLAN_PATH, Buffer.from("original"));
    await signOut();

    expect(readCopies()).toEqual({});
  });

  test("sign-out keeps a file that the user put there", async () => {
    storage.writeFile(`${INBOX_PATH}/mine.txt`, Buffer.from("mine"));
    await signOut();

    expect(readCopies()).toEqual({ "Inbox/mine.txt": "mine" });
  });

  test("the next start removes the copies after a kill during sign-out", async () => {
    await phone.session.signOut();
    await phone.restart();

    await createMirror().verifyCopies();

    expect(storage.listPaths()).toEqual(["Phone/"]);
  });

  test("another user's sign-in replaces the copies", async () => {
    phone.network.setOnline(true);
    await phone.signIn(await createTestUser());
    await addDocument(phone, "plan.pdf", INBOX, "second user");

    await mirror.updateCopies();

    expect(readCopies()).toEqual({ "Inbox/plan.pdf": "second user" });
  });
});

test("numbers a copy whose name the user's own file has in any letter case", async () => {
  storage.createDirectory("Phone/Jobsite Files").createDirectory("Inbox");
  storage.writeFile(`${INBOX_PATH}/PLAN.pdf`, Buffer.from("mine"));

  await mirror.updateCopies();

  expect(readCopies()).toEqual({ "Inbox/PLAN.pdf": "mine", "Inbox/plan (2).pdf": "original" });
});

test("numbers names that differ only in characters that a disk refuses", async () => {
  getFiles(phone).renameFile(plan, "a:b.pdf");
  await addDocument(phone, "a?b.pdf", INBOX, "second");

  await mirror.updateCopies();

  expect(readCopies()).toEqual({ "Inbox/a_b.pdf": "original", "Inbox/a_b (2).pdf": "second" });
});

test("a sign-out during a copy leaves nothing", async () => {
  let signOutPromise;
  jest.spyOn(storage, "writeFile").mockImplementationOnce((path, bytes) => {
    signOutPromise = signOut();
    return storage.writeFile(path, bytes);
  });

  await mirror.updateCopies();
  await signOutPromise;

  expect(storage.listPaths()).toEqual(["Phone/"]);
});

test("reports a full disk, and still copies the other files", async () => {
  await addDocument(phone, "small.txt");
  jest.spyOn(storage, "writeFile").mockImplementationOnce(() => {
    throw new Error("ENOSPC");
  });

  await mirror.updateCopies();

  expect(mirror.getProblem()).toBe("storageFull");
  expect(readCopies()).toEqual({ "Inbox/small.txt": "small.txt" });
});

describe("after a kill between copying and recording", () => {
  async function restartWithCopy(text) {
    jest.spyOn(storage, "writeFile").mockImplementationOnce((path) => {
      phone.kill();
      return storage.writeFile(path, Buffer.from(text));
    });
    await mirror.updateCopies();
    await phone.restart();
    mirror = createMirror();
  }

  test.each(["", "orig", "original"])("a copy of %j ends as one complete copy", async (text) => {
    await restartWithCopy(text);
    await mirror.verifyCopies();

    expect(readCopies()).toEqual({ "Inbox/plan.pdf": "original" });
  });

  test("sign-out removes the unrecorded copy", async () => {
    await restartWithCopy("original");
    await signOut();

    expect(storage.listPaths()).toEqual(["Phone/"]);
  });

  test("a copy that the user has since changed is kept", async () => {
    await restartWithCopy("redlined");
    await mirror.verifyCopies();

    expect(readCopies()).toEqual({
      "Inbox/plan.pdf": "redlined",
      "Inbox/plan (2).pdf": "original",
    });
  });
});

describe("with a root that the user picks", () => {
  beforeEach(async () => {
    storage = createMirrorStorage(null);
    storage.createDirectory("Phone");
    storage.createDirectory("Card");
    mirror = createMirror();
    await mirror.setRoot("Card");
  });

  test("picking another root moves the copies", async () => {
    await mirror.setRoot("Phone");

    expect(readCopies()).toEqual({ "Inbox/plan.pdf": "original" });
  });

  test("reports a root that is gone", async () => {
    storage.deletePath("Card");
    await mirror.verifyCopies();

    expect(mirror.getProblem()).toBe("rootUnavailable");
  });
});
