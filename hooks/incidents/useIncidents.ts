import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/AppContext';
import type { FeedIncident } from '@/services/incidents/dispatchFeed';

function useFeedQuery<Result>(name: string, read: () => Promise<Result>): UseQueryResult<Result> {
  const { incidents } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    const filters = { queryKey: ['incidents', name] };
    return incidents.onChange(async () => {
      // A read in progress can predate the change, and invalidation alone would reuse a first read.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
    });
  }, [incidents, queryClient, name]);
  return useQuery({ queryKey: ['incidents', name], queryFn: read, staleTime: 0 });
}

/** `data` is null until the incidents have been loaded once. */
export function useIncidents(): UseQueryResult<FeedIncident[] | null> {
  const { incidents } = useServices();
  return useFeedQuery('list', () => incidents.listIncidents());
}

/** `data` is null when there is no such incident. */
export function useIncident(incidentId: string): UseQueryResult<FeedIncident | null> {
  const { incidents } = useServices();
  return useFeedQuery(incidentId, () => incidents.getIncident(incidentId));
}
