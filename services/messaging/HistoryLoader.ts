import { hasErrorCode } from '../api/ApiError';
import type { ServiceContext } from '../context';
import { RetryingTask } from '../support/RetryingTask';
import { isMemberOf } from './conversationStore';
import { MESSAGE_PAGE_SIZE } from './MessageReader';
import { storeMessages } from './messageStore';
import type { Outbox } from './Outbox';
import { CONVERSATIONS_TOPIC } from './topics';

/** Fetches messages from before this phone began to follow a conversation. */
export class HistoryLoader {
  private readonly task: RetryingTask;

  constructor(
    private readonly context: ServiceContext,
    private readonly outbox: Outbox,
  ) {
    this.task = new RetryingTask(context, 'messaging.loadHistory', () => this.loadFirstPages());
  }

  /** Fetches, in the background, the newest page of each conversation that is new to the phone. */
  requestFirstPages(): void {
    this.task.requestRun();
  }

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
      }
    });
  }

  private async loadFirstPages(): Promise<number> {
    const { database } = this.context;
    const conversations = await database.selectRows<{ id: string }>(
      'SELECT id FROM conversations WHERE needs_history ORDER BY last_message_at DESC',
    );
    for (const { id } of conversations) {
      await this.loadPage(id).catch((error: unknown) => {
        // The user has left meanwhile, and the event that says so is on the way.
        if (!hasErrorCode(error, 'not_found') && !hasErrorCode(error, 'forbidden')) {
          throw error;
        }
      });
      await database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          `UPDATE conversations
           SET needs_history = 0, delivered_sequence = max(delivered_sequence, snapshot_sequence)
           WHERE id = ?`,
          [id],
        );
        transaction.markChanged(CONVERSATIONS_TOPIC);
      });
    }
    return 0;
  }
}
