/** Returns a trigger statement that adds `delta` to `rod_counts` if the rod in `row` is live. */
function buildRodCountUpdate(row: "old" | "new", delta: 1 | -1): string {
  return `INSERT INTO rod_counts
    SELECT ${row}.parent_id, coalesce(json_extract(${row}.payload, '$.lengthFt'), 0), ${delta}
    WHERE ${row}.deleted = 0
    ON CONFLICT DO UPDATE SET rod_count = rod_count + excluded.rod_count;`;
}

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
  CREATE INDEX rods_by_capture_time
    ON records (parent_id, entity, deleted, json_extract(payload, '$.capturedAt'))
    WHERE entity = 'rod';

  -- The live rods of each bore by their own length, which is 0 for a rod that has none.
  -- Footage is summed from this table, so its cost does not grow with the rod count.
  CREATE TABLE rod_counts (
    bore_log_id TEXT,
    length_ft REAL NOT NULL,
    rod_count INTEGER NOT NULL,
    UNIQUE (bore_log_id, length_ft)
  );
  CREATE TRIGGER count_inserted_rod AFTER INSERT ON records WHEN new.entity = 'rod'
    BEGIN ${buildRodCountUpdate("new", 1)} END;
  CREATE TRIGGER count_updated_rod AFTER UPDATE ON records WHEN new.entity = 'rod'
    BEGIN ${buildRodCountUpdate("old", -1)} ${buildRodCountUpdate("new", 1)} END;
  CREATE TRIGGER count_removed_rod AFTER DELETE ON records WHEN old.entity = 'rod'
    BEGIN ${buildRodCountUpdate("old", -1)} END;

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
    server_payload TEXT,
    base_updated_at TEXT
  );
  CREATE INDEX outbox_failed ON outbox (state) WHERE state = 'failed';
  CREATE INDEX outbox_by_project ON outbox (project_id);

  CREATE TABLE own_edits (
    record_id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    entity TEXT NOT NULL,
    is_overwritten INTEGER NOT NULL,
    payload TEXT NOT NULL,
    PRIMARY KEY (record_id, updated_at)
  );
  CREATE INDEX own_edits_overwritten ON own_edits (updated_at) WHERE is_overwritten;

  CREATE TABLE unconfirmed_records (id TEXT PRIMARY KEY, project_id TEXT);
  CREATE INDEX unconfirmed_records_by_project ON unconfirmed_records (project_id);

  CREATE TABLE media (
    record_id TEXT PRIMARY KEY NOT NULL,
    upload_state TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    rejection_code TEXT,
    is_confirmed INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
  CREATE INDEX media_by_state ON media (upload_state, is_confirmed);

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
