import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseDriver, SqlConnection } from '../database';

const DATABASE_NAME = 'readback.db';
// The main file is last, so that an interrupted deletion leaves no journal for the next database.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];
const KEY_PATTERN = /^[0-9a-f]{64}$/i;

async function applyKey(database: SQLiteDatabase, keyHex: string): Promise<void> {
  await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);
  // Plain SQLite ignores `PRAGMA key` and would store plaintext.
  if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new Error('expo-sqlite was built without SQLCipher; set its useSQLCipher plugin option');
  }
  // SQLCipher reports a wrong key at the first read.
  await database.getFirstAsync('SELECT count(*) FROM sqlite_master');
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) =>
      (await database.runAsync(sql, [...parameters])).changes,
    selectRows: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}

export function createDatabaseDriver(): DatabaseDriver {
  return {
    async openDatabase(keyHex) {
      if (!KEY_PATTERN.test(keyHex)) throw new Error('keyHex must be 64 hexadecimal digits');
      const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
      try {
        await applyKey(database, keyHex);
      } catch (error) {
        await database.closeAsync();
        throw error;
      }
      return createConnection(database);
    },
    // expo-sqlite's own deletion rejects for a missing database and leaves the journal files.
    async deleteDatabase() {
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix);
        if (file.exists) file.delete();
      }
    },
  };
}
