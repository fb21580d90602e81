import { useServices } from '@/contexts/AppContext';
import { SNAPSHOT_TOPIC } from '@/services/sync/EventApplier';

import { useDatabaseQuery } from './useDatabaseQuery';

/** False until the first download after sign-in is stored: an empty list is then still loading. */
export function useHasSnapshot(): boolean {
  const { sync } = useServices();
  const { data } = useDatabaseQuery({
    queryKey: ['hasSnapshot'],
    topics: [SNAPSHOT_TOPIC],
    read: () => sync.hasSnapshot(),
  });
  return data ?? false;
}
