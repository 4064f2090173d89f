import { toItem } from "../support/server/api-session";
import { editRecord } from "../support/server/record-builders";
import { createProjectFixture, describeContract, signInNewUser } from "./contract-servers";

describeContract((server) => {
  test("returns only the records that changed after the cursor", async () => {
    const { owner, rod } = await createProjectFixture(server);
    const { cursor } = await owner.pullPage();
    const deletedRod = editRecord(rod, { deleted: true });
    await owner.pushRecord(deletedRod);

    expect((await owner.pullPage({ since: cursor })).records).toEqual([deletedRod]);
  });

  test("a push moves the cursor past its own records when nothing else changed", async () => {
    const { owner, rod } = await createProjectFixture(server);
    const { cursor } = await owner.pullPage();
    const body = { items: [toItem(editRecord(rod, { depthIn: 42 }))] };

    const { position } = (await owner.sendRequest(`POST /sync/push?since=${cursor}`, { body }))
      .body;

    expect(position).toMatchObject({ hasMore: false, cursor: (await owner.pullPage()).cursor });
  });

  test("a push does not move the cursor past a record that the user has not pulled", async () => {
    const { owner, rod } = await createProjectFixture(server);
    const body = { items: [toItem(editRecord(rod, { depthIn: 42 }))] };

    const { position } = (await owner.sendRequest("POST /sync/push?since=", { body })).body;

    expect(position.hasMore).toBe(true);
    expect((await owner.pullPage({ since: position.cursor })).records).toHaveLength(3);
  });

  test("keeps the cursor when nothing changed", async () => {
    const { owner } = await createProjectFixture(server);
    const { cursor } = await owner.pullPage();

    expect(await owner.pullPage({ since: cursor })).toMatchObject({
      records: [],
      cursor,
      hasMore: false,
    });
  });

  test("pages by limit", async () => {
    const { owner, project, bore, rod } = await createProjectFixture(server);

    const firstPage = await owner.pullPage({ limit: "2" });
    const secondPage = await owner.pullPage({ limit: "1", since: firstPage.cursor });

    expect(firstPage).toMatchObject({ records: [project, bore], hasMore: true });
    expect(secondPage).toMatchObject({ records: [rod], hasMore: false });
  });

  test("moves the last cursor past records that the user may not see", async () => {
    const { owner, addColleague } = await createProjectFixture(server);
    const colleague = await addColleague();

    expect((await colleague.pullPage()).cursor).toBe((await owner.pullPage()).cursor);
  });

  test("caps a page at 5,000 records", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    for (const rodCount of [2_000, 2_000, 1_000]) {
      await owner.pushRecords(...Array.from({ length: rodCount }, () => buildRod()));
    }

    const page = await owner.pullPage({ limit: "9999999999999" });

    expect([page.records.length, page.hasMore]).toEqual([5_000, true]);
  });

  test("caps a page at 10 MB without skipping a record", async () => {
    const { owner, buildRod } = await createProjectFixture(server);
    const buildLargeRods = () =>
      Array.from({ length: 50 }, () => buildRod({ padding: "é".repeat(60_000) }));
    await owner.pushRecords(...buildLargeRods());
    await owner.pushRecords(...buildLargeRods());

    const firstReply = await owner.sendRequest("GET /sync/pull");
    const secondPage = await owner.pullPage({ since: firstReply.body.cursor });

    expect(Buffer.byteLength(firstReply.text)).toBeLessThanOrEqual(10_485_760);
    expect([firstReply.body.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(firstReply.body.records.length + secondPage.records.length).toBe(103);
  });

  test.each(["since=abc", "since=-1", "since=%00", "limit=0", "limit=1.5"])(
    "answers %s with 400",
    async (query) => {
      const user = await signInNewUser(server);

      const reply = await user.sendRequest(`GET /sync/pull?${query}`);

      expect(reply).toMatchObject({ status: 400, body: { code: "invalid_request" } });
    },
  );
});
