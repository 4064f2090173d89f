import { screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone, fillField, findControl, goBack, pressControls } from "../support/app";
import { createBoreFixture } from "../support/bore-fixture";
import { addPhoto, listMediaFileNames, listPhotoBytes } from "../support/photo-fixture";
import { expireRefreshTokens, expireSessionTokens } from "../support/server";
import { createUtilityFixture } from "../support/waypoint-fixture";

let phone, parent, imagePicker;

function relaunchApp() {
  return phone.relaunchApp(`/projects/${parent.projectId}/utilities`);
}

function findWaterUtility() {
  return phone.store.records.listRecords("utility").find(({ type }) => type === "water");
}

async function openFormWithTwoPhotos(rowLabel) {
  await pressControls(rowLabel, "Gallery");
  await findControl("Photo 2, Not saved yet");
  await findControl("Camera");
}

async function waitUntilFormCloses() {
  await waitFor(() => expect(screen.queryByLabelText("Notes")).toBeNull());
}

function listStoredPhotos() {
  return phone.store.records.listRecords("photo");
}

beforeEach(async () => {
  ({ phone } = await createSignedInPhone());
  ({ imagePicker } = phone.platformServices);
  phone.network.setOnline(false);
  const { projectId } = createBoreFixture(phone);
  parent = {
    projectId,
    parentType: "utility",
    parentId: createUtilityFixture(phone, projectId, null),
  };
  await phone.openApp(`/projects/${projectId}/utilities`);
});

test("writes no photo record before Save", async () => {
  await openFormWithTwoPhotos("Add utility");

  expect(listStoredPhotos()).toEqual([]);
});

test("saves staged photos with a new record", async () => {
  await openFormWithTwoPhotos("Add utility");

  await pressControls("Water", "Save");

  expect(listPhotoBytes(phone, { parentId: findWaterUtility().id }).map(String)).toEqual([
    "image 1",
    "image 2",
  ]);
});

test("shows the saved photo count on the list's thumbnail", async () => {
  await openFormWithTwoPhotos(/^Gas,/);

  await pressControls("Save");

  expect(await screen.findByText("2")).toBeOnTheScreen();
});

test("saves a staged photo's caption", async () => {
  await pressControls("Add utility", "Camera", /^Photo 1,/, "Add caption");
  await fillField("Caption", "Gas main");

  await pressControls("Save caption", "Close photo", "Water", "Save");

  expect(listStoredPhotos()).toMatchObject([{ caption: "Gas main" }]);
});

test("leaves no files behind when the form is discarded", async () => {
  await openFormWithTwoPhotos("Add utility");
  await pressControls(/^Photo 1,/, "Delete photo", "Close photo");

  await goBack();
  await pressControls("Discard changes");

  await waitFor(async () => expect(await listMediaFileNames(phone)).toEqual([]));
  expect(await phone.services.fileStore.listFileNames("cache")).toEqual([]);
});

test("leaves no staged files behind when the record is deleted", async () => {
  await openFormWithTwoPhotos(/^Gas,/);

  await pressControls("Delete utility");

  await waitFor(async () => expect(await listMediaFileNames(phone)).toEqual([]));
});

test("keeps a stored photo that was deleted in a discarded form", async () => {
  const { bytes } = await addPhoto(phone, parent);
  await pressControls(/^Gas,/, /^Photo 1,/, "Delete photo");

  await goBack();
  await pressControls("Discard changes");

  expect(listPhotoBytes(phone, parent)).toEqual([bytes]);
});

test("undoes the delete of a staged photo", async () => {
  await pressControls("Add utility", "Camera", /^Photo 1,/, "Delete photo");

  await pressControls("Undo", "Water", "Save");

  expect(listStoredPhotos()).toHaveLength(1);
});

test("undoes the delete of a stored photo after the form is saved", async () => {
  await addPhoto(phone, parent);
  await pressControls(/^Gas,/, /^Photo 1,/, "Delete photo", "Save");
  await waitUntilFormCloses();
  expect(listStoredPhotos()).toEqual([]);

  await pressControls("Undo");

  expect(listStoredPhotos()).toHaveLength(1);
});

test("refuses to save while photos are being added", async () => {
  phone.platformServices.compressImage.mockReturnValue(new Promise(() => {}));

  await pressControls("Add utility", "Gallery", "Save");

  expect(await screen.findByText(/^Photos are still being added/)).toBeOnTheScreen();
});

test("keeps the photos through a save that fails on a full disk", async () => {
  await openFormWithTwoPhotos(/^Gas,/);
  phone.isDiskFull = true;
  await pressControls("Save");
  await screen.findByText(/Not saved. This phone is out of storage/);

  phone.isDiskFull = false;
  await pressControls("Save");

  expect(listPhotoBytes(phone, parent).map(String)).toEqual(["image 1", "image 2"]);
});

test("keeps staged photos through a kill", async () => {
  await openFormWithTwoPhotos(/^Gas,/);

  await relaunchApp();
  await pressControls(/^Gas,/, "Save");

  expect(listPhotoBytes(phone, parent).map(String)).toEqual(["image 1", "image 2"]);
});

describe("when the session expires behind the camera", () => {
  let finishCapture;

  beforeEach(async () => {
    const images = await imagePicker.createImages(1);
    imagePicker.takePhoto.mockReturnValue(
      new Promise((resolve) => {
        finishCapture = () => resolve(images);
      }),
    );
    await pressControls("Add utility", "Camera");
    await expireSessionTokens(phone.store.userId);
    await expireRefreshTokens(phone.store.userId);
    phone.network.setOnline(true);
    await phone.syncNow();
    await findControl("Keep working offline");
  });

  async function reopenForm() {
    await pressControls("Keep working offline", /^Maple Street/, "Add utility");
    await findControl("Camera");
  }

  test("the draft keeps the photo", async () => {
    finishCapture();
    await waitFor(async () => expect(await listMediaFileNames(phone)).toHaveLength(1));

    await reopenForm();

    expect(await findControl("Photo 1, Not saved yet")).toBeOnTheScreen();
  });

  test("a late photo reaches the reopened form", async () => {
    await reopenForm();

    finishCapture();

    expect(await findControl("Photo 1, Not saved yet")).toBeOnTheScreen();
  });
});

describe("after a kill behind the camera", () => {
  beforeEach(async () => {
    imagePicker.takePhoto.mockReturnValue(new Promise(() => {}));
    await pressControls("Add utility");
    await fillField("Notes", "By the hydrant");
    await pressControls("Camera");
    imagePicker.pendingImages = await imagePicker.createImages(1);
  });

  test("the form has its text and the new photo", async () => {
    await relaunchApp();

    await pressControls("Add utility");

    expect(await findControl("Photo 1, Not saved yet")).toBeOnTheScreen();
    expect(await findControl("Notes")).toHaveDisplayValue("By the hydrant");
  });

  test("the photo goes to that form although another opens first", async () => {
    await relaunchApp();
    await pressControls(/^Gas,/);
    await screen.findByText(/^Rodbook restarted/);
    expect(screen.getByText("Photos · 0 of 10")).toBeOnTheScreen();

    await goBack();
    await pressControls("Add utility");

    expect(await screen.findByText("Photos · 1 of 10")).toBeOnTheScreen();
  });

  test("the recovered photo survives a second kill, once", async () => {
    await relaunchApp();
    await pressControls("Add utility");
    await findControl(/^Photo 1,/);

    await relaunchApp();
    await pressControls("Add utility", "Water", "Save");

    expect(listStoredPhotos()).toHaveLength(1);
  });

  test("the form can be saved if the camera was cancelled", async () => {
    imagePicker.pendingImages = [];
    await relaunchApp();

    await pressControls("Add utility", "Water", "Save");

    expect(findWaterUtility().notes).toBe("By the hydrant");
  });
});
