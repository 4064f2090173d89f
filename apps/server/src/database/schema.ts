import type { Diagnostic, PushResult, RecordPayload } from "@rodbook/domain";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

export const companies = pgTable("companies", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** The counter from which the company's records and versions take their `sequence`. */
  lastSequence: bigint({ mode: "number" }).notNull().default(0),
  /** The company's latest row in `commits`, or "" before its first write. */
  lastCommitId: text().notNull().default(""),
});

/** A random id for each write. A cursor that names an absent one predates a restore from backup. */
export const commits = pgTable("commits", { id: text().primaryKey() });

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  name: text().notNull(),
  /** `email` and `username` are stored as `normalizeLogin` returns them. */
  email: text().notNull().unique(),
  username: text().notNull().unique(),
  passwordHash: text().notNull(),
  isDisabled: boolean().notNull().default(false),
});

/** One row per signed-in device. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    refreshTokenHash: text().notNull().unique("sessions_refresh_token_hash_unique"),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index("sessions_user_index").on(table.userId)],
);

/** A session can have several, so that a delayed refresh does not revoke a newer token. */
export const sessionTokens = pgTable(
  "session_tokens",
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index("session_tokens_session_index").on(table.sessionId)],
);

export const loginAttempts = pgTable("login_attempts", {
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/**
 * The columns of both `records` and `record_versions`. They have no foreign keys, each of which
 * would run a trigger per row of a push.
 */
const recordColumns = {
  companyId: uuid().notNull(),
  sequence: bigint({ mode: "number" }).notNull(),
  entity: text().notNull(),
  /** `projectId`, `ownerId` and `isPrivate` hold the payload's `RecordScope`. */
  projectId: uuid(),
  ownerId: uuid(),
  isPrivate: boolean().notNull(),
  /** `json` keeps the text as written, so a pull sends it without conversion. */
  payload: json().$type<RecordPayload>().notNull(),
};

export const records = pgTable(
  "records",
  {
    id: uuid().primaryKey(),
    ...recordColumns,
    parentId: uuid(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
    deleted: boolean().notNull(),
    payloadBytes: integer().notNull(),
  },
  (table) => [
    index("records_sequence_index").on(table.companyId, table.sequence),
    index("records_project_index").on(table.projectId),
    index("records_role_index")
      .on(table.ownerId)
      .where(sql`entity in ('project', 'projectMember')`),
  ],
);

/** The history of every record, and the log by which a repeated push item is recognized. */
export const recordVersions = pgTable(
  "record_versions",
  {
    recordId: uuid().notNull(),
    ...recordColumns,
    userId: uuid().notNull(),
    itemId: text().notNull(),
    status: text().$type<PushResult["status"]>().notNull(),
    receivedAt: timestamp({ withTimezone: true })
      .notNull()
      .default(sql`statement_timestamp()`),
  },
  (table) => [
    primaryKey({
      name: "record_versions_pkey",
      columns: [table.itemId, table.userId, table.status],
    }),
    index("record_versions_record_index").on(table.recordId),
  ],
);

/** Ids that a child named before they existed, with the project and entity that it expects. */
export const reservedIds = pgTable("reserved_ids", {
  id: uuid().primaryKey(),
  entity: text().notNull(),
  scopeId: uuid().notNull(),
});

/** The cloned `photo` and `fileItem` records, each with the record under whose id its bytes are stored. */
export const mediaReferences = pgTable("media_references", {
  recordId: uuid().primaryKey(),
  sourceRecordId: uuid().notNull(),
});

/** A row outlives its link, so that a repeated clone request is still recognized. */
export const shareLinks = pgTable(
  "share_links",
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    projectId: uuid().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique("share_links_token_hash_unique"),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    isRevoked: boolean().notNull(),
  },
  (table) => [index("share_links_project_index").on(table.projectId)],
);

export const diagnostics = pgTable(
  "diagnostics",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    id: uuid().notNull(),
    entry: jsonb().$type<Diagnostic>().notNull(),
    receivedAt: timestamp({ withTimezone: true })
      .notNull()
      .default(sql`statement_timestamp()`),
  },
  (table) => [primaryKey({ name: "diagnostics_pkey", columns: [table.userId, table.id] })],
);
