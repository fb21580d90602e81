import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { SignedOutState } from '@/services/session/types';

import { describeUnsentItems } from './unsentItemsText';

/** Explains a sign-out that the user did not ask for. */
export function SignedOutNotice({ state }: { state: SignedOutState }): ReactElement | null {
  if (state.reason === 'none') return null;
  return <Banner tone="attention" icon="alert-circle" message={describeSignOut(state)} />;
}

function describeSignOut({ reason, previousAccount }: SignedOutState): string {
  if (reason === 'revoked') {
    return 'An administrator signed this phone out and erased its Readback data.';
  }
  const explanation = 'Your session ended, so alerts and location sharing have stopped.';
  const counts = previousAccount?.unsentCounts;
  return counts && counts.total > 0
    ? `${explanation} Sign in again to send ${describeUnsentItems(counts)}.`
    : `${explanation} Sign in again.`;
}
