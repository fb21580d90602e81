import { useState } from 'react';

import { useServices } from '@/contexts/AppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useHasSnapshot } from '@/hooks/useHasSnapshot';

const STORAGE_KEY = 'ui.hasSeenSetup';

/** The offer is due once per sign-in, when the agency's tracking configuration is known. */
export function useSetupOffer(): { isDue: boolean; dismissOffer: () => void } {
  const { database, tasks } = useServices();
  const hasSnapshot = useHasSnapshot();
  // Closes the offer even when the answer cannot be stored.
  const [isDismissed, setIsDismissed] = useState(false);
  const { data: hasSeenSetup } = useDatabaseQuery({
    queryKey: [STORAGE_KEY],
    topics: [STORAGE_KEY],
    read: async () => (await database.getValue<boolean>(STORAGE_KEY)) ?? false,
  });

  function dismissOffer(): void {
    setIsDismissed(true);
    void tasks.run('ui.dismissSetup', () =>
      database.runTransaction(async (transaction) => {
        await transaction.setValue(STORAGE_KEY, true);
        transaction.markChanged(STORAGE_KEY);
      }),
    );
  }

  return { isDue: hasSnapshot && hasSeenSetup === false && !isDismissed, dismissOffer };
}
