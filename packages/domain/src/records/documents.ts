import { z } from "zod";

import {
  baseRecordSchema,
  idSchema,
  makeOptional,
  nameSchema,
  shortTextSchema,
  sizeBytesSchema,
} from "./fields";

export const folderSchema = baseRecordSchema.extend({
  userId: idSchema,
  parentId: makeOptional(idSchema),
  name: nameSchema,
});
export type Folder = z.output<typeof folderSchema>;

export const fileItemSchema = baseRecordSchema.extend({
  userId: idSchema,
  folderId: idSchema,
  projectId: makeOptional(idSchema),
  name: nameSchema,
  mime: z.string().max(255),
  sizeBytes: sizeBytesSchema,
  remoteKey: shortTextSchema,
});
export type FileItem = z.output<typeof fileItemSchema>;
