import { formatCount, formatNumber, parseNumber, roundTo } from "../numbers";
import { formatPitch, parsePitch } from "../pitch";

describe("parseNumber", () => {
  test.each([
    ["4.5", 4.5],
    ["1,5", 1.5],
    ["0,500", 0.5],
    [".5", 0.5],
    ["4.", 4],
    [" 12 ", 12],
    ["+4", 4],
    ["−4.5", -4.5],
    ["- 97.74", -97.74],
    ["-0", 0],
    ["1,500.5", 1500.5],
    ["1.500,5", 1500.5],
    ["1 500", 1500],
  ])("reads %j as %d", (text, expectedValue) => {
    expect(parseNumber(text)).toEqual({ ok: true, value: expectedValue });
  });

  test("reads blank text as null", () => {
    expect(parseNumber("  ")).toEqual({ ok: true, value: null });
  });

  test("names both readings of an ambiguous comma", () => {
    expect(parseNumber("1,500")).toEqual({
      ok: false,
      message: "1,500 could mean 1500 or 1.5. Type it without the comma.",
    });
  });

  test.each(["abc", "-", ".", "1e3", "0x10", "Infinity", "4 6", "1.2.3", "9".repeat(400)])(
    "rejects %j",
    (text) => {
      expect(parseNumber(text).ok).toBe(false);
    },
  );
});

describe("formatting", () => {
  test("rounds a half away from zero despite binary representation error", () => {
    expect([roundTo(1.005, 2), roundTo(-1.005, 2)]).toEqual([1.01, -1.01]);
  });

  test.each([
    [-1240.5, "−1,240.5"],
    [1000000, "1,000,000"],
    [-0.001, "0"],
  ])("formats %d as %s", (value, expectedText) => {
    expect(formatNumber(value)).toBe(expectedText);
  });

  test("uses the singular for a count of one only", () => {
    expect([0, 1, 2].map((count) => formatCount(count, "rod"))).toEqual([
      "0 rods",
      "1 rod",
      "2 rods",
    ]);
  });
});

describe("pitch", () => {
  test.each([
    [2, "+2"],
    [-4.5, "−4.5"],
    [0, "0"],
    [null, "—"],
  ])("formats %p as %s", (pitchPct, expectedText) => {
    expect(formatPitch(pitchPct)).toBe(expectedText);
  });

  test("accepts a percent sign", () => {
    expect(parsePitch("-12 %")).toEqual({ ok: true, value: -12 });
  });

  test("names the range past 100%", () => {
    expect(parsePitch("100.1")).toEqual({
      ok: false,
      message: "Pitch must be between −100% and +100%.",
    });
  });
});
