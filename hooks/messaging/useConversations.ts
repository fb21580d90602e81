import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/AppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { CONVERSATIONS_TOPIC } from '@/services/messaging/topics';
import type { ConversationView } from '@/services/messaging/types';

import { reuseUnchangedItems } from './reuseUnchangedItems';

export function useConversations(): UseQueryResult<ConversationView[]> {
  const { messaging } = useServices();
  return useDatabaseQuery({
    queryKey: ['conversations'],
    topics: [CONVERSATIONS_TOPIC],
    read: () => messaging.listConversations(),
    structuralSharing: (previous = [], next) =>
      reuseUnchangedItems(previous as ConversationView[], next as ConversationView[]),
  });
}

/** The data is null when the conversation is not on this phone. */
export function useConversation(conversationId: string): UseQueryResult<ConversationView | null> {
  const { messaging } = useServices();
  return useDatabaseQuery({
    queryKey: ['conversation', conversationId],
    topics: [CONVERSATIONS_TOPIC],
    read: () => messaging.getConversation(conversationId),
    // The composer starts from this query's draft, which must not come from an earlier visit.
    gcTime: 0,
  });
}
