import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/AppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { QUEUES_TOPIC, type UnsentCounts } from '@/services/queue/types';

export function useUnsentCounts(): UseQueryResult<UnsentCounts> {
  const { queues } = useServices();
  return useDatabaseQuery({
    queryKey: ['unsentCounts'],
    topics: [QUEUES_TOPIC],
    read: () => queues.getUnsentCounts(),
  });
}
