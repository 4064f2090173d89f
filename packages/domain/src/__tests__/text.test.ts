import { cleanText, matchesSearchQuery } from "../text";

test("cleanText removes NUL and half an emoji but keeps a whole emoji", () => {
  expect(cleanText("a\0b\uDC00 \uD83D 🚧")).toBe("ab  🚧");
});

test.each([
  ["  PENA fiber ", true],
  ["o’brien", true],
  ["", true],
  ["water", false],
])("matchesSearchQuery returns for %j: %p", (query, expectedResult) => {
  expect(matchesSearchQuery("Peña Blvd Fiber O'Brien", query)).toBe(expectedResult);
});
