import type { Acknowledgement, ConversationState, Message, Receipt, Snapshot } from '../api/schema';
import type { ServiceContext } from '../context';
import type { Transaction } from '../database/Transaction';
import type { EventOfType } from '../sync/EventApplier';

import {
  clearServerState,
  hasUnknownConversation,
  leaveConversation,
  storeConversations,
  storeSnapshotCounts,
} from './conversationStore';
import type { HistoryLoader } from './HistoryLoader';
import { storeAcks, storeMessages } from './messageStore';
import type { Outbox } from './Outbox';
import { advanceProgress, storeReceipts } from './receiptStore';
import type { ReceivedMessageNotifier } from './ReceivedMessageNotifier';
import { CONVERSATIONS_TOPIC } from './topics';
import type { VisibleConversation } from './VisibleConversation';

const EVENT_TYPES = [
  'message.created',
  'message.updated',
  'ack.created',
  'receipt.updated',
  'conversation.updated',
  'conversation.left',
] as const;

type MessagingEvent = EventOfType<(typeof EVENT_TYPES)[number]>;

/** Applies snapshots and events to the conversations and their messages. */
export class MessagingEventHandler {
  constructor(
    private readonly context: ServiceContext,
    private readonly outbox: Outbox,
    private readonly history: HistoryLoader,
    private readonly notifier: ReceivedMessageNotifier,
    private readonly visibleConversation: VisibleConversation,
  ) {}

  register(): void {
    const { sync } = this.context;
    sync.onSnapshot((transaction, snapshot) => this.applySnapshot(transaction, snapshot));
    sync.onEvents(EVENT_TYPES, (transaction, events) => this.applyEvents(transaction, events));
    // A direct conversation is titled with the other user's name.
    sync.onEvents(['user.updated'], async (transaction) =>
      transaction.markChanged(CONVERSATIONS_TOPIC),
    );
  }

  private async applySnapshot(transaction: Transaction, snapshot: Snapshot): Promise<void> {
    const { user, conversations, pendingAckMessages } = snapshot;
    const lastMessages = conversations.flatMap(({ lastMessage }) => lastMessage ?? []);
    const messages = [...pendingAckMessages, ...lastMessages];
    this.notifier.addMessages(
      transaction,
      await selectNewMessages(transaction, snapshot, messages),
    );

    await clearServerState(transaction);
    await storeConversations(transaction, user.id, conversations);
    await storeSnapshotCounts(transaction, conversations);
    await storeMessages(transaction, user.id, messages, 'event');
    await this.outbox.removeConfirmedItems(transaction, messages);
    await this.outbox.deleteFormerConversations(transaction);
    await this.visibleConversation.markRead(transaction);
    transaction.afterCommit(() => this.history.requestFirstPages());
  }

  /** Only leaving depends on the order of events. What lies between two of those is merged. */
  private async applyEvents(transaction: Transaction, events: MessagingEvent[]): Promise<void> {
    let startIndex = 0;
    for (const [index, event] of events.entries()) {
      if (event.type === 'conversation.left') {
        await this.mergeEvents(transaction, events.slice(startIndex, index));
        await leaveConversation(transaction, event.data.conversationId);
        await this.outbox.deleteFormerConversations(transaction);
        startIndex = index + 1;
      }
    }
    await this.mergeEvents(transaction, events.slice(startIndex));
  }

  private async mergeEvents(transaction: Transaction, events: MessagingEvent[]): Promise<void> {
    const userId = this.context.session.getUser().id;
    const { conversations, messages, createdMessages, acks, receipts } = groupEvents(events);
    await storeMessages(transaction, userId, messages, 'event');
    await storeAcks(transaction, userId, acks);
    await storeConversations(transaction, userId, conversations);
    await storeReceipts(transaction, userId, receipts);
    await this.outbox.removeConfirmedItems(transaction, messages, acks);

    const deliveries = createdMessages
      .filter((message) => message.senderId !== userId)
      .map(({ conversationId, sequence }) => ({
        conversationId,
        deliveredSequence: sequence,
        readSequence: 0,
      }));
    await advanceProgress(transaction, deliveries);
    await this.visibleConversation.markRead(transaction);
    this.notifier.addMessages(transaction, createdMessages);
    if (conversations.length > 0 || (await hasUnknownConversation(transaction, createdMessages))) {
      transaction.afterCommit(() => this.history.requestFirstPages());
    }
  }
}

interface EventGroups {
  conversations: ConversationState[];
  messages: Message[];
  createdMessages: Message[];
  acks: Acknowledgement[];
  receipts: Receipt[];
}

function groupEvents(events: MessagingEvent[]): EventGroups {
  const groups: EventGroups = {
    conversations: [],
    messages: [],
    createdMessages: [],
    acks: [],
    receipts: [],
  };
  for (const event of events) {
    switch (event.type) {
      case 'message.created':
        groups.createdMessages.push(event.data);
        groups.messages.push(event.data);
        break;
      case 'message.updated':
        groups.messages.push(event.data);
        break;
      case 'ack.created':
        groups.acks.push(event.data);
        break;
      case 'receipt.updated':
        groups.receipts.push(event.data);
        break;
      case 'conversation.updated':
        groups.conversations.push(event.data);
        break;
    }
  }
  return groups;
}

/** At sign-in only the messages that await acknowledgement count as new. Oldest first. */
async function selectNewMessages(
  transaction: Transaction,
  snapshot: Snapshot,
  messages: Message[],
): Promise<Message[]> {
  const isSignIn = (await transaction.selectRow('SELECT 1 FROM conversations LIMIT 1')) === null;
  const newMessages = new Map(
    (isSignIn ? snapshot.pendingAckMessages : messages).map((message) => [message.id, message]),
  );
  const storedMessages = await transaction.selectRows<{ id: string }>(
    'SELECT id FROM messages WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...newMessages.keys()])],
  );
  storedMessages.forEach(({ id }) => newMessages.delete(id));
  return [...newMessages.values()].sort(
    (first, second) => Date.parse(first.receivedAt) - Date.parse(second.receivedAt),
  );
}
