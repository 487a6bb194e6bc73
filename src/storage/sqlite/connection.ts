export type SqlValue = string | number | null;

/** The two operations that the app needs from an SQLite driver. */
export interface SqliteConnection {
  executeScript: (script: string) => Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  queryRows: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
}
