import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  createSignedInPhone,
  fillField,
  findControl,
  getBadgeCount,
  pressControls,
} from "../support/app";
import {
  addPhoto,
  addPhotos,
  createPhotoParent,
  listMediaFileNames,
  listPhotoBytes,
} from "../support/photo-fixture";
import { assignTestProject, createTestUser, unassignTestProject } from "../support/server";

let phone, user, parent, imagePicker, locationProvider;

beforeEach(async () => {
  ({ phone, user } = await createSignedInPhone());
  ({ imagePicker, locationProvider } = phone.platformServices);
  phone.network.setOnline(false);
  parent = createPhotoParent(phone);
});

async function openPhotos(openedPhone = phone) {
  await openedPhone.openApp(`/bores/${parent.parentId}`);
  await pressControls("Details");
}

async function takeFirstPhoto() {
  await pressControls("Camera");
  await findControl(/^Photo 1,/);
  return phone.photos.listPhotos(parent.parentId)[0];
}

async function createMemberPhone() {
  phone.network.setOnline(true);
  await phone.syncWithMedia();
  const member = await createTestUser({ companyId: user.companyId });
  await assignTestProject(parent.projectId, member.id);
  return createSignedInPhone(member);
}

describe("the camera", () => {
  test("adds a photo that uploads once the phone is online", async () => {
    await openPhotos();
    await pressControls("Camera");
    await findControl("Photo 1, Waiting to upload");

    phone.network.setOnline(true);

    expect(await findControl("Photo 1, Uploaded")).toBeOnTheScreen();
  });

  test("limits the photo to 1920 px", async () => {
    await openPhotos();

    expect(await takeFirstPhoto()).toMatchObject({ width: 1920, height: 1440 });
  });

  test("records the position of a fresh fix", async () => {
    await openPhotos();
    await waitFor(() => expect(locationProvider.watchCount).toBeGreaterThan(0));

    expect(await takeFirstPhoto()).toMatchObject({ lat: 41.5871, lng: -93.625 });
  });

  test.each([
    [20, 41.5871],
    [120, null],
  ])(
    "open for %i s with GPS paused, records the latitude %p",
    async (durationSeconds, expectedLat) => {
      await openPhotos();
      await waitFor(() => expect(locationProvider.watchCount).toBeGreaterThan(0));
      imagePicker.takePhoto.mockImplementation(() => {
        locationProvider.hasSignal = false;
        phone.clockOffsetMs += durationSeconds * 1_000;
        return imagePicker.createImages(1);
      });

      expect((await takeFirstPhoto()).lat).toBe(expectedLat);
    },
  );

  test("opens once for a double tap", async () => {
    await openPhotos();
    const cameraButton = await findControl("Camera");

    await act(async () => {
      fireEvent.press(cameraButton);
      fireEvent.press(cameraButton);
    });
    await findControl(/^Photo 1,/);

    expect(imagePicker.takePhoto).toHaveBeenCalledTimes(1);
  });

  test("when denied, explains and offers the gallery", async () => {
    imagePicker.isCameraDenied = true;
    await openPhotos();
    await pressControls("Camera");
    await screen.findByText(/isn't allowed to use the camera/);

    await pressControls("Use gallery");

    expect(await screen.findByText("Photos · 2 of 10")).toBeOnTheScreen();
  });

  test("when denied, links to the settings", async () => {
    imagePicker.isCameraDenied = true;
    await openPhotos();

    await pressControls("Camera", "Open Settings");

    expect(imagePicker.openCameraSettings).toHaveBeenCalled();
  });

  test("does not open on a full disk, and says why", async () => {
    await openPhotos();
    phone.isDiskFull = true;

    await pressControls("Camera");

    expect(await screen.findByText(/This phone is out of storage/)).toBeOnTheScreen();
    expect(imagePicker.takePhoto).not.toHaveBeenCalled();
  });

  test("delivers the photo after the app is killed behind it", async () => {
    imagePicker.takePhoto.mockReturnValue(new Promise(() => {}));
    await openPhotos();
    await pressControls("Camera");
    imagePicker.pendingImages = await imagePicker.createImages(1);

    await phone.relaunchApp(`/bores/${parent.parentId}`);
    await pressControls("Details");

    await screen.findByText("Rodbook restarted. Your photo is saved.");
    expect(listPhotoBytes(phone, parent).map(String)).toEqual(["image 1"]);
  });
});

describe("the gallery", () => {
  test("keeps a photo's own time, and gives it no position", async () => {
    imagePicker.pickImages.mockReturnValue(imagePicker.createImages(1, "2026:06:02 14:30:00"));
    await openPhotos();

    await pressControls("Gallery", /^Photo 1,/);

    expect(await screen.findByText("Jun 2, 2026, 2:30 PM")).toBeOnTheScreen();
    expect(phone.photos.listPhotos(parent.parentId)).toMatchObject([{ lat: null, lng: null }]);
  });

  test("adds photos up to the limit of 10", async () => {
    await addPhotos(phone, parent, 8);
    imagePicker.selectionCount = 5;
    await openPhotos();

    await pressControls("Gallery");

    await screen.findByText(/10 photos is the limit/);
    expect(imagePicker.pickImages).toHaveBeenCalledWith(2);
    expect(screen.queryByLabelText("Camera")).toBeNull();
  });

  test("adds the other photos when one cannot be decoded", async () => {
    phone.platformServices.compressImage.mockRejectedValueOnce(
      new Error("Could not load the image"),
    );
    await openPhotos();

    await pressControls("Gallery");

    await screen.findByText(/^1 photo couldn't be added/);
    expect(listPhotoBytes(phone, parent).map(String)).toEqual(["image 2"]);
  });

  test("leaves no file behind when the disk fills before the record is saved", async () => {
    const { compressImage } = phone.platformServices;
    const writeCompressedImage = compressImage.getMockImplementation();
    compressImage.mockImplementationOnce(async (...parameters) => {
      const image = await writeCompressedImage(...parameters);
      phone.isDiskFull = true;
      return image;
    });
    await openPhotos();

    await pressControls("Gallery");

    await screen.findByText(/^2 photos couldn't be added. This phone is out of storage/);
    expect(await listMediaFileNames(phone)).toEqual([]);
    expect(await phone.services.fileStore.listFileNames("cache")).toEqual([]);
  });
});

describe("the viewer", () => {
  let photos;
  beforeEach(async () => {
    photos = await addPhotos(phone, parent, 2);
    await openPhotos();
    await pressControls(/^Photo 1,/);
    await screen.findByText("Photo 1 of 2");
  });

  test("moves to the next photo on a swipe", async () => {
    fireGestureHandler(getByGestureTestId("photo-pan"), [
      { translationX: -10 },
      { translationX: -400 },
    ]);

    expect(await screen.findByText("Photo 2 of 2")).toBeOnTheScreen();
  });

  test("saves a caption on the photo that it shows", async () => {
    await pressControls("Next photo", "Add caption");
    await fillField("Caption", "Entry pit");

    await pressControls("Save caption");

    expect(phone.photos.listPhotos(parent.parentId).map((photo) => photo.caption)).toEqual([
      "",
      "Entry pit",
    ]);
  });

  test("deletes the photo and shows the next", async () => {
    await pressControls("Delete photo");

    expect(await screen.findByText("Photo 1 of 1")).toBeOnTheScreen();
    expect(listPhotoBytes(phone, parent)).toEqual([photos[1].bytes]);
  });

  test("deletes one photo on a double tap", async () => {
    jest.spyOn(phone.platformServices, "getDeviceTimeMs").mockReturnValue(Date.now());

    await pressControls("Delete photo", "Delete photo");

    expect(listPhotoBytes(phone, parent)).toEqual([photos[1].bytes]);
  });

  test("discards a restored caption", async () => {
    await pressControls("Add caption");
    await fillField("Caption", "Gas main");

    await pressControls("Close", "Add caption", "Discard changes", "Add caption");

    expect(await findControl("Caption")).toHaveDisplayValue("");
  });

  test("brings a deleted photo back with Undo", async () => {
    await pressControls("Delete photo", "Undo");

    expect(listPhotoBytes(phone, parent)).toEqual([photos[0].bytes, photos[1].bytes]);
  });

  test("refuses an Undo that would make 11 photos", async () => {
    await pressControls("Delete photo");
    await addPhotos(phone, parent, 9);

    await pressControls("Undo");

    expect(phone.photos.listPhotos(parent.parentId)).toHaveLength(10);
  });
});

test("a teammate's photo is labelled until its bytes arrive", async () => {
  await addPhoto(phone, parent);
  phone.interceptUpload = async () => ({ status: 503, body: "" });
  const { phone: memberPhone } = await createMemberPhone();
  await openPhotos(memberPhone);
  await screen.findByText("1 photo not on this phone yet");

  phone.interceptUpload = null;
  await phone.syncWithMedia();
  await memberPhone.syncWithMedia();

  expect(await findControl("Photo 1, Uploaded")).toBeOnTheScreen();
});

test("an unassigned member can view photos but not change them", async () => {
  await addPhoto(phone, parent);
  const { phone: memberPhone, user: member } = await createMemberPhone();
  await unassignTestProject(parent.projectId, member.id);
  await memberPhone.syncWithMedia();
  await openPhotos(memberPhone);

  await pressControls(/^Photo 1,/);

  await screen.findByText("Photo 1 of 1");
  expect(screen.queryAllByLabelText(/Camera|Gallery|Delete photo|Add caption/)).toEqual([]);
});

test("a failed upload is reviewed and retried from Settings", async () => {
  await addPhoto(phone, parent);
  phone.network.setOnline(true);
  phone.interceptUpload = async () => ({ status: 503, body: "" });
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) await phone.syncWithMedia();
  await phone.openApp("/settings");
  await waitFor(() => expect(getBadgeCount()).toBe(1));
  await pressControls("Review");

  phone.interceptUpload = null;
  await pressControls("Retry");

  await waitFor(() => expect(phone.getSyncStatus().pendingCount).toBe(0));
});
