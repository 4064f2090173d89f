import helmet from "@fastify/helmet";
import { fastify, type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";

import { requireSession } from "./auth/require-session";
import { registerAuthRoutes } from "./auth/routes";
import { registerDiagnosticRoutes } from "./diagnostics/routes";
import { registerHealthRoutes } from "./health/routes";
import { registerCompression } from "./http/compression";
import type { ServerContext } from "./http/context";
import { sendErrorReply, sendNotFoundReply } from "./http/error-replies";
import { buildLoggerOptions, type LoggerSetting } from "./http/logging";
import { registerOpenApi } from "./http/openapi";
import { registerLinkRoutes } from "./links/routes";
import { registerMissingMediaRoutes } from "./media/missing-media-routes";
import { registerMediaRoutes } from "./media/routes";
import { registerRecordRoutes } from "./records/routes";
import { registerShareRoutes } from "./shares/routes";
import { registerSyncRoutes } from "./sync/routes";

export interface ServerOptions extends ServerContext {
  logger?: LoggerSetting;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
  /** Each registers a plugin, whose hooks then run first for every route and error reply. */
  plugins?: ((server: FastifyInstance) => unknown)[];
}

/** Routes that take larger bodies set their own limit. */
const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;

/** Returns a server that is not yet listening. */
export async function buildServer({
  logger = false,
  trustedProxies = "loopback",
  plugins = [],
  ...context
}: ServerOptions): Promise<FastifyInstance> {
  const server = fastify({
    logger: buildLoggerOptions(logger),
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    // Fastify's own 503 body has no `code`; serve the request and close the connection instead.
    return503OnClosing: false,
    frameworkErrors: sendErrorReply,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendErrorReply);
  server.setNotFoundHandler(sendNotFoundReply);
  server.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });
  // `close` ends idle connections once, and would wait for one that becomes idle afterwards.
  server.addHook("onResponse", async () => {
    if (!server.server.listening) server.server.closeIdleConnections();
  });

  for (const registerPlugin of plugins) await registerPlugin(server);
  await server.register(helmet);
  await registerCompression(server);
  await registerOpenApi(server);

  await server.register(registerHealthRoutes, context);
  await server.register(registerAuthRoutes, context);
  await server.register(registerLinkRoutes, context);
  await server.register(async (authenticatedScope) => {
    requireSession(authenticatedScope, context.database);
    await authenticatedScope.register(registerSyncRoutes, context);
    await authenticatedScope.register(registerRecordRoutes, context);
    await authenticatedScope.register(registerMissingMediaRoutes, context);
    await authenticatedScope.register(registerMediaRoutes, context);
    await authenticatedScope.register(registerShareRoutes, context);
    await authenticatedScope.register(registerDiagnosticRoutes, context);
  });
  return server;
}
