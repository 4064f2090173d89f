import { MEDIA_ENTITIES, mediaIdListSchema } from "@rodbook/domain";
import { and, eq, inArray, isNull } from "drizzle-orm";

import { mediaReferences, records } from "../database/schema";
import type { RoutePlugin } from "../http/context";
import { ERROR_RESPONSES } from "../http/error-replies";
import { buildVisibilityFilter } from "../records/access";
import { MediaStorage } from "./media-storage";

export const registerMissingMediaRoutes: RoutePlugin = async (
  server,
  { database, mediaDirectory },
) => {
  const storage = new MediaStorage(mediaDirectory);

  server.post(
    "/sync/missing-media",
    {
      schema: {
        summary: "Find which of the given photos and files still need their bytes uploaded",
        body: mediaIdListSchema,
        response: { 200: mediaIdListSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ user, body }) => {
      const uploadableRecords = await database
        .select({ storageId: records.id })
        .from(records)
        .leftJoin(mediaReferences, eq(mediaReferences.recordId, records.id))
        .where(
          and(
            inArray(records.id, body.recordIds),
            inArray(records.entity, MEDIA_ENTITIES),
            isNull(mediaReferences.recordId),
            buildVisibilityFilter(records, user),
          ),
        );
      const recordIds = [];
      for (const record of uploadableRecords) {
        if (!(await storage.hasFile(record))) recordIds.push(record.storageId);
      }
      return { recordIds };
    },
  );
};
