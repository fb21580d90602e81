/** Conversations, their counts and drafts, and the messages that await acknowledgement. */
export const CONVERSATIONS_TOPIC = 'conversations';

/** The messages of one conversation, with their acknowledgements and receipts. */
export function getMessagesTopic(conversationId: string): string {
  return `messages:${conversationId}`;
}

/** One message and its acknowledgements. Receipts change only the conversation's topic. */
export function getMessageTopic(messageId: string): string {
  return `message:${messageId}`;
}

export function getTopicsOfMessage(messageId: string, conversationId: string): string[] {
  return [CONVERSATIONS_TOPIC, getMessagesTopic(conversationId), getMessageTopic(messageId)];
}
