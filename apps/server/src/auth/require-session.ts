import type { FastifyInstance } from "fastify";

import type { Database } from "../database/connection";
import { createTokenError } from "./auth-errors";
import { authenticateUser, type SessionUser } from "./sessions";
import { readBearerToken } from "./tokens";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on the routes of a scope that was passed to `requireSession`. */
    user: SessionUser;
  }
}

/** Authenticates every request to the routes of `scope`, before its body is read. */
export function requireSession(scope: FastifyInstance, database: Database): void {
  scope.decorateRequest("user");
  scope.addHook("onRequest", async (request) => {
    const sessionToken = readBearerToken(request.headers.authorization);
    if (!sessionToken) throw createTokenError();
    request.user = await authenticateUser(database, sessionToken);
  });
}
