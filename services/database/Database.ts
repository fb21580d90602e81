import { Mutex } from 'async-mutex';

import type { DatabaseDriver, SqlConnection, SqlValue } from '@/platform/database';
import type { Unsubscribe } from '@/platform/subscription';

import { SessionEndedError } from '../session/SessionEndedError';
import { type Listener, Listeners } from '../support/Listeners';
import type { TaskRunner } from '../support/TaskRunner';

import { applyMigrations } from './applyMigrations';
import { MIGRATIONS } from './migrations';
import { SqlReader } from './SqlReader';
import { Transaction } from './Transaction';

/**
 * The signed-in user's database: one connection behind a mutex. A call is bound to the connection
 * that is open when it is made, and rejects with `SessionEndedError` once that one is closed, so it
 * can never reach the next user's data.
 */
export class Database extends SqlReader {
  private readonly mutex = new Mutex();
  private readonly changeListeners: Listeners<ReadonlySet<string>>;
  private connection: SqlConnection | null = null;

  constructor(
    private readonly driver: DatabaseDriver,
    private readonly tasks: TaskRunner,
  ) {
    super();
    this.changeListeners = new Listeners(tasks, 'database.notifyChange');
  }

  async open(keyHex: string): Promise<void> {
    await this.close();
    const connection = await this.driver.openDatabase(keyHex);
    try {
      await applyMigrations(connection, MIGRATIONS);
    } catch (error) {
      await connection.close();
      throw error;
    }
    this.connection = connection;
  }

  async close(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    await this.mutex.runExclusive(() => connection?.close());
  }

  selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    return this.runWithConnection((connection) => connection.selectRows<Row>(sql, parameters));
  }

  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` holds the mutex: it must
   * use only `transaction`, not this object, and must not wait for the network.
   */
  async runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const { transaction, result } = await this.runWithConnection(async (connection) => {
      const transaction = new Transaction(connection);
      await connection.executeScript('BEGIN IMMEDIATE');
      try {
        const result = await work(transaction);
        await connection.executeScript('COMMIT');
        return { transaction, result };
      } catch (error) {
        // After a full disk SQLite has already rolled back, and ROLLBACK would hide the cause.
        await this.tasks.run('database.rollBack', () => connection.executeScript('ROLLBACK'));
        throw error;
      }
    });
    for (const callback of transaction.commitCallbacks) {
      void this.tasks.run('database.afterCommit', callback);
    }
    if (transaction.changedTopics.size > 0) {
      this.changeListeners.emit(transaction.changedTopics);
    }
    return result;
  }

  /** Reports the topics that a transaction marked as changed, after its commit. */
  onChange(listener: Listener<ReadonlySet<string>>): Unsubscribe {
    return this.changeListeners.add(listener);
  }

  /**
   * Returns a function that throws `SessionEndedError` once the current user's database is closed.
   * Call it after a long wait on the device, such as converting a video, and before writing.
   */
  createSessionGuard(): () => void {
    const { connection } = this;
    return () => {
      this.requireOpen(connection);
    };
  }

  private async runWithConnection<Result>(
    work: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    const { connection } = this;
    const result = await this.mutex.runExclusive(() => work(this.requireOpen(connection)));
    this.requireOpen(connection);
    return result;
  }

  private requireOpen(connection: SqlConnection | null): SqlConnection {
    if (connection === null || connection !== this.connection) {
      throw new SessionEndedError();
    }
    return connection;
  }
}
