import { parseInput } from "../api-error";
import { serverSettingsSchema } from "../settings";

const FINGERPRINT = Array(32).fill("AB").join(":");

function parseSettings(variables: object) {
  return parseInput(serverSettingsSchema, {
    DATABASE_URL: "postgres://127.0.0.1/rodbook",
    MEDIA_DIRECTORY: "media",
    PUBLIC_URL: "https://rodbook.test",
    ...variables,
  });
}

test.each([undefined, "", " "])("reads IOS_APP_IDS=%j as no apps", (value) => {
  expect(parseSettings({ IOS_APP_IDS: value }).IOS_APP_IDS).toEqual([]);
});

test("splits a list at commas and spaces", () => {
  const settings = parseSettings({ IOS_APP_IDS: "A1B2C3D4E5.com.a, A1B2C3D4E5.com.b" });

  expect(settings.IOS_APP_IDS).toEqual(["A1B2C3D4E5.com.a", "A1B2C3D4E5.com.b"]);
});

test.each([FINGERPRINT, "ab".repeat(32)])("normalizes the fingerprint %s", (value) => {
  const settings = parseSettings({ ANDROID_CERT_FINGERPRINTS: value });

  expect(settings.ANDROID_CERT_FINGERPRINTS).toEqual([FINGERPRINT]);
});

test.each([
  ["IOS_APP_IDS", "com.rodbook.app", "Expected a team id"],
  ["ANDROID_CERT_FINGERPRINTS", "AB".repeat(20), "Expected a SHA-256 fingerprint"],
])("refuses %s=%s", (name, value, expectedMessage) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`${name}.0: ${expectedMessage}`);
});
