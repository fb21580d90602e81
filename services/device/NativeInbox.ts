import type { Unsubscribe } from '@/platform/subscription';

import type { ServiceContext } from '../context';
import { SerialTask } from '../support/SerialTask';

const SIGN_IN_TIME_KEY = 'nativeInbox.signInTimeMs';

export interface InboxSource<Item> {
  name: string;
  getPendingItems(): Promise<Item[]>;
  confirmItems(items: Item[]): Promise<void>;
  onItemsAvailable(listener: () => void): Unsubscribe;
  /** Must commit the items before it resolves, and tolerate an item that it has seen before. */
  storeItems(items: Item[]): Promise<void>;
}

/**
 * Moves items from a native queue (the watch, notification actions) into the database. An item is
 * confirmed only after it is stored, and waits in the native queue while the session is paused.
 */
export class NativeInbox<Item extends { timestampMs: number }> {
  private readonly processTask = new SerialTask(() => this.processPendingItems());

  constructor(
    private readonly context: ServiceContext,
    private readonly source: InboxSource<Item>,
  ) {
    const unsubscribe = source.onItemsAvailable(() => void this.processItems());
    context.session.onRetryOpportunity(() => this.processItems());
    context.session.addLifecycle({
      activate: async () => {
        await this.recordSignInTime();
        void this.processItems();
      },
      erase: async () => source.confirmItems(await source.getPendingItems()),
      dispose: unsubscribe,
    });
  }

  /** Never rejects. Must not be awaited in a lifecycle hook. */
  processItems(): Promise<void> {
    return this.context.tasks.run(`${this.source.name}.processItems`, () => this.processTask.run());
  }

  private recordSignInTime(): Promise<void> {
    const { clock, database } = this.context;
    return database.runTransaction(async (transaction) => {
      if ((await transaction.getValue<number>(SIGN_IN_TIME_KEY)) === null) {
        await transaction.setValue(SIGN_IN_TIME_KEY, clock.getTimeMs());
      }
    });
  }

  private async processPendingItems(): Promise<void> {
    const { clock, database, session } = this.context;
    if ((await session.whenReady()).status !== 'active') return;
    const items = await this.source.getPendingItems();
    if (items.length === 0) return;

    // An earlier item is the previous user's, from a watch that was out of range at sign-out.
    const signInTimeMs = (await database.getValue<number>(SIGN_IN_TIME_KEY)) ?? 0;
    const ownItems = items.filter((item) => clock.toServerTimeMs(item.timestampMs) >= signInTimeMs);
    await this.source.storeItems(ownItems.sort((a, b) => a.timestampMs - b.timestampMs));
    await this.source.confirmItems(items);
  }
}
