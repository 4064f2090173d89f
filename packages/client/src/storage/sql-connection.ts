export type SqlValue = string | number | null;

/** A synchronous SQLite connection. Parameters bind to `?` placeholders in order. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): void;
  runStatement(sql: string, parameters: SqlValue[]): void;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Row[];
}
