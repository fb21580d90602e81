import type { ServiceContext } from '../context';
import type { Transaction } from '../database/Transaction';
import type { MessagingService } from '../messaging/MessagingService';
import type { MessageView } from '../messaging/types';
import { MINUTE_MS } from '../time/durations';

export const REMINDER_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_REPEAT_COUNT = 5;

export interface ReminderUpdate {
  /** Messages to alert for again, now. */
  dueMessages: MessageView[];
  /** Messages that no longer await acknowledgement. */
  resolvedMessageIds: string[];
  /** Null when no repeat is left. */
  nextDueAtMs: number | null;
}

/** The repeat count and deadline of each message that awaits the user's acknowledgement. */
export class AckReminders {
  constructor(
    private readonly context: ServiceContext,
    private readonly messaging: MessagingService,
  ) {}

  /** Brings the reminders in line with the messages, and counts a repeat for each that is due. */
  async updateReminders(): Promise<ReminderUpdate> {
    const messages = await this.messaging.listMessagesAwaitingAck();
    const nowMs = this.context.clock.getTimeMs();
    return this.context.database.runTransaction(async (transaction) => {
      const resolvedMessageIds = await this.replaceRows(transaction, messages, nowMs);
      const dueRows = await transaction.selectRows<{ message_id: string }>(
        `UPDATE ack_reminders SET repeat_count = repeat_count + 1, due_at_ms = ?
         WHERE due_at_ms <= ? AND repeat_count < ? RETURNING message_id`,
        [nowMs + REMINDER_INTERVAL_MS, nowMs, MAX_REPEAT_COUNT],
      );
      const nextRow = await transaction.selectRow<{ due_at_ms: number | null }>(
        'SELECT min(due_at_ms) AS due_at_ms FROM ack_reminders WHERE repeat_count < ?',
        [MAX_REPEAT_COUNT],
      );
      const dueIds = new Set(dueRows.map((row) => row.message_id));
      return {
        dueMessages: messages.filter(({ id }) => dueIds.has(id)),
        resolvedMessageIds,
        nextDueAtMs: nextRow?.due_at_ms ?? null,
      };
    });
  }

  /** Adds a row for each new message, and returns the ids of the rows that it deletes. */
  private async replaceRows(
    transaction: Transaction,
    messages: MessageView[],
    nowMs: number,
  ): Promise<string[]> {
    const rows = messages.map(({ id }) => ({
      message_id: id,
      repeat_count: 0,
      due_at_ms: nowMs + REMINDER_INTERVAL_MS,
    }));
    await transaction.insertRows('ack_reminders', rows, 'ON CONFLICT DO NOTHING');
    const deletedRows = await transaction.selectRows<{ message_id: string }>(
      `DELETE FROM ack_reminders WHERE message_id NOT IN (SELECT value FROM json_each(?))
       RETURNING message_id`,
      [JSON.stringify(messages.map(({ id }) => id))],
    );
    return deletedRows.map((row) => row.message_id);
  }
}
