import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import { version } from "../../package.json";

/** Serves `/openapi.json`, generated from the zod schemas of the routes registered afterwards. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Rodbook API", version },
      components: { securitySchemes: { sessionToken: { type: "http", scheme: "bearer" } } },
      security: [{ sessionToken: [] }],
    },
    transform: jsonSchemaTransform,
  });
  server.get("/openapi.json", { schema: { hide: true } }, async () => server.swagger());
}
