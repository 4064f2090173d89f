import { sql } from "drizzle-orm";
import { z } from "zod";

import type { RoutePlugin } from "../http/context";
import { ERROR_RESPONSES } from "../http/error-replies";

export const registerHealthRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    "/health",
    {
      schema: {
        summary: "Check that PostgreSQL answers",
        security: [],
        response: { 200: z.object({ status: z.literal("ok") }), ...ERROR_RESPONSES },
      },
    },
    async () => {
      await database.execute(sql`select 1`);
      return { status: "ok" as const };
    },
  );
};
