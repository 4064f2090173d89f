import { Directory, DownloadTask, File, Paths } from "expo-file-system";

import { createFileStore } from "../file-store";
import { createMediaTransport } from "../media-transport";

// jest-expo installs the library's in-memory native module, which all tests here share.
let directoryCount = 0;
let fileStore;

beforeEach(async () => {
  directoryCount += 1;
  fileStore = createFileStore(
    new Directory(Paths.document, `Application Support ${directoryCount}`),
  );
  await fileStore.writeBytes("media/user/a", Uint8Array.of(1, 2, 3));
});
afterEach(() => jest.restoreAllMocks());

describe("fileStore", () => {
  test("reads the bytes that it wrote under new directories", async () => {
    expect([...(await fileStore.readBytes("media/user/a"))]).toEqual([1, 2, 3]);
  });

  test("moves a file by its URI over an existing one", async () => {
    await fileStore.writeBytes("media/user/b", Uint8Array.of(9));

    await fileStore.moveFile(fileStore.getUri("media/user/a"), "media/user/b");

    expect(await fileStore.listFileNames("media/user")).toEqual(["b"]);
    expect(await fileStore.getSizeBytes("media/user/b")).toBe(3);
  });

  test("keeps the source of a copy", async () => {
    await fileStore.copyFile(fileStore.getUri("media/user/a"), "media/user/b");

    expect(await fileStore.listFileNames("media/user")).toEqual(["a", "b"]);
  });

  test("deletes a file, and accepts a repeat", async () => {
    await fileStore.deleteFile("media/user/a");
    await fileStore.deleteFile("media/user/a");

    expect(await fileStore.getSizeBytes("media/user/a")).toBeNull();
  });

  test("lists a missing directory as empty", async () => {
    expect(await fileStore.listFileNames("media/other")).toEqual([]);
  });
});

describe("mediaTransport", () => {
  const request = {
    url: "https://rodbook.test/media/project/a",
    headers: { Authorization: "Bearer token" },
    path: "media/user/a",
    signal: new AbortController().signal,
    onProgress: () => {},
  };

  function failDownload(message) {
    jest.spyOn(DownloadTask.prototype, "downloadAsync").mockRejectedValue(new Error(message));
    return createMediaTransport(fileStore).downloadFile(request);
  }

  test("uploads with a foreground PUT, and returns an error reply", async () => {
    const startUpload = jest
      .spyOn(File.prototype, "upload")
      .mockResolvedValue({ status: 401, body: "{}" });

    expect(await createMediaTransport(fileStore).uploadFile(request)).toEqual({
      status: 401,
      body: "{}",
    });
    expect(startUpload.mock.lastCall[1]).toMatchObject({
      httpMethod: "PUT",
      sessionType: "foreground",
      headers: request.headers,
    });
  });

  test.each([
    ["iOS", "Unable to download a file: server returned HTTP 401", 401],
    ["Android", "Unable to download a file: HTTP 404", 404],
  ])("reads the status from the download error of %s", async (_platform, message, status) => {
    expect(await failDownload(message)).toEqual({ status });
  });

  test("rethrows a download error that has no status", async () => {
    await expect(failDownload("Unable to download a file: ENOSPC")).rejects.toThrow("ENOSPC");
  });
});
