import type { SqlValue } from '@/platform/database';

import type { CoreContext } from '../context';
import type { Transaction } from '../database/Transaction';
import type { SessionService } from '../session/SessionService';
import type { SyncService } from '../sync/SyncService';

import {
  type AnyKind,
  countUnsentItems,
  deleteItems,
  selectItems,
  type StoredItem,
  updateItemFailure,
} from './queueStore';
import { QueueWorker } from './QueueWorker';
import { QueueWriter } from './QueueWriter';
import type { BatchKind, ItemKind, QueueItem, QueueName, UnsentCounts } from './types';

/** Independent, durable first-in, first-out queues. They send only while the session is active. */
export class QueueService {
  private readonly kinds = new Map<string, AnyKind>();
  private readonly workers = new Map<QueueName, QueueWorker>();

  constructor(
    private readonly context: CoreContext,
    session: SessionService,
    sync: SyncService,
  ) {
    const pauseWorkers = (): void => this.workers.forEach((worker) => worker.pause());
    const resetBackoff = (): void => this.workers.forEach((worker) => worker.resetBackoff());
    session.addLifecycle({
      activate: () => this.workers.forEach((worker) => worker.resume()),
      pause: pauseWorkers,
      dispose: pauseWorkers,
    });
    session.onRetryOpportunity(resetBackoff);
    sync.onConnect(async () => {
      resetBackoff();
      await this.retryItems("failure_code = 'internal'", []);
    });
  }

  registerKind<Payload, Result>(kind: ItemKind<Payload, Result>): QueueWriter<Payload> {
    return this.registerBatchKind<Payload, Result>({
      ...kind,
      batchSize: 1,
      send: ([payload], signal) => kind.send(payload as Payload, signal),
      onSent: async (transaction, result, [payload]) =>
        kind.onSent?.(transaction, result, payload as Payload),
    });
  }

  registerBatchKind<Payload, Result>(kind: BatchKind<Payload, Result>): QueueWriter<Payload> {
    this.kinds.set(kind.kind, kind);
    return new QueueWriter(kind, this.getWorker(kind.queue));
  }

  /**
   * Resolves when `queue` is empty, paused, held or waiting to retry, so that a background task can
   * end. Never rejects.
   */
  flushQueue(queue: QueueName, { includeHeldItems = false } = {}): Promise<void> {
    const worker = this.getWorker(queue);
    if (includeHeldItems) {
      worker.releaseHeldItems();
    }
    return worker.flush();
  }

  getUnsentCounts(): Promise<UnsentCounts> {
    return countUnsentItems(this.context.database);
  }

  listFailedItems(): Promise<QueueItem[]> {
    return selectItems(this.context.database, 'failure_code IS NOT NULL ORDER BY position');
  }

  retryItem(kind: string, id: string): Promise<void> {
    return this.retryItems('kind = ? AND id = ?', [kind, id]);
  }

  retryFailedItems(queue: QueueName): Promise<void> {
    return this.retryItems('queue = ? AND failure_code IS NOT NULL', [queue]);
  }

  /** Deletes a pending or failed item, and aborts its request if it is in flight. */
  deleteItem(kind: string, id: string): Promise<void> {
    return this.discardItems('kind = ? AND id = ?', [kind, id]);
  }

  deleteFailedItems(queue: QueueName): Promise<void> {
    return this.discardItems('queue = ? AND failure_code IS NOT NULL', [queue]);
  }

  private retryItems(clause: string, parameters: SqlValue[]): Promise<void> {
    return this.changeItems(clause, parameters, async (transaction, kind, items) => {
      await updateItemFailure(transaction, kind, items, { failureCode: null, serverErrorCount: 0 });
    });
  }

  private discardItems(clause: string, parameters: SqlValue[]): Promise<void> {
    return this.changeItems(clause, parameters, async (transaction, kind, items) => {
      await deleteItems(transaction, kind, items);
      for (const item of items) {
        await kind.onDeleted?.(transaction, item.payload);
        transaction.afterCommit(() => this.getWorker(kind.queue).abortRequest(item));
      }
    });
  }

  /** Applies `change` to the items that match `clause`, kind by kind, then restarts their queues. */
  private changeItems(
    clause: string,
    parameters: SqlValue[],
    change: (transaction: Transaction, kind: AnyKind, items: StoredItem[]) => Promise<void>,
  ): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const items = await selectItems(transaction, clause, parameters);
      for (const kindName of new Set(items.map((item) => item.kind))) {
        const kind = this.getKind(kindName);
        const itemsOfKind = items.filter((item) => item.kind === kindName);
        await change(transaction, kind, itemsOfKind);
        transaction.afterCommit(() => this.getWorker(kind.queue).resetBackoff());
      }
    });
  }

  private getKind(name: string): AnyKind {
    const kind = this.kinds.get(name);
    if (!kind) {
      throw new Error(`Queue item kind ${name} is not registered`);
    }
    return kind;
  }

  private getWorker(queue: QueueName): QueueWorker {
    const worker =
      this.workers.get(queue) ?? new QueueWorker(this.context, queue, (name) => this.getKind(name));
    this.workers.set(queue, worker);
    return worker;
  }
}
