import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/AppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { USERS_TOPIC } from '@/services/directory/DirectoryService';
import { CONVERSATIONS_TOPIC, getMessagesTopic } from '@/services/messaging/topics';
import type { AckDetails, MessageView } from '@/services/messaging/types';

export function useAckDetails({
  id,
  conversationId,
}: MessageView): UseQueryResult<AckDetails | null> {
  const { messaging } = useServices();
  return useDatabaseQuery({
    queryKey: ['ackDetails', id],
    topics: [getMessagesTopic(conversationId), USERS_TOPIC],
    read: () => messaging.getAckDetails(id),
  });
}

/** Includes messages that are older than the loaded history. */
export function useMessagesAwaitingAck(conversationId: string): MessageView[] {
  const { messaging } = useServices();
  const { data } = useDatabaseQuery({
    queryKey: ['messagesAwaitingAck'],
    topics: [CONVERSATIONS_TOPIC],
    read: () => messaging.listMessagesAwaitingAck(),
  });
  return data?.filter((message) => message.conversationId === conversationId) ?? [];
}
