import type { DeviceClock } from '@/platform/clock';
import type {
  Acknowledgement,
  AckRequest,
  Conversation,
  ConversationState,
  Message,
  Receipt,
  ReceiptReport,
  User,
} from '@/services/api/schema';
import { randomUUID } from 'node:crypto';

import type { EventLog } from './EventLog';

/** Conversations and messages. Each change appends its event. */
export class MessagingState {
  readonly conversations = new Map<string, ConversationState>();
  /** In the order of their arrival. */
  readonly messages = new Map<string, Message>();

  constructor(
    private readonly clock: DeviceClock,
    private readonly events: EventLog,
  ) {}

  addConversation(members: readonly User[], fields: Partial<ConversationState> = {}): string {
    const conversation: ConversationState = {
      id: randomUUID(),
      kind: 'team',
      teamId: null,
      incidentId: null,
      title: 'Engine 7',
      memberIds: [],
      lastSequence: 0,
      lastMessageAt: null,
      receipts: [],
      ...fields,
    };
    this.conversations.set(conversation.id, conversation);
    this.setMembers(conversation.id, members);
    return conversation.id;
  }

  setMembers(conversationId: string, members: readonly User[]): void {
    const conversation = this.getConversation(conversationId);
    const { lastSequence, receipts } = conversation;
    const memberIds = members.map(({ id }) => id);
    const formerIds = conversation.memberIds.filter((id) => !memberIds.includes(id));
    conversation.memberIds = memberIds;
    conversation.receipts = memberIds.map(
      (userId) =>
        receipts.find((receipt) => receipt.userId === userId) ?? {
          conversationId,
          userId,
          deliveredSequence: lastSequence,
          readSequence: lastSequence,
        },
    );
    this.events.appendEvent({ type: 'conversation.left', data: { conversationId } }, formerIds);
    this.events.appendEvent({ type: 'conversation.updated', data: conversation }, memberIds);
  }

  addMessage(
    sender: User,
    conversationId: string,
    body: string,
    fields: Partial<Message> = {},
  ): Message {
    const conversation = this.getConversation(conversationId);
    const timestamp = new Date(this.clock.getTimeMs()).toISOString();
    conversation.lastSequence += 1;
    conversation.lastMessageAt = timestamp;
    const message: Message = {
      id: randomUUID(),
      conversationId,
      sequence: conversation.lastSequence,
      senderId: sender.id,
      senderKind: 'user',
      senderName: sender.displayName,
      body,
      ackRequired: false,
      mediaId: null,
      createdAt: timestamp,
      receivedAt: timestamp,
      deliveryState: 'sent',
      acks: [],
      ...(fields.ackRequired && {
        recipientIds: conversation.memberIds.filter((id) => id !== sender.id),
      }),
      ...fields,
    };
    this.messages.set(message.id, message);
    this.events.appendEvent({ type: 'message.created', data: message }, conversation.memberIds);
    return message;
  }

  updateMessage(message: Message, changes: Partial<Message>): void {
    Object.assign(message, changes);
    const { memberIds } = this.getConversation(message.conversationId);
    this.events.appendEvent({ type: 'message.updated', data: message }, memberIds);
  }

  addAck(user: User, message: Message, request: Omit<AckRequest, 'messageId'>): Acknowledgement {
    const storedAck = message.acks.find((ack) => ack.userId === user.id);
    if (storedAck) return storedAck;
    const ack = { ...request, messageId: message.id, userId: user.id };
    message.acks.push(ack);
    const { memberIds } = this.getConversation(message.conversationId);
    this.events.appendEvent({ type: 'ack.created', data: ack }, memberIds);
    return ack;
  }

  reportReceipt(user: User, report: ReceiptReport): void {
    const receipt = this.findReceipt(user, report.conversationId);
    if (!receipt) return;
    for (const message of this.listMessages(report.conversationId)) {
      const { sequence, senderId } = message;
      const isCovered =
        sequence > receipt.deliveredSequence && sequence <= report.deliveredSequence;
      if (isCovered && senderId !== user.id) message.deliveryState = 'delivered';
    }
    receipt.deliveredSequence = Math.max(receipt.deliveredSequence, report.deliveredSequence);
    receipt.readSequence = Math.max(receipt.readSequence, report.readSequence);
    const { memberIds } = this.getConversation(report.conversationId);
    this.events.appendEvent({ type: 'receipt.updated', data: receipt }, memberIds);
  }

  /** Undefined when `user` is not a member. */
  findReceipt(user: User, conversationId: string): Receipt | undefined {
    return this.conversations
      .get(conversationId)
      ?.receipts.find(({ userId }) => userId === user.id);
  }

  /** Oldest first. */
  listMessages(conversationId: string): Message[] {
    return [...this.messages.values()].filter(
      (message) => message.conversationId === conversationId,
    );
  }

  listPendingAckMessages(user: User): Message[] {
    return [...this.messages.values()].filter(
      ({ conversationId, recipientIds, acks, ackClosedAt }) =>
        recipientIds?.includes(user.id) &&
        !ackClosedAt &&
        !acks.some((ack) => ack.userId === user.id) &&
        this.findReceipt(user, conversationId),
    );
  }

  listConversations(user: User): Conversation[] {
    const pendingAckMessages = this.listPendingAckMessages(user);
    return [...this.conversations.values()].flatMap((conversation) => {
      const receipt = this.findReceipt(user, conversation.id);
      if (!receipt) return [];
      const messages = this.listMessages(conversation.id);
      return {
        ...conversation,
        unreadCount: messages.filter(
          ({ senderId, sequence }) => senderId !== user.id && sequence > receipt.readSequence,
        ).length,
        pendingAckCount: messages.filter((message) => pendingAckMessages.includes(message)).length,
        lastMessage: messages.at(-1) ?? null,
      };
    });
  }

  getConversation(conversationId: string): ConversationState {
    const conversation = this.conversations.get(conversationId);
    if (!conversation) throw new Error(`Conversation ${conversationId} does not exist`);
    return conversation;
  }
}
