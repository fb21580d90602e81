export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Callers serialize their own transactions. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns the number of rows that it changed. */
  runStatement(sql: string, parameters: readonly SqlValue[]): Promise<number>;
  selectRows<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** Opens or creates the encrypted database. `keyHex` is 32 bytes. Rejects when the key is wrong. */
  openDatabase(keyHex: string): Promise<SqlConnection>;
  /** Deletes the database files, if any. The connection must be closed. */
  deleteDatabase(): Promise<void>;
}
