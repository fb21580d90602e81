import type { LocalNotification } from '@/platform/notifications';

import { formatCount } from '../format';

import type { PushedMessage } from './pushGateway';

export const SUMMARY_NOTIFICATION_ID = 'summary';

export const TEST_NOTIFICATION: LocalNotification = {
  id: 'test',
  channel: 'urgent',
  title: 'Test alert',
  body: 'This is how a message that needs your acknowledgement arrives.',
};

export function getAckNotificationId(messageId: string): string {
  return `ack:${messageId}`;
}

export function getConversationNotificationId(conversationId: string): string {
  return `conversation:${conversationId}`;
}

/** A shared photo or video can have no caption. */
export function getAlertText(message: Pick<PushedMessage, 'body'>): string {
  return message.body.trim() || 'Shared a photo or video';
}

/** An ordinary message replaces its conversation's last notification, and never an urgent one. */
export function createMessageNotification(
  message: PushedMessage,
  conversationTitle: string | null,
): LocalNotification {
  const { conversationId, senderName } = message;
  const hasOwnTitle = conversationTitle !== null && conversationTitle !== senderName;
  const title = hasOwnTitle ? `${senderName} in ${conversationTitle}` : senderName;
  const content = { body: getAlertText(message), conversationId };
  if (!message.isAwaitingAck) {
    return {
      ...content,
      id: getConversationNotificationId(conversationId),
      channel: 'message',
      title,
    };
  }
  return {
    ...content,
    id: getAckNotificationId(message.id),
    channel: 'urgent',
    title: `Acknowledge: ${title}`,
    ackMessageId: message.id,
  };
}

/**
 * Leads with the newest message that awaits acknowledgement, else with the newest.
 * The Acknowledge action is for that message only.
 */
export function createSummaryNotification(messages: readonly PushedMessage[]): LocalNotification {
  const awaitingMessages = messages.filter(({ isAwaitingAck }) => isAwaitingAck);
  const leadMessage = awaitingMessages.at(-1) ?? messages.at(-1);
  const isUrgent = awaitingMessages.length > 0;
  const countText = formatCount(messages.length, 'message');
  return {
    id: SUMMARY_NOTIFICATION_ID,
    channel: isUrgent ? 'urgent' : 'message',
    title: isUrgent ? `${countText}, ${awaitingMessages.length} to acknowledge` : countText,
    body: leadMessage ? `${leadMessage.senderName}: ${getAlertText(leadMessage)}` : '',
    conversationId: leadMessage?.conversationId,
    ...(leadMessage?.isAwaitingAck && { ackMessageId: leadMessage.id }),
  };
}
