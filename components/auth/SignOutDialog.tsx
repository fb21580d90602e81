import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner, ConfirmDialog } from '@/components/ui';
import { useServices } from '@/contexts/AppContext';
import { useUnsentCounts } from '@/hooks/session/useUnsentCounts';

import { describeUnsentItems } from './unsentItemsText';

export function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const { session } = useServices();
  const unsent = useUnsentCounts();
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  return (
    <ConfirmDialog
      isVisible={unsent.isFetchedAfterMount || !unsent.isFetching}
      icon="log-out-outline"
      tone="danger"
      title="Sign out?"
      message="Alerts and location sharing stop, and Readback’s data is erased from this phone and your watch."
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      isBusy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onCancel}
    >
      {unsent.data && unsent.data.total > 0 && (
        <Banner
          tone="danger"
          icon="warning"
          message={`Unsent items will be lost: ${describeUnsentItems(unsent.data)}.`}
        />
      )}
      {unsent.isError && (
        <Banner tone="danger" icon="warning" message="Anything not yet sent will be lost." />
      )}
    </ConfirmDialog>
  );
}
