import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';

import { useServices } from '@/contexts/AppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { USERS_TOPIC } from '@/services/directory/DirectoryService';
import { getMessagesTopic } from '@/services/messaging/topics';

import { MessageWindow, type MessageHistory } from './MessageWindow';

/** With fewer rows the list may not scroll, so scrolling could not ask for more. */
const MIN_ROW_COUNT = 20;

export interface MessageHistoryResult {
  query: UseQueryResult<MessageHistory>;
  hasLoadFailed: boolean;
  loadOlderMessages: () => void;
}

/** The component that calls this must be keyed by `conversationId`. */
export function useMessageHistory(conversationId: string): MessageHistoryResult {
  const services = useServices();
  const windowId = useId();
  const [messageWindow] = useState(() => new MessageWindow(services, conversationId));
  const query = useDatabaseQuery({
    queryKey: ['messageHistory', conversationId, windowId],
    topics: [getMessagesTopic(conversationId), USERS_TOPIC],
    read: () => messageWindow.readHistory(),
    structuralSharing: false,
    gcTime: 0,
  });
  const { mutate, isPending, isError } = useMutation({
    mutationFn: async () => {
      await messageWindow.extendWindow();
      await query.refetch();
    },
  });

  const rowCount = query.data?.rows.length ?? 0;
  const hasOlderMessages = query.data?.hasOlderMessages ?? false;
  useEffect(() => {
    if (hasOlderMessages && rowCount < MIN_ROW_COUNT) mutate();
  }, [hasOlderMessages, mutate, rowCount]);

  useEffect(() => {
    return isError ? services.sync.onConnect(() => mutate()) : undefined;
  }, [isError, mutate, services]);

  return {
    query,
    hasLoadFailed: isError,
    loadOlderMessages: () => {
      if (hasOlderMessages && !isPending) mutate();
    },
  };
}
