import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/AppContext';
import type { MediaDraft } from '@/services/media/types';

import type { ShareControl } from './useShareDraft';

export interface DraftExit {
  isConfirming: boolean;
  discardAndLeave(): void;
  keepEditing(): void;
}

/** Lets the user leave a draft only by sharing it or confirming, and then deletes its files. */
export function useDraftExit(
  draft: MediaDraft,
  { isBusy, sharedConversationId }: ShareControl,
  onShare: (conversationId: string) => void,
): DraftExit {
  const { media, tasks } = useServices();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasLeftRef = useRef(false);

  usePreventRemove(sharedConversationId === null, ({ data }) => {
    if (!isBusy) setBlockedAction(data.action);
  });

  function leave(navigate: () => void): void {
    if (hasLeftRef.current) return;
    hasLeftRef.current = true;
    navigate();
    void tasks.run('media.discardDraft', () => media.drafts.discardDraft(draft.id));
  }

  // After the render in which the screen has stopped preventing its removal.
  useEffect(() => {
    if (sharedConversationId !== null) leave(() => onShare(sharedConversationId));
  });

  return {
    isConfirming: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardAndLeave() {
      setBlockedAction(null);
      if (blockedAction) leave(() => navigation.dispatch(blockedAction));
    },
  };
}
