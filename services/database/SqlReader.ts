import type { SqlValue } from '@/platform/database';

/** The read methods that the database and a transaction share. */
export abstract class SqlReader {
  abstract selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;

  async selectRow<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null> {
    const [row] = await this.selectRows<Row>(sql, parameters);
    return row ?? null;
  }

  /** Reads what `Transaction.setValue` stored, or null. */
  async getValue<Value>(key: string): Promise<Value | null> {
    const row = await this.selectRow<{ json: string }>(
      'SELECT json FROM key_values WHERE key = ?',
      [key],
    );
    return row && (JSON.parse(row.json) as Value);
  }
}
