import { screen } from "@testing-library/react-native";

import { createSignedInPhone, findControl, pressControls, type TestPhone } from "../support/app";
import { createTestUser } from "../support/server";
import { copyShareLink } from "./copy-share-link";
import { createFullProject } from "./create-full-project";

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** User A creates a link, and user B opens it. */
async function openSharedLink() {
  const { phone: phoneA, user } = await createSignedInPhone();
  const project = await createFullProject(phoneA);
  const path = await copyShareLink(phoneA, project.projectId);
  screen.unmount();
  const { phone: phoneB } = await createSignedInPhone(
    await createTestUser({ companyId: user.companyId }),
  );
  await phoneB.openApp(path);
  return { ...project, phoneA, phoneB };
}

async function addCopy() {
  await pressControls("Add copy");
  await findControl("Project settings");
}

/** Returns the records of the phone's only project, by entity. */
function getRecords({ projects }: TestPhone) {
  return projects.getProjectSnapshot(projects.listProjects()[0].id).records;
}

function maskIds(value: unknown) {
  return JSON.parse(JSON.stringify(value).replace(UUID_PATTERN, "id"));
}

async function readMediaBytes(phone: TestPhone, entity: "photo" | "fileItem") {
  const path = phone.store.media.getPath(getRecords(phone)[entity][0].id);
  return Buffer.from(await phone.services.fileStore.readBytes(path));
}

test("B sees the project's name and item counts", async () => {
  await openSharedLink();

  expect(await screen.findByText("Maple Street")).toBeOnTheScreen();
  expect(screen.getAllByText(/^1 /).map(({ props }) => props.children)).toEqual([
    "1 bore",
    "1 rod",
    "1 utility",
    "1 tie-in",
    "1 vault inspection",
    "1 traffic control plan",
    "1 restoration",
    "1 crossing",
    "1 locate ticket",
    "1 GPS point",
    "1 photo",
    "1 file",
  ]);
});

test("B's copy has every item, under new ids", async () => {
  const { phoneA, phoneB } = await openSharedLink();

  await addCopy();

  const sourceItems = { ...getRecords(phoneA), project: [], signOff: [] };
  const copiedItems = { ...getRecords(phoneB), project: [] };
  const sourceIds = JSON.stringify(sourceItems).match(UUID_PATTERN);
  expect(maskIds(copiedItems)).toEqual(maskIds(sourceItems));
  expect(sourceIds.filter((id) => JSON.stringify(copiedItems).includes(id))).toEqual([]);
});

test("the photo and the document reach B's phone byte for byte", async () => {
  const { phoneA, phoneB, photoBytes, documentBytes } = await openSharedLink();
  await phoneA.account.sync.media.waitUntilIdle();

  await addCopy();
  await phoneB.account.sync.media.waitUntilIdle();

  expect(await readMediaBytes(phoneB, "photo")).toEqual(photoBytes);
  expect(await readMediaBytes(phoneB, "fileItem")).toEqual(documentBytes);
});

test("an edit on one copy does not change the other", async () => {
  const { phoneA, phoneB } = await openSharedLink();
  await addCopy();

  phoneA.store.records.updateRecord("rod", getRecords(phoneA).rod[0].id, { depthIn: 42 });
  phoneB.store.records.updateRecord("rod", getRecords(phoneB).rod[0].id, { pitchPct: -4 });
  for (const phone of [phoneA, phoneB, phoneA]) await phone.syncWithMedia();

  expect([phoneA, phoneB].map((phone) => phone.getSyncStatus().pendingCount)).toEqual([0, 0]);
  expect(getRecords(phoneA).rod).toMatchObject([{ depthIn: 42, pitchPct: 0 }]);
  expect(getRecords(phoneB).rod).toMatchObject([{ depthIn: 30, pitchPct: -4 }]);
});
