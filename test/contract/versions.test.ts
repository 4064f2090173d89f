import { editRecord } from "../support/server/record-builders";
import { createProjectFixture, describeContract } from "./contract-servers";

describeContract((server) => {
  test("lists 101 versions in two pages", async () => {
    const { owner, rod } = await createProjectFixture(server);
    await owner.pushRecords(
      ...Array.from({ length: 100 }, (_, depthIn) => editRecord(rod, { depthIn })),
    );
    const route = `GET /records/${rod.payload.id}/versions`;

    const replies = [
      await owner.sendRequest(route),
      await owner.sendRequest(`${route}?offset=100`),
    ];

    expect(replies.map(({ body }) => [body.versions.length, body.hasMore])).toEqual([
      [100, true],
      [1, false],
    ]);
  });
});
