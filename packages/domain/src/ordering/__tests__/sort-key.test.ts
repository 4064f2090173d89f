import { randomUUID } from "node:crypto";

import { assert, property, stringMatching, uuid } from "fast-check";

import { createAppendSortKey, createSortKeyBetween } from "../sort-key";

const CAPTURED_AT_MS = Date.parse("2027-01-08T15:00:00.000Z");
const sortKeyArbitrary = stringMatching(/^[01Vyz]{1,10}$/);

test("appends from two devices merge in capture order", () => {
  const sharedKey = createAppendSortKey(null, CAPTURED_AT_MS, randomUUID());
  const laterKey = createAppendSortKey(sharedKey, CAPTURED_AT_MS + 2_000, "000000");
  const earlierKey = createAppendSortKey(sharedKey, CAPTURED_AT_MS + 1_000, "ffffff");

  expect([laterKey, earlierKey, sharedKey].sort()).toEqual([sharedKey, earlierKey, laterKey]);
});

test("an append sorts after any last key", () => {
  assert(
    property(sortKeyArbitrary, uuid(), (lastKey, id) => {
      expect(createAppendSortKey(lastKey, CAPTURED_AT_MS, id) > lastKey).toBe(true);
    }),
    { seed: 1, examples: [["zzzzzzzzzz", "00000000-0000-4000-8000-000000000000"]] },
  );
});

test("appends keep a fixed length while the clock is behind the last key", () => {
  let lastKey = createAppendSortKey(null, CAPTURED_AT_MS + 3_600_000, randomUUID());
  for (let index = 0; index < 1_000; index++)
    lastKey = createAppendSortKey(lastKey, CAPTURED_AT_MS, randomUUID());

  expect(lastKey).toHaveLength(14);
});

test("an insert sorts strictly between any two base-62 keys that leave a gap", () => {
  assert(
    property(sortKeyArbitrary, sortKeyArbitrary, uuid(), (firstKey, secondKey, id) => {
      const [lowerKey, upperKey] = [firstKey, secondKey].sort();
      const hasGap = lowerKey.padEnd(10, "0") !== upperKey.padEnd(10, "0");
      const sortKey = createSortKeyBetween(lowerKey, upperKey, id);
      expect(sortKey !== null && lowerKey < sortKey && sortKey < upperKey).toBe(hasGap);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

test("100 inserts at one index keep their order", () => {
  const sortKeys = ["A", "B"];
  for (let index = 0; index < 100; index++)
    sortKeys.splice(1, 0, createSortKeyBetween(sortKeys[0], sortKeys[1], randomUUID()));

  expect([...new Set(sortKeys)].sort()).toEqual(sortKeys);
});

test("two devices inserting at one index get different keys", () => {
  expect(createSortKeyBetween("A", "B", "111111")).not.toBe(
    createSortKeyBetween("A", "B", "222222"),
  );
});
