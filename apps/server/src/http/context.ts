import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import type { Database } from "../database/connection";
import type { AppIdentities } from "../links/association-files";

export interface ServerContext {
  database: Database;
  mediaDirectory: string;
  publicUrl: string;
  appIdentities?: AppIdentities;
}

/** The routes of one resource. */
export type RoutePlugin = FastifyPluginAsyncZod<ServerContext>;
