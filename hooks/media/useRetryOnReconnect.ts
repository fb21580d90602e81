import { useEffect } from 'react';

import { useServices } from '@/contexts/AppContext';

/** Calls `retry` after each reconnect for as long as `hasFailed` is true. */
export function useRetryOnReconnect(hasFailed: boolean, retry: () => unknown): void {
  const { sync } = useServices();
  useEffect(() => {
    if (!hasFailed) return undefined;
    return sync.onConnect(() => void retry());
  }, [hasFailed, retry, sync]);
}
