import { waitUntil } from '@/dev/server/waitUntil';
import type { MessageView } from '@/services/messaging/types';
import type { SessionState } from '@/services/session/types';

import type { NodePhone } from './NodePhone';

export async function getConversationId(phone: NodePhone, title: string): Promise<string> {
  const conversation = await waitUntil(`the phone lists "${title}"`, async () =>
    (await phone.services.messaging.listConversations()).find((item) => item.title === title),
  );
  return conversation.id;
}

/** The newest page, oldest first. */
export async function listMessages(
  phone: NodePhone,
  conversationId: string,
): Promise<MessageView[]> {
  return (await phone.services.messaging.getMessagePage(conversationId)).messages.reverse();
}

/** Waits until the conversation has `count` messages that the server has stored. */
export function waitForMessages(
  phone: NodePhone,
  conversationId: string,
  count: number,
  timeoutMs?: number,
): Promise<MessageView[]> {
  const readMessages = async (): Promise<MessageView[] | null> => {
    const messages = await listMessages(phone, conversationId);
    return messages.filter(({ sequence }) => sequence !== null).length >= count ? messages : null;
  };
  return waitUntil(`the phone has ${count} stored messages`, readMessages, timeoutMs);
}

export async function waitForStatus(
  phone: NodePhone,
  status: SessionState['status'],
): Promise<SessionState> {
  const { session } = phone.services;
  await waitUntil(`the session is ${status}`, () => session.getState().status === status);
  return session.whenReady();
}
