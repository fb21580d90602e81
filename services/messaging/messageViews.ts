import type { Acknowledgement, MessageRequest, User } from '../api/schema';
import type { QueueItem } from '../queue/types';

import { isMessageDelayed } from './messageRules';
import type { StoredMessage } from './messageStore';
import { ACK_KIND, type QueuedAck } from './Outbox';
import type { MessageView, OwnAck } from './types';

/** True for a row `m` of `messages` that the user has not acknowledged, not even in the queue. */
export const IS_AWAITING_ACK = `m.expects_ack
  AND NOT EXISTS (SELECT 1 FROM queue_items q WHERE q.kind = '${ACK_KIND}' AND q.id = m.id)`;

/** Selects a `MessageRow` for each row `m` of `messages`, in one statement. */
export const SELECT_MESSAGE_ROWS = `
  SELECT m.json, m.is_delivered AS isDelivered, m.expects_ack AS expectsAck,
         ack_item.payload AS queuedAckJson, ack_item.failure_code AS ackFailureCode,
         (SELECT json_group_array(json_object(
            'messageId', message_id, 'userId', user_id, 'source', source, 'ackedAt', acked_at))
          FROM acks WHERE message_id = m.id) AS acksJson
  FROM messages m
  LEFT JOIN queue_items ack_item ON ack_item.kind = '${ACK_KIND}' AND ack_item.id = m.id`;

export interface MessageRow {
  json: string;
  isDelivered: number;
  expectsAck: number;
  queuedAckJson: string | null;
  ackFailureCode: string | null;
  acksJson: string;
}

export type StoredMessageView = MessageView & { sequence: number };

export function createStoredMessageView(row: MessageRow, userId: string): StoredMessageView {
  const message = JSON.parse(row.json) as StoredMessage;
  const acks = JSON.parse(row.acksJson) as Acknowledgement[];
  const ownAck = getOwnAck(row, acks, userId);
  if (ownAck?.deliveryState === 'pending') {
    acks.push(ownAck);
  }
  return {
    ...message,
    isOwn: message.senderId === userId,
    media: message.media ?? null,
    isDelayed: isMessageDelayed(message.createdAt, message.receivedAt),
    deliveryState: row.isDelivered ? 'delivered' : 'sent',
    failureCode: null,
    isSilent: message.isSilent ?? false,
    recipientIds: message.recipientIds ?? [],
    acks: acks.sort((first, second) => Date.parse(first.ackedAt) - Date.parse(second.ackedAt)),
    ownAck,
    isAwaitingAck: row.expectsAck === 1 && ownAck === null,
    ackClosedAt: message.ackClosedAt ?? null,
  };
}

export function createQueuedMessageView(
  { payload, failureCode }: QueueItem<MessageRequest>,
  user: User,
): MessageView {
  return {
    ...payload,
    sequence: null,
    senderId: user.id,
    senderKind: 'user',
    senderName: user.displayName,
    isOwn: true,
    mediaId: payload.mediaId ?? null,
    media: null,
    receivedAt: null,
    isDelayed: false,
    deliveryState: failureCode === null ? 'pending' : 'failed',
    failureCode,
    isSilent: false,
    recipientIds: [],
    acks: [],
    ownAck: null,
    isAwaitingAck: false,
    ackClosedAt: null,
  };
}

function getOwnAck(row: MessageRow, acks: Acknowledgement[], userId: string): OwnAck | null {
  const storedAck = acks.find((ack) => ack.userId === userId);
  if (storedAck) {
    return { ...storedAck, deliveryState: 'sent' };
  }
  if (row.queuedAckJson === null) {
    return null;
  }
  const { messageId, source, ackedAt } = JSON.parse(row.queuedAckJson) as QueuedAck;
  const deliveryState = row.ackFailureCode === null ? 'pending' : 'failed';
  return { messageId, userId, source, ackedAt, deliveryState };
}
