import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { IncidentPriority, UnitStatus } from '@/services/api/schema';
import type { ResponderStatus } from '@/services/incidents/units';

export const PRIORITY_STYLES: Record<
  IncidentPriority,
  { label: string; shortLabel: string; tone: Tone }
> = {
  critical: { label: 'Priority 1', shortLabel: 'P1', tone: 'danger' },
  high: { label: 'Priority 2', shortLabel: 'P2', tone: 'attention' },
  medium: { label: 'Priority 3', shortLabel: 'P3', tone: 'info' },
  low: { label: 'Priority 4', shortLabel: 'P4', tone: 'neutral' },
  unknown: { label: 'No priority', shortLabel: 'P–', tone: 'neutral' },
};

export const UNIT_STATUS_STYLES: Record<UnitStatus, { label: string; tone: Tone }> = {
  dispatched: { label: 'Dispatched', tone: 'attention' },
  enRoute: { label: 'En route', tone: 'info' },
  onScene: { label: 'On scene', tone: 'good' },
  cleared: { label: 'Cleared', tone: 'neutral' },
};

export const STATUS_ACTIONS: Record<
  ResponderStatus,
  { label: string; longLabel: string; icon: IconName }
> = {
  enRoute: { label: 'En route', longLabel: 'Mark en route', icon: 'car' },
  onScene: { label: 'On scene', longLabel: 'Mark on scene', icon: 'flag' },
  cleared: { label: 'Clear', longLabel: 'Mark clear', icon: 'checkmark-done' },
};

export const ENDED_LABELS = { closed: 'Closed', cancelled: 'Cancelled' } as const;
