import { idSchema, recordVersionsQuerySchema, recordVersionsResponseSchema } from "@rodbook/domain";
import { z } from "zod";

import { ApiError } from "../api-error";
import type { RoutePlugin } from "../http/context";
import { ERROR_RESPONSES } from "../http/error-replies";
import { findVisibleRecord } from "./access";
import { listRecordVersions } from "./versions";

export const registerRecordRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    "/records/:id/versions",
    {
      schema: {
        summary: "List a record's versions, newest first",
        params: z.object({ id: idSchema }),
        querystring: recordVersionsQuerySchema,
        response: { 200: recordVersionsResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ user, params, query }) => {
      const page = await listRecordVersions(database, user, params.id, query.offset);
      // A record that the server wrote has no versions.
      if (page.versions.length === 0 && !(await findVisibleRecord(database, user, params.id))) {
        throw new ApiError(404, "not_found", `No record has the id ${params.id}`);
      }
      return page;
    },
  );
};
