import type { User } from '../api/schema';
import type { ServiceContext } from '../context';
import type { SqlReader } from '../database/SqlReader';
import type { DirectoryService } from '../directory/DirectoryService';

import type { StoredConversation } from './conversationStore';
import type { MessageReader } from './MessageReader';
import { isConversationListed } from './messageRules';
import { IS_AWAITING_ACK } from './messageViews';
import type { ConversationView, Draft, MessageView } from './types';

const UNKNOWN_USER_TITLE = 'Unknown user';

/** `?1` is the user's id. Unread messages are counted in two parts, split at the snapshot. */
const SELECT_CONVERSATION_ROWS = `
  SELECT c.id, c.json, c.last_message_at AS lastMessageAt, c.is_member AS isMember,
         c.read_sequence AS readSequence, d.json AS draftJson,
         max(0, min(c.snapshot_unread_count, c.snapshot_sequence - c.read_sequence
           - (SELECT count(*) FROM messages m
              WHERE m.conversation_id = c.id AND m.sender_id = ?1
                AND m.sequence > c.read_sequence AND m.sequence <= c.snapshot_sequence)))
           + (SELECT count(*) FROM messages m
              WHERE m.conversation_id = c.id AND m.sender_id != ?1
                AND m.sequence > max(c.read_sequence, c.snapshot_sequence)) AS unreadCount,
         (SELECT count(*) FROM messages m INDEXED BY messages_expecting_ack
          WHERE m.conversation_id = c.id AND ${IS_AWAITING_ACK}) AS pendingAckCount,
         (SELECT m.id FROM messages m WHERE m.conversation_id = c.id
          ORDER BY m.sequence DESC LIMIT 1) AS lastMessageId
  FROM conversations c LEFT JOIN drafts d ON d.conversation_id = c.id`;

interface ConversationRow {
  id: string;
  json: string;
  lastMessageAt: string | null;
  isMember: number;
  readSequence: number;
  draftJson: string | null;
  unreadCount: number;
  pendingAckCount: number;
  lastMessageId: string | null;
}

interface ConversationParts {
  row: ConversationRow;
  state: StoredConversation;
  otherUser: User | null;
  lastStoredMessage: MessageView | null;
  queuedMessages: MessageView[];
}

/** Reads conversations with a fixed number of statements, however many there are. */
export class ConversationReader {
  constructor(
    private readonly context: ServiceContext,
    private readonly directory: DirectoryService,
    private readonly messageReader: MessageReader,
  ) {}

  /** Most recent message first, then those without messages by title. */
  async listConversations(reader: SqlReader): Promise<ConversationView[]> {
    const conversations = await this.selectConversations(reader, '', []);
    const nowMs = this.context.clock.getTimeMs();
    const getTimeMs = ({ lastMessageAt }: ConversationView): number =>
      lastMessageAt === null ? 0 : Date.parse(lastMessageAt);
    return conversations
      .filter((conversation) => isConversationListed(conversation, nowMs))
      .sort(
        (first, second) =>
          getTimeMs(second) - getTimeMs(first) || first.title.localeCompare(second.title),
      );
  }

  async getConversation(
    reader: SqlReader,
    conversationId: string,
  ): Promise<ConversationView | null> {
    const [conversation] = await this.selectConversations(reader, 'WHERE c.id = ?2', [
      conversationId,
    ]);
    return conversation ?? null;
  }

  async findDirectConversationId(reader: SqlReader, otherUserId: string): Promise<string | null> {
    const row = await reader.selectRow<{ id: string }>(
      `SELECT c.id FROM conversations c, json_each(c.json, '$.memberIds') AS member
       WHERE c.is_member AND c.json ->> 'kind' = 'direct' AND member.value = ?1 AND ?1 != ?2`,
      [otherUserId, this.context.session.getUser().id],
    );
    return row?.id ?? null;
  }

  private async selectConversations(
    reader: SqlReader,
    filter: string,
    parameters: string[],
  ): Promise<ConversationView[]> {
    const userId = this.context.session.getUser().id;
    const rows = await reader.selectRows<ConversationRow>(`${SELECT_CONVERSATION_ROWS} ${filter}`, [
      userId,
      ...parameters,
    ]);
    const entries = rows.map((row) => {
      const state = JSON.parse(row.json) as StoredConversation;
      const otherUserIds =
        state.kind === 'direct' ? state.memberIds.filter((id) => id !== userId) : [];
      return { row, state, otherUserIds };
    });
    const users = await this.directory.getUsersById(
      entries.flatMap((entry) => entry.otherUserIds),
      reader,
    );
    const queuedMessages = await this.messageReader.listQueuedMessages(reader);
    const lastMessages = await this.messageReader.selectMessages(
      reader,
      'm.id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(rows.map((row) => row.lastMessageId))],
    );
    const lastMessagesByConversation = new Map(
      lastMessages.map((message) => [message.conversationId, message]),
    );
    return entries.map(({ row, state, otherUserIds: [otherUserId = ''] }) =>
      createConversationView({
        row,
        state,
        otherUser: users.get(otherUserId) ?? null,
        lastStoredMessage: lastMessagesByConversation.get(row.id) ?? null,
        queuedMessages: queuedMessages.filter((message) => message.conversationId === row.id),
      }),
    );
  }
}

function createConversationView(parts: ConversationParts): ConversationView {
  const { row, state, otherUser, lastStoredMessage, queuedMessages } = parts;
  const lastMessage = queuedMessages.at(-1) ?? lastStoredMessage;
  return {
    ...state,
    id: row.id,
    title: state.title ?? otherUser?.displayName ?? UNKNOWN_USER_TITLE,
    otherUser,
    isMember: row.isMember === 1,
    lastMessage,
    lastMessageAt: lastMessage?.receivedAt ?? lastMessage?.createdAt ?? row.lastMessageAt,
    readSequence: row.readSequence,
    unreadCount: row.unreadCount,
    pendingAckCount: row.pendingAckCount,
    failedMessageCount: queuedMessages.filter((message) => message.failureCode !== null).length,
    draft: row.draftJson === null ? null : (JSON.parse(row.draftJson) as Draft),
  };
}
