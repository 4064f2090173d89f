import {
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushQuerySchema,
  pushRequestSchema,
  pushResponseSchema,
} from "@rodbook/domain";
import type { FastifyReply } from "fastify";

import { parseInput } from "../api-error";
import type { RoutePlugin } from "../http/context";
import { ERROR_RESPONSES } from "../http/error-replies";
import { parsePushBody } from "./parse-push";
import { pullPageJson } from "./pull";
import { pushItems } from "./push";
import { registerPushBodyParser } from "./push-body-parser";

export const registerSyncRoutes: RoutePlugin = async (server, { database }) => {
  registerPushBodyParser(server);

  server.post(
    "/sync/push",
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: "Write a batch of records; each item gets its own result",
        querystring: pushQuerySchema,
        body: pushRequestSchema,
        response: { 200: pushResponseSchema, ...ERROR_RESPONSES },
      },
      // `parsePushBody` validates item by item, so that one bad item cannot fail the batch.
      validatorCompiler: () => () => true,
    },
    async ({ user, query, body }) => ({
      ...(await pushItems(
        database,
        user,
        parsePushBody(body),
        parseInput(pushQuerySchema, query).since,
      )),
      serverTime: new Date().toISOString(),
    }),
  );

  server.get(
    "/sync/pull",
    {
      // The policy applies to documents only, and its header would be a quarter of each idle poll.
      helmet: { contentSecurityPolicy: false },
      schema: {
        summary: "Read the records that changed after a cursor",
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ user, query }, reply) => {
      const pageJson = await pullPageJson(database, user, query);
      // Fastify sends a JSON string as it is; the cast lifts the response schema's object type.
      return (reply as FastifyReply).type("application/json").send(pageJson);
    },
  );
};
