import type { Acknowledgement, AckRequest, Message, MessageRequest } from '../api/schema';
import type { ServiceContext } from '../context';
import type { Transaction } from '../database/Transaction';
import type { QueueWriter } from '../queue/QueueWriter';

import { deleteFormerConversations, isMemberOf } from './conversationStore';
import { storeAcks, storeMessages } from './messageStore';
import { getTopicsOfMessage } from './topics';

export const MESSAGE_KIND = 'message';
export const ACK_KIND = 'ack';

export interface QueuedAck extends AckRequest {
  conversationId: string;
}

/** Messages and acknowledgements that the server has not confirmed. Both are keyed by message id. */
export class Outbox {
  readonly messages: QueueWriter<MessageRequest>;
  readonly acks: QueueWriter<QueuedAck>;

  constructor(private readonly context: ServiceContext) {
    const { api, queues, session } = context;
    this.messages = queues.registerKind<MessageRequest, Message>({
      queue: 'messages',
      kind: MESSAGE_KIND,
      getTopics: ({ id, conversationId }) => getTopicsOfMessage(id, conversationId),
      send: (body, signal) => api.post('/messages', { body, signal }),
      onSent: (transaction, message) => this.storeSentMessage(transaction, message),
      onDeleted: (transaction) => this.deleteFormerConversations(transaction),
    });
    this.acks = queues.registerKind<QueuedAck, Acknowledgement>({
      queue: 'updates',
      kind: ACK_KIND,
      getTopics: ({ messageId, conversationId }) => getTopicsOfMessage(messageId, conversationId),
      send: ({ messageId, source, ackedAt }, signal) =>
        api.post('/acks', { body: { messageId, source, ackedAt }, signal }),
      onSent: (transaction, ack) => storeAcks(transaction, session.getUser().id, [ack]),
    });
  }

  /** Removes the queued items that the server turns out to have, such as after a lost response. */
  async removeConfirmedItems(
    transaction: Transaction,
    messages: readonly Message[],
    acks: readonly Acknowledgement[] = [],
  ): Promise<void> {
    const userId = this.context.session.getUser().id;
    const ownMessages = messages.filter((message) => message.senderId === userId);
    const ownAcks = [...acks, ...messages.flatMap((message) => message.acks)].filter(
      (ack) => ack.userId === userId,
    );
    await this.messages.removeItems(
      transaction,
      ownMessages.map(({ id }) => id),
    );
    await this.acks.removeItems(
      transaction,
      ownAcks.map(({ messageId }) => messageId),
    );
  }

  /** Keeps a conversation that the user has left for as long as it shows a queued message. */
  async deleteFormerConversations(transaction: Transaction): Promise<void> {
    const items = await this.messages.listItems(transaction);
    await deleteFormerConversations(
      transaction,
      items.map(({ payload }) => payload.conversationId),
    );
  }

  private async storeSentMessage(transaction: Transaction, message: Message): Promise<void> {
    if (await isMemberOf(transaction, message.conversationId)) {
      await storeMessages(transaction, this.context.session.getUser().id, [message], 'response');
    } else {
      await this.deleteFormerConversations(transaction);
    }
  }
}
