import type { LocalDatabase } from "../../storage/local-database";

/** A file or directory that the app created. Paths are relative to the root. */
export interface ManifestRow {
  path: string;
  /** Differs from `path` if an entry of the user's had the planned name. */
  plannedPath: string;
  /** The original's `FileStore` path, or null for a directory. */
  sourcePath: string | null;
  /** The size and modification time of a finished copy; otherwise null. */
  fingerprint: string | null;
}

/** What the app created in one root directory. It is in the device database, so it outlives a sign-in. */
export class MirrorManifest {
  constructor(
    private readonly database: LocalDatabase,
    private readonly rootId: string,
  ) {}

  static listRootIds(database: LocalDatabase): string[] {
    return database
      .selectRows<{ rootId: string }>("SELECT DISTINCT root_id AS rootId FROM mirror_entries")
      .map((row) => row.rootId);
  }

  /** Returns each row before that of its parent directory. */
  listRows(): ManifestRow[] {
    return this.database.selectRows(
      `SELECT path, planned_path AS plannedPath, source_path AS sourcePath, fingerprint
       FROM mirror_entries WHERE root_id = ? ORDER BY path DESC`,
      [this.rootId],
    );
  }

  putRow({ path, plannedPath, sourcePath, fingerprint }: ManifestRow): void {
    this.database.runStatement(
      `INSERT OR REPLACE INTO mirror_entries (root_id, path, planned_path, source_path, fingerprint)
       VALUES (?, ?, ?, ?, ?)`,
      [this.rootId, path, plannedPath, sourcePath, fingerprint],
    );
  }

  deleteRow(path: string): void {
    this.database.runStatement("DELETE FROM mirror_entries WHERE root_id = ? AND path = ?", [
      this.rootId,
      path,
    ]);
  }
}
