import type { LocalDatabase } from "./local-database";

/** JSON values by key, in a table that does not sync. The table's name is its change topic. */
export class KeyValueTable {
  constructor(
    private readonly database: LocalDatabase,
    private readonly tableName: "drafts" | "preferences" | "sync_state",
  ) {}

  getValue<Value>(key: string): Value | null {
    const row = this.database.selectRow<{ value: string }>(
      `SELECT value FROM ${this.tableName} WHERE key = ?`,
      [key],
    );
    return row ? JSON.parse(row.value) : null;
  }

  setValue(key: string, value: unknown): void {
    this.database.runStatement(`INSERT OR REPLACE INTO ${this.tableName} VALUES (?, ?)`, [
      key,
      JSON.stringify(value),
    ]);
    this.database.notifyChange(this.tableName);
  }

  deleteValue(key: string): void {
    this.database.runStatement(`DELETE FROM ${this.tableName} WHERE key = ?`, [key]);
    this.database.notifyChange(this.tableName);
  }
}
