import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui';
import type { DraftExit } from '@/hooks/media/useDraftExit';
import type { MediaType } from '@/services/api/schema';

export function DiscardDialog({ type, exit }: { type: MediaType; exit: DraftExit }): ReactElement {
  return (
    <ConfirmDialog
      isVisible={exit.isConfirming}
      icon="trash"
      tone="danger"
      title={`Discard this ${type}?`}
      message="It has not been shared. Your marks and caption go with it."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={exit.discardAndLeave}
      onCancel={exit.keepEditing}
    />
  );
}
