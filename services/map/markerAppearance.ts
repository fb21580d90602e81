import type { IncidentPriority } from '@/services/api/schema';
import {
  formatCount,
  formatDuration,
  getAgeMs,
  getInitials,
  getShortName,
  joinDetails,
} from '@/services/format';
import { isApproximate } from '@/services/positions/freshness';

import { getMediaTypeLabel, getVehicleName, type MapItem } from './mapItems';

/** Only primitive values, so that a shallow comparison tells whether a marker has changed. */
export interface MarkerAppearance {
  symbol: 'member' | 'cluster' | 'vehicle' | 'incident' | 'exercise' | 'photo' | 'video';
  /** Initials or a count, in place of the symbol's icon. */
  text?: string;
  label?: string;
  /** Follows the label, and is not cut short with it. */
  labelDetail?: string;
  /** The other markers that an incident's marker stands for. */
  hiddenCount?: number;
  priority?: IncidentPriority;
  isStale: boolean;
  accessibilityLabel: string;
}

function joinPhrases(...phrases: (string | false)[]): string {
  return phrases.filter(Boolean).join(', ');
}

export function describeItem(item: MapItem, nowMs: number): MarkerAppearance {
  switch (item.kind) {
    case 'member': {
      const { isStale, user } = item.member;
      const age = isStale && formatDuration(getAgeMs(item.fix.recordedAt, nowMs));
      const hasLowAccuracy = isApproximate(item.fix.accuracyM);
      return {
        symbol: 'member',
        text: getInitials(user.displayName),
        label: getShortName(user.displayName),
        labelDetail: joinDetails(age, hasLowAccuracy && 'approx.'),
        isStale,
        accessibilityLabel: joinPhrases(
          user.displayName,
          age && `stale, ${age} old`,
          hasLowAccuracy && 'approximate',
        ),
      };
    }
    case 'vehicle': {
      const name = getVehicleName(item.vehicle);
      const age = item.isStale && formatDuration(getAgeMs(item.vehicle.recordedAt, nowMs));
      return {
        symbol: 'vehicle',
        label: name,
        labelDetail: age || undefined,
        isStale: item.isStale,
        accessibilityLabel: joinPhrases(`Vehicle ${name}`, age && `stale, ${age} old`),
      };
    }
    case 'incident': {
      const { title, address, priority, isExercise } = item.incident;
      return {
        symbol: isExercise ? 'exercise' : 'incident',
        label: joinDetails(isExercise && 'Exercise', address || title),
        priority,
        isStale: false,
        accessibilityLabel: joinPhrases(isExercise ? 'Exercise' : 'Incident', title, address),
      };
    }
    case 'media':
      return {
        symbol: item.media.type,
        isStale: false,
        accessibilityLabel: joinPhrases(
          `${getMediaTypeLabel(item.media)} by ${item.media.authorName}`,
          item.media.caption,
        ),
      };
  }
}

export function describeCluster(
  anchor: MapItem,
  items: readonly MapItem[],
  nowMs: number,
): MarkerAppearance {
  if (items.length === 1) return describeItem(anchor, nowMs);

  const staleCount = items.filter((item) => item.kind === 'member' && item.member.isStale).length;
  const staleLabel = staleCount > 0 && `${staleCount} stale`;
  if (anchor.kind === 'incident') {
    const incident = describeItem(anchor, nowMs);
    const hiddenCount = items.length - 1;
    return {
      ...incident,
      hiddenCount,
      labelDetail: staleLabel || undefined,
      isStale: staleCount > 0,
      accessibilityLabel: joinPhrases(
        incident.accessibilityLabel,
        `and ${hiddenCount} more`,
        staleLabel,
      ),
    };
  }
  return {
    symbol: 'cluster',
    text: String(items.length),
    label: staleLabel || undefined,
    isStale: staleCount > 0,
    accessibilityLabel: joinPhrases(`Group of ${formatCount(items.length, 'marker')}`, staleLabel),
  };
}
