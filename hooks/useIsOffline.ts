import { useStore } from 'zustand';

import { useServices } from '@/contexts/AppContext';

export function useIsOffline(): boolean {
  return useStore(useServices().sync.store, (state) => state.status === 'offline');
}
