import type { Acknowledgement, Message } from '../api/schema';
import type { Transaction } from '../database/Transaction';

import { getTopicsOfMessage } from './topics';

/** What the `json` column of `messages` holds. The omitted fields change and are stored apart. */
export type StoredMessage = Omit<Message, 'acks' | 'deliveryState'>;

const MERGE_DELIVERY = 'is_delivered = max(is_delivered, excluded.is_delivered)';

const CONFLICT_CLAUSES = {
  /** Events arrive in order, so the later copy is the newer one. */
  event: `ON CONFLICT (id) DO UPDATE SET ${MERGE_DELIVERY},
            expects_ack = excluded.expects_ack, json = excluded.json`,
  /** A response can be older than an event that overtook it. */
  response: `ON CONFLICT (id) DO UPDATE SET ${MERGE_DELIVERY}`,
};

export async function storeMessages(
  transaction: Transaction,
  userId: string,
  messages: readonly Message[],
  origin: keyof typeof CONFLICT_CLAUSES,
): Promise<void> {
  const rows = messages.map(({ acks: _acks, deliveryState, ...message }) => ({
    id: message.id,
    conversation_id: message.conversationId,
    sequence: message.sequence,
    sender_id: message.senderId,
    received_at_ms: Date.parse(message.receivedAt),
    is_delivered: Number(deliveryState === 'delivered'),
    expects_ack: Number(!message.ackClosedAt && (message.recipientIds ?? []).includes(userId)),
    json: JSON.stringify(message),
  }));
  await transaction.insertRows('messages', rows, CONFLICT_CLAUSES[origin]);
  await insertAcks(
    transaction,
    messages.flatMap((message) => message.acks),
  );
  if (messages.some((message) => message.ackRequired)) {
    await clearMetAckExpectations(transaction, userId);
  }
  for (const { id, conversationId } of messages) {
    transaction.markChanged(...getTopicsOfMessage(id, conversationId));
  }
}

/** Keeps the acknowledgements of messages that are not stored yet, for when history arrives. */
export async function storeAcks(
  transaction: Transaction,
  userId: string,
  acks: readonly Acknowledgement[],
): Promise<void> {
  if (acks.length === 0) {
    return;
  }
  await insertAcks(transaction, acks);
  if (acks.some((ack) => ack.userId === userId)) {
    await clearMetAckExpectations(transaction, userId);
  }
  const messages = await transaction.selectRows<{ id: string; conversationId: string }>(
    `SELECT id, conversation_id AS conversationId FROM messages
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(acks.map((ack) => ack.messageId))],
  );
  for (const { id, conversationId } of messages) {
    transaction.markChanged(...getTopicsOfMessage(id, conversationId));
  }
}

async function insertAcks(
  transaction: Transaction,
  acks: readonly Acknowledgement[],
): Promise<void> {
  const rows = acks.map((ack) => ({
    message_id: ack.messageId,
    user_id: ack.userId,
    source: ack.source,
    acked_at: ack.ackedAt,
  }));
  await transaction.insertRows('acks', rows, 'ON CONFLICT DO NOTHING');
}

async function clearMetAckExpectations(transaction: Transaction, userId: string): Promise<void> {
  await transaction.runStatement(
    `UPDATE messages SET expects_ack = 0
     WHERE expects_ack AND EXISTS (SELECT 1 FROM acks WHERE message_id = id AND user_id = ?)`,
    [userId],
  );
}
