import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog, FieldError } from '@/components/ui';
import { useServices } from '@/contexts/AppContext';
import type { UnsentCounts } from '@/services/queue/types';

import { describeSignInError } from './signInErrorText';
import { describeUnsentItems } from './unsentItemsText';

interface AccountSwitchDialogProps {
  previousUserName: string;
  unsentCounts: UnsentCounts;
  onCancel: () => void;
}

export function AccountSwitchDialog({
  previousUserName,
  unsentCounts,
  onCancel,
}: AccountSwitchDialogProps): ReactElement {
  const { signIn, tasks } = useServices();
  const accountSwitch = useMutation({ mutationFn: () => signIn.confirmAccountSwitch() });

  function cancelSwitch(): void {
    void tasks.run('ui.cancelAccountSwitch', () => signIn.cancelAccountSwitch());
    onCancel();
  }

  return (
    <ConfirmDialog
      isVisible
      icon="people"
      tone="danger"
      title={`Erase ${previousUserName}’s unsent items?`}
      message={`This phone still holds ${describeUnsentItems(unsentCounts)}, which only ${previousUserName} can send by signing in again.`}
      confirmLabel="Erase and sign in"
      cancelLabel="Keep them"
      isBusy={accountSwitch.isPending}
      onConfirm={() => accountSwitch.mutate()}
      onCancel={cancelSwitch}
    >
      {accountSwitch.isError && <FieldError message={describeSignInError(accountSwitch.error)} />}
    </ConfirmDialog>
  );
}
