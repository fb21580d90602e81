import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { usePlatform, useServices } from '@/contexts/AppContext';

import { ErrorBoundary } from './ErrorBoundary';

/** Keeps the navigator alive, so that recovery can leave a screen that would fail again. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = usePlatform();
  const { session } = useServices();
  const router = useRouter();

  function returnToMessages(): void {
    if (session.isActive()) router.dismissTo('/');
  }

  return (
    <ErrorBoundary crashReporter={crashReporter} onRecover={returnToMessages}>
      {children}
    </ErrorBoundary>
  );
}
