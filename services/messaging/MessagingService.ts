import type { Unsubscribe } from '@/platform/subscription';

import type { AckSource } from '../api/schema';
import type { ServiceContext } from '../context';
import type { SqlReader } from '../database/SqlReader';
import type { Transaction } from '../database/Transaction';
import type { DirectoryService } from '../directory/DirectoryService';
import type { Listener } from '../support/Listeners';

import { ConversationReader } from './ConversationReader';
import { selectDraft, storeConversations, storeDraft } from './conversationStore';
import { HistoryLoader } from './HistoryLoader';
import { MessageReader, type PageOptions } from './MessageReader';
import { validateMessageBody } from './messageRules';
import { MessagingEventHandler } from './MessagingEventHandler';
import { ACK_KIND, MESSAGE_KIND, Outbox } from './Outbox';
import { ReceiptReporter } from './ReceiptReporter';
import { ReceivedMessageNotifier } from './ReceivedMessageNotifier';
import type {
  AckDetails,
  ConversationView,
  Draft,
  MessagePage,
  MessageView,
  NewMessage,
  ReceivedMessages,
} from './types';
import { VisibleConversation } from './VisibleConversation';

/**
 * Conversations, messages and acknowledgements. Only `loadHistory` and `openDirectConversation` wait
 * for the server. `topics.ts` names the database topics on which the reads change.
 */
export class MessagingService {
  private readonly outbox: Outbox;
  private readonly messageReader: MessageReader;
  private readonly conversationReader: ConversationReader;
  private readonly history: HistoryLoader;
  private readonly notifier: ReceivedMessageNotifier;
  private readonly visibleConversation: VisibleConversation;

  constructor(
    private readonly context: ServiceContext,
    directory: DirectoryService,
  ) {
    this.outbox = new Outbox(context);
    this.messageReader = new MessageReader(context, directory, this.outbox);
    this.conversationReader = new ConversationReader(context, directory, this.messageReader);
    this.notifier = new ReceivedMessageNotifier(context);
    this.visibleConversation = new VisibleConversation(context);
    this.history = new HistoryLoader(context, this.outbox, this.visibleConversation);
    new MessagingEventHandler(
      context,
      this.outbox,
      this.history,
      this.notifier,
      this.visibleConversation,
    ).register();
    new ReceiptReporter(context).register();
  }

  listConversations(): Promise<ConversationView[]> {
    return this.read((reader) => this.conversationReader.listConversations(reader));
  }

  getConversation(conversationId: string): Promise<ConversationView | null> {
    return this.read((reader) => this.conversationReader.getConversation(reader, conversationId));
  }

  /** Returns the conversation's id. It needs the server only when the thread is new. */
  async openDirectConversation(userId: string): Promise<string> {
    const { api, database, session } = this.context;
    const storedId = await this.conversationReader.findDirectConversationId(database, userId);
    if (storedId !== null) {
      return storedId;
    }
    const conversation = await api.post('/conversations/direct', { body: { userId } });
    await database.runTransaction((transaction) =>
      storeConversations(transaction, session.getUser().id, [conversation]),
    );
    this.history.requestFirstPages();
    return conversation.id;
  }

  /** Call it while the conversation's screen has focus. In the foreground it is then kept read. */
  showConversation(conversationId: string): Unsubscribe {
    return this.visibleConversation.show(conversationId);
  }

  isConversationOnScreen(conversationId: string): boolean {
    return this.visibleConversation.getId() === conversationId;
  }

  getMessagePage(conversationId: string, options: PageOptions = {}): Promise<MessagePage> {
    return this.read((reader) => this.messageReader.getPage(reader, conversationId, options));
  }

  /** Fills the gap below a page, given its `nextBeforeSequence`. Rejects with `ApiError`. */
  loadHistory(conversationId: string, beforeSequence?: number): Promise<void> {
    return this.history.loadPage(conversationId, beforeSequence);
  }

  getMessage(messageId: string): Promise<MessageView | null> {
    return this.read((reader) => this.messageReader.getMessage(reader, messageId));
  }

  getAckDetails(messageId: string): Promise<AckDetails | null> {
    return this.read((reader) => this.messageReader.getAckDetails(reader, messageId));
  }

  /** Oldest first, across all conversations. */
  listMessagesAwaitingAck(): Promise<MessageView[]> {
    return this.messageReader.listMessagesAwaitingAck(this.context.database);
  }

  getLatestReceivedMessage(): Promise<MessageView | null> {
    return this.messageReader.getLatestReceivedMessage(this.context.database);
  }

  /** Reports each new message once, after its commit. A whole catch-up is one report. */
  onMessagesReceived(listener: Listener<ReceivedMessages>): Unsubscribe {
    return this.notifier.listeners.add(listener);
  }

  /** Queues the message and returns its id. A quick reply passes `keepDraft`. */
  sendMessage(message: NewMessage, { keepDraft = false } = {}): Promise<string> {
    return this.context.database.runTransaction(async (transaction) => {
      if (!keepDraft) {
        await storeDraft(transaction, message.conversationId, null);
      }
      return this.enqueueMessage(transaction, message);
    });
  }

  /** Throws a `RangeError` when the body is too long, or is blank without media. */
  async enqueueMessage(
    transaction: Transaction,
    message: NewMessage & { id?: string; mediaId?: string; createdAt?: string },
  ): Promise<string> {
    const { clock, platform } = this.context;
    const { conversationId, ackRequired, mediaId = null } = message;
    const { id = platform.random.createUuid(), createdAt = clock.getTimestamp() } = message;
    const body = message.body.trim();
    validateMessageBody(body, mediaId !== null);
    const request = { id, conversationId, body, ackRequired, mediaId, createdAt };
    await this.outbox.messages.enqueue(transaction, id, request);
    return id;
  }

  retryMessage(messageId: string): Promise<void> {
    return this.context.queues.retryItem(MESSAGE_KIND, messageId);
  }

  /** Deletes a message that is still queued. One that the server has stored stays. */
  deleteMessage(messageId: string): Promise<void> {
    return this.context.queues.deleteItem(MESSAGE_KIND, messageId);
  }

  /**
   * Queues the user's first acknowledgement of the message, and retries one that has failed. Does
   * nothing otherwise. `deviceTimeMs` is the time of the tap on the phone's clock.
   */
  async acknowledgeMessage(
    messageId: string,
    source: AckSource,
    deviceTimeMs?: number,
  ): Promise<void> {
    const { clock, database, queues, session } = this.context;
    const nowMs = clock.getTimeMs();
    const tapTimeMs = deviceTimeMs === undefined ? nowMs : clock.toServerTimeMs(deviceTimeMs);
    const ackedAt = new Date(Math.min(tapTimeMs, nowMs)).toISOString();
    const previousAck = await database.runTransaction(async (transaction) => {
      const message = await this.messageReader.getMessage(transaction, messageId);
      if (message?.recipientIds.includes(session.getUser().id) && !message.ownAck) {
        const { conversationId } = message;
        await this.outbox.acks.enqueue(transaction, messageId, {
          messageId,
          conversationId,
          source,
          ackedAt,
        });
      }
      return message?.ownAck;
    });
    if (previousAck?.deliveryState === 'failed') {
      await queues.retryItem(ACK_KIND, messageId);
    }
  }

  getDraft(conversationId: string): Promise<Draft | null> {
    return selectDraft(this.context.database, conversationId);
  }

  /** A blank body deletes the draft. */
  saveDraft(conversationId: string, draft: Draft): Promise<void> {
    return this.context.database.runTransaction((transaction) =>
      storeDraft(transaction, conversationId, draft),
    );
  }

  /** A transaction keeps the statements of one read consistent with each other. */
  private read<Result>(query: (reader: SqlReader) => Promise<Result>): Promise<Result> {
    return this.context.database.runTransaction(query);
  }
}
