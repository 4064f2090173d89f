import { buildDiagnostic, sendDiagnostics } from "../support/server/diagnostics";
import { describeContract, signInNewUser } from "./contract-servers";

function buildDiagnostics(entryCount: number, fields = {}) {
  return Array.from({ length: entryCount }, () => buildDiagnostic(fields));
}

describeContract((server) => {
  const entry = buildDiagnostic();
  let user;

  beforeEach(async () => {
    user = await signInNewUser(server);
  });

  test("stores a repeated upload once", async () => {
    await sendDiagnostics(user, [entry]);
    await sendDiagnostics(user, [entry]);

    expect(await server.listDiagnostics(user.id)).toEqual([entry]);
  });

  test("keeps the highest count of an entry", async () => {
    for (const occurrenceCount of [2, 10, 9]) {
      await sendDiagnostics(user, [{ ...entry, occurrenceCount }]);
    }

    expect(await server.listDiagnostics(user.id)).toMatchObject([{ occurrenceCount: 10 }]);
  });

  test("drops unknown fields", async () => {
    await sendDiagnostics(user, [{ ...entry, message: "Elm Street fiber" }]);

    expect(await server.listDiagnostics(user.id)).toEqual([entry]);
  });

  test("another user cannot replace an entry by its id", async () => {
    await sendDiagnostics(user, [entry]);

    await sendDiagnostics(await signInNewUser(server), [{ ...entry, occurrenceCount: 2 }]);

    expect(await server.listDiagnostics(user.id)).toEqual([entry]);
  });

  describe("after 240 entries in concurrent uploads", () => {
    let colleague;

    beforeEach(async () => {
      colleague = await signInNewUser(server, { companyId: user.companyId });
      await sendDiagnostics(colleague, [entry]);
      await sendDiagnostics(user, [entry]);
      await Promise.all(
        Array.from({ length: 8 }, () => sendDiagnostics(user, buildDiagnostics(30))),
      );
    });

    test("the user has the latest 200", async () => {
      const entries = await server.listDiagnostics(user.id);

      expect(entries).toHaveLength(200);
      expect(entries).not.toContainEqual(entry);
    });

    test("a colleague has lost none", async () => {
      expect(await server.listDiagnostics(colleague.id)).toEqual([entry]);
    });
  });

  test("accepts a full log with the longest stacks", async () => {
    const entries = buildDiagnostics(30, { stackFrames: Array(8).fill("f".repeat(120)) });

    expect((await sendDiagnostics(user, entries)).status).toBe(204);
  });

  test.each([
    ["no entries", []],
    ["31 entries", buildDiagnostics(31)],
    ["one id twice", [entry, entry]],
    ["a sentence", [buildDiagnostic({ errorName: "Elm Street fiber" })]],
    ["an escape sequence", [buildDiagnostic({ route: "\u001b[2J" })]],
    ["a NUL", [buildDiagnostic({ stackFrames: ["\0"] })]],
  ])("refuses an upload with %s", async (_description, entries) => {
    expect(await sendDiagnostics(user, entries)).toMatchObject({
      status: 400,
      body: { code: "invalid_request" },
    });
  });
});
