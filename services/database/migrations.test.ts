import { createFakeDatabaseDriver } from '@/dev/fakes/database';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { SqlConnection, SqlValue } from '@/platform/database';

import { applyMigrations, type Migrations } from './applyMigrations';
import { MIGRATIONS } from './migrations';

const KEY_HEX = 'ab'.repeat(32);
const SAMPLE_VALUES: Record<string, SqlValue> = {
  INTEGER: 1,
  REAL: 1.5,
  TEXT: '{}',
  BLOB: new Uint8Array([1]),
};

async function createDatabase(migrations: Migrations): Promise<SqlConnection> {
  const connection = await createFakeDatabaseDriver().openDatabase(KEY_HEX);
  await applyMigrations(connection, migrations);
  return connection;
}

/** Writes one row to every table, and returns the rows by table name. */
async function insertSampleRows(connection: SqlConnection): Promise<Record<string, object>> {
  const columns = await connection.selectRows<{ tableName: string; name: string; type: string }>(
    `SELECT t.name AS tableName, c.name, c.type FROM sqlite_schema t, pragma_table_info(t.name) c
     WHERE t.type = 'table' AND t.name NOT LIKE 'sqlite_%' AND t.name != 'schema_versions'`,
    [],
  );
  const rows: Record<string, Record<string, SqlValue>> = {};
  for (const { tableName, name, type } of columns) {
    rows[tableName] = { ...rows[tableName], [name]: SAMPLE_VALUES[type] ?? null };
  }
  for (const [tableName, row] of Object.entries(rows)) {
    const placeholders = Object.keys(row).map(() => '?');
    await connection.runStatement(
      `INSERT INTO ${tableName} VALUES (${placeholders.join()})`,
      Object.values(row),
    );
  }
  return rows;
}

describe('the schema', () => {
  const earlierVersions = Object.entries(MIGRATIONS).flatMap(([feature, scripts]) =>
    scripts.map((_script, version) => [feature, version] as const),
  );

  it.each(earlierVersions)(
    'keeps every row when %s is upgraded from version %i',
    async (feature, version) => {
      const connection = await createDatabase({
        ...MIGRATIONS,
        [feature]: MIGRATIONS[feature]!.slice(0, version),
      });
      const rows = await insertSampleRows(connection);

      await applyMigrations(connection, MIGRATIONS);

      for (const [tableName, row] of Object.entries(rows)) {
        expect(await connection.selectRows(`SELECT * FROM ${tableName}`, [])).toMatchObject([row]);
      }
    },
  );

  it('opens a session, a draft and a queued message in their first stored format', async () => {
    const agency = new TestAgency();
    const { server, channelId, dana } = agency;
    const phone = await agency.signInPhone(dana);
    const { database, secureStore } = phone.platform;
    await phone.stop();
    await database.deleteDatabase();
    const connection = await database.openDatabase(secureStore.items.get('databaseKey')!);
    await applyMigrations(connection, {
      core: MIGRATIONS.core!.slice(0, 1),
      messaging: MIGRATIONS.messaging!.slice(0, 1),
    });
    const account = {
      user: dana,
      agency: server.agency,
      email: 'd@harbor.example',
      license: server.license,
      isLicenseRefused: false,
    };
    const message = {
      id: crypto.randomUUID(),
      conversationId: channelId,
      body: 'Staging',
      ackRequired: false,
      mediaId: null,
      createdAt: '2027-01-10T08:00:00.000Z',
    };
    await connection.executeScript(`
      INSERT INTO key_values VALUES ('session.account', '${JSON.stringify(account)}');
      INSERT INTO drafts VALUES ('${channelId}', '{"body":"Hydrant","ackRequired":true}');
      INSERT INTO queue_items (queue, kind, id, payload, is_counted)
      VALUES ('messages', 'message', '${message.id}', '${JSON.stringify(message)}', 1)`);

    await phone.start();

    expect(server.messaging.listMessages(channelId)).toMatchObject([message]);
    expect(await phone.services.messaging.getDraft(channelId)).toEqual({
      body: 'Hydrant',
      ackRequired: true,
    });
    await agency.close();
  });
});

describe('applyMigrations', () => {
  const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";
  const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rank INTEGER NOT NULL DEFAULT 3';

  it('runs only the scripts that are new', async () => {
    const connection = await createDatabase({ notes: [CREATE_NOTES] });

    await applyMigrations(connection, { notes: [CREATE_NOTES, ADD_COLUMN] });

    expect(await connection.selectRows('SELECT * FROM notes', [])).toEqual([
      { text: 'kept', rank: 3 },
    ]);
  });

  it('changes nothing when a later script fails', async () => {
    const driver = createFakeDatabaseDriver();
    const connection = await driver.openDatabase(KEY_HEX);
    await applyMigrations(connection, { notes: [CREATE_NOTES] });

    await expect(
      applyMigrations(connection, { notes: [CREATE_NOTES, ADD_COLUMN, 'NOT SQL'] }),
    ).rejects.toThrow('syntax error');
    await connection.close();

    const reopened = await driver.openDatabase(KEY_HEX);
    expect(await reopened.selectRows('SELECT * FROM notes', [])).toEqual([{ text: 'kept' }]);
  });

  it('refuses a database that a newer build has written', async () => {
    const connection = await createDatabase({ notes: [CREATE_NOTES, ADD_COLUMN] });

    await expect(applyMigrations(connection, { notes: [CREATE_NOTES] })).rejects.toThrow(
      'Schema of notes is at version 2; this build supports up to 1',
    );
  });
});
