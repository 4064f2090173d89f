export type SqlValue = string | number | null;

/** The right side of an `IN`, whose one parameter is a JSON array. */
export const ID_LIST = "(SELECT value FROM json_each(?))";

/** A synchronous SQLite connection. Parameters bind to `?` placeholders in order. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): void;
  runStatement(sql: string, parameters: SqlValue[]): void;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Row[];
}
