import type { ReactElement } from 'react';

import { type IconName, StatusTag } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { TrackingStatus } from '@/services/positions/freshness';

const TAGS: Record<TrackingStatus, { label: string; tone: Tone; icon: IconName }> = {
  on: { label: 'On', tone: 'good', icon: 'navigate' },
  stale: { label: 'Stale', tone: 'attention', icon: 'time' },
  off: { label: 'Off', tone: 'neutral', icon: 'pause' },
};

export function TrackingTag({ status }: { status: TrackingStatus }): ReactElement {
  return <StatusTag {...TAGS[status]} />;
}
