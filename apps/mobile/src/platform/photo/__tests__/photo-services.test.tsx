import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { createPhotoServices } from "../create-photo-services";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const { imagePicker, compressImage } = createPhotoServices();
const URI = "file:///cache/ImagePicker/a.heic";

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe("imagePicker", () => {
  test("does not launch a denied camera", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await imagePicker.takePhoto()).toBe("denied");
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test("reports a refused storage permission as a denied camera", async () => {
    launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });

    expect(await imagePicker.takePhoto()).toBe("denied");
  });

  test("returns no image for a cancelled camera", async () => {
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await imagePicker.takePhoto()).toEqual([]);
  });

  test("limits the gallery selection", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await imagePicker.pickImages(3);

    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      allowsMultipleSelection: true,
      selectionLimit: 3,
    });
  });

  test("returns a gallery image's EXIF time", async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: URI, exif: { DateTimeOriginal: "2026:06:02 14:30:00" } }],
    });

    expect(await imagePicker.pickImages(3)).toEqual([
      { uri: URI, exifDateTime: "2026:06:02 14:30:00" },
    ]);
  });

  test.each([
    [{ assets: [{ uri: URI }] }, [{ uri: URI, exifDateTime: null }]],
    [{ code: "ERR_FAILED", message: "Failed" }, []],
    [null, []],
  ])("maps the pending result %j", async (result, expectedImages) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await imagePicker.takePendingImages()).toEqual(expectedImages);
  });
});

describe("compressImage", () => {
  const OPTIONS = { maxEdgePx: 1920, quality: 0.75 };

  /** Returns the `release` mock that the context and its images share. */
  function mockManipulator(uprightSize, saveError = null) {
    const release = jest.fn();
    let size = uprightSize;
    const saveAsync = async ({ format }) => {
      if (saveError) throw saveError;
      return { ...size, uri: `file:///cache/b.${format}` };
    };
    const context = {
      release,
      renderAsync: async () => ({ ...size, saveAsync, release }),
      resize: (targetSize) => {
        size = targetSize;
        return context;
      },
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return release;
  }

  test("shrinks the long edge of a portrait HEIC, and saves a JPEG", async () => {
    mockManipulator({ width: 3024, height: 4032 });

    expect(await compressImage(URI, OPTIONS)).toEqual({
      uri: "file:///cache/b.jpeg",
      width: 1440,
      height: 1920,
    });
  });

  test("does not enlarge a small image", async () => {
    mockManipulator({ width: 640, height: 480 });

    expect(await compressImage(URI, OPTIONS)).toMatchObject({ width: 640, height: 480 });
  });

  test("releases the context and both images when the save fails", async () => {
    const release = mockManipulator({ width: 640, height: 480 }, new Error("ENOSPC"));

    await expect(compressImage(URI, OPTIONS)).rejects.toThrow("ENOSPC");

    expect(release).toHaveBeenCalledTimes(3);
  });
});
