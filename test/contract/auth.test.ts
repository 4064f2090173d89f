import { openApiSession, sendRequest } from "../support/server/api-session";
import { describeContract, signInNewUser } from "./contract-servers";

const UNAUTHORIZED = { status: 401, body: { code: "unauthorized" } };
const INVALID_CREDENTIALS = { status: 401, body: { code: "invalid_credentials" } };
const ACCOUNT_DISABLED = { status: 403, body: { code: "account_disabled" } };

describeContract((server) => {
  const sendLogin = (login: unknown, password: unknown) =>
    sendRequest(server.url, "POST /auth/login", { body: { login, password } });
  const sendRefresh = (refreshToken: string) =>
    sendRequest(server.url, "POST /auth/refresh", { body: { refreshToken } });

  test("reports its health without a token", async () => {
    expect((await sendRequest(server.url, "GET /health")).status).toBe(200);
  });

  test.each(["email", "username"] as const)("signs in by %s in any letter case", async (field) => {
    const user = await server.addUser();

    const reply = await sendLogin(` ${user[field].toUpperCase()} `, user.password);

    expect(reply.body.user).toEqual({
      id: user.id,
      name: "Crew Foreman",
      email: user.email,
      companyId: user.companyId,
      companyName: "Prairie Boring",
    });
  });

  test("gives the same reply to a wrong password and an unknown login", async () => {
    const user = await server.addUser();

    const knownReply = await sendLogin(user.username, "wrong password");
    const unknownReply = await sendLogin(`not-${user.username}`, "wrong password");

    expect(knownReply).toMatchObject(INVALID_CREDENTIALS);
    expect(unknownReply.text).toBe(knownReply.text);
  });

  test("refuses credentials with a NUL and an unpaired surrogate", async () => {
    expect(await sendLogin("a\0b\ud83d", "c\0d\ud83d")).toMatchObject(INVALID_CREDENTIALS);
  });

  test("answers a login that is not a string with 400", async () => {
    expect(await sendLogin({}, "password")).toMatchObject({
      status: 400,
      body: { code: "invalid_request" },
    });
  });

  test("reveals a disabled account only after a correct password", async () => {
    const user = await server.addUser();
    await server.disableUser(user.id);

    expect(await sendLogin(user.username, "wrong password")).toMatchObject(INVALID_CREDENTIALS);
    expect(await sendLogin(user.username, user.password)).toMatchObject(ACCOUNT_DISABLED);
  });

  test("refuses both tokens of a disabled account", async () => {
    const user = await signInNewUser(server);

    await server.disableUser(user.id);

    expect(await user.sendRequest("GET /sync/pull")).toMatchObject(ACCOUNT_DISABLED);
    expect(await sendRefresh(user.refreshToken)).toMatchObject(ACCOUNT_DISABLED);
  });

  test.each(["GET /sync/pull", "POST /sync/push", "GET /records/1/versions"])(
    "requires a token for %s",
    async (route) => {
      expect(await sendRequest(server.url, route)).toMatchObject(UNAUTHORIZED);
    },
  );

  test("refuses an expired session token", async () => {
    const user = await signInNewUser(server);

    await server.expireSessionTokens(user.id);

    expect(await user.sendRequest("GET /sync/pull")).toMatchObject(UNAUTHORIZED);
  });

  test("refuses an expired refresh token", async () => {
    const user = await signInNewUser(server);

    await server.expireRefreshTokens(user.id);

    expect(await sendRefresh(user.refreshToken)).toMatchObject(UNAUTHORIZED);
  });

  test("does not accept one kind of token as the other", async () => {
    const user = await signInNewUser(server);

    expect(await user.sendRequest("GET /sync/pull", { token: user.refreshToken })).toMatchObject(
      UNAUTHORIZED,
    );
    expect(await sendRefresh(user.sessionToken)).toMatchObject(UNAUTHORIZED);
  });

  test("returns a valid session token for each use of one refresh token", async () => {
    const user = await signInNewUser(server);

    const replies = [await sendRefresh(user.refreshToken), await sendRefresh(user.refreshToken)];

    for (const { body } of replies) {
      const reply = await user.sendRequest("GET /sync/pull", { token: body.sessionToken });
      expect(reply.status).toBe(200);
    }
  });

  test("revokes both tokens at logout", async () => {
    const user = await signInNewUser(server);

    expect((await user.sendRequest("POST /auth/logout")).status).toBe(204);

    expect(await user.sendRequest("GET /sync/pull")).toMatchObject(UNAUTHORIZED);
    expect(await sendRefresh(user.refreshToken)).toMatchObject(UNAUTHORIZED);
  });

  test("leaves another device signed in at logout", async () => {
    const firstDevice = await signInNewUser(server);
    const secondDevice = await openApiSession(server.url, firstDevice);

    await firstDevice.sendRequest("POST /auth/logout");

    expect((await secondDevice.sendRequest("GET /sync/pull")).status).toBe(200);
  });

  test("logs out with an expired session token", async () => {
    const user = await signInNewUser(server);
    await server.expireSessionTokens(user.id);

    await user.sendRequest("POST /auth/logout");

    expect(await sendRefresh(user.refreshToken)).toMatchObject(UNAUTHORIZED);
  });

  test("logs out with the refresh token when the session token is unknown", async () => {
    const { refreshToken } = await signInNewUser(server);

    await sendRequest(server.url, "POST /auth/logout", {
      token: "unknown",
      body: { refreshToken },
    });

    expect(await sendRefresh(refreshToken)).toMatchObject(UNAUTHORIZED);
  });
});
