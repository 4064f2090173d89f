import { formatDistance, formatLength } from "../length";
import { DEPTH_RANGE, formatLengthInput, parseLengthInput } from "../length-input";

describe("formatLength", () => {
  test.each([
    ["in", "30″"],
    ["ft_in", "2′ 6″"],
    ["ft", "2.5 ft"],
    ["m", "0.76 m"],
  ])("formats 30 in for %s as %s", (unit, expectedText) => {
    expect(formatLength(30, unit)).toBe(expectedText);
  });

  test("rounds before splitting feet and inches", () => {
    expect(formatLength(23.996, "ft_in")).toBe("2′ 0″");
  });

  test("keeps the sign of a negative length under one foot", () => {
    expect(formatLength(-6, "ft_in")).toBe("−0′ 6″");
  });

  test("formats a distance in meters for a metric project only", () => {
    expect([formatDistance(1240, "in"), formatDistance(10, "m")]).toEqual(["1,240 ft", "3.05 m"]);
  });
});

describe("parseLengthInput", () => {
  test.each([
    ["ft_in", "4", "6", 54],
    ["ft_in", "4", "", 48],
    ["ft_in", "", "11,99", 11.99],
    ["ft_in", "4'", '6"', 54],
    ["ft_in", "", "", null],
    ["in", "30 IN", "", 30],
    ["ft", "2,5", "", 30],
    ["m", "30.48", "", 1200],
  ])("reads %s input %j %j as %p in", (unit, primary, inches, expectedLengthIn) => {
    expect(parseLengthInput({ unit, primary, inches }, DEPTH_RANGE)).toEqual({
      ok: true,
      value: expectedLengthIn,
    });
  });

  test.each([
    ["ft_in", "100", "1", "Depth must be between 0′ 0″ and 100′ 0″."],
    ["ft_in", "4", "12", "Inches must be between 0 and 11.99."],
    ["ft_in", "4.5", "", "Feet must be a whole number, 0 or more."],
    ["in", "1201", "", "Depth must be between 0″ and 1,200″."],
    ["ft", "-1", "", "Depth must be between 0 ft and 100 ft."],
    ["m", "30.49", "", "Depth must be between 0 m and 30.48 m."],
  ])("rejects %s input %j %j", (unit, primary, inches, expectedMessage) => {
    expect(parseLengthInput({ unit, primary, inches }, DEPTH_RANGE)).toEqual({
      ok: false,
      message: expectedMessage,
    });
  });

  test("rejects the suffix of another unit", () => {
    expect(parseLengthInput({ unit: "m", primary: "4 ft", inches: "" }, DEPTH_RANGE).ok).toBe(
      false,
    );
  });
});

test("formatLengthInput omits the thousands separator, which would be ambiguous", () => {
  expect(formatLengthInput(1200, "in")).toEqual({ unit: "in", primary: "1200", inches: "" });
});
