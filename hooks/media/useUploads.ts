import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/AppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { UPLOADS_TOPIC, type UploadView } from '@/services/media/types';

export function useUploads(conversationId: string): UseQueryResult<UploadView[]> {
  const { uploads } = useServices().media;
  return useDatabaseQuery({
    queryKey: ['mediaUploads', conversationId],
    topics: [UPLOADS_TOPIC],
    read: () => uploads.listUploads(conversationId),
  });
}

/** Whole percent, or null while the item is not being sent. */
export function useUploadPercent(id: string): number | null {
  const { uploads } = useServices().media;
  const subscribe = useCallback((listener: () => void) => uploads.onProgress(listener), [uploads]);
  return useSyncExternalStore(subscribe, () => {
    const fraction = uploads.getProgress(id);
    return fraction === null ? null : Math.floor(fraction * 100);
  });
}

export function useUploadAction(id: string): UseMutationResult<void, Error, 'retry' | 'delete'> {
  const { uploads } = useServices().media;
  return useMutation({
    mutationFn: (action) =>
      action === 'retry' ? uploads.retryUpload(id) : uploads.deleteUpload(id),
  });
}
