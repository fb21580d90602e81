import { hasErrorCode } from '../api/ApiError';
import type { ServiceContext } from '../context';
import type { Transaction } from '../database/Transaction';
import { RetryingTask } from '../support/RetryingTask';

import { isMemberOf, selectUnknownConversationIds, storeConversations } from './conversationStore';
import { MESSAGE_PAGE_SIZE } from './MessageReader';
import { storeMessages } from './messageStore';
import type { Outbox } from './Outbox';
import { advanceProgress } from './receiptStore';
import type { VisibleConversation } from './VisibleConversation';

/** Fetches messages from before this phone began to follow a conversation. */
export class HistoryLoader {
  private readonly task: RetryingTask;

  constructor(
    private readonly context: ServiceContext,
    private readonly outbox: Outbox,
    private readonly visibleConversation: VisibleConversation,
  ) {
    this.task = new RetryingTask(context, 'messaging.loadHistory', () => this.loadFirstPages());
  }

  /** Fetches, in the background, the newest page of each conversation that is new to the phone. */
  requestFirstPages(): void {
    this.task.requestRun();
  }

  /** Without `beforeSequence` it loads the newest page. */
  async loadPage(conversationId: string, beforeSequence?: number): Promise<void> {
    const { api, database, session } = this.context;
    const { items } = await api.get('/conversations/{id}/messages', {
      path: { id: conversationId },
      query: { beforeSequence, limit: MESSAGE_PAGE_SIZE },
    });
    await database.runTransaction(async (transaction) => {
      if (await isMemberOf(transaction, conversationId)) {
        await storeMessages(transaction, session.getUser().id, items, 'response');
        await this.outbox.removeConfirmedItems(transaction, items);
        await this.recordProgress(transaction, conversationId, items[0]?.sequence ?? 0);
      }
    });
  }

  private async recordProgress(
    transaction: Transaction,
    conversationId: string,
    deliveredSequence: number,
  ): Promise<void> {
    await transaction.runStatement(
      'UPDATE conversations SET missing_history_sequence = 0 WHERE id = ? AND missing_history_sequence <= ?',
      [conversationId, deliveredSequence],
    );
    await advanceProgress(transaction, [{ conversationId, deliveredSequence, readSequence: 0 }]);
    await this.visibleConversation.markRead(transaction);
  }

  private async loadFirstPages(): Promise<number> {
    await this.loadUnknownConversations();
    const conversations = await this.context.database.selectRows<{ id: string }>(
      'SELECT id FROM conversations WHERE missing_history_sequence > 0 ORDER BY last_message_at DESC',
    );
    for (const { id } of conversations) {
      await this.loadPage(id).catch((error: unknown) => {
        // The user has left meanwhile, and the event that says so is on the way.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      });
    }
    return 0;
  }

  /** A snapshot leaves out the channel of a long-ended incident, which can still get a message. */
  private async loadUnknownConversations(): Promise<void> {
    const { api, database, session } = this.context;
    if ((await selectUnknownConversationIds(database)).length === 0) {
      return;
    }
    const { items } = await api.get('/conversations');
    await database.runTransaction(async (transaction) => {
      const unknownIds = await selectUnknownConversationIds(transaction);
      const conversations = items.filter(({ id }) => unknownIds.includes(id));
      await storeConversations(transaction, session.getUser().id, conversations);
    });
  }
}
