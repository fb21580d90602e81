import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Banner, Button, CenteredPage, ConfirmDialog, Hero } from '@/components/ui';
import { useServices } from '@/contexts/AppContext';

export function StorageErrorScreen(): ReactElement {
  const { session } = useServices();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const retry = useMutation({ mutationFn: () => session.whenReady() });
  const erase = useMutation({ mutationFn: () => session.signOut() });

  return (
    <CenteredPage>
      <Hero
        icon="lock-closed"
        tone="attention"
        title="Can’t open your data"
        message="Readback could not unlock what it keeps on this phone. Nothing has been deleted."
      />
      {(retry.isSuccess || retry.isError) && (
        <Banner
          tone="attention"
          icon="alert-circle"
          message="Still locked. Free some storage or restart the phone, then try again."
        />
      )}
      <Button
        label="Try again"
        icon="refresh"
        isBusy={retry.isPending}
        onPress={() => retry.mutate()}
      />
      <Button label="Start over" variant="secondary" onPress={() => setIsConfirmingErase(true)} />
      <ConfirmDialog
        isVisible={isConfirmingErase}
        icon="trash"
        tone="danger"
        title="Erase and sign in again?"
        message="Anything that this phone has not sent yet will be lost. Sent messages come back when you sign in."
        confirmLabel="Erase"
        isBusy={erase.isPending}
        onConfirm={() => erase.mutate()}
        onCancel={() => setIsConfirmingErase(false)}
      />
    </CenteredPage>
  );
}
