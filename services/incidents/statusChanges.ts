import type { Incident } from '@/services/api/schema';
import type { QueueItem } from '@/services/queue/types';

import type { FeedIncident } from './dispatchFeed';
import { findUnit, type ResponderStatus } from './units';

export interface StatusChange {
  incidentId: string;
  unit: string;
  status: ResponderStatus;
  changedAt: string;
}

/** Sets the unit's status as the server will, which ignores a change older than the stored one. */
export function applyStatusChange<Item extends Incident>(
  incident: Item,
  { unit, status, changedAt }: StatusChange,
): Item {
  const changedUnit = findUnit(incident, unit);
  if (!changedUnit || Date.parse(changedAt) < Date.parse(changedUnit.changedAt)) return incident;
  return {
    ...incident,
    units: incident.units.map((other) =>
      other === changedUnit ? { ...other, status, changedAt } : other,
    ),
  };
}

/** Shows the changes that are waiting to be sent, and never one that has failed. */
export function applyQueuedChanges(
  incident: Incident,
  queuedItems: readonly QueueItem<StatusChange>[],
): FeedIncident {
  const items = queuedItems.filter(({ payload }) => payload.incidentId === incident.id);
  const latestItem = items.at(-1);
  return {
    ...items
      .filter(({ failureCode }) => failureCode === null)
      .reduce((result, { payload }) => applyStatusChange(result, payload), incident),
    unsentStatus: latestItem
      ? { status: latestItem.payload.status, failureCode: latestItem.failureCode }
      : null,
  };
}
