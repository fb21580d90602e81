import type { Incident, IncidentPriority } from '@/services/api/schema';
import { DAY_MS } from '@/services/time/durations';

import { findUnit } from './units';

export interface IncidentGroups<Item> {
  assigned: Item[];
  otherActive: Item[];
  recentlyClosed: Item[];
}

export const CLOSED_RETENTION_MS = DAY_MS;
const PRIORITY_ORDER: IncidentPriority[] = ['critical', 'high', 'medium', 'low', 'unknown'];

export function getClosedAtMs(incident: Incident): number {
  return Date.parse(incident.closedAt ?? incident.updatedAt);
}

/** Real calls before exercises, then by priority, then newest first. */
export function compareUrgency(left: Incident, right: Incident): number {
  return (
    Number(left.isExercise) - Number(right.isExercise) ||
    PRIORITY_ORDER.indexOf(left.priority) - PRIORITY_ORDER.indexOf(right.priority) ||
    Date.parse(right.reportedAt) - Date.parse(left.reportedAt)
  );
}

/** True until the unit has cleared or the incident has ended. */
export function isAssignedToUnit(incident: Incident, unitName: string): boolean {
  const unit = findUnit(incident, unitName);
  return incident.status === 'active' && unit !== undefined && unit.status !== 'cleared';
}

export function groupIncidents<Item extends Incident>(
  incidents: readonly Item[],
  ownUnitName: string,
  nowMs: number,
): IncidentGroups<Item> {
  const active = incidents.filter(({ status }) => status === 'active').sort(compareUrgency);
  return {
    assigned: active.filter((incident) => isAssignedToUnit(incident, ownUnitName)),
    otherActive: active.filter((incident) => !isAssignedToUnit(incident, ownUnitName)),
    recentlyClosed: incidents
      .filter(
        (incident) =>
          incident.status !== 'active' && nowMs - getClosedAtMs(incident) < CLOSED_RETENTION_MS,
      )
      .sort((left, right) => getClosedAtMs(right) - getClosedAtMs(left)),
  };
}
