import * as fc from "fast-check";

import { formatCoordinatePair, parseCoordinate, parseCoordinatePair } from "../coordinates";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

test("formats a position with six decimals and U+2212", () => {
  expect(formatCoordinatePair({ lat: 41.58712, lng: -93.625011 })).toBe("41.587120, −93.625011");
});

test("formats a value that rounds to zero without a sign", () => {
  expect(formatCoordinatePair({ lat: -1e-9, lng: 0 })).toBe("0.000000, 0.000000");
});

describe("parseCoordinate", () => {
  test.each([
    "-93.625",
    "−93,625",
    "- 93.625°",
    "93.625W",
    "w 93.625",
    "93.625° West",
    "-93.625 W",
    "W093°37.500'",
    "93 37 30 w",
    "93° 37′ 30″ W",
    "93º37’30”W",
    "93°37'30''W",
    "-93:37:30",
  ])("reads %j as longitude −93.625", (text) => {
    expect(parseCoordinate(text, "lng")).toEqual({ ok: true, value: expect.closeTo(-93.625, 9) });
  });

  test.each([
    ["", "lat", "Enter a latitude, such as 41.5871."],
    ["41.5 30", "lat", "Enter a latitude, such as 41.5871."],
    ["1e2", "lng", "Enter a longitude, such as −93.6250."],
    ["90.1", "lat", "Latitude must be between −90 and 90."],
    ["180 0 1 W", "lng", "Longitude must be between −180 and 180."],
    ["41 60", "lat", "Minutes and seconds must be less than 60."],
    ["41.5 W", "lat", "Latitude takes N or S, not W."],
    ["-41.5 N", "lat", "The sign and the N disagree. Keep only one."],
  ])("rejects %j as %s", (text, axis, message) => {
    expect(parseCoordinate(text, axis)).toEqual({ ok: false, message });
  });
});

describe("parseCoordinatePair", () => {
  test.each([
    "41.5871, -93.6250",
    "41.5871,-93.6250",
    "41.5871\t−93.6250\n",
    "(41.5871, -93.6250)",
    "41,5871, -93,6250",
    "41,5871,-93,6250",
    "41,5871; -93,625",
    "41.5871n 93.625w",
    "N41.5871W93.625",
    "41.58710° N, 93.62500° W",
    "W93.625 N41.5871",
    "N 41°35.226' W 093°37.500'",
    "41 35.226 -93 37.5",
    `41°35'13.56"N 93°37'30.0"W`,
    "Lat: 41.5871, Long: -93.625",
  ])("reads %j", (text) => {
    expect(parseCoordinatePair(text)).toEqual({
      ok: true,
      value: { lat: expect.closeTo(41.5871, 9), lng: expect.closeTo(-93.625, 9) },
    });
  });

  test.each([
    ["41,58", "could be read two ways"],
    ["41,5,93", "could be read two ways"],
    ["41 35.226", "could be read two ways"],
    ["41 35 13 37", "could be read two ways"],
    ["41.5871", "Enter a latitude and a longitude"],
    ["41.5, -93.6, 290.1", "Enter a latitude and a longitude"],
    ["Lon: 10.5 Lat: 50.5", "Enter a latitude and a longitude"],
    ["-93.625, 41.5871", "Latitude must be between −90 and 90."],
    ["41.5N 43.6N", "Longitude takes E or W, not N."],
  ])("rejects %j", (text, expectedMessage) => {
    expect(parseCoordinatePair(text)).toEqual({
      ok: false,
      message: expect.stringContaining(expectedMessage),
    });
  });

  test("rejects a paste of a million characters", () => {
    expect(parseCoordinatePair("1, ".repeat(333_334)).ok).toBe(false);
  });

  test("round-trips any formatted position", () => {
    const createDegrees = (limit) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);

    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
        expect(parseCoordinatePair(formatCoordinatePair({ lat, lng }))).toEqual({
          ok: true,
          value: { lat, lng },
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("round-trips any whole number of arc seconds", () => {
    fc.assert(
      fc.property(fc.nat(90 * 3600), (seconds) => {
        const text = `${Math.floor(seconds / 3600)}°${Math.floor(seconds / 60) % 60}'${seconds % 60}"`;

        expect(parseCoordinatePair(`${text}S ${text}E`).value).toEqual({
          lat: expect.closeTo(-seconds / 3600, 9),
          lng: expect.closeTo(seconds / 3600, 9),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("returns a message or a position in range for any text", () => {
    const token = fc.constantFrom("41", "93.6", "181", "0", ...`.,; -−+°'"NsEw`);

    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: token }), fc.string({ unit: "binary" })), (text) => {
        const { ok, value, message } = parseCoordinatePair(text);

        const isValid = ok
          ? Math.abs(value.lat) <= 90 && Math.abs(value.lng) <= 180
          : message.length > 0;
        expect(isValid).toBe(true);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 10_000 },
    );
  });
});
