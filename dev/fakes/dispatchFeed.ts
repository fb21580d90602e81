import { createListeners } from '@/platform/listeners';
import type { Incident } from '@/services/api/schema';
import type { DispatchFeed, FeedIncident } from '@/services/incidents/dispatchFeed';
import { applyStatusChange } from '@/services/incidents/statusChanges';
import { findUnit } from '@/services/incidents/units';
import { HOUR_MS, MINUTE_MS } from '@/services/time/durations';

import { createIncident, createUnit, toTimestamp } from '../testing/mapFixtures';

/** One incident of each kind that the screens treat differently. */
export function createSampleIncidents(nowMs: number, ownUnitName: string): Incident[] {
  const reportedAtMs = nowMs - 4 * MINUTE_MS;
  return [
    createIncident(reportedAtMs, {
      units: [
        createUnit(ownUnitName, 'dispatched', reportedAtMs),
        createUnit('L3', 'enRoute', nowMs - MINUTE_MS),
      ],
      notes: [
        { text: 'Caller is outside with two children.', createdAt: toTimestamp(reportedAtMs) },
      ],
    }),
    createIncident(nowMs - 20 * MINUTE_MS, {
      id: 'incident-2',
      externalId: 'M-2210',
      type: 'Fall',
      title: 'Fall',
      priority: 'medium',
      address: 'Ferry terminal, gate 2',
      lat: null,
      lon: null,
      units: [createUnit('M12', 'onScene', nowMs - 9 * MINUTE_MS)],
    }),
    createIncident(nowMs - HOUR_MS, {
      id: 'incident-3',
      externalId: 'X-7',
      type: 'Chlorine leak',
      title: 'Chlorine leak',
      priority: 'high',
      address: 'Water treatment plant',
      lat: 47.59,
      lon: -122.33,
      area: { polygons: [], circles: [{ lat: 47.59, lon: -122.33, radiusM: 400 }] },
      units: [],
      isExercise: true,
    }),
    createIncident(nowMs - 3 * HOUR_MS, {
      id: 'incident-4',
      externalId: 'F-1038',
      type: 'Smoke alarm',
      title: 'Smoke alarm',
      priority: 'low',
      status: 'closed',
      address: '9 Dockside Ln',
      units: [createUnit(ownUnitName, 'cleared', nowMs - 2 * HOUR_MS)],
      closedAt: toTimestamp(nowMs - 2 * HOUR_MS),
    }),
  ];
}

/** Sample incidents in memory. A status change applies at once and never fails. */
export function createFakeDispatchFeed(
  getTimeMs: () => number = Date.now,
  ownUnitName = 'E7',
): DispatchFeed {
  const listeners = createListeners<void>();
  const incidents = new Map<string, FeedIncident>(
    createSampleIncidents(getTimeMs(), ownUnitName).map((incident) => [
      incident.id,
      { ...incident, unsentStatus: null },
    ]),
  );

  return {
    listIncidents: async () => [...incidents.values()],
    getIncident: async (incidentId) => incidents.get(incidentId) ?? null,
    async setUnitStatus(incidentId, status) {
      const incident = incidents.get(incidentId);
      if (incident?.status !== 'active' || !findUnit(incident, ownUnitName)) {
        throw new Error(`unit ${ownUnitName} is not assigned to an active incident ${incidentId}`);
      }
      const change = { incidentId, unit: ownUnitName, status, changedAt: toTimestamp(getTimeMs()) };
      incidents.set(incidentId, applyStatusChange(incident, change));
      listeners.emit();
    },
    retryUnitStatus: () => Promise.resolve(),
    discardUnitStatus: () => Promise.resolve(),
    onChange: listeners.add,
  };
}
