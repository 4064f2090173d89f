import fc from "fast-check";

import { formatStationInput, parseStation } from "../../geometry";
import { DEPTH_UNITS } from "../../records";
import { DEPTH_RANGE, formatLengthInput, parseLengthInput } from "../length-input";
import { formatNumberInput, parseNumber } from "../numbers";
import { formatPitch, parsePitch, parsePitchChange } from "../pitch";

const OPTIONS = { seed: 1, numRuns: 2000 };

const unitArbitrary = fc.constantFrom(...DEPTH_UNITS);
const textArbitrary = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: fc.constantFrom(..."0011559.,+-− e%'\"m") }),
  fc.nat(400).map((digitCount) => "9".repeat(digitCount)),
  fc.double().map(String),
);

test.each([
  ["parseNumber", (text) => parseNumber(text)],
  ["parsePitch", (text) => parsePitch(text)],
  ["parsePitchChange", (text) => parsePitchChange(text)],
  ["parseStation", (text, unit) => parseStation(text, unit)],
  [
    "parseLengthInput",
    (primary, unit, inches) => parseLengthInput({ unit, primary, inches }, DEPTH_RANGE),
  ],
])("%s returns a finite number, null or a message for any text", (_name, parseText) => {
  fc.assert(
    fc.property(textArbitrary, unitArbitrary, textArbitrary, (text, unit, inchesText) => {
      const result = parseText(text, unit, inchesText);

      return result.ok ? Number.isFinite(result.value ?? 0) : result.message !== "";
    }),
    OPTIONS,
  );
});

test("a number with two decimals round-trips", () => {
  fc.assert(
    fc.property(fc.integer(), (hundredths) => {
      expect(parseNumber(formatNumberInput(hundredths / 100)).value).toBe(hundredths / 100);
    }),
    OPTIONS,
  );
});

test("a pitch with two decimals round-trips", () => {
  fc.assert(
    fc.property(fc.integer({ min: -10_000, max: 10_000 }), (hundredths) => {
      expect(parsePitch(formatPitch(hundredths / 100)).value).toBe(hundredths / 100);
    }),
    OPTIONS,
  );
});

test("the text of any depth round-trips in every unit", () => {
  fc.assert(
    fc.property(fc.nat(1_200_000), unitArbitrary, (thousandthsIn, unit) => {
      const input = formatLengthInput(thousandthsIn / 1000, unit);

      expect(formatLengthInput(parseLengthInput(input, DEPTH_RANGE).value, unit)).toEqual(input);
    }),
    OPTIONS,
  );
});

test("the text of any station field round-trips in every unit", () => {
  fc.assert(
    fc.property(fc.nat(1_000_000_000), unitArbitrary, (hundredthsFt, unit) => {
      const text = formatStationInput(hundredthsFt / 100, unit);

      expect(formatStationInput(parseStation(text, unit).value, unit)).toBe(text);
    }),
    OPTIONS,
  );
});

test.each(["-1", "201"])("a pitch change of %s is out of range", (text) => {
  expect(parsePitchChange(text).message).toBe("Pitch change must be between 0% and 200%.");
});
