import type { ReactElement } from 'react';

import { EmptyState, ErrorState, SkeletonList } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';

interface LoadingStateProps {
  /** What is being loaded, such as "the roster". */
  subject: string;
  hasFailed: boolean;
  onRetry: () => void;
}

/** Stands in for content that has never been on this phone: loading, offline or failed. */
export function LoadingState({ subject, hasFailed, onRetry }: LoadingStateProps): ReactElement {
  if (useIsOffline()) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title="Waiting for signal"
        message={`Readback loads ${subject} as soon as you are connected.`}
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    );
  }
  if (hasFailed) return <ErrorState title={`Could not load ${subject}`} onRetry={onRetry} />;
  return <SkeletonList label={`Loading ${subject}`} />;
}
