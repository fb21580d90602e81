import { useStore } from 'zustand';

import { useServices } from '@/contexts/AppContext';
import type { SessionState, SignedInState } from '@/services/session/types';

export function useSessionState(): SessionState {
  return useStore(useServices().session.store);
}

/** Null once the session has ended, while a signed-in screen is being removed. */
export function useAccount(): SignedInState | null {
  const state = useSessionState();
  return 'user' in state ? state : null;
}
