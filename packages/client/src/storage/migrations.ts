/**
 * The schema of an account's database. `PRAGMA user_version` counts the applied migrations.
 * Append new ones; never edit a released one, and never rebuild a database: it holds unsent work.
 */
export const ACCOUNT_MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE records (
    id TEXT PRIMARY KEY,
    entity TEXT NOT NULL,
    project_id TEXT,
    parent_id TEXT,
    sort_key TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    payload TEXT NOT NULL
  );
  CREATE INDEX records_by_entity ON records (entity, project_id, deleted);
  CREATE INDEX records_by_parent ON records (parent_id, entity, deleted, sort_key);
  CREATE INDEX records_by_update ON records (project_id, updated_at);
  CREATE INDEX time_entries_by_date ON records (entity, deleted, json_extract(payload, '$.date'))
    WHERE entity = 'timeEntry';

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    record_id TEXT NOT NULL UNIQUE,
    project_id TEXT,
    op TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'queued',
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    rejection_code TEXT,
    rejected_field TEXT,
    payload TEXT NOT NULL,
    server_payload TEXT
  );
  CREATE INDEX outbox_failed ON outbox (state) WHERE state = 'failed';
  CREATE INDEX outbox_by_project ON outbox (project_id);

  CREATE TABLE media (
    record_id TEXT PRIMARY KEY NOT NULL,
    upload_state TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    rejection_code TEXT
  );
  CREATE INDEX media_by_state ON media (upload_state);

  -- While a record is in the outbox, its bytes wait for it and the two count as one change.
  -- CROSS JOIN makes SQLite start from the few unsent rows, whatever the query's filter.
  CREATE VIEW waiting_uploads AS
    SELECT records.*, upload_state, attempts, rejection_code
    FROM media CROSS JOIN records ON records.id = media.record_id
    WHERE upload_state IN ('pending', 'failed')
      AND media.record_id NOT IN (SELECT record_id FROM outbox);

  CREATE TABLE sync_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE drafts (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE preferences (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
];

/** The schema of the database that holds what belongs to the device and not to an account. */
export const DEVICE_MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE preferences (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE mirror_entries (
    root_id TEXT NOT NULL,
    path TEXT NOT NULL,
    planned_path TEXT NOT NULL,
    source_path TEXT,
    fingerprint TEXT,
    PRIMARY KEY (root_id, path)
  ) WITHOUT ROWID;
  `,
];
