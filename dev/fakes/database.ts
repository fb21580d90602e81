import type { DatabaseDriver, SqlConnection, SqlValue } from '@/platform/database';
import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** Real SQLite in memory. The content survives `close`, as a file does. */
export interface FakeDatabaseDriver extends DatabaseDriver {
  /** The database file's bytes, or null when there is none. Ends any open transaction. */
  exportDatabase(): Uint8Array | null;
}

/** `initialBytes` is an earlier export, which the first open accepts with any key. */
export function createFakeDatabaseDriver(initialBytes?: Uint8Array | null): FakeDatabaseDriver {
  let unopenedBytes = initialBytes;
  let file: { database: Database; keyHex: string } | null = null;
  let closeConnection = (): void => {};

  return {
    async openDatabase(keyHex) {
      const sqlJs = await initSqlJs();
      file ??= { database: new sqlJs.Database(unopenedBytes), keyHex };
      unopenedBytes = null;
      if (file.keyHex !== keyHex) throw new Error('file is not a database');
      // A second open is a new process: the first one's uncommitted transaction is lost.
      closeConnection();
      const { connection, close } = createConnection(file.database);
      closeConnection = close;
      return connection;
    },
    async deleteDatabase() {
      closeConnection();
      file?.database.close();
      file = null;
      unopenedBytes = null;
    },
    exportDatabase: () => file?.database.export() ?? null,
  };
}

function createConnection(database: Database): { connection: SqlConnection; close: () => void } {
  let isOpen = true;

  function getOpenDatabase(): Database {
    if (!isOpen) throw new Error('database connection is closed');
    return database;
  }

  function close(): void {
    // A savepoint makes ROLLBACK valid whether or not a transaction is open.
    if (isOpen) database.exec('SAVEPOINT closing; ROLLBACK');
    isOpen = false;
  }

  const connection: SqlConnection = {
    async executeScript(sql) {
      getOpenDatabase().exec(sql);
    },
    async runStatement(sql, parameters) {
      return getOpenDatabase()
        .run(sql, [...parameters])
        .getRowsModified();
    },
    async selectRows<Row>(sql: string, parameters: readonly SqlValue[]) {
      const statement = getOpenDatabase().prepare(sql, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => close(),
  };
  return { connection, close };
}
