import type { Message } from '../api/schema';
import type { ServiceContext } from '../context';
import type { Transaction } from '../database/Transaction';
import { Listeners } from '../support/Listeners';

import { IS_AWAITING_ACK } from './messageViews';
import type { ReceivedMessages } from './types';

/** Collects new messages across transactions, and reports them once synchronization has settled. */
export class ReceivedMessageNotifier {
  readonly listeners: Listeners<ReceivedMessages>;
  private messages: Message[] = [];

  constructor(private readonly context: ServiceContext) {
    this.listeners = new Listeners(context.tasks, 'messaging.notifyReceived');
    context.sync.onSynced((source) => this.notifyListeners(source === 'catchUp'));
    context.session.addLifecycle({
      erase: () => {
        this.messages = [];
      },
    });
  }

  addMessages(transaction: Transaction, messages: readonly Message[]): void {
    const userId = this.context.session.getUser().id;
    const receivedMessages = messages.filter((message) => message.senderId !== userId);
    transaction.afterCommit(() => this.messages.push(...receivedMessages));
  }

  /** Leaves out what later events showed to be read or acknowledged on another device. */
  private async notifyListeners(isCatchUp: boolean): Promise<void> {
    const { database, session } = this.context;
    const candidates = this.messages.splice(0);
    if (candidates.length === 0) {
      return;
    }
    const rows = await database.selectRows<{ id: string }>(
      `SELECT m.id FROM messages m LEFT JOIN conversations c ON c.id = m.conversation_id
       WHERE m.id IN (SELECT value FROM json_each(?))
         AND (m.sequence > coalesce(c.read_sequence, 0) OR ${IS_AWAITING_ACK})`,
      [JSON.stringify(candidates.map(({ id }) => id))],
    );
    const outstandingIds = new Set(rows.map(({ id }) => id));
    const messages = candidates.filter(({ id }) => outstandingIds.has(id));
    if (messages.length > 0 && session.isActive()) {
      this.listeners.emit({ messages, isCatchUp });
    }
  }
}
