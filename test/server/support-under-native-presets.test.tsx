// The .tsx extension makes the ios and android Jest projects run this file.
import { createTestUser, disableTestUser, queryTestDatabase } from "../support/server";

test("the server helpers work with fake timers", async () => {
  jest.useFakeTimers();
  const user = await createTestUser();

  await disableTestUser(user.id);

  const rows = await queryTestDatabase("select is_disabled from users where id = $1", [user.id]);
  expect(rows).toEqual([{ is_disabled: true }]);
});
