import * as fc from "fast-check";

import { formatStation, formatStationInput, parseStation } from "../stations";

test.each([
  [0, "ft", "0+00"],
  [5, "in", "0+05"],
  [150, "ft_in", "1+50"],
  [99.6, "ft", "1+00"],
  [123456, "ft", "1234+56"],
  [150, "m", "0+045.7"],
  [3280.75, "m", "1+000.0"],
])("formats %p ft for %s as %s", (stationFt, unit, expectedText) => {
  expect(formatStation(stationFt, unit)).toBe(expectedText);
});

test.each([
  [null, ""],
  [100, "1+00"],
  [99.6, "0+99.6"],
  [150.25, "1+50.25"],
])("formats %p ft for a field as %j", (stationFt, expectedText) => {
  expect(formatStationInput(stationFt, "ft")).toBe(expectedText);
});

test.each([
  ["1+50", 150],
  ["150", 150],
  [" 1 + 50 ", 150],
  ["1+50,5", 150.5],
  ["1+50.", 150],
  ["STA. 12+05", 1205],
  ["150 ft", 150],
  ["150'", 150],
  ["1 500", 1500],
  ["0+00", 0],
  [" ", null],
])("parses %j as %p ft", (text, expectedFt) => {
  expect(parseStation(text, "ft_in")).toEqual({ ok: true, value: expectedFt });
});

test.each(["0+045.72", "0+045,720", "0+45.72", "45,72", "45.72 m"])(
  "parses metric %j as 150 ft",
  (text) => {
    expect(parseStation(text, "m")).toEqual({ ok: true, value: 150 });
  },
);

test.each([
  ["1+5", "ft", "could be read two ways"],
  ["1+150", "ft", "could be read two ways"],
  ["1+50", "m", "could be read two ways"],
  ["1,500", "ft", "could mean 1500 or 1.5"],
  ["-5", "ft", "Station must be between 0 ft and"],
  ["100001+00", "ft", "Station must be between"],
  ["1+", "ft", "such as 1+50 or 150"],
  ["1+50+2", "ft", "such as 1+50 or 150"],
  ["sta", "m", "such as 0+045.7 or 45.7"],
])("rejects %j for %s", (text, unit, expectedMessage) => {
  expect(parseStation(text, unit)).toEqual({
    ok: false,
    message: expect.stringContaining(expectedMessage),
  });
});

test("round-trips any formatted station", () => {
  fc.assert(
    fc.property(fc.nat(99_000_000), fc.constantFrom("ft", "m"), (tenthsFt, unit) => {
      const text = formatStation(tenthsFt / 10, unit);

      expect(formatStation(parseStation(text, unit).value, unit)).toBe(text);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
