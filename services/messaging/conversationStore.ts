import type { Conversation, ConversationState } from '../api/schema';
import type { SqlReader } from '../database/SqlReader';
import type { Transaction } from '../database/Transaction';

import { storeReceipts } from './receiptStore';
import { CONVERSATIONS_TOPIC, getMessagesTopic } from './topics';
import type { Draft } from './types';

/** What the `json` column of `conversations` holds. */
export type StoredConversation = Pick<
  ConversationState,
  'kind' | 'teamId' | 'incidentId' | 'title' | 'memberIds'
>;

/** A conversation that is new to the phone, and has messages, is marked as needing history. */
export async function storeConversations(
  transaction: Transaction,
  userId: string,
  conversations: readonly ConversationState[],
): Promise<void> {
  if (conversations.length === 0) {
    return;
  }
  const rows = conversations.map(
    ({ id, kind, teamId, incidentId, title, memberIds, ...state }) => ({
      id,
      json: JSON.stringify({ kind, teamId, incidentId, title, memberIds }),
      last_message_at: state.lastMessageAt,
      is_member: 1,
      missing_history_sequence: state.lastSequence,
    }),
  );
  await transaction.insertRows(
    'conversations',
    rows,
    `ON CONFLICT (id) DO UPDATE SET
       json = excluded.json, last_message_at = excluded.last_message_at, is_member = 1,
       missing_history_sequence =
         iif(is_member, missing_history_sequence, excluded.missing_history_sequence)`,
  );
  const conversationIds = conversations.map(({ id }) => id);
  await deleteReceiptsOfFormerMembers(transaction, conversationIds);
  const receipts = conversations.flatMap((conversation) => conversation.receipts);
  await storeReceipts(transaction, userId, receipts);
  transaction.markChanged(CONVERSATIONS_TOPIC, ...conversationIds.map(getMessagesTopic));
}

export async function storeSnapshotCounts(
  transaction: Transaction,
  conversations: readonly Conversation[],
): Promise<void> {
  const counts = conversations.map(({ id, lastSequence, unreadCount }) => ({
    id,
    lastSequence,
    unreadCount,
  }));
  await transaction.runStatement(
    `UPDATE conversations
     SET snapshot_sequence = value ->> 'lastSequence', snapshot_unread_count = value ->> 'unreadCount'
     FROM json_each(?) WHERE conversations.id = value ->> 'id'`,
    [JSON.stringify(counts)],
  );
}

const RESET_CONVERSATIONS = `UPDATE conversations
  SET is_member = 0, missing_history_sequence = 0, last_message_at = NULL,
      delivered_sequence = 0, read_sequence = 0, snapshot_sequence = 0, snapshot_unread_count = 0`;

/** Deletes the content, and leaves the row for `deleteFormerConversations`. */
export async function leaveConversation(
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  const statements = [
    'DELETE FROM acks WHERE message_id IN (SELECT id FROM messages WHERE conversation_id = ?)',
    'DELETE FROM messages WHERE conversation_id = ?',
    'DELETE FROM receipts WHERE conversation_id = ?',
    'DELETE FROM drafts WHERE conversation_id = ?',
    `${RESET_CONVERSATIONS} WHERE id = ?`,
  ];
  for (const statement of statements) {
    await transaction.runStatement(statement, [conversationId]);
  }
  transaction.markChanged(CONVERSATIONS_TOPIC, getMessagesTopic(conversationId));
}

/** Deletes what came from the server, whose sequences can repeat after a restore. Keeps drafts. */
export async function clearServerState(transaction: Transaction): Promise<void> {
  const conversations = await transaction.selectRows<{ id: string }>(
    'SELECT id FROM conversations',
  );
  for (const table of ['acks', 'messages', 'receipts']) {
    await transaction.runStatement(`DELETE FROM ${table}`);
  }
  await transaction.runStatement(RESET_CONVERSATIONS);
  transaction.markChanged(
    CONVERSATIONS_TOPIC,
    ...conversations.map(({ id }) => getMessagesTopic(id)),
  );
}

export async function deleteFormerConversations(
  transaction: Transaction,
  keptIds: readonly string[],
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM conversations WHERE NOT is_member AND id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(keptIds)],
  );
}

export async function isMemberOf(reader: SqlReader, conversationId: string): Promise<boolean> {
  const row = await reader.selectRow('SELECT 1 FROM conversations WHERE id = ? AND is_member', [
    conversationId,
  ]);
  return row !== null;
}

export async function hasUnknownConversation(
  reader: SqlReader,
  messages: readonly { conversationId: string }[],
): Promise<boolean> {
  if (messages.length === 0) {
    return false;
  }
  const row = await reader.selectRow(
    'SELECT 1 FROM json_each(?) WHERE value NOT IN (SELECT id FROM conversations) LIMIT 1',
    [JSON.stringify(messages.map((message) => message.conversationId))],
  );
  return row !== null;
}

/** The conversations that have a stored message but no row of their own. */
export async function selectUnknownConversationIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    'SELECT DISTINCT conversation_id AS id FROM messages EXCEPT SELECT id FROM conversations',
  );
  return rows.map(({ id }) => id);
}

export async function selectDraft(
  reader: SqlReader,
  conversationId: string,
): Promise<Draft | null> {
  const row = await reader.selectRow<{ json: string }>(
    'SELECT json FROM drafts WHERE conversation_id = ?',
    [conversationId],
  );
  return row && (JSON.parse(row.json) as Draft);
}

/** A null or blank `draft` deletes the stored one. */
export async function storeDraft(
  transaction: Transaction,
  conversationId: string,
  draft: Draft | null,
): Promise<void> {
  if (draft === null || draft.body.trim() === '') {
    await transaction.runStatement('DELETE FROM drafts WHERE conversation_id = ?', [
      conversationId,
    ]);
  } else {
    await transaction.runStatement('INSERT OR REPLACE INTO drafts VALUES (?, ?)', [
      conversationId,
      JSON.stringify({ body: draft.body, ackRequired: draft.ackRequired }),
    ]);
  }
  transaction.markChanged(CONVERSATIONS_TOPIC);
}

async function deleteReceiptsOfFormerMembers(
  transaction: Transaction,
  conversationIds: readonly string[],
): Promise<void> {
  await transaction.runStatement(
    `DELETE FROM receipts
     WHERE conversation_id IN (SELECT value FROM json_each(?1))
       AND (conversation_id, user_id) NOT IN (
         SELECT c.id, member.value FROM conversations c, json_each(c.json, '$.memberIds') AS member
         WHERE c.id IN (SELECT value FROM json_each(?1)))`,
    [JSON.stringify(conversationIds)],
  );
}
