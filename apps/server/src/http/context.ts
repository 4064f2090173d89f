import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import type { Database } from "../database/connection";

export interface ServerContext {
  database: Database;
  mediaDirectory: string;
  publicUrl: string;
}

/** The routes of one resource. */
export type RoutePlugin = FastifyPluginAsyncZod<ServerContext>;
