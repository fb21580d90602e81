import type { SqlConnection } from '@/platform/database';

/** SQL scripts by feature. A feature's schema version is the number of its scripts applied. */
export type Migrations = Readonly<Record<string, readonly string[]>>;

/** Applies the missing scripts in one transaction. On a rejection, close the connection. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: Migrations,
): Promise<void> {
  await connection.executeScript(
    `BEGIN IMMEDIATE;
     CREATE TABLE IF NOT EXISTS schema_versions (feature TEXT PRIMARY KEY, version INTEGER NOT NULL)`,
  );
  const rows = await connection.selectRows<{ feature: string; version: number }>(
    'SELECT feature, version FROM schema_versions',
    [],
  );
  for (const [feature, scripts] of Object.entries(migrations)) {
    const version = rows.find((row) => row.feature === feature)?.version ?? 0;
    if (version > scripts.length) {
      throw new Error(
        `Schema of ${feature} is at version ${version}; this build supports up to ${scripts.length}`,
      );
    }
    for (const script of scripts.slice(version)) {
      await connection.executeScript(script);
    }
    if (version < scripts.length) {
      await connection.runStatement('INSERT OR REPLACE INTO schema_versions VALUES (?, ?)', [
        feature,
        scripts.length,
      ]);
    }
  }
  await connection.executeScript('COMMIT');
}
