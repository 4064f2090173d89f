import { redirectSystemPath } from "@rodbook/mobile/app/+native-intent";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import {
  createNativeDocumentServices,
  emitUrl,
  mockSharingModule,
  mockViewerModule,
  PICKED_DIRECTORY_URI,
  SHARE_URL,
  storeSharedFiles,
  storeSharedValue,
} from "../support/app/native-document-modules";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const PLAN = { name: "plan.pdf", mimeType: "application/pdf", text: "%PDF" };

let services;
let original;

beforeEach(() => {
  services = createNativeDocumentServices();
  const file = new File(Paths.cache, "original");
  file.write("%PDF");
  original = { uri: file.uri, fileName: "plan [2].pdf", mimeType: "application/pdf" };
});
afterEach(() => jest.useRealTimers());

describe("outgoing files", () => {
  test("shares a copy under a safe form of the file's name", async () => {
    await services.shareFile(original);

    const copy = new File(mockSharingModule.shareAsync.mock.lastCall[0]);
    expect([copy.name, copy.textSync()]).toEqual(["plan _2_.pdf", "%PDF"]);
  });

  test.each([
    [23, true],
    [25, false],
  ])("after %i hours, an earlier copy exists: %s", async (hourCount, isKept) => {
    await services.shareFile(original);
    const [copyUri] = mockSharingModule.shareAsync.mock.lastCall;
    jest.useFakeTimers({ now: Date.now() + hourCount * 3_600_000 });

    await services.shareFile(original);

    expect(new File(copyUri).exists).toBe(isKept);
  });

  test("opens a file in the system's viewer alone", async () => {
    await services.openFile(original);

    expect(mockViewerModule.viewDocument.mock.lastCall[0]).toMatch(/^file:.*\/plan%20_2_\.pdf$/);
    expect(mockSharingModule.shareAsync).not.toHaveBeenCalled();
  });

  test("shows the share sheet if nothing opens the type", async () => {
    mockViewerModule.viewDocument.mockRejectedValueOnce(
      Object.assign(new Error(), { code: "UNABLE_TO_OPEN_FILE_TYPE" }),
    );

    await services.openFile(original);

    expect(mockSharingModule.shareAsync).toHaveBeenCalledTimes(1);
  });
});

describe("pickFiles", () => {
  test("returns the picked files without a cache copy", async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: "content://a", name: "a.pdf" }] });

    expect(await services.pickFiles()).toEqual([
      { uri: "content://a", name: "a.pdf", mimeType: null, sizeBytes: null },
    ]);
    expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, copyToCacheDirectory: false });
  });

  test("returns no files on cancel", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await services.pickFiles()).toEqual([]);
  });
});

describe("shareReceiver", () => {
  const readShare = () => services.shareReceiver.readShare();

  test("does not resolve a shared web link", async () => {
    storeSharedValue("url", "https://rodbook.test/plan.pdf");

    expect(await readShare()).toMatchObject({ files: [] });
    expect(mockSharingModule.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });

  test("does not read a file that shared text names", async () => {
    storeSharedValue("text", original.uri);

    expect(await readShare()).toMatchObject({ files: [] });
  });

  test("reports a share with no payload until it is cleared", async () => {
    await emitUrl(SHARE_URL);

    const share = await readShare();
    share.clearShare();

    expect(share.files).toEqual([]);
    expect(await readShare()).toBeNull();
  });

  test("keeps a share that arrived while the previous one was imported", async () => {
    storeSharedFiles(PLAN);
    const firstShare = await readShare();
    storeSharedFiles({ ...PLAN, name: "permit.pdf" });

    firstShare.clearShare();

    expect(await readShare()).toMatchObject({ files: [{ name: "permit.pdf" }] });
  });

  test("keeps an earlier share that was never cleared", async () => {
    storeSharedFiles(PLAN);
    await readShare();

    storeSharedFiles({ ...PLAN, name: "permit.pdf" });

    expect(await readShare()).toMatchObject({
      files: [{ name: "plan.pdf" }, { name: "permit.pdf" }],
    });
  });

  test("gives a share found at launch no delivery id", async () => {
    storeSharedFiles(PLAN);

    expect(await readShare()).toMatchObject({ files: [{ deliveryId: null }] });
  });

  test("gives a share to the running app a delivery id", async () => {
    storeSharedFiles(PLAN);
    await emitUrl(SHARE_URL);

    expect(await readShare()).toMatchObject({ files: [{ deliveryId: expect.any(String) }] });
  });

  if (Platform.OS === "android") {
    const { getResolvedSharedPayloadsAsync } = mockSharingModule;
    const PROVIDED_PLAN = { uri: "content://mail/attachments/plan.pdf", name: "plan.pdf" };

    test("does not copy an oversized file", async () => {
      storeSharedFiles({ ...PLAN, text: new Uint8Array(52_428_801) });

      expect(await readShare()).toMatchObject({ files: [{ sizeBytes: 52_428_801 }] });
      expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
    });

    test("uses the provider's URI if the batch cannot be resolved", async () => {
      storeSharedFiles(PLAN);
      getResolvedSharedPayloadsAsync.mockRejectedValueOnce(new Error("Query failed"));

      expect(await readShare()).toMatchObject({ files: [PROVIDED_PLAN] });
    });

    test("uses the provider's URI if the cache copy failed", async () => {
      storeSharedFiles(PLAN);
      getResolvedSharedPayloadsAsync.mockResolvedValueOnce([
        {
          value: PROVIDED_PLAN.uri,
          contentUri: "file:/missing/plan.pdf",
          originalName: "plan.pdf",
        },
      ]);

      expect(await readShare()).toMatchObject({ files: [PROVIDED_PLAN] });
    });
  }
});

describe("mirror storage", () => {
  test("copies a file of several chunks byte for byte", async () => {
    const bytes = Buffer.alloc(2_500_000, "abcdefg");
    new File(original.uri).write(bytes);
    const { fixedRootId, openRoot } = services.mirrorStorage;

    const copy = await openRoot(fixedRootId ?? PICKED_DIRECTORY_URI).copyFile(
      original.uri,
      "big plan.pdf",
    );

    expect(bytes.equals(await copy.readBytes())).toBe(true);
  });

  test("refuses a picked directory of a provider with opaque ids", async () => {
    Directory.pickDirectoryAsync.mockResolvedValue({ uri: "content://cloud.documents/tree/17" });

    expect(await services.pickMirrorRoot()).toBe("unsupported");
  });

  test("treats a closed directory picker as a cancel", async () => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });

    expect(await services.pickMirrorRoot()).toBe("cancelled");
  });
});

test.each(["/s/expo-sharing_a1B2c3D4", "rodbook://s/a1B2", "https://rodbook.test/s/a1B2", "%"])(
  "passes the system path %s through",
  (path) => {
    expect(redirectSystemPath({ path })).toBe(path);
  },
);

test.each([
  [true, "/documents/inbox"],
  [false, null],
])("with initial %s, redirects a share to %s", (initial, expectedPath) => {
  expect(redirectSystemPath({ path: SHARE_URL, initial })).toBe(expectedPath);
});
