import { Emitter } from "../emitter";
import type { SqlConnection, SqlValue } from "./sql-connection";
import { UnsupportedSchemaError } from "./storage-errors";

/** A migrated SQLite database with transactions and change notifications. */
export class LocalDatabase {
  /** Emits the changed topics (entity or table names) after each commit. */
  readonly changes = new Emitter<ReadonlySet<string>>();
  /** Non-null while a transaction is open. */
  private changedTopics: Set<string> | null = null;

  /** Throws `UnsupportedSchemaError`, before any write, if the schema is newer than `migrations`. */
  constructor(
    private readonly connection: SqlConnection,
    migrations: readonly string[],
  ) {
    const [{ user_version: schemaVersion }] = this.selectRows<{ user_version: number }>(
      "PRAGMA user_version",
    );
    if (schemaVersion > migrations.length) {
      throw new UnsupportedSchemaError(schemaVersion, migrations.length);
    }
    // FULL syncs the write-ahead log at each commit, so a confirmed save survives a power loss.
    connection.executeScript("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");
    // A statement that fires a trigger keeps a journal, which is otherwise a temporary file.
    connection.executeScript("PRAGMA temp_store = MEMORY;");
    for (let version = schemaVersion; version < migrations.length; version++) {
      this.runInTransaction(() => {
        connection.executeScript(`${migrations[version]} PRAGMA user_version = ${version + 1};`);
      });
    }
  }

  selectRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    return this.connection.selectRows<Row>(sql, parameters);
  }

  selectRow<Row>(sql: string, parameters: SqlValue[] = []): Row | null {
    return this.selectRows<Row>(sql, parameters)[0] ?? null;
  }

  runStatement(sql: string, parameters: SqlValue[] = []): void {
    this.connection.runStatement(sql, parameters);
  }

  /** Runs the synchronous `action` atomically. A nested call joins the open transaction. */
  runInTransaction<Result>(action: () => Result): Result {
    if (this.changedTopics) return action();

    this.connection.executeScript("BEGIN IMMEDIATE");
    const changedTopics = new Set<string>();
    this.changedTopics = changedTopics;
    let result: Result;
    try {
      result = action();
      this.connection.executeScript("COMMIT");
    } catch (error) {
      this.rollBack();
      throw error;
    } finally {
      this.changedTopics = null;
    }
    if (changedTopics.size > 0) this.changes.emit(changedTopics);
    return result;
  }

  /** Notifies subscribers of `topic`, after the commit if a transaction is open. */
  notifyChange(topic: string): void {
    if (this.changedTopics) this.changedTopics.add(topic);
    else this.changes.emit(new Set([topic]));
  }

  private rollBack(): void {
    try {
      this.connection.executeScript("ROLLBACK");
    } catch {
      // SQLite rolls back by itself on SQLITE_FULL; the caller must see that original error.
    }
  }
}
