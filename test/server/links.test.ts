import { buildServer } from "@rodbook/server";

import { getTestServerUrl, openTestDatabase } from "../support/server";
import { sendRequest } from "../support/server/api-session";

const TOKEN = "V1StGXR8aZ5jdHi6BxmyT";

describe("the landing page", () => {
  test.each(["", "/", ".", "?utm_source=mail"])(
    "links to the app when %j follows the token",
    async (suffix) => {
      const { text } = await sendRequest(getTestServerUrl(), `GET /s/${TOKEN}${suffix}`);

      expect(text).toContain(`<a href="rodbook://s/${TOKEN}">Open in Rodbook</a>`);
    },
  );

  test("keeps its URL from caches and other sites", async () => {
    const { headers } = await sendRequest(getTestServerUrl(), `GET /s/${TOKEN}`);

    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
      "content-security-policy": expect.stringContaining("default-src 'none'"),
    });
  });

  test("does not repeat a malformed token", async () => {
    const { status, text } = await sendRequest(getTestServerUrl(), "GET /s/%22%3E%3Cmarquee%3E");

    expect(status).toBe(404);
    expect(text).toContain("This link is incomplete");
    expect(text).not.toContain("marquee");
  });
});

describe("the association files", () => {
  async function fetchFile(fileName: string) {
    const server = await buildServer({
      database: openTestDatabase(),
      mediaDirectory: "unused",
      publicUrl: "https://rodbook.test",
      appIdentities: {
        iosAppIds: ["A1B2C3D4E5.com.rodbook.app"],
        androidPackageName: "com.rodbook.app",
        androidFingerprints: ["14:6D"],
      },
    });
    const reply = await server.inject(`/.well-known/${fileName}`);
    expect(reply.headers["content-type"]).toMatch(/^application\/json/);
    return reply.json();
  }

  test("give the iOS app the share paths only", async () => {
    expect(await fetchFile("apple-app-site-association")).toEqual({
      applinks: {
        details: [{ appIDs: ["A1B2C3D4E5.com.rodbook.app"], components: [{ "/": "/s/*" }] }],
      },
    });
  });

  test("name the Android package and its certificates", async () => {
    expect(await fetchFile("assetlinks.json")).toEqual([
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: "com.rodbook.app",
          sha256_cert_fingerprints: ["14:6D"],
        },
      },
    ]);
  });
});
