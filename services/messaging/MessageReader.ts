import type { SqlValue } from '@/platform/database';

import type { Acknowledgement, Receipt } from '../api/schema';
import type { ServiceContext } from '../context';
import type { SqlReader } from '../database/SqlReader';
import type { DirectoryService } from '../directory/DirectoryService';

import {
  createQueuedMessageView,
  createStoredMessageView,
  IS_AWAITING_ACK,
  type MessageRow,
  SELECT_MESSAGE_ROWS,
  type StoredMessageView,
} from './messageViews';
import type { Outbox } from './Outbox';
import { selectReceipts } from './receiptStore';
import type { AckDetails, MessagePage, MessageView, RecipientAckDetail } from './types';

export const MESSAGE_PAGE_SIZE = 50;

const RECIPIENT_STATE_ORDER = ['notDelivered', 'delivered', 'read', 'acknowledged'];

export interface PageOptions {
  beforeSequence?: number;
  limit?: number;
}

/** Reads messages. Pass a transaction as `reader`, so that a message is either queued or stored. */
export class MessageReader {
  constructor(
    private readonly context: ServiceContext,
    private readonly directory: DirectoryService,
    private readonly outbox: Outbox,
  ) {}

  async getPage(
    reader: SqlReader,
    conversationId: string,
    { beforeSequence, limit = MESSAGE_PAGE_SIZE }: PageOptions,
  ): Promise<MessagePage> {
    const conversation = await reader.selectRow<{ syncedSequence: number }>(
      'SELECT max(delivered_sequence, snapshot_sequence) AS syncedSequence FROM conversations WHERE id = ?',
      [conversationId],
    );
    const candidates = await this.selectMessages(
      reader,
      'm.conversation_id = ? AND m.sequence < ? ORDER BY m.sequence DESC LIMIT ?',
      [conversationId, beforeSequence ?? Number.MAX_SAFE_INTEGER, limit + 1],
    );
    const page = takeUntilGap(candidates, conversation?.syncedSequence ?? 0, {
      beforeSequence,
      limit,
    });
    if (beforeSequence === undefined) {
      const queuedMessages = await this.listQueuedMessages(reader);
      const ownMessages = queuedMessages.filter(
        (message) => message.conversationId === conversationId,
      );
      page.messages = [...ownMessages.reverse(), ...page.messages];
    }
    return page;
  }

  async getMessage(reader: SqlReader, messageId: string): Promise<MessageView | null> {
    const [message] = await this.selectMessages(reader, 'm.id = ?', [messageId]);
    return (
      message ?? (await this.listQueuedMessages(reader)).find(({ id }) => id === messageId) ?? null
    );
  }

  /** Oldest first. */
  listMessagesAwaitingAck(reader: SqlReader): Promise<MessageView[]> {
    return this.selectMessages(
      reader,
      `${IS_AWAITING_ACK} AND m.conversation_id IN (SELECT id FROM conversations)
       ORDER BY m.received_at_ms, m.sequence`,
    );
  }

  async getLatestReceivedMessage(reader: SqlReader): Promise<MessageView | null> {
    const [message] = await this.selectMessages(
      reader,
      'm.sender_id != ? ORDER BY m.received_at_ms DESC, m.sequence DESC LIMIT 1',
      [this.context.session.getUser().id],
    );
    return message ?? null;
  }

  async getAckDetails(reader: SqlReader, messageId: string): Promise<AckDetails | null> {
    const message = await this.getMessage(reader, messageId);
    if (!message) {
      return null;
    }
    const users = await this.directory.getUsersById(message.recipientIds, reader);
    const receipts = indexByUser(await selectReceipts(reader, message.conversationId));
    const acks = indexByUser(message.acks);
    const recipients = message.recipientIds.map((userId) => ({
      userId,
      user: users.get(userId) ?? null,
      ack: acks.get(userId) ?? null,
      state: getRecipientState(
        message.sequence ?? Infinity,
        acks.get(userId),
        receipts.get(userId),
      ),
    }));
    const { compare } = new Intl.Collator();
    recipients.sort(
      (first, second) =>
        RECIPIENT_STATE_ORDER.indexOf(first.state) - RECIPIENT_STATE_ORDER.indexOf(second.state) ||
        compare(first.user?.displayName ?? '', second.user?.displayName ?? ''),
    );
    return { message, recipients };
  }

  /** Oldest first. */
  async listQueuedMessages(reader: SqlReader): Promise<MessageView[]> {
    const items = await this.outbox.messages.listItems(reader);
    return items.map((item) => createQueuedMessageView(item, this.context.session.getUser()));
  }

  /** `clause` is the SQL that follows WHERE, with `m` for the `messages` table. */
  async selectMessages(
    reader: SqlReader,
    clause: string,
    parameters: SqlValue[] = [],
  ): Promise<StoredMessageView[]> {
    const rows = await reader.selectRows<MessageRow>(
      `${SELECT_MESSAGE_ROWS} WHERE ${clause}`,
      parameters,
    );
    const userId = this.context.session.getUser().id;
    return rows.map((row) => createStoredMessageView(row, userId));
  }
}

/**
 * Takes up to `limit` consecutive messages from `candidates`, which are newest first. A sequence
 * that is absent above `syncedSequence` is not a gap: its event is still on the way.
 */
function takeUntilGap(
  candidates: StoredMessageView[],
  syncedSequence: number,
  { beforeSequence, limit }: { beforeSequence: number | undefined; limit: number },
): MessagePage {
  const messages: MessageView[] = [];
  let nextBeforeSequence = beforeSequence ?? syncedSequence + 1;
  let requiredSequence = Math.min(nextBeforeSequence - 1, syncedSequence);
  for (const message of candidates) {
    const hasGap = message.sequence < requiredSequence;
    if (hasGap || messages.length === limit) {
      return { messages, nextBeforeSequence, hasGap };
    }
    messages.push(message);
    nextBeforeSequence = message.sequence;
    requiredSequence = Math.min(message.sequence - 1, syncedSequence);
  }
  const hasGap = requiredSequence > 0;
  return { messages, nextBeforeSequence: hasGap ? nextBeforeSequence : null, hasGap };
}

function indexByUser<Item extends { userId: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.userId, item]));
}

function getRecipientState(
  sequence: number,
  ack: Acknowledgement | undefined,
  receipt: Receipt | undefined,
): RecipientAckDetail['state'] {
  if (ack) {
    return 'acknowledged';
  }
  if (!receipt || receipt.deliveredSequence < sequence) {
    return 'notDelivered';
  }
  return receipt.readSequence < sequence ? 'delivered' : 'read';
}
