import { randomUUID } from "node:crypto";

import { createTestUser, getTestServerUrl } from "../support/server";
import { openApiSession } from "../support/server/api-session";
import { buildRecord, editRecord } from "../support/server/record-builders";

const signInNewUser = async () => openApiSession(getTestServerUrl(), await createTestUser());

test("a pull during concurrent pushes misses no record", async () => {
  const user = await signInNewUser();
  let isPushing = true;
  const pushes = Promise.all(
    Array.from({ length: 40 }, (_, batchIndex) => {
      const recordCount = batchIndex % 2 === 0 ? 99 : 1;
      return user.pushRecords(
        ...Array.from({ length: recordCount }, () => buildRecord("folder", { userId: user.id })),
      );
    }),
  ).finally(() => (isPushing = false));

  const pages = [await user.pullPage()];
  const pullNextPage = async () => pages.push(await user.pullPage({ since: pages.at(-1)!.cursor }));
  while (isPushing) await pullNextPage();
  await pushes;
  await pullNextPage();

  expect(pages.flatMap(({ records }) => records).length).toBe(2_000);
});

test("the highest updatedAt wins among concurrent pushes", async () => {
  const user = await signInNewUser();
  const versions = [buildRecord("folder", { userId: user.id })];
  while (versions.length < 20) versions.unshift(editRecord(versions[0], {}));

  await Promise.all(versions.map((version) => user.pushRecord(version)));

  expect(await user.pullPayload(versions[0])).toEqual(versions[0].payload);
});

test("one of two companies gets an id that both push at once", async () => {
  const users = [await signInNewUser(), await signInNewUser()];
  const ids = Array.from({ length: 500 }, () => randomUUID());

  const results = await Promise.all(
    users.map((user) =>
      user.pushRecords(...ids.map((id) => buildRecord("folder", { id, userId: user.id }))),
    ),
  );

  expect(results.flat().filter(({ status }) => status === "applied").length).toBe(500);
});
