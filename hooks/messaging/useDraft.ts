import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';

import { usePlatform, useServices } from '@/contexts/AppContext';
import type { Draft } from '@/services/messaging/types';

const SAVE_DELAY_MS = 400;

export const EMPTY_DRAFT: Draft = { body: '', ackRequired: false };

/** State that is stored after a pause in typing, on leaving and on going to the background. */
export function useDraft(
  conversationId: string,
  initialDraft: Draft | null,
): [Draft, Dispatch<SetStateAction<Draft>>] {
  const { appState, clock } = usePlatform();
  const { messaging, tasks } = useServices();
  const [draft, setDraft] = useState(initialDraft ?? EMPTY_DRAFT);
  const latestDraft = useRef(draft);
  const savedDraft = useRef(draft);

  const saveDraft = useCallback(() => {
    if (latestDraft.current === savedDraft.current) return;
    savedDraft.current = latestDraft.current;
    void tasks.run('ui.saveDraft', () => messaging.saveDraft(conversationId, latestDraft.current));
  }, [conversationId, messaging, tasks]);

  useEffect(() => {
    latestDraft.current = draft;
    return clock.setTimer(saveDraft, SAVE_DELAY_MS);
  }, [clock, draft, saveDraft]);

  useEffect(() => {
    const unsubscribe = appState.onForegroundChange(saveDraft);
    return () => {
      unsubscribe();
      saveDraft();
    };
  }, [appState, saveDraft]);

  return [draft, setDraft];
}
