import { PhotoRepository } from "@rodbook/client/photos";
import { PhotosField } from "@rodbook/mobile/src/features/photos/photos-field";
import {
  INITIAL_PHOTOS_VALUE,
  photosFieldSchema,
} from "@rodbook/mobile/src/features/photos/photos-field-value";
import { RowThumbnail } from "@rodbook/mobile/src/features/photos/row-thumbnail";
import { useFirstPhotos } from "@rodbook/mobile/src/features/photos/use-photos";
import { FormScreen } from "@rodbook/mobile/src/forms/form-screen";
import { TextField } from "@rodbook/mobile/src/forms/text-field";
import { useDraftForm } from "@rodbook/mobile/src/forms/use-draft-form";
import { AccountLayout } from "@rodbook/mobile/src/navigation/account-layout";
import { RootLayout } from "@rodbook/mobile/src/navigation/root-layout";
import { useRepository } from "@rodbook/mobile/src/state/account-context";
import { AppProvider } from "@rodbook/mobile/src/state/app-context";
import { ListRow } from "@rodbook/ui";
import { render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot, router, useLocalSearchParams } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { z } from "zod";

import { createSignedInPhone, fillField, findControl, goBack, pressControls } from "../support/app";
import {
  addPhoto,
  createPhotoParent,
  listMediaFileNames,
  listPhotoBytes,
} from "../support/photo-fixture";

let phone, parent, imagePicker;

const formSchema = z.object({ notes: z.string(), photos: photosFieldSchema });

/** Edits the notes and photos of the bore `boreLogId`, or of a new bore. */
function TestForm() {
  const { boreLogId } = useLocalSearchParams();
  const photoRepository = useRepository(PhotoRepository);
  const draftKey = `testForm:${boreLogId ?? "new"}`;
  const form = useDraftForm({
    draftKey,
    schema: formSchema,
    initialValues: { notes: "", photos: INITIAL_PHOTOS_VALUE },
    onSave: ({ notes, photos }) => {
      const parentId = boreLogId ?? phone.boreLogs.createBoreLog(parent.projectId, { notes }).id;
      photoRepository.savePhotoDraft({ ...parent, parentId }, photos);
    },
  });
  return (
    <FormScreen
      title="Form"
      form={form}
      onDiscard={() => photoRepository.discardPhotoDraft(form.getValues("photos"))}
    >
      <TextField control={form.control} name="notes" label="Notes" />
      <PhotosField control={form.control} name="photos" draftKey={draftKey} parentId={boreLogId} />
    </FormScreen>
  );
}

function TestList() {
  const firstPhotos = useFirstPhotos(parent.projectId, "bore");
  return (
    <>
      <ListRow title="New record" onPress={() => router.push("/form")} />
      <ListRow
        title="Stored record"
        leading={<RowThumbnail photo={firstPhotos[parent.parentId]} icon="pipe" />}
        onPress={() => router.push(`/form?boreLogId=${parent.parentId}`)}
      />
    </>
  );
}

function renderApp() {
  const routes = {
    _layout: RootLayout,
    "sign-in": () => null,
    "(account)/_layout": AccountLayout,
    "(account)/(tabs)/_layout": TestList,
    "(account)/(tabs)/index": () => null,
    "(account)/form": TestForm,
  };
  render(
    <AppProvider services={phone.platformServices} session={phone.session}>
      <ExpoRoot context={getMockContext(routes)} location="/" />
    </AppProvider>,
  );
}

function relaunchApp() {
  screen.unmount();
  phone.kill();
  renderApp();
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
  parent = createPhotoParent(phone);
  renderApp();
});

test("writes no photo record before Save", async () => {
  await openFormWithTwoPhotos("New record");

  expect(listStoredPhotos()).toEqual([]);
});

test("saves staged photos with a new record", async () => {
  await openFormWithTwoPhotos("New record");

  await pressControls("Save");

  const [boreLog] = phone.boreLogs.listBoreLogs(parent.projectId);
  expect(listPhotoBytes(phone, { parentId: boreLog.id }).map(String)).toEqual([
    "image 1",
    "image 2",
  ]);
});

test("shows the saved photo count on the list's thumbnail", async () => {
  await openFormWithTwoPhotos("Stored record");

  await pressControls("Save");

  expect(await screen.findByText("2")).toBeOnTheScreen();
});

test("saves a staged photo's caption", async () => {
  await pressControls("New record", "Camera", /^Photo 1,/, "Add caption");
  await fillField("Caption", "Gas main");

  await pressControls("Save caption", "Close photo", "Save");

  expect(listStoredPhotos()).toMatchObject([{ caption: "Gas main" }]);
});

test("leaves no files behind when the form is discarded", async () => {
  await openFormWithTwoPhotos("New record");
  await pressControls(/^Photo 1,/, "Delete photo", "Close photo");

  await goBack();
  await pressControls("Discard changes");

  await waitFor(async () => expect(await listMediaFileNames(phone)).toEqual([]));
  expect(await phone.services.fileStore.listFileNames("cache")).toEqual([]);
});

test("keeps a stored photo that was deleted in a discarded form", async () => {
  const { bytes } = await addPhoto(phone, parent);
  await pressControls("Stored record", /^Photo 1,/, "Delete photo");

  await goBack();
  await pressControls("Discard changes");

  expect(listPhotoBytes(phone, parent)).toEqual([bytes]);
});

test("undoes the delete of a staged photo", async () => {
  await pressControls("New record", "Camera", /^Photo 1,/, "Delete photo");

  await pressControls("Undo", "Save");

  expect(listStoredPhotos()).toHaveLength(1);
});

test("undoes the delete of a stored photo after the form is saved", async () => {
  await addPhoto(phone, parent);
  await pressControls("Stored record", /^Photo 1,/, "Delete photo", "Save");
  await waitUntilFormCloses();
  expect(listStoredPhotos()).toEqual([]);

  await pressControls("Undo");

  expect(listStoredPhotos()).toHaveLength(1);
});

test("refuses to save while photos are being added", async () => {
  phone.platformServices.compressImage.mockReturnValue(new Promise(() => {}));

  await pressControls("New record", "Gallery", "Save");

  expect(await screen.findByText(/Photos are still being added/)).toBeOnTheScreen();
});

test("keeps the photos through a save that fails on a full disk", async () => {
  await openFormWithTwoPhotos("Stored record");
  phone.isDiskFull = true;
  await pressControls("Save");
  await screen.findByText(/Not saved. This phone is out of storage/);

  phone.isDiskFull = false;
  await pressControls("Save");

  expect(listPhotoBytes(phone, parent).map(String)).toEqual(["image 1", "image 2"]);
});

test("keeps staged photos through a kill", async () => {
  await openFormWithTwoPhotos("Stored record");

  relaunchApp();
  await pressControls("Stored record", "Save");

  expect(listPhotoBytes(phone, parent).map(String)).toEqual(["image 1", "image 2"]);
});

describe("after a kill behind the camera", () => {
  beforeEach(async () => {
    imagePicker.takePhoto.mockReturnValue(new Promise(() => {}));
    await pressControls("New record");
    await fillField("Notes", "By the hydrant");
    await pressControls("Camera");
    imagePicker.pendingImages = await imagePicker.createImages(1);
  });

  test("the form has its text and the new photo", async () => {
    relaunchApp();

    await pressControls("New record");

    expect(await findControl("Photo 1, Not saved yet")).toBeOnTheScreen();
    expect(await findControl("Notes")).toHaveDisplayValue("By the hydrant");
  });

  test("the photo goes to that form although another opens first", async () => {
    relaunchApp();
    await pressControls("Stored record");
    await screen.findByText(/^Rodbook restarted/);
    expect(screen.getByText("Photos · 0 of 10")).toBeOnTheScreen();

    await goBack();
    await pressControls("New record");

    expect(await screen.findByText("Photos · 1 of 10")).toBeOnTheScreen();
  });

  test("the recovered photo survives a second kill, once", async () => {
    relaunchApp();
    await pressControls("New record");
    await findControl(/^Photo 1,/);

    relaunchApp();
    await pressControls("New record", "Save");

    expect(listStoredPhotos()).toHaveLength(1);
  });

  test("the form can be saved if the camera was cancelled", async () => {
    imagePicker.pendingImages = [];
    relaunchApp();

    await pressControls("New record", "Save");

    expect(phone.boreLogs.listBoreLogs(parent.projectId)[0].notes).toBe("By the hydrant");
  });
});
