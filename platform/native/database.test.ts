import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createDatabaseDriver } from './database';

const mockFileUris = new Set<string>();

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((...segments: string[]) => ({
    exists: mockFileUris.has(segments.join('/')),
    delete() {
      if (!mockFileUris.delete(segments.join('/'))) throw new Error('File does not exist');
    },
  })),
}));

const KEY_HEX = 'ab'.repeat(32);
const driver = createDatabaseDriver();

function setUpDatabase() {
  const statements: string[] = [];
  const database = {
    execAsync: jest.fn(async (sql: string) => void statements.push(sql)),
    getFirstAsync: jest.fn(async (sql: string): Promise<object | null> => ({
      count: statements.push(sql),
    })),
    runAsync: jest.fn(async () => ({ changes: 3, lastInsertRowId: 9 })),
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);
  return { database, statements };
}

it('sets the raw key before any other statement', async () => {
  const { statements } = setUpDatabase();

  await driver.openDatabase(KEY_HEX);

  expect(statements[0]).toBe(`PRAGMA key = "x'${KEY_HEX}'"`);
});

it('refuses a build without SQLCipher', async () => {
  setUpDatabase().database.getFirstAsync.mockResolvedValue(null);

  await expect(driver.openDatabase(KEY_HEX)).rejects.toThrow('without SQLCipher');
});

it('closes the connection and rejects when the key is wrong', async () => {
  const { database } = setUpDatabase();
  database.getFirstAsync.mockResolvedValueOnce({ cipher_version: '4.7.0' });
  database.getFirstAsync.mockRejectedValueOnce(new Error('file is not a database'));

  await expect(driver.openDatabase(KEY_HEX)).rejects.toThrow('file is not a database');
  expect(database.closeAsync).toHaveBeenCalled();
});

it('refuses a key that is not 32 bytes of hexadecimal', async () => {
  await expect(driver.openDatabase('')).rejects.toThrow('64 hexadecimal digits');
});

it('returns the number of changed rows', async () => {
  setUpDatabase();
  const connection = await driver.openDatabase(KEY_HEX);

  expect(await connection.runStatement('DELETE FROM drafts WHERE id = ?', ['a'])).toBe(3);
});

it('deletes the database with those of its journal files that exist', async () => {
  mockFileUris.add('file:///data/SQLite/readback.db').add('file:///data/SQLite/readback.db-wal');

  await driver.deleteDatabase();

  expect([...mockFileUris]).toEqual([]);
});
