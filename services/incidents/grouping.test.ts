import { createIncident, createUnit, createVehicle, toTimestamp } from '@/dev/testing/mapFixtures';
import type { Incident } from '@/services/api/schema';
import { HOUR_MS } from '@/services/time/durations';

import { groupIncidents } from './grouping';
import { findUnitVehicle } from './units';

const NOW_MS = Date.parse('2027-03-01T10:00:00Z');

function listIds(incidents: Incident[]): string[] {
  return incidents.map(({ id }) => id);
}

describe('groupIncidents', () => {
  it('matches the unit ignoring case and surrounding spaces', () => {
    expect(groupIncidents([createIncident(NOW_MS)], ' e7 ', NOW_MS).assigned).toHaveLength(1);
  });

  it('assigns nothing to a user without a unit', () => {
    const incident = createIncident(NOW_MS, { units: [createUnit('', 'dispatched', NOW_MS)] });

    expect(groupIncidents([incident], '', NOW_MS).assigned).toEqual([]);
  });

  it('moves an incident to the other active ones once the unit has cleared', () => {
    const incident = createIncident(NOW_MS, { units: [createUnit('E7', 'cleared', NOW_MS)] });

    expect(groupIncidents([incident], 'E7', NOW_MS)).toMatchObject({
      assigned: [],
      otherActive: [incident],
    });
  });

  it('orders by priority, then newest first, with exercises last', () => {
    const incidents = [
      createIncident(NOW_MS, { id: 'exercise', isExercise: true }),
      createIncident(NOW_MS, { id: 'low', priority: 'low' }),
      createIncident(NOW_MS - HOUR_MS, { id: 'older' }),
      createIncident(NOW_MS, { id: 'newer' }),
    ];

    expect(listIds(groupIncidents(incidents, 'E7', NOW_MS).assigned)).toEqual([
      'newer',
      'older',
      'low',
      'exercise',
    ]);
  });

  it('keeps an ended incident for 24 hours', () => {
    const incidents = [23, 25, 1].map((ageHours) =>
      createIncident(0, {
        id: `${ageHours} h`,
        status: 'cancelled',
        closedAt: toTimestamp(NOW_MS - ageHours * HOUR_MS),
      }),
    );

    expect(listIds(groupIncidents(incidents, 'E7', NOW_MS).recentlyClosed)).toEqual([
      '1 h',
      '23 h',
    ]);
  });
});

describe('findUnitVehicle', () => {
  it('takes the unit’s vehicle that reported last', () => {
    const vehicles = [
      createVehicle(1000, { id: 'spare' }),
      createVehicle(2000, { id: 'current' }),
      createVehicle(3000, { unit: 'L3' }),
    ];

    expect(findUnitVehicle(vehicles, 'e7')?.id).toBe('current');
  });
});
