import { usePathname, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { usePlatform } from '@/contexts/AppContext';

/** Opens the conversation of a tapped notification. Mount it only behind the session guard. */
export function useNotificationNavigation(): void {
  const { notifier } = usePlatform();
  const router = useRouter();
  const pathname = usePathname();

  useEffect(
    () =>
      notifier.onConversationOpen((conversationId) => {
        const path = `/conversation/${encodeURIComponent(conversationId)}`;
        if (path !== pathname) router.push(path);
      }),
    [notifier, pathname, router],
  );
}
