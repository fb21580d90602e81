import { useServices } from '@/contexts/AppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { QUEUES_TOPIC, type QueueName } from '@/services/queue/types';

/** The queues whose failed items have no bubble of their own to show Retry and Delete. */
export const UPDATE_QUEUES: readonly QueueName[] = ['updates', 'fixes', 'heartRateSamples'];

export function useFailedUpdateCount(): number {
  const { queues } = useServices();
  const { data } = useDatabaseQuery({
    queryKey: ['failedUpdateCount'],
    topics: [QUEUES_TOPIC],
    read: async () => {
      const items = await queues.listFailedItems();
      return items.filter(({ queue }) => UPDATE_QUEUES.includes(queue)).length;
    },
  });
  return data ?? 0;
}
