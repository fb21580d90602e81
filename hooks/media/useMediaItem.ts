import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/AppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { MediaItem } from '@/services/api/schema';
import { MEDIA_TOPIC } from '@/services/media/types';
import { MINUTE_MS } from '@/services/time/durations';

import { useRetryOnReconnect } from './useRetryOnReconnect';

export function useMediaItem(id: string, isEnabled = true): UseQueryResult<MediaItem> {
  const { media } = useServices();
  const query = useDatabaseQuery({
    queryKey: ['mediaItem', id],
    topics: [MEDIA_TOPIC],
    read: () => media.getItem(id),
    enabled: isEnabled,
  });
  useRetryOnReconnect(query.isError, query.refetch);
  return query;
}

/** The data is null when the item has no thumbnail. */
export function useThumbnailUri(item: MediaItem): UseQueryResult<string | null> {
  const { media } = useServices();
  const query = useQuery({
    queryKey: ['mediaThumbnail', item.id],
    queryFn: ({ signal }) => media.downloads.loadThumbnailUri(item, signal),
    gcTime: MINUTE_MS,
    retry: 2,
  });
  useRetryOnReconnect(query.isError, query.refetch);
  return query;
}
