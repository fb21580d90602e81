import type { Tone } from '@/constants/theme';

import { useConversations } from './useConversations';

export interface MessagesBadge {
  count: number;
  tone: Tone;
  description: string;
}

/** Counts pending acknowledgements, or unread messages when there are none. */
export function useMessagesBadge(): MessagesBadge | null {
  const conversations = useConversations().data ?? [];
  const pendingAckCount = conversations.reduce((sum, item) => sum + item.pendingAckCount, 0);
  const unreadCount = conversations.reduce((sum, item) => sum + item.unreadCount, 0);
  if (pendingAckCount > 0) {
    const description = `${pendingAckCount} to acknowledge`;
    return { count: pendingAckCount, tone: 'attention', description };
  }
  if (unreadCount > 0) {
    return { count: unreadCount, tone: 'brand', description: `${unreadCount} unread` };
  }
  return null;
}
