import { diagnosticsRequestSchema } from "@rodbook/domain";
import { z } from "zod";

import type { RoutePlugin } from "../http/context";
import { ERROR_RESPONSES } from "../http/error-replies";
import { storeDiagnostics } from "./diagnostics";

const BODY_LIMIT_BYTES = 64 * 1024;

export const registerDiagnosticRoutes: RoutePlugin = async (server, { database }) => {
  server.post(
    "/diagnostics",
    {
      bodyLimit: BODY_LIMIT_BYTES,
      schema: {
        summary: "Store entries of a device's error log",
        body: diagnosticsRequestSchema,
        response: { 204: z.undefined(), ...ERROR_RESPONSES },
      },
    },
    async ({ user, body }, reply) => {
      await storeDiagnostics(database, user.id, body.entries);
      return reply.status(204).send();
    },
  );
};
