import { TransferQueue } from "../transfer-queue";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function buildItems(prefix, count) {
  return Array.from({ length: count }, (_value, index) => ({ id: `${prefix}-${index}` }));
}

/** An item fails if its id starts with "failing", and never settles if it starts with "stalled". */
function createQueue(canTransfer = () => true) {
  const attempts = [];
  const queue = new TransferQueue({
    canTransfer,
    onErrorsChange: () => {},
    transferItem: async ({ id }) => {
      attempts.push({ id, timeMs: Date.now() });
      if (id.startsWith("failing")) throw new Error("Transfer failed");
      if (id.startsWith("stalled")) await new Promise(() => {});
    },
  });
  return { queue, attempts };
}

test("doubles the retry delay up to 10 minutes", async () => {
  const { queue, attempts } = createQueue();

  queue.setItems(buildItems("failing", 1));
  await jest.advanceTimersByTimeAsync(2_222_000);

  expect(attempts.map(({ timeMs }) => timeMs / 1_000)).toEqual([
    0, 2, 6, 14, 30, 62, 126, 254, 510, 1022, 1622, 2222,
  ]);
});

test("keeps an item's backoff when the items are set again", async () => {
  const { queue, attempts } = createQueue();
  queue.setItems(buildItems("failing", 1));
  await queue.waitUntilIdle();

  queue.setItems(buildItems("failing", 1));

  expect(attempts).toHaveLength(1);
});

test("stops retrying an item that is no longer listed", async () => {
  const { queue, attempts } = createQueue();
  queue.setItems(buildItems("failing", 1));
  await queue.waitUntilIdle();

  queue.setItems([]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attempts).toHaveLength(1);
});

test("runs three transfers at a time, and each only once", () => {
  const { queue, attempts } = createQueue();

  queue.setItems(buildItems("stalled", 2));
  queue.setItems(buildItems("stalled", 5));

  expect(attempts.map(({ id }) => id)).toEqual(["stalled-0", "stalled-1", "stalled-2"]);
});

test("transfers an item behind a stalled one and 200 failing ones at once", async () => {
  const { queue, attempts } = createQueue();

  queue.setItems([...buildItems("stalled", 1), ...buildItems("failing", 200), { id: "valid" }]);
  await jest.advanceTimersByTimeAsync(0);

  expect(attempts.at(-1)).toEqual({ id: "valid", timeMs: 0 });
});

test("makes fewer than 25 retries a minute for 200 failing items", async () => {
  const { queue, attempts } = createQueue();

  queue.setItems(buildItems("failing", 200));
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(attempts.slice(200).length).toBeLessThan(250);
});

test("retries each of 200 failing items within 10 minutes", async () => {
  const { queue, attempts } = createQueue();

  queue.setItems(buildItems("failing", 200));
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(new Set(attempts.slice(200).map(({ id }) => id)).size).toBe(200);
});

test("makes no attempt while transfers are not allowed", async () => {
  let isOnline = true;
  const { queue, attempts } = createQueue(() => isOnline);
  queue.setItems(buildItems("failing", 1));
  await queue.waitUntilIdle();

  isOnline = false;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attempts).toHaveLength(1);
});
