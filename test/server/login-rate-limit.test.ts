import { buildServer } from "@rodbook/server";

import { createTestUser, getTestServerUrl, openTestDatabase } from "../support/server";
import { sendRequest } from "../support/server/api-session";

function sendLogin(login: string, password: string, forwardedFor = "192.0.2.1") {
  return sendRequest(getTestServerUrl(), "POST /auth/login", {
    body: { login, password },
    headers: { "x-forwarded-for": forwardedFor },
  });
}

async function createUserAtLimit() {
  const user = await createTestUser();
  await Promise.all(Array.from({ length: 10 }, () => sendLogin(user.username, "wrong password")));
  return user;
}

test("allows 10 of 12 concurrent attempts", async () => {
  const user = await createTestUser();

  const replies = await Promise.all(
    Array.from({ length: 12 }, () => sendLogin(user.username, "wrong password")),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
});

test("counts a login in any letter case and tells when to retry", async () => {
  const user = await createUserAtLimit();

  const reply = await sendLogin(` ${user.username.toUpperCase()}`, user.password);

  expect(reply).toMatchObject({ status: 429, body: { code: "too_many_requests" } });
  expect(Number(reply.headers.get("retry-after"))).toBeGreaterThan(0);
});

test("counts each client address behind the proxy separately", async () => {
  const user = await createUserAtLimit();

  expect((await sendLogin(user.username, user.password, "192.0.2.2")).status).toBe(200);
});

test("ignores an address that the client put before the proxy's entry", async () => {
  const user = await createUserAtLimit();

  expect((await sendLogin(user.username, user.password, "192.0.2.2, 192.0.2.1")).status).toBe(429);
});

test("applies the count on another server, whatever an untrusted peer forwards", async () => {
  const user = await createUserAtLimit();
  const server = await buildServer({
    database: openTestDatabase(),
    mediaDirectory: "unused",
    publicUrl: "https://rodbook.test",
  });

  const reply = await server.inject({
    method: "POST",
    url: "/auth/login",
    remoteAddress: "192.0.2.1",
    headers: { "x-forwarded-for": "192.0.2.2" },
    body: { login: user.username, password: user.password },
  });

  expect(reply.statusCode).toBe(429);
});
