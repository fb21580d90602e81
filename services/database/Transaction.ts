import type { SqlConnection, SqlValue } from '@/platform/database';

import { splitIntoChunks } from '../support/splitIntoChunks';

import { SqlReader } from './SqlReader';

/** SQLite allows 32,766 parameters in one statement. */
const MAX_PARAMETER_COUNT = 30_000;

export class Transaction extends SqlReader {
  readonly changedTopics = new Set<string>();
  readonly commitCallbacks: (() => unknown)[] = [];

  constructor(private readonly connection: SqlConnection) {
    super();
  }

  selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    return this.connection.selectRows<Row>(sql, parameters);
  }

  /** Returns the number of changed rows. */
  runStatement(sql: string, parameters: readonly SqlValue[] = []): Promise<number> {
    return this.connection.runStatement(sql, parameters);
  }

  /**
   * Inserts `rows`, keyed by column name, with multi-row statements, because each statement crosses
   * the native bridge. Returns the number of changed rows.
   */
  async insertRows(
    table: string,
    rows: readonly Record<string, SqlValue>[],
    conflictClause = '',
  ): Promise<number> {
    const columns = Object.keys(rows[0] ?? {});
    const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;
    let changedRowCount = 0;
    for (const chunk of splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columns.length))) {
      const placeholders = chunk.map(() => rowPlaceholders).join(',');
      changedRowCount += await this.runStatement(
        `INSERT INTO ${table} (${columns.join(',')}) VALUES ${placeholders} ${conflictClause}`,
        chunk.flatMap((row) => columns.map((column) => row[column] ?? null)),
      );
    }
    return changedRowCount;
  }

  /** Stores one JSON value, for state that needs no table of its own. */
  async setValue(key: string, value: unknown): Promise<void> {
    await this.runStatement('INSERT OR REPLACE INTO key_values (key, json) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }

  /** Passes `topics` to the database's change listeners after the commit. */
  markChanged(...topics: string[]): void {
    topics.forEach((topic) => this.changedTopics.add(topic));
  }

  /** Calls `callback` after the commit, and not at all after a rollback or a sign-out. */
  afterCommit(callback: () => unknown): void {
    this.commitCallbacks.push(callback);
  }
}
