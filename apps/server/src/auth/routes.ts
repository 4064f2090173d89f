import rateLimit from "@fastify/rate-limit";
import {
  loginRequestSchema,
  loginResponseSchema,
  logoutRequestSchema,
  refreshRequestSchema,
  refreshResponseSchema,
} from "@rodbook/domain";
import { z } from "zod";

import type { RoutePlugin } from "../http/context";
import { ERROR_RESPONSES } from "../http/error-replies";
import { createTokenError } from "./auth-errors";
import { createAttemptStore, LOGIN_RATE_LIMIT } from "./login-rate-limit";
import { createSession, refreshSession, revokeSession } from "./sessions";
import { readBearerToken } from "./tokens";

export const registerAuthRoutes: RoutePlugin = async (server, { database }) => {
  await server.register(rateLimit, { global: false, store: createAttemptStore(database) });

  server.post(
    "/auth/login",
    {
      config: { rateLimit: LOGIN_RATE_LIMIT },
      schema: {
        summary: "Sign in with an email or username",
        security: [],
        body: loginRequestSchema,
        response: { 200: loginResponseSchema, ...ERROR_RESPONSES },
      },
    },
    ({ body }) => createSession(database, body),
  );

  server.post(
    "/auth/refresh",
    {
      schema: {
        summary: "Get a new session token",
        security: [],
        body: refreshRequestSchema,
        response: { 200: refreshResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ body }) => ({ sessionToken: await refreshSession(database, body.refreshToken) }),
  );

  server.post(
    "/auth/logout",
    {
      schema: {
        summary: "Revoke this device's tokens, given either of them",
        security: [{ sessionToken: [] }, {}],
        body: logoutRequestSchema.nullish(),
        response: { 204: z.undefined(), ...ERROR_RESPONSES },
      },
    },
    async ({ headers, body }, reply) => {
      const sessionToken = readBearerToken(headers.authorization);
      const refreshToken = body?.refreshToken;
      if (!sessionToken && !refreshToken) throw createTokenError();
      await revokeSession(database, { sessionToken, refreshToken });
      return reply.status(204).send();
    },
  );
};
