import { createTestUser, getTestServerUrl, queryTestDatabase } from "../support/server";
import { openApiSession } from "../support/server/api-session";

const signInNewUser = async () => openApiSession(getTestServerUrl(), await createTestUser());

test("stores no token or password in plain text", async () => {
  const user = await signInNewUser();

  const [{ text }] = await queryTestDatabase(
    `select concat(users, sessions, session_tokens) as text
     from users join sessions on user_id = users.id join session_tokens on session_id = sessions.id
     where users.id = $1`,
    [user.id],
  );

  expect(text).toContain("$argon2id$");
  for (const secret of [user.password, user.sessionToken, user.refreshToken]) {
    expect(text).not.toContain(secret);
  }
});

test("gives a session token 60 minutes", async () => {
  const user = await signInNewUser();

  const rows = await queryTestDatabase(
    `select (extract(epoch from session_tokens.expires_at - now()) / 60)::int as minute_count
     from session_tokens join sessions on session_id = id where user_id = $1`,
    [user.id],
  );

  expect(rows).toEqual([{ minute_count: 60 }]);
});

test("extends a refresh token to 90 days from its last use", async () => {
  const user = await signInNewUser();
  await queryTestDatabase(
    "update sessions set expires_at = now() + interval '1 day' where user_id = $1",
    [user.id],
  );

  await user.sendRequest("POST /auth/refresh", { body: { refreshToken: user.refreshToken } });

  const rows = await queryTestDatabase(
    `select (extract(epoch from expires_at - now()) / 86400)::int as day_count
     from sessions where user_id = $1`,
    [user.id],
  );
  expect(rows).toEqual([{ day_count: 90 }]);
});
