import type { Event, Snapshot } from '../api/schema';
import type { CoreContext } from '../context';
import type { Transaction } from '../database/Transaction';
import { splitIntoChunks } from '../support/splitIntoChunks';

const CURSOR_KEY = 'sync.cursor';
/** Bounds how long one transaction keeps the screens' reads waiting. */
const EVENT_BATCH_SIZE = 250;

/** Changes when a snapshot has been stored. */
export const SNAPSHOT_TOPIC = 'snapshot';

export type EventType = Event['type'];
export type EventOfType<Type extends EventType> = Event & { type: Type };
export type SnapshotHandler = (transaction: Transaction, snapshot: Snapshot) => Promise<void>;
export type EventHandler<Type extends EventType> = (
  transaction: Transaction,
  events: EventOfType<Type>[],
) => Promise<void>;

/** Stores snapshots and events in the same transaction as their cursor, so each applies once. */
export class EventApplier {
  readonly snapshotHandlers: SnapshotHandler[] = [];
  readonly eventHandlers: EventHandler<EventType>[] = [];

  constructor(private readonly context: CoreContext) {}

  /** Null until the first snapshot. */
  getCursor(): Promise<string | null> {
    return this.context.database.getValue<string>(CURSOR_KEY);
  }

  applySnapshot(snapshot: Snapshot): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      for (const handler of this.snapshotHandlers) {
        await handler(transaction, snapshot);
      }
      await transaction.setValue(CURSOR_KEY, snapshot.cursor);
      transaction.markChanged(SNAPSHOT_TOPIC);
    });
  }

  /** `events` must hold every event after the stored cursor, up to `toCursor`. */
  async applyEvents(events: Event[], toCursor: string): Promise<void> {
    const batches = splitIntoChunks(events, EVENT_BATCH_SIZE);
    const lastBatch = batches.pop() ?? [];
    for (const batch of batches) {
      await this.applyBatch(batch, batch.at(-1)?.cursor ?? '');
    }
    await this.applyBatch(lastBatch, toCursor);
  }

  private applyBatch(events: Event[], toCursor: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const cursor = (await transaction.getValue<string>(CURSOR_KEY)) ?? '';
      if (toCursor <= cursor) {
        return;
      }
      const newEvents = events.filter((event) => event.cursor > cursor);
      for (const handler of this.eventHandlers) {
        await handler(transaction, newEvents);
      }
      await transaction.setValue(CURSOR_KEY, toCursor);
    });
  }
}
