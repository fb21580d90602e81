import type { SqlReader } from '../database/SqlReader';
import type { Transaction } from '../database/Transaction';

import { type AnyKind, deleteItems, markItemsChanged, selectItems } from './queueStore';
import type { QueueWorker } from './QueueWorker';
import type { QueueItem } from './types';

/** Adds, lists and removes the items of one kind, inside the caller's transaction. */
export class QueueWriter<Payload> {
  constructor(
    private readonly kind: AnyKind,
    private readonly worker: QueueWorker,
  ) {}

  /** Sending starts after the commit. Does nothing if this kind already has an item with `id`. */
  enqueue(transaction: Transaction, id: string, payload: Payload): Promise<void> {
    return this.enqueueAll(transaction, [{ id, payload }]);
  }

  async enqueueAll(
    transaction: Transaction,
    items: readonly { id: string; payload: Payload }[],
  ): Promise<void> {
    const { queue, kind, isCounted = true } = this.kind;
    const rows = items.map(({ id, payload }) => ({
      queue,
      kind,
      id,
      payload: JSON.stringify(payload),
      is_counted: Number(isCounted),
    }));
    if ((await transaction.insertRows('queue_items', rows, 'ON CONFLICT DO NOTHING')) > 0) {
      markItemsChanged(transaction, this.kind, items);
      transaction.afterCommit(() => this.worker.handleNewItems());
    }
  }

  /** Removes items that no longer need sending. A request in flight still completes. */
  async removeItems(transaction: Transaction, ids: readonly string[]): Promise<void> {
    if (ids.length === 0) {
      return;
    }
    const items = await selectItems(
      transaction,
      'kind = ? AND id IN (SELECT value FROM json_each(?))',
      [this.kind.kind, JSON.stringify(ids)],
    );
    if (items.length > 0) {
      await deleteItems(transaction, this.kind, items);
    }
  }

  /** Pending and failed items, oldest first. */
  listItems(reader: SqlReader): Promise<QueueItem<Payload>[]> {
    return selectItems<Payload>(reader, 'kind = ? ORDER BY position', [this.kind.kind]);
  }
}
