import type { FastifyServerOptions } from "fastify";

import { unwrapQueryError } from "../database/errors";

export type LoggerSetting = boolean | { level: string };

/** Logs listed fields only: URLs can hold tokens, and database errors can quote row values. */
export function buildLoggerOptions(setting: LoggerSetting): FastifyServerOptions["logger"] {
  if (setting === false) return false;
  return {
    level: setting === true ? "info" : setting.level,
    serializers: {
      req: (request) => ({
        method: request.method,
        route: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      err: (error) => {
        const { name, code, message, stack = "" } = unwrapQueryError(error);
        return { type: name, code, message, stack };
      },
    },
  };
}
