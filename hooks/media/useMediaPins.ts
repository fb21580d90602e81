import { keepPreviousData } from '@tanstack/react-query';

import { useServices } from '@/contexts/AppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { MEDIA_TOPIC, type MediaPin } from '@/services/media/types';
import { MINUTE_MS } from '@/services/time/durations';

const NO_PINS: MediaPin[] = [];
const EXPIRY_CHECK_INTERVAL_MS = 10 * MINUTE_MS;

/** The pins of the last 24 hours, newest first, and that of `focusId` whatever its age. */
export function useMediaPins(focusId?: string): MediaPin[] {
  const { media } = useServices();
  const { data } = useDatabaseQuery({
    queryKey: ['mediaPins', focusId],
    topics: [MEDIA_TOPIC],
    read: () => media.listPins(focusId),
    placeholderData: keepPreviousData,
    refetchInterval: EXPIRY_CHECK_INTERVAL_MS,
  });
  return data ?? NO_PINS;
}
