import { readFile } from "node:fs/promises";
import path from "node:path";

import { findShareToken } from "@rodbook/domain";
import Mustache from "mustache";

import { ApiError } from "../api-error";
import type { RoutePlugin } from "../http/context";
import { buildAppleAssociation, buildAssetLinks } from "./association-files";

const LANDING_PAGE_POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

/** The public routes that take a share link to the app. None of them reads the database. */
export const registerLinkRoutes: RoutePlugin = async (server, { appIdentities }) => {
  const template = await readFile(path.join(__dirname, "landing-page.mustache"), "utf8");

  server.get("/s/*", { schema: { hide: true } }, async ({ url }, reply) => {
    const token = findShareToken(url);
    return reply
      .status(token ? 200 : 404)
      .type("text/html; charset=utf-8")
      .header("content-security-policy", LANDING_PAGE_POLICY)
      .send(Mustache.render(template, { token }));
  });

  const contentsByFileName = {
    "apple-app-site-association": buildAppleAssociation(appIdentities),
    "assetlinks.json": buildAssetLinks(appIdentities),
  };
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    server.get(`/.well-known/${fileName}`, { schema: { hide: true } }, async () => {
      if (!content) throw new ApiError(404, "not_found", `No app is configured for ${fileName}`);
      return content;
    });
  }
};
