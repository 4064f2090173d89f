import {
  cloneBodySchema,
  createdShareSchema,
  idSchema,
  sharePreviewSchema,
  sharesResponseSchema,
} from "@rodbook/domain";
import { z } from "zod";

import type { RoutePlugin } from "../http/context";
import { ERROR_RESPONSES } from "../http/error-replies";
import { cloneShare, previewShare } from "./clone";
import { createShare, listShares, revokeShare } from "./share-links";

const projectParamsSchema = z.object({ id: idSchema });
// OpenAPI forbids two paths that differ only in a parameter's name, so both use `share`.
const idParamsSchema = z.object({ share: idSchema.describe("The link's id") });
const tokenParamsSchema = z.object({ share: z.string().describe("The link's token") });

export const registerShareRoutes: RoutePlugin = async (server, { database, publicUrl }) => {
  server.post(
    "/projects/:id/shares",
    {
      schema: {
        summary: "Create a share link",
        params: projectParamsSchema,
        response: { 201: createdShareSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ user, params }, reply) => {
      const share = await createShare(database, user, params.id, publicUrl);
      return reply.status(201).send(share);
    },
  );

  server.get(
    "/projects/:id/shares",
    {
      schema: {
        summary: "List a project's active share links, newest first",
        params: projectParamsSchema,
        response: { 200: sharesResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ user, params }) => ({ shares: await listShares(database, user, params.id) }),
  );

  server.delete(
    "/shares/:share",
    {
      schema: {
        summary: "Revoke a share link",
        params: idParamsSchema,
        response: { 204: z.undefined(), ...ERROR_RESPONSES },
      },
    },
    async ({ user, params }, reply) => {
      await revokeShare(database, user, params.share);
      return reply.status(204).send();
    },
  );

  server.get(
    "/shares/:share",
    {
      schema: {
        summary: "Read the name and record counts of a shared project",
        params: tokenParamsSchema,
        response: { 200: sharePreviewSchema, ...ERROR_RESPONSES },
      },
    },
    ({ user, params }) => previewShare(database, user, params.share),
  );

  server.post(
    "/shares/:share/clone",
    {
      schema: {
        summary: "Copy a shared project under the given id; a repeat makes no second copy",
        params: tokenParamsSchema,
        body: cloneBodySchema,
        response: { 200: cloneBodySchema, ...ERROR_RESPONSES },
      },
    },
    async ({ user, params, body }) => {
      await cloneShare(database, user, params.share, body.projectId);
      return body;
    },
  );
};
