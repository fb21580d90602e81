import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from '@/contexts/AppContext';

export function useIsForeground(): boolean {
  const { appState } = usePlatform();
  const subscribe = useCallback(
    (listener: () => void) => appState.onForegroundChange(listener),
    [appState],
  );
  return useSyncExternalStore(subscribe, () => appState.isForeground());
}
